import dayjs from 'dayjs';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { PromptCard } from '@/components/PromptCard';
import { Column, Icon, Row, Text } from '@/components/ui';
import { formatLocalDate } from '@/domain/calendar';
import { useAccountState } from '@/hooks/useAccountState';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useSyncState } from '@/hooks/useFocusedStore';
import { useUnsentCount } from '@/hooks/useUnsentCount';
import { useStores } from '@/store/StoresContext';

/** The account card, and a quiet line on the state of the sync. */
export function AccountSummary() {
  const { t } = useTranslation();
  const { formatRelativeDate } = useDateFormat();
  const { outcome } = useStore(useStores().account.syncTask.state);
  const { loginId, lastSyncedAt } = useSyncState();
  const unsentCount = useUnsentCount();

  const accountState = useAccountState();
  const statusParts = [
    (outcome === 'offline' || outcome === 'failed') && t(`sync.${outcome}`),
    lastSyncedAt === null
      ? t('sync.never')
      : t('sync.lastSynced', {
          date: formatRelativeDate(formatLocalDate(lastSyncedAt)),
          time: dayjs(lastSyncedAt).format('H:mm'),
        }),
    unsentCount > 0 ? t('sync.waiting', { count: unsentCount }) : t('sync.nothingWaiting'),
  ];

  return (
    <Column gap="sm">
      <PromptCard
        title={loginId ?? t('account.promptTitle')}
        detail={t(`account.states.${accountState}`)}
        action={{
          label: t(loginId === null ? 'account.promptAction' : 'account.manage'),
          onPress: () => router.push('/account'),
        }}
      />
      <Row>
        <Icon name={outcome === 'offline' ? 'offline' : 'cloud'} color="tertiary" size={16} />
        <Text variant="detail" color="tertiary">
          {statusParts.filter(Boolean).join(' · ')}
        </Text>
      </Row>
    </Column>
  );
}
