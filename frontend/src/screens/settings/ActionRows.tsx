import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, MenuRow, Notice, useToast } from '@/components/ui';
import { useContent } from '@/hooks/useContent';
import { usePlanStatus } from '@/hooks/usePlanStatus';
import { useStores } from '@/store/StoresContext';

const RESTORE_MESSAGE_KEYS = {
  active: 'plan.unlocked',
  pending: 'plan.pending',
  none: 'plan.noPurchases',
} as const;

export function PlanRows() {
  const { t } = useTranslation();
  const { plan } = useStores();
  const showToast = useToast();
  const restore = useMutation({
    mutationFn: plan.restore,
    onSuccess: (status) => status !== 'cancelled' && showToast(t(RESTORE_MESSAGE_KEYS[status])),
    onError: () => showToast(t('plan.failed')),
  });
  return (
    <>
      <MenuRow
        icon="layers"
        title={t('plan.name')}
        value={usePlanStatus().statusText}
        onPress={() => router.push('/paywall')}
      />
      <MenuRow
        icon="review"
        title={t('plan.restore')}
        isBusy={restore.isPending}
        onPress={() => restore.mutate()}
      />
    </>
  );
}

export function UpdateRow() {
  const { t } = useTranslation();
  const { account, content } = useStores();
  const { catalog } = useContent();
  const showToast = useToast();

  async function checkForUpdates() {
    void account.syncTask.run();
    const outcome = await content.updateTask.run();
    if (outcome !== 'succeeded') return outcome === 'offline' ? 'offline' : 'failed';
    return content.state.getState().content?.catalog === catalog ? 'current' : 'updated';
  }

  const check = useMutation({
    mutationFn: checkForUpdates,
    onSuccess: (result) => showToast(t(`settings.updateResults.${result}`)),
  });
  return (
    <MenuRow
      icon="refresh"
      title={t('settings.checkUpdates')}
      detail={t('settings.contentVersion', { version: catalog.version })}
      isBusy={check.isPending}
      onPress={() => check.mutate()}
    />
  );
}

export function ResetRow() {
  const { t } = useTranslation();
  const { account } = useStores();
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);

  function resetProgress() {
    account.resetProgress();
    setIsConfirming(false);
    showToast(t('settings.resetDone'));
  }

  return (
    <>
      <MenuRow
        icon="trash"
        hue="red"
        title={t('settings.reset')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('settings.resetTitle')}
        message={t('settings.resetMessage')}
        actions={[
          { label: t('settings.resetConfirm'), variant: 'destructive', onPress: resetProgress },
        ]}
        onClose={() => setIsConfirming(false)}
      >
        <Notice
          icon="trash"
          hue="red"
          title={t('settings.resetGoes')}
          message={t('settings.resetGoesList')}
        />
        <Notice
          icon="shield"
          hue="green"
          title={t('settings.resetStays')}
          message={t('settings.resetStaysList')}
        />
      </ConfirmSheet>
    </>
  );
}
