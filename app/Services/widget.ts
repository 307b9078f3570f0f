import { widgetDay, widgetSnapshot } from '@Rules/widgetSnapshot';
import { tickShownCopy } from '@Store/actions/tasks';
import type { Planner } from '@Store/planner';
import { recordOf } from '@Sync/record';
import { isInstant, isValidRecord } from '@Sync/recordSchema';
import type { Task } from '@Types/entities';
import type { Unsubscribe } from '@Types/subscription';
import type { CheckOff, WidgetSnapshot } from '@Types/widget';
import { addDays, daysFromTo } from '@Utils/days';
import { isObject, parseJson } from '@Utils/json';
import { forEachPaced } from '@Utils/pacing';
import { stopAll } from '@Utils/signal';
import { plannerDayAt } from '@Utils/wallClock';

import { attempt } from './feedback';

/** A run of ticks is published once, after their animations. */
const QUIET_MS = 500;

const isTask = (value: unknown): value is Task =>
  isObject(value) &&
  isInstant(value.editedAt ?? 0) &&
  isValidRecord(recordOf('task', value as unknown as Task));

/** A damaged check-off is passed over, or it would hold up every one behind it. */
export const applyCheckOff = async (
  planner: Planner,
  { copy, tappedAt }: Pick<CheckOff, 'copy' | 'tappedAt'>,
): Promise<void> => {
  const shown = parseJson(copy);
  if (!isTask(shown) || !isInstant(tappedAt)) return;
  // A tick ends the task's timer, which is known only once the store is open.
  await planner.read(() => true);
  await tickShownCopy(planner, shown, tappedAt);
};

export const readSnapshot = async (planner: Planner): Promise<WidgetSnapshot> => {
  const { clock, widget } = planner.device;
  const { dDays, settings } = await planner.read(planner.store.getState);
  // The store's own today stands still while a phone keeps the app asleep.
  const today = plannerDayAt(clock.now(), settings.dayStartsAt);
  const days = daysFromTo(today, addDays(today, widget.daysAhead));
  const planned = await planner.read((views) => {
    const read = days.flatMap((day) => {
      const rings = views.ringsOn(day, 'active');
      return rings ? [{ day, rings }] : [];
    });
    return read.length === days.length ? read : undefined;
  });
  // Ids and copies are made once and then remembered. A month of them at a go would drop frames.
  await forEachPaced(planned.slice(1), (day) => widgetDay(day, []));
  return widgetSnapshot(planned, dDays, settings.dayStartsAt);
};

const applyAndPublish = async (planner: Planner): Promise<void> => {
  const { widget } = planner.device;
  const applied: CheckOff[] = [];
  await attempt(async () => {
    for (const checkOff of widget.queue?.waiting() ?? []) {
      await applyCheckOff(planner, checkOff);
      applied.push(checkOff);
    }
  });
  await widget.publish(await readSnapshot(planner));
  // Last, so that a crash before it only means applying them again, which changes nothing.
  if (applied.length > 0) widget.queue?.acknowledge(applied);
};

/** Takes in the widget's check-offs and brings it up to date. What fails is tried the next time. */
export const refreshWidget = async (planner: Planner): Promise<void> => {
  await Promise.allSettled([planner.device.exclusively('widget', () => applyAndPublish(planner))]);
};

/** Keeps the widget up to date from now on. */
export const startWidget = (planner: Planner): Unsubscribe => {
  const { lifecycle } = planner.device;
  let timer: ReturnType<typeof setTimeout> | undefined;

  const refreshNow = (): void => {
    clearTimeout(timer);
    void refreshWidget(planner);
  };
  const refreshSoon = (): void => {
    clearTimeout(timer);
    timer = setTimeout(refreshNow, QUIET_MS);
  };

  const stops = [
    // Timers don't run while a phone app is in the background.
    planner.onChange(() => (lifecycle.isInFront() ? refreshSoon() : refreshNow())),
    lifecycle.onForeground(refreshNow),
    lifecycle.onBackground(refreshNow),
    () => clearTimeout(timer),
  ];
  return () => stopAll(stops);
};
