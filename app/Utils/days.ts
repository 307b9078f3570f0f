// The only module that imports moment, which is slow on phones: keep its calls out of
// per-task loops, where days are compared and sliced as strings.
import moment from 'moment';

import type { Day, Month, Weekday, WeekStart } from '@Types/time';

import { memoize } from './memoize';

const DAY_SHAPE = /^[1-9]\d{3}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/;

// UTC has no clock changes, so calendar arithmetic done there holds in every zone.
const inUtc = (day: Day): moment.Moment => moment.utc(Date.parse(day));

export const twoDigits = (value: number): string => String(value).padStart(2, '0');

export const monthOf = (day: Day): Month => day.slice(0, 7) as Month;

export const dayOfMonth = (day: Day): number => Number(day.slice(8));

export const firstDayOf = (month: Month): Day => `${month}-01`;

/** The day to show on turning to a month: today if it is there, or else the first. */
export const openingDayOf = (month: Month, today: Day): Day =>
  monthOf(today) === month ? today : firstDayOf(month);

export const addDays = (day: Day, count: number): Day =>
  inUtc(day).add(count, 'days').format('YYYY-MM-DD') as Day;

export const addMonths = (month: Month, count: number): Month => {
  const index = Number(month.slice(0, 4)) * 12 + Number(month.slice(5)) - 1 + count;
  return `${Math.floor(index / 12)}-${twoDigits((index % 12) + 1)}` as Month;
};

/** Positive when `to` is the later day. */
export const daysBetween = (from: Day, to: Day): number => inUtc(to).diff(inUtc(from), 'days');

export const daysOfMonth = memoize((month: Month): readonly Day[] =>
  Array.from(
    { length: inUtc(firstDayOf(month)).daysInMonth() },
    (_, index) => `${month}-${twoDigits(index + 1)}` as Day,
  ),
);

export const lastDayOf = (month: Month): Day => `${month}-${daysOfMonth(month).length}`;

const firstWeekdayOf = memoize((month: Month): number => inUtc(firstDayOf(month)).isoWeekday());

export const weekdayOf = (day: Day): Weekday =>
  (((firstWeekdayOf(monthOf(day)) + dayOfMonth(day) - 2) % 7) + 1) as Weekday;

export const isDay = (value: unknown): value is Day =>
  typeof value === 'string' && DAY_SHAPE.test(value) && value <= lastDayOf(monthOf(value as Day));

export const isMonth = (value: unknown): value is Month =>
  typeof value === 'string' && isDay(`${value}-01`);

/** Both ends included; empty when `last` is before `first`. */
export const monthsFromTo = (first: Month, last: Month): Month[] => {
  const months: Month[] = first <= last ? [first] : [];
  for (let month = first; month < last; months.push(month)) month = addMonths(month, 1);
  return months;
};

/** Both ends included; empty when `last` is before `first`. */
export const daysFromTo = (first: Day, last: Day): Day[] =>
  monthsFromTo(monthOf(first), monthOf(last))
    .flatMap((month) => daysOfMonth(month))
    .filter((day) => day >= first && day <= last);

const startOfWeek = (day: Day, weekStart: WeekStart): Day =>
  addDays(day, weekStart === 'mon' ? 1 - weekdayOf(day) : -(weekdayOf(day) % 7));

export const weekOf = (day: Day, weekStart: WeekStart): Day[] => {
  const first = startOfWeek(day, weekStart);
  return daysFromTo(first, addDays(first, 6));
};

/** The days of the whole weeks that cover the month, so with its neighbours' at either end. */
export const daysAroundMonth = (month: Month, weekStart: WeekStart): Day[] =>
  daysFromTo(
    startOfWeek(firstDayOf(month), weekStart),
    addDays(startOfWeek(lastDayOf(month), weekStart), 6),
  );

const spellerFor = memoize((pattern: string) => memoize((day: Day) => inUtc(day).format(pattern)));

/** Writes a day with a moment pattern such as `dddd, D MMMM`. */
export const spellDay = (day: Day, pattern: string): string => spellerFor(pattern)(day);
