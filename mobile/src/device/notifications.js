import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { say } from '../i18n';

const CHANNEL = 'loans';
// iOS keeps only 64 scheduled notifications for an app.
const MOST_SCHEDULED = 60;

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

/** Asks the first time only. Gives whether notifications are allowed. */
export async function allowNotifications() {
  // Android shows its prompt only once a channel exists.
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL, {
      name: say('settings.reminders'),
      importance: Notifications.AndroidImportance.DEFAULT,
    });
  }
  const { status, granted } = await Notifications.getPermissionsAsync();
  return status === 'undetermined'
    ? (await Notifications.requestPermissionsAsync()).granted
    : granted;
}

/** Null in a build that has no push credentials. */
export const readPushToken = () =>
  Notifications.getDevicePushTokenAsync().then(
    (token) => token.data,
    () => null,
  );

let scheduling = Promise.resolve();

/** Replaces what is scheduled with `reminders` ({title, body, loanId, sendAt}). */
export function scheduleOnly(reminders) {
  const soonest = [...reminders].sort((a, b) => a.sendAt - b.sendAt).slice(0, MOST_SCHEDULED);
  async function replace() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    for (const { title, body, loanId, sendAt } of soonest) {
      await Notifications.scheduleNotificationAsync({
        content: { title, body, data: { loanId } },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: sendAt,
          channelId: CHANNEL,
        },
      });
    }
  }
  scheduling = scheduling.then(replace, replace);
  return scheduling;
}

// The id is in a different place for a scheduled notification, an Apple push and an Android push.
const loanIdIn = ({ content, trigger }) =>
  content.data?.loanId ?? trigger?.payload?.loanId ?? trigger?.remoteMessage?.data?.loanId;

/** Also reports the tap that opened the app. Gives the function that stops it. */
export function onReminderTap(openLoan) {
  function open(response) {
    const loanId = response && loanIdIn(response.notification.request);
    if (!loanId) return;
    Notifications.clearLastNotificationResponse();
    openLoan(loanId);
  }
  open(Notifications.getLastNotificationResponse());
  const taps = Notifications.addNotificationResponseReceivedListener(open);
  return () => taps.remove();
}
