import { useEffect, useState } from 'react';

import { usePlanner } from '@Contexts/PlannerProvider';
import type { Runs } from '@Rules/runs';
import type { DayTally } from '@Rules/stats';
import { followGoalHistory } from '@Services/goalHistory';
import type { Month } from '@Types/time';

/** Whatever is missing has not been read yet. */
interface GoalHistory {
  rings: Partial<Record<Month, readonly DayTally[]>>;
  runs: Partial<Runs>;
}

/** For a component that is keyed by the goal. */
export const useGoalHistory = (goalId: string, months: readonly Month[]): GoalHistory => {
  const planner = usePlanner();
  const [rings, setRings] = useState<GoalHistory['rings']>({});
  const [runs, setRuns] = useState<GoalHistory['runs']>({});

  useEffect(() => {
    const stop = followGoalHistory(planner, goalId, months, {
      onMonth: (month, found) => setRings((known) => ({ ...known, [month]: found })),
      onRuns: (found) => setRuns((known) => ({ ...known, ...found })),
      // Thrown from a state update, the failure reaches the error boundary.
      onFailure: (error) =>
        setRuns(() => {
          throw error;
        }),
    });
    return () => {
      stop();
      // Months that are no longer followed would go out of date.
      setRings({});
    };
  }, [planner, goalId, months]);

  return { rings, runs };
};
