import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';

import { addDays } from '@/domain/calendar';
import { useToday } from '@/store/StoresContext';

/** Formats calendar dates (`YYYY-MM-DD`) in the interface language. */
export function useDateFormat() {
  const { t } = useTranslation();
  const today = useToday();

  function formatDate(date: string): string {
    return dayjs(date).format(t(dayjs(date).isSame(today, 'year') ? 'date.monthDay' : 'date.full'));
  }

  function formatRelativeDate(date: string): string {
    if (date === today) return t('date.today');
    if (date === addDays(today, -1)) return t('date.yesterday');
    return date === addDays(today, 1) ? t('date.tomorrow') : formatDate(date);
  }

  return { formatDate, formatRelativeDate };
}
