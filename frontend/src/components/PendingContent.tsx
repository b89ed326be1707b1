import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, View } from 'react-native';

import { radius, useTheme } from '@/theme';

import { StateScreen } from './StateMessage';
import { Column, Screen, ScrollBody, TopBar } from './ui';

export function SkeletonBlock({
  height = 18,
  width = '100%',
}: {
  height?: number;
  width?: DimensionValue;
}) {
  const backgroundColor = useTheme().colors.divider;
  return <View style={{ height, width, backgroundColor, borderRadius: radius.control }} />;
}

export function ReadFailureState({ header, onRetry }: { header?: ReactNode; onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <StateScreen
      header={header}
      drawing="signpost"
      title={t('launch.readFailedTitle')}
      message={t('launch.readFailedMessage')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}

/** Stands in for a screen while its content is read from storage, and offers Retry if that fails. */
export function PendingContent({ query }: { query: Pick<UseQueryResult, 'isError' | 'refetch'> }) {
  const { t } = useTranslation();
  if (query.isError) {
    return <ReadFailureState header={<TopBar />} onRetry={() => void query.refetch()} />;
  }
  return (
    <Screen header={<TopBar />}>
      <ScrollBody>
        <Column accessible role="progressbar" aria-label={t('common.loading')} gap="md">
          <SkeletonBlock width="35%" />
          <SkeletonBlock />
          <SkeletonBlock width="70%" />
          {[1, 2, 3, 4].map((row) => (
            <SkeletonBlock key={row} height={56} />
          ))}
        </Column>
      </ScrollBody>
    </Screen>
  );
}
