import { palettes } from '@bookbox/design';
import { t } from 'i18next';
import { Linking, Platform } from 'react-native';
import notifee, {
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from 'react-native-notify-kit';
import { createTapRelay } from './taps';
import type { Notifier, NotifierAccess, TapTarget } from './types';

const CHANNEL = 'reminders';

const taps = createTapRelay();

function reportTap(notification: Notification | undefined): void {
  const { kind, id } = notification?.data ?? {};
  if (notification?.id && kind) taps.report(notification.id, { kind, id } as TapTarget);
}

async function handleEvent({ type, detail }: Event): Promise<void> {
  if (type === EventType.PRESS) reportTap(detail.notification);
}

// Unless the app is already in front, a tap arrives here, and it may come before any screen exists.
notifee.onBackgroundEvent(handleEvent);

/** On Android the library reads a title or a body as HTML. */
function asText(text: string): string {
  return Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text;
}

async function access(): Promise<NotifierAccess> {
  const { authorizationStatus: status, android } = await notifee.getNotificationSettings();
  const punctual = android.alarm !== AndroidNotificationSetting.DISABLED;
  if (status === AuthorizationStatus.NOT_DETERMINED) return { permission: 'unasked', punctual };
  const denied = status === AuthorizationStatus.DENIED || (await notifee.isChannelBlocked(CHANNEL));
  return { permission: denied ? 'denied' : 'granted', punctual };
}

export const notifier: Notifier = {
  worksWhenClosed: true,
  access,
  async schedule(id, fireAt, { title, body, target }) {
    if ((await access()).permission !== 'granted') return;
    const channelId = await notifee.createChannel({
      id: CHANNEL,
      name: t('reminders:title'),
      importance: AndroidImportance.HIGH,
      sound: 'default',
    });
    if (fireAt <= Date.now()) return;
    await notifee.createTriggerNotification(
      {
        id,
        title: asText(title),
        body: asText(body),
        data: { ...target },
        ios: { sound: 'default' },
        android: {
          channelId,
          smallIcon: 'ic_reminder',
          color: palettes.dark.fill,
          pressAction: { id: 'default' },
          style: { type: AndroidStyle.BIGTEXT, text: asText(body) },
        },
      },
      // An exact alarm that passes Doze. The library falls back to an inexact one if that is
      // withheld, and sets its alarms again after a reboot.
      { type: TriggerType.TIMESTAMP, timestamp: fireAt },
    );
  },
  cancel: (id) => notifee.cancelNotification(id),
  async held() {
    const waiting = await notifee.getTriggerNotificationIds();
    const shown = await notifee.getDisplayedNotifications();
    return [...waiting, ...shown.flatMap(({ notification }) => notification.id ?? [])];
  },
  onTap(handler) {
    const stops = [taps.onTap(handler), notifee.onForegroundEvent(handleEvent)];
    void notifee.getInitialNotification().then((initial) => reportTap(initial?.notification));
    return () => stops.forEach((stop) => stop());
  },
  async ask() {
    await notifee.requestPermission({ alert: true, sound: true, badge: false });
  },
  openSettings(page) {
    if (Platform.OS === 'ios') return Linking.openSettings();
    return page === 'alarms'
      ? notifee.openAlarmPermissionSettings()
      : notifee.openNotificationSettings();
  },
};
