import { render } from '@testing-library/react-native';
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { useKeepAwake } from 'expo-keep-awake';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { KeepAwake } from '../src/device/keepAwake';
import { askToRemind, setReminders, watchReminders } from '../src/device/notifications';
import { playSound } from '../src/device/sound';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));
jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(),
  createAudioPlayer: jest.fn(() => ({ seekTo: jest.fn(), play: jest.fn() })),
}));
jest.mock('expo-notifications', () => {
  const scheduled = [];
  return {
    ...jest.requireActual('expo-notifications/src/Notifications.types'),
    ...jest.requireActual('expo-notifications/src/NotificationChannelManager.types'),
    scheduled,
    scheduleNotificationAsync: async (request) => scheduled.push(await request),
    cancelAllScheduledNotificationsAsync: async () => scheduled.splice(0),
    setNotificationChannelAsync: jest.fn(),
    getPermissionsAsync: jest.fn(),
    requestPermissionsAsync: jest.fn(),
    setNotificationHandler: jest.fn(),
    getLastNotificationResponse: jest.fn(),
    clearLastNotificationResponse: jest.fn(),
    addNotificationResponseReceivedListener: () => ({ remove() {} }),
  };
});

beforeEach(() => jest.clearAllMocks());

const reminderIn = (ms) => ({
  sessionId: 'one',
  at: Date.now() + ms,
  title: 'Time is up',
  body: 'Next: Decant',
});
const notificationOf = (sessionId) => ({ request: { content: { data: { sessionId } } } });

test('a reminder is scheduled for its moment, and one that has passed is not', async () => {
  const reminder = reminderIn(600_000);
  await setReminders([reminderIn(-1), reminder]);
  expect(Notifications.scheduled).toEqual([
    {
      content: {
        title: 'Time is up',
        body: 'Next: Decant',
        sound: true,
        data: { sessionId: 'one' },
      },
      trigger: { type: 'date', date: reminder.at, channelId: 'brew-timer' },
    },
  ]);
});

test('a pause straight after a start leaves no reminder', async () => {
  await Promise.all([setReminders([reminderIn(600_000)]), setReminders([])]);
  expect(Notifications.scheduled).toEqual([]);
});

test('permission is asked for while it can be, although Android calls that denied', async () => {
  for (const canAskAgain of [true, false]) {
    Notifications.getPermissionsAsync.mockResolvedValue({
      status: 'denied',
      granted: false,
      canAskAgain,
    });
    await askToRemind();
  }
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(
    Platform.OS === 'android' ? 2 : 0,
  );
});

test('a reminder opens its timer, and stays quiet while that timer is on screen', async () => {
  const onOpen = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValueOnce({
    notification: notificationOf('cold'),
  });
  watchReminders({ onOpen, isOnScreen: (sessionId) => sessionId === 'v60' });
  expect(onOpen).toHaveBeenCalledWith('cold');

  const [[{ handleNotification }]] = Notifications.setNotificationHandler.mock.calls;
  expect(await handleNotification(notificationOf('v60'))).toMatchObject({
    shouldShowBanner: false,
  });
  expect(await handleNotification(notificationOf('cold'))).toMatchObject({
    shouldShowBanner: true,
  });
});

test('a sound mixes with other audio and plays from its start each time', async () => {
  await playSound('tick');
  await playSound('tick');
  expect(setAudioModeAsync.mock.calls).toEqual([
    [{ playsInSilentMode: true, interruptionMode: 'mixWithOthers' }],
  ]);
  const player = createAudioPlayer.mock.results[0].value;
  expect(player.seekTo.mock.calls).toEqual([[0], [0]]);
  expect(player.play).toHaveBeenCalledTimes(2);
});

test('the screen is kept awake', () => {
  render(<KeepAwake />);
  expect(useKeepAwake).toHaveBeenCalled();
});
