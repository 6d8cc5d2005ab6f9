import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { colors } from '../../theme';
import type { Notifier, PhoneNotice } from '../notifier';

let listener: ((notice: PhoneNotice) => void) | undefined;
let unopened: PhoneNotice | undefined;

function open({ notification }: Event['detail']): void {
  const { kind, subjectId } = notification?.data ?? {};
  if (!notification?.id || typeof kind !== 'string' || typeof subjectId !== 'string') return;
  const notice = { id: notification.id, kind, subjectId };
  if (listener) listener(notice);
  else unopened = notice;
}

function onEvent({ type, detail }: Event): void {
  if (type === EventType.PRESS) open(detail);
}

notifee.onForegroundEvent(onEvent);
notifee.onBackgroundEvent((event) => Promise.resolve(onEvent(event)));
// iOS reports a launching tap as an ordinary event.
if (Platform.OS === 'android')
  void notifee.getInitialNotification().then((initial) => initial && open(initial));

export const notifier: Notifier = {
  allow: async () =>
    (await notifee.requestPermission()).authorizationStatus >= AuthorizationStatus.AUTHORIZED,

  async show({ id, kind, subjectId }, words, phoneTime) {
    const channelId = await notifee.createChannel({
      id: 'news',
      name: 'Furasira',
      importance: AndroidImportance.HIGH,
      sound: 'default',
    });
    const notification = {
      id,
      ...words,
      data: { kind, subjectId },
      android: {
        channelId,
        smallIcon: 'notification_icon',
        color: colors.blue,
        pressAction: { id: 'default' },
      },
      ios: { sound: 'default' },
    };
    if (phoneTime)
      await notifee.createTriggerNotification(notification, {
        type: TriggerType.TIMESTAMP,
        timestamp: phoneTime,
      });
    else await notifee.displayNotification(notification);
  },

  withdraw: (id) => notifee.cancelNotification(id),

  onOpen(handle) {
    listener = handle;
    if (unopened) handle(unopened);
    unopened = undefined;
    return () => (listener = undefined);
  },

  clear: () => notifee.cancelAllNotifications(),
};
