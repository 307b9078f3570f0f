import type { Goal, Ring, Task, TimerSession } from '@Types/entities';
import type { Day, Month } from '@Types/time';
import { daysOfMonth, firstDayOf, lastDayOf, monthOf } from '@Utils/days';
import { sumOf } from '@Utils/lists';

import { goalOf, NO_GOAL } from './goals';
import { sumOfRings, type Tally } from './rings';
import { secondsCounter } from './timer';

export interface MonthRecords {
  month: Month;
  /** Those dated in the month. */
  tasks: readonly Task[];
  /** Those that overlap the month, each with the goal of its task. */
  sessions: readonly { session: TimerSession; goalId: string }[];
}

export interface Figures extends Tally {
  /** A whole percent, or null when there are no tasks. */
  rate: number | null;
  seconds: number;
}

export type GoalFigures = Ring & Figures;

export type DayTally = Tally & { day: Day };

interface MonthTotals extends Figures {
  month: Month;
  /** The rate of the tasks dated up to today. */
  rateSoFar: number | null;
  days: DayTally[];
  /** Every active goal, and any other that has tasks or time in the month. */
  goals: GoalFigures[];
}

export interface MonthStats extends MonthTotals {
  isCurrent: boolean;
  /** The earliest of the days with most done; null when nothing is. */
  bestDay: DayTally | null;
  before: Pick<MonthTotals, 'month' | 'seconds'>;
  /** Percentage points gained on the month before, leaving out tasks that are not due yet. */
  rateChange: number | null;
}

const rateOf = ({ done, total }: Tally): number | null =>
  total > 0 ? Math.round((100 * done) / total) : null;

const count = (tally: Tally | undefined, task: Task): void => {
  if (!tally) return;
  tally.total += 1;
  if (task.done) tally.done += 1;
};

const totalsOf = (records: MonthRecords, goals: readonly Goal[], today: Day): MonthTotals => {
  const { month, tasks, sessions } = records;
  const byDay = new Map<Day | null, DayTally>(
    daysOfMonth(month).map((day) => [day, { day, done: 0, total: 0 }]),
  );
  const byGoal = new Map(
    [...goals, NO_GOAL].map((goal) => [goal, { goal, done: 0, total: 0, seconds: 0 }]),
  );
  for (const task of tasks) {
    count(byDay.get(task.date), task);
    count(byGoal.get(goalOf(goals, task.goalId)), task);
  }

  const secondsOf = secondsCounter(firstDayOf(month), lastDayOf(month));
  for (const { session, goalId } of sessions) {
    const row = byGoal.get(goalOf(goals, goalId));
    if (row) row.seconds += secondsOf(session);
  }

  const days = [...byDay.values()];
  const rows = [...byGoal.values()].filter(
    ({ goal, total, seconds }) => total + seconds > 0 || (goal !== NO_GOAL && !goal.archived),
  );
  const tally = sumOfRings(days);
  return {
    ...tally,
    month,
    days,
    rate: rateOf(tally),
    rateSoFar: rateOf(sumOfRings(days.filter(({ day }) => day <= today))),
    seconds: sumOf(rows, ({ seconds }) => seconds),
    goals: rows.map((row) => ({ ...row, rate: rateOf(row) })),
  };
};

/** Everything that Stats shows and the AI report is told. */
export const monthStats = (
  records: MonthRecords,
  recordsBefore: MonthRecords,
  goals: readonly Goal[],
  today: Day,
): MonthStats => {
  const totals = totalsOf(records, goals, today);
  const before = totalsOf(recordsBefore, goals, today);
  const most = Math.max(1, ...totals.days.map(({ done }) => done));
  return {
    ...totals,
    isCurrent: totals.month === monthOf(today),
    bestDay: totals.days.find(({ done }) => done === most) ?? null,
    before: { month: before.month, seconds: before.seconds },
    rateChange:
      totals.rateSoFar === null || before.rateSoFar === null
        ? null
        : totals.rateSoFar - before.rateSoFar,
  };
};
