import type { Weekday, WeekStart } from '@Types/time';

import { spellDay, weekdayOf, weekOf } from './days';
import { memoize } from './memoize';

interface NamedWeekday {
  weekday: Weekday;
  short: string;
  full: string;
}

const ANY_DAY = '2024-01-10';

/** In the order of the user's week. */
export const namedWeekdays = memoize((weekStart: WeekStart): readonly NamedWeekday[] =>
  weekOf(ANY_DAY, weekStart).map((day) => ({
    weekday: weekdayOf(day),
    short: spellDay(day, 'ddd'),
    full: spellDay(day, 'dddd'),
  })),
);
