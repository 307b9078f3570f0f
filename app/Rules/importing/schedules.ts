import type { Day, Weekday } from '@Types/time';
import { addDays, daysFromTo, weekdayOf } from '@Utils/days';

import type { Schedule } from './reading';
import { readWrittenDate } from './writtenDates';

export const EVERY_DAY: readonly Weekday[] = [1, 2, 3, 4, 5, 6, 7];
export const WORKDAYS = EVERY_DAY.slice(0, 5);

const RULE_DAYS = ['MO', 'TU', 'WE', 'TH', 'FR', 'SA', 'SU'];
const UNDERSTOOD_PARTS = ['FREQ', 'INTERVAL', 'BYDAY', 'UNTIL', 'WKST', 'TT_SKIP'];

/** Null when no day is left for it to fall on: as a routine, the row would never show. */
export const scheduleOn = (
  days: readonly Weekday[],
  startDate: Day,
  endDate: Day | null,
  today: Day,
): Schedule | null => {
  const weekdays = EVERY_DAY.filter((day) => days.includes(day));
  if (weekdays.length === 0) return null;
  if (endDate) {
    const first = startDate > today ? startDate : today;
    const week = daysFromTo(first, addDays(first, 6));
    if (!week.some((day) => day <= endDate && weekdays.includes(weekdayOf(day)))) return null;
  }
  return weekdays.length === EVERY_DAY.length
    ? { repeat: 'daily', weekdays: [], startDate, endDate }
    : { repeat: 'weekdays', weekdays, startDate, endDate };
};

/** Reads an iCalendar RRULE whose next day is `due`. Null when a routine can't repeat that way. */
export const scheduleOfRule = (rule: string, due: Day | null, today: Day): Schedule | null => {
  const parts = new Map(
    rule
      .toUpperCase()
      .replace(/^RRULE:|\s/g, '')
      .split(';')
      .filter(Boolean)
      .map((part) => part.split('=') as [string, string]),
  );
  const frequency = parts.get('FREQ');
  const skipped = parts.get('TT_SKIP');
  const until = parts.get('UNTIL');
  const endDate = until ? readWrittenDate(until.slice(0, 8), 'dayFirst')?.day : null;
  const named = parts
    .get('BYDAY')
    ?.split(',')
    .map((name) => EVERY_DAY[RULE_DAYS.indexOf(name)]);
  const days = named ?? (frequency === 'DAILY' ? EVERY_DAY : [due ? weekdayOf(due) : undefined]);

  const isUnderstood =
    (frequency === 'DAILY' || frequency === 'WEEKLY') &&
    (parts.get('INTERVAL') ?? '1') === '1' &&
    (!skipped || skipped === 'WEEKEND') &&
    [...parts.keys()].every((name) => UNDERSTOOD_PARTS.includes(name));
  if (!isUnderstood || endDate === undefined || days.some((day) => !day)) return null;
  const kept = (skipped ? WORKDAYS : EVERY_DAY).filter((day) => days.includes(day));
  return scheduleOn(kept, due ?? today, endDate, today);
};
