// A browser can't schedule a notification, so each window watches the clock for its own list.
// Looking every minute, unlike one long timeout, survives sleep and has no 24-day limit.
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@Constants/durations';
import type { Notifier, Permission, Reminder } from '@Types/notifier';
import { parseJson } from '@Utils/json';
import { createSignal } from '@Utils/signal';

import { systemClock } from '../systemClock';
import { ringOnce } from './ringOnce';

const PENDING_KEY = 'pending-reminders';

/** Later than a background tab's timers run, so the window has been asleep. */
const OVERSLEPT_MS = 2 * MINUTE_MS;

/** Time for a window that has just woken or loaded to learn what was ticked meanwhile. */
const CATCHING_UP_MS = 5 * SECOND_MS;

const TOO_LATE_MS = 12 * HOUR_MS;

const permissionNow = (): Permission => {
  if (!('Notification' in window)) return 'unsupported';
  return Notification.permission === 'default' ? 'undecided' : Notification.permission;
};

/** The list outlives a reload, which would otherwise lose a reminder that falls due during it. */
const watchReminders = (onTap: (taskId: string) => void): Map<string, Reminder> => {
  const kept = (parseJson(sessionStorage.getItem(PENDING_KEY) ?? '') ?? []) as Reminder[];
  const pending = new Map(kept.map((reminder) => [reminder.taskId, reminder]));
  const dueFor = (milliseconds: number): Reminder[] =>
    [...pending.values()].filter(({ at }) => at + milliseconds <= systemClock.now());

  const ringDue = (): void => {
    for (const { taskId } of dueFor(TOO_LATE_MS)) pending.delete(taskId);
    for (const reminder of dueFor(0)) {
      pending.delete(reminder.taskId);
      if (permissionNow() === 'granted') void ringOnce(reminder, () => onTap(reminder.taskId));
    }
  };

  setTimeout(ringDue, CATCHING_UP_MS);
  systemClock.onMinute(() =>
    dueFor(OVERSLEPT_MS).length > 0 ? setTimeout(ringDue, CATCHING_UP_MS) : ringDue(),
  );
  window.addEventListener('pagehide', () =>
    sessionStorage.setItem(PENDING_KEY, JSON.stringify([...pending.values()])),
  );
  return pending;
};

export const createBrowserNotifier = (): Notifier => {
  const taps = createSignal<string>();
  const answers = createSignal();
  let watched: Map<string, Reminder> | undefined;
  const pending = (): Map<string, Reminder> => (watched ??= watchReminders(taps.emit));

  if (permissionNow() !== 'unsupported') {
    void navigator.permissions
      ?.query({ name: 'notifications' })
      .then((status) => status.addEventListener('change', () => answers.emit()));
  }
  navigator.serviceWorker?.addEventListener('message', ({ data }) => {
    if (typeof data?.tappedReminder === 'string') taps.emit(data.tappedReminder);
  });

  return {
    schedule: async (taskId, at, words) => {
      pending().set(taskId, { taskId, at, ...words });
      return taskId;
    },
    cancel: async (id) => void pending().delete(id),
    pending: async () => [...pending().values()],
    permission: async () => permissionNow(),
    requestPermission: async () => {
      if (permissionNow() === 'undecided') {
        await Notification.requestPermission();
        answers.emit();
      }
      return permissionNow();
    },
    limitation: async () => 'needsAppOpen',
    onPermissionChange: answers.subscribe,
    onTap: taps.subscribe,
  };
};
