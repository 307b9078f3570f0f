import { GOAL_COLORS } from '@Constants/goalColors';
import { NO_GOAL_NAME } from '@Constants/strings/goalNames';
import type { Goal, GoalColor } from '@Types/entities';
import { compare } from '@Utils/lists';
import { memoizeByObject } from '@Utils/memoize';

/** Where the tasks of a deleted goal show. */
export const NO_GOAL: Goal = {
  id: 'no-goal',
  name: NO_GOAL_NAME,
  color: 'slate',
  order: Number.MAX_SAFE_INTEGER,
  archived: false,
  createdAt: 0,
};

export const inGoalOrder = (a: Goal, b: Goal): number =>
  a.order - b.order || a.createdAt - b.createdAt || compare(a.id, b.id);

const byId = memoizeByObject(
  (goals: readonly Goal[]) => new Map(goals.map((goal) => [goal.id, goal])),
);

export const goalOf = (goals: readonly Goal[], goalId: string): Goal =>
  byId(goals).get(goalId) ?? NO_GOAL;

export const activeGoals = memoizeByObject((goals: readonly Goal[]): readonly Goal[] =>
  goals.filter((goal) => !goal.archived),
);

export const withoutArchived = <Item extends { goalId: string }>(
  items: readonly Item[],
  goals: readonly Goal[],
): Item[] => items.filter((item) => !goalOf(goals, item.goalId).archived);

// Neighbouring rings are easiest to tell apart in this sequence.
const FIRST_COLORS: readonly GoalColor[] = ['blue', 'green', 'orange', 'pink', 'yellow', 'violet'];

/** The colour that the fewest goals have. */
export const suggestedColor = (goals: readonly Pick<Goal, 'color'>[]): GoalColor => {
  const uses = (color: GoalColor): number => goals.filter((goal) => goal.color === color).length;
  return [...FIRST_COLORS, ...GOAL_COLORS].reduce((best, color) =>
    uses(color) < uses(best) ? color : best,
  );
};
