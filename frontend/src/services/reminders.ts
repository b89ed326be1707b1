import type * as NotificationsModule from 'expo-notifications';

import type { Reminders } from './types';

const REMINDER_ID = 'daily-reminder';

function loadNotifications() {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- importing it registers push listeners, which start-up does not need
  return require('expo-notifications') as typeof NotificationsModule;
}

export const localReminders: Reminders = {
  async requestPermission(channelName) {
    const notifications = loadNotifications();
    // Android shows its permission prompt only once a channel exists.
    await notifications.setNotificationChannelAsync(REMINDER_ID, {
      name: channelName,
      importance: notifications.AndroidImportance.DEFAULT,
    });
    const { granted } = await notifications.requestPermissionsAsync();
    return granted;
  },

  async scheduleDaily({ hour, title, body }) {
    const notifications = loadNotifications();
    await notifications.scheduleNotificationAsync({
      identifier: REMINDER_ID,
      content: { title, body },
      trigger: {
        type: notifications.SchedulableTriggerInputTypes.DAILY,
        channelId: REMINDER_ID,
        hour,
        minute: 0,
      },
    });
  },

  cancelDaily: () => loadNotifications().cancelScheduledNotificationAsync(REMINDER_ID),
};
