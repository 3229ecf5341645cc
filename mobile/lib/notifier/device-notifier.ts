import { t } from 'i18next';
import { inAppNotifier } from './in-app-notifier';
import { type Notifier, reminderId } from './notifier';

type Notifications = typeof import('expo-notifications');

const CHANNEL_ID = 'reminders';

async function loadNotifications(): Promise<Notifications> {
  // Imported late, because the import alone fails in Expo Go on Android.
  const notifications = await import('expo-notifications');
  notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  // Android 13 asks for permission only once a channel exists.
  await notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: t('reminders.channel'),
    importance: notifications.AndroidImportance.DEFAULT,
  });
  return notifications;
}

/** Local notifications, or reminders in the app when those are not allowed. */
export function deviceNotifier(show: (text: string) => void): Notifier {
  const inApp = inAppNotifier(show);
  let asked = false;
  let loading: Promise<Notifications> | undefined;
  const system = (): Promise<Notifications> => (loading ??= loadNotifications());

  const permission: Notifier['permission'] = async () => {
    const notifications = await system();
    let answer = await notifications.getPermissionsAsync();
    // Android reports "denied" before it has ever asked, so the status cannot say whether to ask.
    if (!answer.granted && answer.canAskAgain && !asked) {
      asked = true;
      answer = await notifications.requestPermissionsAsync();
    }
    return answer.granted ? 'granted' : 'denied';
  };

  return {
    permission,
    async schedule(at, text) {
      if ((await permission()) === 'denied') return inApp.schedule(at, text);
      const notifications = await system();
      return notifications.scheduleNotificationAsync({
        identifier: reminderId({ at, text }),
        content: { body: text },
        trigger: {
          type: notifications.SchedulableTriggerInputTypes.DATE,
          date: at,
          channelId: CHANNEL_ID,
        },
      });
    },
    async cancel(id) {
      await inApp.cancel(id);
      await (await system()).cancelScheduledNotificationAsync(id);
    },
    async pending() {
      const scheduled = await (await system()).getAllScheduledNotificationsAsync();
      return [...scheduled.map(({ identifier }) => identifier), ...(await inApp.pending())];
    },
  };
}
