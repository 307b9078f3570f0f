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
  /** The latest matches, sent to be drawn while the rest are counted. */
  isPreview?: boolean;
}

export const RESULTS_ON_A_SCREEN = 10;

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

  let isStretchOver = startStretch(LONGEST_STRETCH_MS);
  let unchecked = 0;
  const isOutOfBreath = (coming: readonly Task[]): boolean => {
    unchecked += coming.length + 1;
    if (unchecked < TASKS_BETWEEN_CLOCK_CHECKS) return false;
    unchecked = 0;
    return isStretchOver();
  };

  let hasReported = false;
  let isReportDue = startStretch(BETWEEN_REPORTS_MS);
  const reportSoFar = (stage: Omit<Findings, 'tasks'>): void => {
    if (signal?.aborted) return;
    hasReported = true;
    isReportDue = startStretch(BETWEEN_REPORTS_MS);
    report({ ...stage, tasks: withoutRepeats(ahead, today).concat(untilToday) });
  };

  for (const month of [...views.monthsInUse()].reverse()) {
    for (const day of [...daysOfMonth(month)].reverse()) {
      let tasks = views.tasksOn(day);
      // While the storage keeps the search waiting, even one match is worth showing.
      const hasEnough = tasks
        ? untilToday.length >= RESULTS_ON_A_SCREEN
        : ahead.length + untilToday.length > 0;
      const isPreview = hasEnough && !hasReported;
      if (!tasks || isPreview || isOutOfBreath(tasks)) {
        if (isPreview || isReportDue()) reportSoFar({ isComplete: false, isPreview });
        await breathe();
        tasks = await planner.read(() => views.tasksOn(day));
        isStretchOver = startStretch(LONGEST_STRETCH_MS);
      }
      if (signal?.aborted) return;
      const found = day > today ? ahead : untilToday;
      for (const task of matchesAmong(tasks, query)) found.push(task);
    }
  }
  reportSoFar({ isComplete: true });
};
