import * as v from 'valibot';

import type { Day, Month } from '@Types/time';
import { dayOfMonth, daysOfMonth, monthOf } from '@Utils/days';
import { parseJson } from '@Utils/json';

/** The days on which one routine has a stored task or a deletion marker: a bit a day, by month. */
export type StoredDays = Record<string, number>;

const STORED_DAYS = v.record(v.string(), v.number());

export const parseStoredDays = (text = '{}'): StoredDays | undefined => {
  const value = parseJson(text);
  return v.is(STORED_DAYS, value) ? value : undefined;
};

const bitOf = (day: Day): number => 1 << (dayOfMonth(day) - 1);

export const hasDay = (days: StoredDays | undefined, day: Day): boolean =>
  ((days?.[monthOf(day)] ?? 0) & bitOf(day)) !== 0;

export const hasEveryDay = (days: StoredDays | undefined, month: Month): boolean =>
  days?.[month] === 2 ** daysOfMonth(month).length - 1;

export const markDay = (days: StoredDays, day: Day): void => {
  days[monthOf(day)] = (days[monthOf(day)] ?? 0) | bitOf(day);
};
