import { GoogleSignin } from '@react-native-google-signin/google-signin';
import textRecognition from '@react-native-ml-kit/text-recognition';
import * as Apple from 'expo-apple-authentication';
import * as Notifications from 'expo-notifications';
import '@/locales/start-i18n';
import { deviceNotifier } from './notifier/device-notifier';
import { readPage } from './scan/read-page';
import { askIdentity } from './session/identity';

jest.mock('@react-native-ml-kit/text-recognition', () => ({ recognize: jest.fn() }));
jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signOut: jest.fn(),
    signIn: jest.fn(),
  },
}));
jest.mock('expo-apple-authentication', () => ({
  AppleAuthenticationScope: { EMAIL: 1 },
  isAvailableAsync: jest.fn(async () => true),
  signInAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: {
    manipulate: (uri) => ({
      renderAsync: async () => ({ saveAsync: async () => ({ uri: `${uri}, upright` }) }),
    }),
  },
}));
jest.mock('expo-crypto', () => ({ randomUUID: () => 'a-nonce-of-some-length' }));

test('a granted reminder is a dated notification on a channel made before asking', async () => {
  Notifications.getPermissionsAsync.mockResolvedValueOnce({ status: 'denied', canAskAgain: true });
  Notifications.requestPermissionsAsync.mockImplementationOnce(async () => ({
    granted: Notifications.setNotificationChannelAsync.mock.calls.length > 0,
  }));
  const notifier = deviceNotifier(jest.fn());
  const date = new Date(Date.now() + 60_000);
  const id = await notifier.schedule(date, 'Hello');
  expect(await Notifications.getAllScheduledNotificationsAsync()).toMatchObject([
    { content: { body: 'Hello' }, trigger: { type: 'date', date, channelId: 'reminders' } },
  ]);
  await notifier.cancel(id);
  expect(await notifier.pending()).toEqual([]);
});

test('a denied reminder shows in the app, and permission is not asked for again', async () => {
  jest.useFakeTimers();
  Notifications.requestPermissionsAsync.mockClear();
  Notifications.getPermissionsAsync.mockResolvedValueOnce({ status: 'denied', granted: false });
  const show = jest.fn();
  await deviceNotifier(show).schedule(new Date(Date.now() + 60_000), 'Hello');
  jest.advanceTimersByTime(60_000);
  expect(show).toHaveBeenCalledWith('Hello');
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  expect(await Notifications.getAllScheduledNotificationsAsync()).toEqual([]);
});

test("ML Kit's column blocks are read back as rows", async () => {
  const column = (left, ...texts) => ({
    lines: texts.map((text, row) => ({
      text,
      frame: { left, top: 100 + 40 * row, width: 150, height: 20 },
    })),
  });
  textRecognition.recognize.mockResolvedValue({
    blocks: [column(400, 'March 3', 'April 2'), column(20, 'Quiz', 'Exam')],
  });
  expect(await readPage('file:///page.jpg')).toBe('Quiz  March 3\nExam  April 2');
  expect(textRecognition.recognize).toHaveBeenCalledWith('file:///page.jpg, upright');
});

test("Apple's token goes with the nonce that was sent, and backing out is no error", async () => {
  Apple.signInAsync.mockImplementationOnce(async ({ nonce }) => ({
    identityToken: `for ${nonce}`,
    authorizationCode: 'code',
  }));
  const identity = await askIdentity('apple');
  expect(identity).toMatchObject({
    identityToken: `for ${identity.nonce}`,
    authorizationCode: 'code',
  });
  Apple.signInAsync.mockRejectedValueOnce({ code: 'ERR_REQUEST_CANCELED' });
  expect(await askIdentity('apple')).toBeUndefined();
  Apple.isAvailableAsync.mockResolvedValueOnce(false);
  await expect(askIdentity('apple')).rejects.toMatchObject({ code: 'provider-not-configured' });
});

test("Google's token is passed on, and backing out is no error", async () => {
  GoogleSignin.signIn
    .mockResolvedValueOnce({ type: 'success', data: { idToken: 'token' } })
    .mockResolvedValueOnce({ type: 'cancelled' });
  expect([await askIdentity('google'), await askIdentity('google')]).toEqual([
    { identityToken: 'token' },
    undefined,
  ]);
});
