// Nothing else schedules or cancels: this compares what should be pending with what is.
import { soonestReminders } from '@Rules/reminders';
import type { Planner } from '@Store/planner';
import type { Limitation, Reminder } from '@Types/notifier';
import type { Unsubscribe } from '@Types/subscription';
import { addDays } from '@Utils/days';
import { sameJson } from '@Utils/json';
import { stopAll } from '@Utils/signal';

import { openReminderLog } from './reminderLog';

/** Lets a tick be painted first, and makes one pass of a burst of changes. */
const SETTLING_MS = 200;

const limitationAtLastPass = new WeakMap<Planner, Limitation>();

const allSucceed = async (calls: Promise<unknown>[]): Promise<boolean> =>
  (await Promise.allSettled(calls)).every(({ status }) => status === 'fulfilled');

const wantedReminders = async (
  planner: Planner,
  isStillToRing: (reminder: Reminder) => boolean,
): Promise<Reminder[]> => {
  if ((await planner.device.notifier.permission()) !== 'granted') return [];
  const { getState } = planner.store;
  // A task of yesterday may ring after midnight.
  const tasks = await planner.read((views) => views.unfinishedFrom(addDays(getState().today, -1)));
  return soonestReminders(tasks, getState().goals, isStillToRing);
};

const reconcile = async (planner: Planner): Promise<boolean> => {
  const { notifier, clock } = planner.device;
  const limitation = await notifier.limitation();
  // A closed browser rings nothing, so there a time having passed proves nothing.
  const log = limitation === 'needsAppOpen' ? undefined : await openReminderLog(planner);
  const pending = new Map((await notifier.pending()).map((one) => [one.taskId, one]));

  const wanted = await wantedReminders(planner, (reminder) => {
    const held = pending.get(reminder.taskId);
    // One that is due and still pending is only late, and is left to ring.
    if (reminder.at <= clock.now()) return held?.at === reminder.at;
    return held !== undefined || !log?.hasFallenDue(reminder);
  });

  // Android goes on listing alarms that it dropped when the app was force-stopped or lost exact
  // alarms, so all are set again at each launch and when the limitation changes.
  const trustsPending = limitationAtLastPass.get(planner) === limitation;
  const unwanted = [...pending.keys()].filter((id) => !wanted.some(({ taskId }) => taskId === id));
  const missing = wanted.filter(
    (one) => one.at > clock.now() && !(trustsPending && sameJson(one, pending.get(one.taskId))),
  );

  const cancelled = await allSucceed(unwanted.map((id) => notifier.cancel(id)));
  const scheduled = await allSucceed(
    missing.map(({ taskId, at, ...words }) => notifier.schedule(taskId, at, words)),
  );
  if (scheduled) {
    limitationAtLastPass.set(planner, limitation);
    await log?.record(wanted);
  }
  return cancelled && scheduled;
};

/** False when something is left for another pass. */
const tryToReconcile = (planner: Planner): Promise<boolean> =>
  planner.device.exclusively('reminders', () => reconcile(planner)).catch(() => false);

/** One pass, for handlers that run with no screen. Never rejects: the next pass mends a failure. */
export const reconcileReminders = async (planner: Planner): Promise<void> => {
  await tryToReconcile(planner);
};

export const startReminders = (planner: Planner): Unsubscribe => {
  const { clock, lifecycle, notifier } = planner.device;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isInStep = true;

  const run = async (): Promise<void> => {
    clearTimeout(timer);
    timer = undefined;
    isInStep = await tryToReconcile(planner);
  };
  const runSoon = (): void => {
    timer ??= setTimeout(run, SETTLING_MS);
  };

  const stops = [
    planner.onChange(runSoon),
    notifier.onPermissionChange(runSoon),
    lifecycle.onForeground(runSoon),
    // A phone stops timers in the background.
    lifecycle.onBackground(() => timer !== undefined && void run()),
    clock.onMinute(() => isInStep || runSoon()),
  ];
  void run();

  return () => {
    clearTimeout(timer);
    stopAll(stops);
  };
};
