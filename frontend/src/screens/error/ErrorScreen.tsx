import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { StateScreen } from '@/components/StateMessage';
import { useStores } from '@/store/StoresContext';

export function ErrorScreen({ error, retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  const { crashReporter } = useStores().services;
  useEffect(() => crashReporter.captureError(error), [crashReporter, error]);

  return (
    <StateScreen
      drawing="cloud"
      title={t('crash.title')}
      message={t('crash.message')}
      action={{ label: t('common.retry'), onPress: () => void retry() }}
    />
  );
}
