import { orderBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Card, Heading, Row, Tag, Text } from '@/components/ui';
import { formatLocalDate } from '@/domain/calendar';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useStores } from '@/store/StoresContext';
import { space } from '@/theme';

const MAX_LISTED_COUNT = 20;

export function MessageHistory() {
  const { t } = useTranslation();
  const { formatRelativeDate } = useDateFormat();
  const messages = orderBy(
    Object.values(useStore(useStores().outbox.state)),
    ['createdAt'],
    ['desc'],
  );
  if (messages.length === 0) return null;

  return (
    <>
      <Heading style={styles.heading}>{t('contact.history')}</Heading>
      {messages.slice(0, MAX_LISTED_COUNT).map(({ id, category, message, createdAt, state }) => (
        <Card key={id} accessible gap="xs">
          <Row isSpread>
            <Text
              variant="detail"
              color="tertiary"
            >{`${formatRelativeDate(formatLocalDate(Date.parse(createdAt)))} · ${t(`contact.categories.${category}`)}`}</Text>
            <Tag label={t(`contact.states.${state}`)} hue={state === 'sent' ? 'green' : 'amber'} />
          </Row>
          <Text numberOfLines={3}>{message}</Text>
        </Card>
      ))}
    </>
  );
}

const styles = StyleSheet.create({ heading: { marginTop: space.md } });
