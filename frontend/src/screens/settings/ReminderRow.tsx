import { useMutation } from '@tanstack/react-query';
import { openSettings } from 'expo-linking';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Divided, OutcomeNotice, useToast } from '@/components/ui';
import { usePreference, useStores } from '@/store/StoresContext';

import { OptionRow } from './OptionRow';

const REMINDER_HOURS = [7, 9, 12, 15, 18, 20, 21, 22];

export function ReminderRow() {
  const { t } = useTranslation();
  const { preferences, services } = useStores();
  const showToast = useToast();

  const reminderHour = usePreference('reminderHour');

  // Scheduling here also renews the notification's text after a change of language.
  useEffect(() => {
    if (reminderHour === null) return;
    services.reminders
      .scheduleDaily({ hour: reminderHour, title: t('study.todayTitle'), body: t('reminder.body') })
      .catch(() => showToast(t('reminder.failed')));
  }, [reminderHour, services, showToast, t]);

  /** Permission is asked for only when the reminder is turned on. */
  async function setReminder(hour: number | null) {
    if (hour === null) await services.reminders.cancelDaily();
    else if (!(await services.reminders.requestPermission(t('reminder.title')))) return 'refused';
    preferences.update({ reminderHour: hour });
    return 'saved';
  }

  const change = useMutation({
    mutationFn: setReminder,
    onError: () => showToast(t('reminder.failed')),
  });

  return (
    <>
      <OptionRow
        icon="bell"
        label={t('reminder.title')}
        options={[
          { value: null, label: t('reminder.off') },
          ...REMINDER_HOURS.map((hour) => ({ value: hour, label: `${hour}:00` })),
        ]}
        value={reminderHour}
        onChange={change.mutate}
      />
      {change.data === 'refused' && (
        <Divided gap="xs">
          <OutcomeNotice
            icon="bell"
            hue="amber"
            title={t('reminder.refusedTitle')}
            message={t('reminder.refusedMessage')}
          />
          <Button
            variant="link"
            label={t('reminder.openSettings')}
            isCompact
            onPress={() => void openSettings()}
          />
        </Divided>
      )}
    </>
  );
}
