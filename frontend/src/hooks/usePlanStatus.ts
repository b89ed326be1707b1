import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { formatLocalDate } from '@/domain/calendar';
import { useStores } from '@/store/StoresContext';

import { useDateFormat } from './useDateFormat';

export function usePlanStatus() {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const { plan } = useStores();
  const { isActive } = useStore(plan.state);
  const { entitlement, isPending } = useStore(plan.cache.state);

  function describeStatus(): string {
    if (!isActive) return t(isPending ? 'plan.pending' : 'plan.inactive');
    if (!entitlement?.expiresAt) return t('plan.active');
    return t('plan.activeUntil', {
      date: formatDate(formatLocalDate(Date.parse(entitlement.expiresAt))),
    });
  }

  return { isActive, isPending, statusText: describeStatus() };
}
