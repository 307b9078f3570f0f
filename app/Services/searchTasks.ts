import { matchesAmong, type Query } from '@Rules/search';
import type { Planner } from '@Store/planner';
import type { Task } from '@Types/entities';
import type { Day } from '@Types/time';
import { daysOfMonth } from '@Utils/days';
import { breathe, startStretch } from '@Utils/pacing';

export interface Findings {
  /** The Inbox first, then the latest day first. */
  tasks: readonly Task[];
  isComplete: boolean;
}

/** Short, so that the latest matches are drawn before the rest are counted. */
const FIRST_STRETCH_MS = 2;
const LONGEST_STRETCH_MS = 8;
const TASKS_BETWEEN_CLOCK_CHECKS = 100;
const BETWEEN_REPORTS_MS = 250;

/** Of a routine's coming tasks only the next stays, with any that the user has worked on. */
const withoutRepeats = (latestFirst: readonly Task[], today: Day): Task[] => {
  const isRepeat = ({ routineId, date, editedAt }: Task): boolean =>
    routineId !== null && date !== null && date > today && editedAt === undefined;
  const next = new Map(latestFirst.filter(isRepeat).map((task) => [task.routineId, task]));
  return latestFirst.filter((task) => !isRepeat(task) || next.get(task.routineId) === task);
};

/** Goes back through all history as it is read from the storage, and reports on the way. */
export const searchTasks = async (
  planner: Planner,
  query: Query,
  report: (findings: Findings) => void,
  signal?: AbortSignal,
): Promise<void> => {
  const { views, store } = planner;
  const ahead = matchesAmong(await planner.read(views.inbox), query);
  const untilToday: Task[] = [];
  const { today } = store.getState();
  views.wholeHistory();

  let isStretchOver = startStretch(FIRST_STRETCH_MS);
  let unchecked = 0;
  const isOutOfBreath = (coming: readonly Task[]): boolean => {
    unchecked += coming.length + 1;
    if (unchecked < TASKS_BETWEEN_CLOCK_CHECKS) return false;
    unchecked = 0;
    return isStretchOver();
  };

  let reported = { at: -Infinity, count: 0 };
  const reportSoFar = (isComplete: boolean): void => {
    const at = performance.now();
    const count = ahead.length + untilToday.length;
    const isNews = (reported.count === 0 && count > 0) || at - reported.at > BETWEEN_REPORTS_MS;
    if (signal?.aborted || !(isComplete || isNews)) return;
    reported = { at, count };
    report({ tasks: withoutRepeats(ahead, today).concat(untilToday), isComplete });
  };

  for (const month of [...views.monthsInUse()].reverse()) {
    for (const day of [...daysOfMonth(month)].reverse()) {
      let tasks = views.tasksOn(day);
      if (!tasks || isOutOfBreath(tasks)) {
        reportSoFar(false);
        await breathe();
        tasks = await planner.read(() => views.tasksOn(day));
        isStretchOver = startStretch(LONGEST_STRETCH_MS);
      }
      if (signal?.aborted) return;
      const found = day > today ? ahead : untilToday;
      for (const task of matchesAmong(tasks, query)) found.push(task);
    }
  }
  reportSoFar(true);
};
