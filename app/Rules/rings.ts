import type { Goal, Ring, Task } from '@Types/entities';
import { sumOf } from '@Utils/lists';
import { remembered } from '@Utils/memoize';

import { goalOf, inGoalOrder } from './goals';

export type Tally = Pick<Ring, 'done' | 'total'>;

export interface GoalTasks extends Ring {
  tasks: Task[];
}

/** One ring for each goal that has tasks, in goal order. */
export const ringsOf = (tasks: readonly Task[], goals: readonly Goal[]): GoalTasks[] => {
  const rings = new Map<Goal, GoalTasks>();
  const emptyRing = (goal: Goal): GoalTasks => ({ goal, done: 0, total: 0, tasks: [] });
  for (const task of tasks) {
    const ring = remembered(rings, goalOf(goals, task.goalId), emptyRing);
    ring.tasks.push(task);
    ring.total += 1;
    if (task.done) ring.done += 1;
  }
  return [...rings.values()].sort((a, b) => inGoalOrder(a.goal, b.goal));
};

export const isClosed = ({ done, total }: Tally): boolean => total > 0 && done === total;

export const sumOfRings = (rings: readonly Tally[]): Tally => ({
  done: sumOf(rings, ({ done }) => done),
  total: sumOf(rings, ({ total }) => total),
});
