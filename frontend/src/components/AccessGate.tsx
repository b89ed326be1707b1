import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { CatalogSubject, ItemLocation } from '@/domain/catalog';
import { useContent, useSubjectAccess } from '@/hooks/useContent';

import { StateScreen } from './StateMessage';
import { TopBar } from './ui';

export function NotFoundState() {
  const { t } = useTranslation();
  return (
    <StateScreen
      header={<TopBar />}
      drawing="signpost"
      title={t('notFound.title')}
      message={t('notFound.message')}
      action={{ label: t('common.backToStudy'), onPress: () => router.dismissTo('/') }}
    />
  );
}

export function LockedState() {
  const { t } = useTranslation();
  return (
    <StateScreen
      header={<TopBar />}
      drawing="lock"
      title={t('plan.lockedTitle')}
      message={t('plan.lockedMessage')}
      action={{ label: t('plan.seePlan'), onPress: () => router.push('/paywall') }}
    />
  );
}

type GateProps = { children: (location: ItemLocation) => ReactNode };

function AccessGate({ location, children }: GateProps & { location: ItemLocation | undefined }) {
  const canOpen = useSubjectAccess();
  if (!location) return <NotFoundState />;
  return canOpen(location.subject) ? children(location) : <LockedState />;
}

/** Renders its children only while the topic, question, word or page `id` exists and is unlocked. */
export function ItemGate({ id, children }: GateProps & { id: string }) {
  return <AccessGate location={useContent().catalog.locate(id)}>{children}</AccessGate>;
}

/** Renders its children only while the route's `subjectId` exists and is unlocked. */
export function SubjectGate({ children }: { children: (subject: CatalogSubject) => ReactNode }) {
  const { subjectId } = useLocalSearchParams<{ subjectId: string }>();
  const subject = useContent().catalog.subjects.find(({ id }) => id === subjectId);
  return (
    <AccessGate location={subject && { subject, topic: null }}>
      {(location) => children(location.subject)}
    </AccessGate>
  );
}
