import { DATES } from '@Constants/strings/common';
import type { Day, Month, TimeOfDay } from '@Types/time';

import { daysBetween, firstDayOf, spellDay } from './days';

const NEAR_DAYS = [DATES.yesterday, DATES.today, DATES.tomorrow];

const yearUnlessThis = (day: Day, today: Day): string =>
  day.slice(0, 4) === today.slice(0, 4) ? '' : ' YYYY';

/** `January 2027` */
export const monthName = (month: Month): string => spellDay(firstDayOf(month), 'MMMM YYYY');

/** `Wednesday, 20 January` */
export const fullDayName = (day: Day, today: Day): string =>
  spellDay(day, `dddd, D MMMM${yearUnlessThis(day, today)}`);

/** `Wed 20 Jan` */
export const shortDayName = (day: Day, today: Day): string =>
  spellDay(day, `ddd D MMM${yearUnlessThis(day, today)}`);

/** In full, but short when it needs its year, so that it keeps to one line on a phone. */
export const headingDayName = (day: Day, today: Day): string =>
  (yearUnlessThis(day, today) ? shortDayName : fullDayName)(day, today);

/** `Tomorrow`, or `Wed 20 Jan` for a day further off. */
export const familiarDayName = (day: Day, today: Day): string =>
  NEAR_DAYS[daysBetween(today, day) + 1] ?? shortDayName(day, today);

/** `Tomorrow`, or `In 12 days` for a day further off. */
export const distanceName = (day: Day, today: Day): string => {
  const distance = daysBetween(today, day);
  return (
    NEAR_DAYS[distance + 1] ?? (distance > 0 ? DATES.inDays(distance) : DATES.daysAgo(-distance))
  );
};

/** `19:00` or `7:00 PM` */
export const timeName = (time: TimeOfDay, uses24HourClock: boolean): string => {
  if (uses24HourClock) return time;
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}${time.slice(2)} ${hour < 12 ? DATES.am : DATES.pm}`;
};
