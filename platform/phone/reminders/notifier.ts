import notifee, {
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  type Notification,
  type NotificationSettings,
  TriggerType,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';

import { COMMON } from '@Constants/strings/common';
import { REMINDERS } from '@Constants/strings/reminders';
import { FIXED_COLORS } from '@Constants/theme';
import type { Notifier, Permission, Reminder } from '@Types/notifier';
import { createSignal } from '@Utils/signal';

import { ACTION, onTap } from './taps';

/** Android's channel and iOS's category. */
const KIND = 'reminders';

const DONE = { id: ACTION.done, title: COMMON.done };

// Android reads a notification's words as HTML.
const asPlainText = (text: string): string =>
  Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text;

const notificationOf = ({ taskId, at, title, body }: Reminder): Notification => ({
  id: taskId,
  title: asPlainText(title),
  body: asPlainText(body),
  data: { at: String(at), title, body },
  android: {
    channelId: KIND,
    category: AndroidCategory.REMINDER,
    smallIcon: 'notification_icon',
    color: FIXED_COLORS.accent,
    timestamp: at,
    showTimestamp: true,
    pressAction: { id: ACTION.open },
    actions: [{ title: DONE.title, pressAction: { id: DONE.id } }],
  },
  ios: { categoryId: KIND, sound: 'default' },
});

const reminderOf = ({ id = '', data = {} }: Notification): Reminder => ({
  taskId: id,
  at: Number(data.at),
  title: String(data.title),
  body: String(data.body),
});

const permissionOf = async ({ authorizationStatus }: NotificationSettings): Promise<Permission> => {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undecided';
  const isOff =
    authorizationStatus === AuthorizationStatus.DENIED || (await notifee.isChannelBlocked(KIND));
  return isOff ? 'denied' : 'granted';
};

const mayBeExact = async (): Promise<boolean> =>
  (await notifee.getNotificationSettings()).android.alarm !== AndroidNotificationSetting.DISABLED;

/** Each call does nothing on the other system. */
const registerKind = (): Promise<unknown> =>
  Promise.all([
    notifee.createChannel({
      id: KIND,
      name: REMINDERS.channel,
      importance: AndroidImportance.HIGH,
      sound: 'default',
    }),
    notifee.setNotificationCategories([{ id: KIND, actions: [{ ...DONE, foreground: false }] }]),
  ]);

// Notifee silently skips an exact alarm that Android does not permit.
const prepareAlarms = async (): Promise<AlarmType> => {
  await registerKind();
  return (await mayBeExact())
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
};

export const createPhoneNotifier = (): Notifier => {
  const answers = createSignal();
  // Shared by reminders that are scheduled together.
  let preparing: Promise<AlarmType> | undefined;

  return {
    schedule: async (taskId, at, words) => {
      const type = await (preparing ??= prepareAlarms().finally(() => (preparing = undefined)));
      return notifee.createTriggerNotification(notificationOf({ taskId, at, ...words }), {
        type: TriggerType.TIMESTAMP,
        timestamp: at,
        alarmManager: { type },
      });
    },
    cancel: async (id) => notifee.cancelNotification(id),
    pending: async () =>
      (await notifee.getTriggerNotifications()).map(({ notification }) => reminderOf(notification)),
    permission: async () => permissionOf(await notifee.getNotificationSettings()),
    requestPermission: async () => {
      const settings = await notifee.requestPermission({ badge: false, carPlay: false });
      answers.emit();
      return permissionOf(settings);
    },
    limitation: async () => ((await mayBeExact()) ? null : 'mayBeLate'),
    onPermissionChange: answers.subscribe,
    onTap,
    openSettings: (page) => {
      if (Platform.OS === 'ios') return Linking.openSettings();
      return page === 'alarms'
        ? notifee.openAlarmPermissionSettings()
        : notifee.openNotificationSettings();
    },
  };
};
