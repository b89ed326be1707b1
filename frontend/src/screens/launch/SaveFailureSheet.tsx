import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ConfirmSheet } from '@/components/ui';
import { useStores } from '@/store/StoresContext';

function DismissibleWarning() {
  const { t } = useTranslation();
  const { writes } = useStores();
  const [isOpen, setIsOpen] = useState(true);
  return (
    <ConfirmSheet
      isOpen={isOpen}
      title={t('launch.saveFailedTitle')}
      message={t('launch.saveFailedMessage')}
      actions={[{ label: t('common.retry'), onPress: () => void writes.flush() }]}
      cancelLabel={t('common.later')}
      onClose={() => setIsOpen(false)}
    />
  );
}

/** Tells the learner once per outage that a change is held in memory only. */
export function SaveFailureSheet() {
  const { hasFailed } = useStore(useStores().writes.state);
  return hasFailed ? <DismissibleWarning /> : null;
}
