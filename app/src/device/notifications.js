import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

const CHANNEL = 'brew-timer';
let lastChange = Promise.resolve();

/** Asks while the system still lets it. Android 13 shows its prompt only once a channel exists. */
export async function askToRemind() {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL, {
      name: 'Brew timer',
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  // Android reports "denied" before it has ever asked, so the status cannot decide this.
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (!granted && canAskAgain) await Notifications.requestPermissionsAsync();
}

async function replaceAll(reminders) {
  await Notifications.cancelAllScheduledNotificationsAsync();
  // iOS refuses a date that has passed.
  for (const { sessionId, at, title, body } of reminders.filter(
    ({ at }) => at > Date.now() + 1000,
  )) {
    await Notifications.scheduleNotificationAsync({
      content: { title, body, sound: true, data: { sessionId } },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: at,
        channelId: CHANNEL,
      },
    });
  }
}

/** Makes these the only reminders. Calls take turns, so that a pause cannot overtake a start. */
export function setReminders(reminders) {
  const replace = () => replaceAll(reminders);
  lastChange = lastChange.then(replace, replace);
  return lastChange;
}

/** `onOpen` gets the session of a tapped reminder, also one that launched the app. Gives a way to stop. */
export function watchReminders({ isOnScreen, onOpen }) {
  Notifications.setNotificationHandler({
    async handleNotification({ request }) {
      const show = !isOnScreen(request.content.data?.sessionId);
      return {
        shouldShowBanner: show,
        shouldShowList: show,
        shouldPlaySound: show,
        shouldSetBadge: false,
      };
    },
  });

  function open(response) {
    const sessionId = response?.notification.request.content.data?.sessionId;
    if (!sessionId) return;
    Notifications.clearLastNotificationResponse();
    onOpen(sessionId);
  }
  open(Notifications.getLastNotificationResponse());
  const taps = Notifications.addNotificationResponseReceivedListener(open);
  return () => taps.remove();
}
