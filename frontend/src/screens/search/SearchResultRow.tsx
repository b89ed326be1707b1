import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { SkeletonBlock } from '@/components/PendingContent';
import { LocationTag } from '@/components/Tags';
import { Card, Row, Text, Touchable } from '@/components/ui';
import { findTextMatch } from '@/domain/search';
import { listSearchSegments } from '@/domain/searchSegments';
import { useContent, useContentRows } from '@/hooks/useContent';
import type { SearchEntry } from '@/store/searchIndex';
import { useTheme } from '@/theme';

const ROUTE_NAMES = { questions: 'question', words: 'word', textbookPages: 'page' } as const;
const CONTEXT_LENGTH = { before: 20, after: 40 };

export function SearchResultRow({
  entry: { id, kind },
  term,
}: {
  entry: SearchEntry;
  term: string;
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const location = useContent().catalog.locate(id);
  const [row] = useContentRows(kind, [id]).data ?? [];
  const {
    before = '',
    match = '',
    after = '',
  } = (row && findTextMatch(listSearchSegments(row), term)) ?? {};
  const leadingText =
    (before.length > CONTEXT_LENGTH.before ? '…' : '') + before.slice(-CONTEXT_LENGTH.before);
  const trailingText =
    after.slice(0, CONTEXT_LENGTH.after) + (after.length > CONTEXT_LENGTH.after ? '…' : '');

  return (
    <Touchable
      label={row ? leadingText + match + trailingText : t('common.loading')}
      onPress={() => router.push(`/${ROUTE_NAMES[kind]}/${id}`)}
    >
      <Card gap="sm">
        {location && (
          <Row>
            <LocationTag
              location={location}
              partName={kind === 'textbookPages' ? t('textbook.title') : undefined}
            />
          </Row>
        )}
        {row ? (
          <Text>
            {leadingText}
            <Text color="amber" isBold style={{ backgroundColor: colors.sunTint }}>
              {match}
            </Text>
            {trailingText}
          </Text>
        ) : (
          <SkeletonBlock height={52} />
        )}
      </Card>
    </Touchable>
  );
}
