import { useEffect } from 'react';

import { usePlanner } from '@Contexts/PlannerProvider';
import type { Month } from '@Types/time';
import { addMonths, daysOfMonth } from '@Utils/days';

const AFTER_PAINT_MS = 120;

/** Works out the rings of the months on either side ahead of time, so that turning to one is instant. */
export const useNeighbouringMonths = (month: Month): void => {
  const { read } = usePlanner();
  useEffect(() => {
    // A read that fails shows through the planner's phase.
    const readAhead = (): unknown =>
      Promise.allSettled(
        [-1, 1]
          .flatMap((step) => daysOfMonth(addMonths(month, step)))
          .map((day) => read((views) => views.ringsOn(day, 'history'))),
      );
    const timer = setTimeout(readAhead, AFTER_PAINT_MS);
    return () => clearTimeout(timer);
  }, [read, month]);
};
