import { type MonthRecords, type MonthStats, monthStats } from '@Rules/stats';
import { createDerived } from '@Store/memory/derived';
import type { Planner } from '@Store/planner';
import type { Month } from '@Types/time';
import { addMonths, firstDayOf } from '@Utils/days';
import { memoizeByObject } from '@Utils/memoize';
import { instantOf } from '@Utils/wallClock';

const cachesOf = memoizeByObject((_planner: Planner) => ({
  records: createDerived<MonthRecords>(),
  stats: createDerived<MonthStats>(),
}));

const recordsOf = (planner: Planner, month: Month): MonthRecords | undefined => {
  const { views } = planner;
  const tasks = views.tasksIn(month);
  const sessions = views.sessionsIn(month);
  if (!tasks || !sessions) return undefined;
  // Every task is asked for before giving up, so that the missing ones are read together.
  const timed = sessions.map(({ taskId }) => views.task(taskId));
  if (timed.includes(undefined)) return undefined;

  // A new time zone moves the midnights at which sessions are split.
  const opening = instantOf(`${firstDayOf(month)}T00:00`);
  return cachesOf(planner).records(month, [tasks, sessions, opening, ...timed], () => ({
    month,
    tasks,
    sessions: sessions.flatMap((session, index) => {
      const task = timed[index];
      return task ? { session, goalId: task.goalId } : [];
    }),
  }));
};

/** Answers as a view does: undefined while loading, then the same object until a figure may differ. */
export const statsOf = (planner: Planner, month: Month): MonthStats | undefined => {
  const records = recordsOf(planner, month);
  const before = recordsOf(planner, addMonths(month, -1));
  if (!records || !before) return undefined;
  const { goals, today } = planner.store.getState();
  return cachesOf(planner).stats(month, [records, before, goals, today], () =>
    monthStats(records, before, goals, today),
  );
};

/** A model that can't say whether it is there is not. */
export const canReport = ({ device }: Planner): Promise<boolean> =>
  device.aiReport.isAvailable().catch(() => false);
