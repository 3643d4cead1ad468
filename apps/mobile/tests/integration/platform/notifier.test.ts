import type { Spec } from 'react-native-notify-kit/src/specs/NativeNotifeeModule';
import type { Notifier } from '../../../src/platform/notifier/types';

const SOON = Date.now() + 3_600_000;
const target = { kind: 'subscription', id: 'wick' } as const;
const payload = { title: 'Page & Wick <b>', body: 'Skip it', target };
const press = (id: string, type = 1) => ({ type, detail: { notification: { id, data: target } } });

/** The adapter on the library's own JavaScript, with only the native module replaced. */
function onPhone(os: 'ios' | 'android', { status = 1, alarm = 1, blocked = false } = {}) {
  jest.resetModules();
  const reactNative = require('react-native');
  reactNative.Platform.OS = os;
  const native = {
    getConstants: () => ({ ANDROID_API_LEVEL: 34 }),
    getNotificationSettings: async () => ({ authorizationStatus: status, android: { alarm } }),
    isChannelBlocked: async () => blocked,
    createChannel: jest.fn(async () => {}),
    createTriggerNotification: jest.fn(async (_notification: object, _trigger: object) => {}),
    cancelAllNotificationsWithIds: jest.fn(async () => {}),
    getTriggerNotificationIds: async () => ['waiting'],
    getDisplayedNotifications: async () => [{ id: '7', notification: { id: 'shown' } }],
    getInitialNotification: jest.fn(async (): Promise<object | null> => null),
    requestPermission: jest.fn(async () => ({ authorizationStatus: 1 })),
    openAlarmPermissionSettings: jest.fn(async () => {}),
    openNotificationSettings: jest.fn(async () => {}),
    addListener: () => {},
    removeListeners: () => {},
  } satisfies Partial<Spec>;
  reactNative.NativeModules.NotifeeApiModule = native;
  require('../../../src/locales/i18n');
  const { notifier } = jest.requireActual<{ notifier: Notifier }>('../../../src/platform/notifier');
  const names = require('react-native-notify-kit/dist/utils');
  const emit = (app: 'inFront' | 'behind', event: object) =>
    reactNative.DeviceEventEmitter.emit(
      app === 'inFront'
        ? names.kReactNativeNotifeeNotificationEvent
        : names.kReactNativeNotifeeNotificationBackgroundEvent,
      event,
    );
  return { notifier, native, emit, linking: reactNative.Linking };
}

test('Android gets an exact alarm that passes Doze, with the name escaped from its HTML', async () => {
  const { notifier, native } = onPhone('android');
  await notifier.schedule('one', SOON, payload);
  expect(native.createChannel).toHaveBeenCalledWith(
    expect.objectContaining({ id: 'reminders', name: 'Reminders', importance: 4 }),
  );
  expect(native.createTriggerNotification.mock.calls).toMatchObject([
    [
      {
        id: 'one',
        title: 'Page &amp; Wick &lt;b>',
        data: target,
        android: { channelId: 'reminders', pressAction: { launchActivity: 'default' } },
      },
      { timestamp: SOON, alarmManager: { type: 3 } },
    ],
  ]);
});

test('iOS gets the name as it was typed', async () => {
  const { notifier, native } = onPhone('ios');
  await notifier.schedule('one', SOON, payload);
  expect(native.createTriggerNotification.mock.calls).toMatchObject([
    [{ title: payload.title, ios: { sound: 'default' } }, { timestamp: SOON }],
  ]);
});

test.each([
  [{ status: -1 }, { permission: 'unasked', punctual: true }],
  [{ status: 0 }, { permission: 'denied', punctual: true }],
  [{ blocked: true }, { permission: 'denied', punctual: true }],
  [{ alarm: 0 }, { permission: 'granted', punctual: false }],
])('Android settings %o read as %o, and only permission lets it schedule', async (set, access) => {
  const { notifier, native } = onPhone('android', set);
  expect(await notifier.access()).toEqual(access);
  await notifier.schedule('one', SOON, payload);
  expect(native.createTriggerNotification).toHaveBeenCalledTimes(
    access.permission === 'granted' ? 1 : 0,
  );
});

test('a time that has just passed is left out, where the library would throw', async () => {
  const { notifier, native } = onPhone('ios');
  await notifier.schedule('one', Date.now() - 1, payload);
  expect(native.createTriggerNotification).not.toHaveBeenCalled();
});

test('it lists and cancels both waiting and shown notifications', async () => {
  const { notifier, native } = onPhone('android');
  expect(await notifier.held()).toEqual(['waiting', 'shown']);
  await notifier.cancel('shown');
  expect(native.cancelAllNotificationsWithIds).toHaveBeenCalledWith(['shown'], 0, null);
});

test('a tap that launches the app is reported once, though iOS delivers it twice', async () => {
  const { notifier, native, emit } = onPhone('ios');
  native.getInitialNotification.mockResolvedValue(press('one').detail);
  await notifier.access();
  emit('behind', press('one'));

  const opened = jest.fn();
  notifier.onTap(opened);
  await notifier.access();
  expect(opened.mock.calls).toEqual([[target]]);

  emit('inFront', press('delivered', 3));
  emit('inFront', press('two'));
  emit('behind', press('three'));
  expect(opened).toHaveBeenCalledTimes(3);
});

test('a tap known only as the initial notification is reported', async () => {
  const { notifier, native } = onPhone('android');
  native.getInitialNotification.mockResolvedValue(press('one').detail);
  expect(await new Promise((opened) => notifier.onTap(opened))).toEqual(target);
});

test('the prompt and the settings pages are each platform’s own', async () => {
  const android = onPhone('android');
  await android.notifier.ask();
  await android.notifier.openSettings?.('alarms');
  await android.notifier.openSettings?.('notifications');
  expect(android.native.requestPermission).toHaveBeenCalledTimes(1);
  expect(android.native.openAlarmPermissionSettings).toHaveBeenCalledTimes(1);
  expect(android.native.openNotificationSettings).toHaveBeenCalledTimes(1);

  const ios = onPhone('ios');
  await ios.notifier.openSettings?.('notifications');
  expect(ios.linking.openSettings).toHaveBeenCalledTimes(1);
});
