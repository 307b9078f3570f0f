import { useEffect } from 'react';

import { usePlanner } from '@Contexts/PlannerProvider';
import type { Month } from '@Types/time';
import { addMonths, firstDayOf } from '@Utils/days';

const AFTER_PAINT_MS = 120;

/** Reads the months on either side ahead of time, so that turning to one is instant. */
export const useNeighbouringMonths = (month: Month): void => {
  const { views } = usePlanner();
  useEffect(() => {
    const readAhead = (): void => {
      for (const step of [-1, 1]) views.tasksOn(firstDayOf(addMonths(month, step)));
    };
    const timer = setTimeout(readAhead, AFTER_PAINT_MS);
    return () => clearTimeout(timer);
  }, [views, month]);
};
