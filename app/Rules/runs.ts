import type { Goal, Task } from '@Types/entities';
import type { Day } from '@Types/time';

import { goalOf } from './goals';
import { isClosed } from './rings';
import type { DayTally } from './stats';

/** Closed rings in a row. Its length counts only the days that had tasks. */
export interface Run {
  length: number;
  first: Day;
  last: Day;
}

/** Null where there is none. Of equally long runs the latest is the best. */
export interface Runs {
  current: Run | null;
  best: Run | null;
}

/** One goal's rings, from tasks that are in date order. */
export const ringsOfGoal = (
  tasks: readonly Task[],
  goals: readonly Goal[],
  goalId: string,
): DayTally[] => {
  const rings: DayTally[] = [];
  let ring: DayTally | undefined;
  for (const task of tasks) {
    if (!task.date || goalOf(goals, task.goalId).id !== goalId) continue;
    if (ring?.day !== task.date) rings.push((ring = { day: task.date, done: 0, total: 0 }));
    ring.total += 1;
    if (task.done) ring.done += 1;
  }
  return rings;
};

/** Today's ring may still be closed, so it ends nothing. */
export const endsRun = (ring: DayTally, today: Day): boolean => ring.day < today && !isClosed(ring);

/** The rings are in date order. One closed ahead of time counts when its day comes. */
export const runsOf = (rings: readonly DayTally[], today: Day): Runs => {
  const runs: Runs = { current: null, best: null };
  for (const ring of rings) {
    if (endsRun(ring, today)) runs.current = null;
    if (ring.day > today || !isClosed(ring)) continue;
    const { length, first } = runs.current ?? { length: 0, first: ring.day };
    runs.current = { length: length + 1, first, last: ring.day };
    if (runs.current.length >= (runs.best?.length ?? 0)) runs.best = runs.current;
  }
  return runs;
};
