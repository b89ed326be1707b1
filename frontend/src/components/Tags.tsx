import type { Topic } from '@konin-biyori/api-contract';
import { useTranslation } from 'react-i18next';

import type { ItemLocation } from '@/domain/catalog';
import { getSubjectHue } from '@/theme';

import { Tag } from './ui';

const LEVEL_HUES = { exam: 'indigo', review: 'green', extra: 'amber' } as const;

export function LevelTag({ level }: Pick<Topic, 'level'>) {
  const { t } = useTranslation();
  return <Tag label={t(`level.${level}`)} hue={LEVEL_HUES[level]} />;
}

/** Names an item's subject and topic. An item without a topic is a word unless `partName` is given. */
export function LocationTag({
  location: { subject, topic },
  partName,
}: {
  location: ItemLocation;
  partName?: string;
}) {
  const { t } = useTranslation();
  return (
    <Tag
      label={`${subject.name}・${partName ?? topic?.name ?? t('words.word')}`}
      hue={getSubjectHue(subject)}
    />
  );
}
