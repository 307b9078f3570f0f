import { useEffect } from 'react';

import { usePlanner } from '@Contexts/PlannerProvider';
import { useView } from '@Hooks/useView';
import type { MonthStats } from '@Rules/stats';
import { statsOf } from '@Services/stats';
import type { Month } from '@Types/time';
import { addMonths } from '@Utils/days';

const AFTER_PAINT_MS = 120;

/** Undefined while loading. What the months on either side need is then read ahead. */
export const useMonthStats = (month: Month): MonthStats | undefined => {
  const planner = usePlanner();
  const stats = useView(() => statsOf(planner, month));
  const shown = stats?.month;
  useEffect(() => {
    if (!shown) return undefined;
    const readAhead = (): void => {
      for (const step of [-1, 1]) statsOf(planner, addMonths(shown, step));
    };
    const timer = setTimeout(readAhead, AFTER_PAINT_MS);
    return () => clearTimeout(timer);
  }, [planner, shown]);
  return stats;
};
