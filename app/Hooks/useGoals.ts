import { activeGoals, goalOf } from '@Rules/goals';
import type { Goal } from '@Types/entities';

import { usePlannerState } from './usePlannerState';

export const useActiveGoals = (): readonly Goal[] =>
  usePlannerState((state) => activeGoals(state.goals));

/** "No goal" when the goal has been deleted. */
export const useGoal = (goalId: string): Goal =>
  usePlannerState((state) => goalOf(state.goals, goalId));
