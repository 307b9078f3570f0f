import { ROUTINES } from '@Constants/strings/routines';
import type { Routine } from '@Types/entities';
import type { Day, WeekStart } from '@Types/time';
import { shortDayName } from '@Utils/dayNames';
import { namedWeekdays } from '@Utils/weekdayNames';

const FAMILIAR: Record<string, string> = {
  '1234567': ROUTINES.everyDay,
  '12345': ROUTINES.workingWeek,
  '67': ROUTINES.weekends,
};

const daysName = ({ repeat, weekdays }: Routine, weekStart: WeekStart): string => {
  if (repeat === 'daily') return ROUTINES.everyDay;
  const chosen = namedWeekdays(weekStart).filter(({ weekday }) => weekdays.includes(weekday));
  const names = chosen.map(({ short, full }) => (chosen.length === 1 ? full : short));
  return FAMILIAR[[...weekdays].sort().join('')] ?? ROUTINES.every(names.join(', '));
};

/** `Every Mon, Wed until Fri 30 Apr` */
export const patternName = (routine: Routine, weekStart: WeekStart, today: Day): string => {
  const days = daysName(routine, weekStart);
  return routine.endDate ? ROUTINES.until(days, shortDayName(routine.endDate, today)) : days;
};
