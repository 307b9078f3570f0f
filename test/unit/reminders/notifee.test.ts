// Notifee's own JavaScript runs here, validators included. Only its native half is stood in for.
import { HOUR_MS } from '@Constants/durations';

import { addTask, openPlanner, taskById } from '../../support/testPlanner';

const NOW = Date.parse('2027-01-08T09:00Z');
const AT_SIX = { reminderAt: '2027-01-08T18:00' };

const createNativeHalf = () => {
  const triggers = new Map();
  const settings = { authorizationStatus: 1, android: { alarm: 1 }, ios: {} };
  return {
    triggers,
    settings,
    ANDROID_API_LEVEL: 34,
    createChannel: jest.fn(async () => undefined),
    setNotificationCategories: jest.fn(async () => undefined),
    isChannelBlocked: jest.fn(async () => false),
    getInitialNotification: jest.fn(async () => null),
    getNotificationSettings: async () => settings,
    requestPermission: jest.fn(async () => settings),
    createTriggerNotification: async (notification, trigger) =>
      triggers.set(notification.id, { notification, trigger }),
    getTriggerNotifications: async () => [...triggers.values()],
    cancelNotification: async (id) => triggers.delete(id),
    cancelAllNotificationsWithIds: async (ids) => ids.forEach((id) => triggers.delete(id)),
  };
};

const startOn = async (OS) => {
  setTimeZone('UTC');
  jest.spyOn(Date, 'now').mockReturnValue(NOW);
  const native = createNativeHalf();
  globalThis.__DEV__ = false;
  jest.resetModules();
  jest.doMock('react-native', () => ({
    Platform: { OS },
    NativeModules: { NotifeeApiModule: native },
    NativeEventEmitter: jest.requireActual('node:events'),
    AppRegistry: { registerHeadlessTask: jest.fn() },
  }));
  const library = jest.requireActual('@notifee/react-native');
  const registered = jest.spyOn(library.default, 'onBackgroundEvent');
  const notifier = jest
    .requireActual('../../../platform/phone/reminders/notifier')
    .createPhoneNotifier();
  const planner = await openPlanner({ notifier });
  jest.requireActual('../../../platform/phone/reminders/events').registerReminderEvents(planner);
  const reconcile = () =>
    jest.requireActual('@Services/reminders/reconcile').reconcileReminders(planner);

  const task = await addTask(planner, 'Q&A <b>', AT_SIX);
  await reconcile();
  const { notification } = native.triggers.get(task.id);
  const send = (type, id) =>
    registered.mock.calls[0][0]({
      type: library.EventType[type],
      detail: { notification, pressAction: { id } },
    });
  return { library, native, notifier, planner, task, notification, reconcile, send };
};

describe.each(['ios', 'android'])('on %s', (OS) => {
  it('schedules under the task’s id, reads it back and cancels it', async () => {
    const { native, notifier, task } = await startOn(OS);
    const words = { title: 'Q&A <b>', body: 'Study' };
    const at = NOW + 9 * HOUR_MS;
    expect(native.triggers.get(task.id).trigger.timestamp).toBe(at);
    expect(await notifier.pending()).toEqual([{ taskId: task.id, at, ...words }]);
    expect(await notifier.schedule(task.id, at + HOUR_MS, words)).toBe(task.id);
    await expect(notifier.schedule(task.id, NOW, words)).rejects.toThrow('must be in the future');
    await notifier.cancel(task.id);
    expect(await notifier.pending()).toEqual([]);
    expect(native.requestPermission).not.toHaveBeenCalled();
  });

  it('reads each answer about permission', async () => {
    const { library, native, notifier } = await startOn(OS);
    for (const [status, permission] of Object.entries({
      NOT_DETERMINED: 'undecided',
      DENIED: 'denied',
      AUTHORIZED: 'granted',
      PROVISIONAL: 'granted',
    })) {
      native.settings.authorizationStatus = library.AuthorizationStatus[status];
      expect(await notifier.permission()).toBe(permission);
      expect(await notifier.requestPermission()).toBe(permission);
    }
  });

  it('keeps a tap until there is a screen, tops up, and ticks from Done', async () => {
    const { native, notifier, planner, task, send } = await startOn(OS);
    await send('PRESS', 'default');
    const openTask = jest.fn();
    notifier.onTap(openTask);
    expect(openTask.mock.calls).toEqual([[task.id]]);

    const next = await addTask(planner, 'Next', AT_SIX);
    await send('DELIVERED');
    expect(native.triggers.size).toBe(2);
    await send('ACTION_PRESS', 'done');
    expect((await taskById(planner, task.id)).done).toBe(true);
    expect([...native.triggers.keys()]).toEqual([next.id]);
  });
});

it('gives iOS a Done button that leaves the app closed', async () => {
  const { native, notification } = await startOn('ios');
  expect(notification.title).toBe('Q&A <b>');
  expect(native.setNotificationCategories.mock.calls[0][0]).toMatchObject([
    { id: notification.ios.categoryId, actions: [{ id: 'done', foreground: false }] },
  ]);
});

it('gives Android a channel, plain words, and a Done button that leaves the app closed', async () => {
  const { native, notifier, notification } = await startOn('android');
  const { channelId, pressAction, actions } = notification.android;
  expect(notification.title).toBe('Q&amp;A &lt;b>');
  expect(native.createChannel.mock.calls[0][0].id).toBe(channelId);
  expect(pressAction.launchActivity).toBe('default');
  expect(actions).toEqual([{ title: 'Done', pressAction: { id: 'done' } }]);

  native.getInitialNotification.mockResolvedValue({ notification, pressAction });
  expect(await new Promise(notifier.onTap)).toBe(notification.id);
  native.isChannelBlocked.mockResolvedValue(true);
  expect(await notifier.permission()).toBe('denied');
});

it('asks Android for exact alarms only while they are allowed', async () => {
  const { library, native, task, reconcile } = await startOn('android');
  const alarm = () => library.AlarmType[native.triggers.get(task.id).trigger.alarmManager.type];
  expect(alarm()).toBe('SET_EXACT_AND_ALLOW_WHILE_IDLE');
  native.settings.android.alarm = library.AndroidNotificationSetting.DISABLED;
  await reconcile();
  expect(alarm()).toBe('SET_AND_ALLOW_WHILE_IDLE');
});
