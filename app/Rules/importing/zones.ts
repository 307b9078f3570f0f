import { DAY_MS, MINUTE_MS } from '@Constants/durations';
import type { Instant, WallTime } from '@Types/time';
import { memoize } from '@Utils/memoize';
import { instantOf, wallTimeAt } from '@Utils/wallClock';

import type { WrittenDate } from './writtenDates';

const WEEK_MS = 7 * DAY_MS;
const LAST_BELIEVABLE_INSTANT = Date.UTC(3000, 0);

const dayAfter = memoize((days: number) => new Date(days * DAY_MS).toISOString().slice(0, 10));
const timeAfter = memoize((minutes: number) =>
  new Date(minutes * MINUTE_MS).toISOString().slice(10, 16),
);

const utcWallTimeAt = (instant: Instant): WallTime => {
  const days = Math.floor(instant / DAY_MS);
  const minutes = Math.floor((instant - days * DAY_MS) / MINUTE_MS);
  return (dayAfter(days) + timeAfter(minutes)) as WallTime;
};

/** The day and time just as they are written, whatever their zone. */
export const asWritten = ({ day, time = 0 }: WrittenDate): WallTime =>
  utcWallTimeAt(Date.parse(day) + time);

/** With no offset it is read on this device's clock. Null when a record could not hold it. */
export const instantWritten = (written: WrittenDate): Instant | null => {
  const { day, time = 0, offset } = written;
  const instant =
    offset === undefined
      ? instantOf(asWritten(written)) + (time % MINUTE_MS)
      : Date.parse(day) + time - offset;
  return instant >= 0 && instant < LAST_BELIEVABLE_INSTANT ? instant : null;
};

const formatterFor = (timeZone: string): Intl.DateTimeFormat | undefined => {
  try {
    return new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
  } catch {
    return undefined;
  }
};

/** What clocks read in a named zone. A missing or unknown name means this device's zone. */
export const clockIn = memoize((zone: string): ((instant: Instant) => WallTime) => {
  const formatter = zone ? formatterFor(zone) : undefined;
  if (!formatter) return wallTimeAt;

  const offsetAt = (instant: Instant): number => {
    const numbers = formatter.format(instant).split(/\D+/).map(Number);
    const [month = 1, day, year = 0, hour = 0, minute] = numbers;
    const wholeMinute = Math.floor(instant / MINUTE_MS) * MINUTE_MS;
    // Some engines write midnight as hour 24.
    return Date.UTC(year, month - 1, day, hour % 24, minute) - wholeMinute;
  };
  // Intl is slow, so a row only asks it in a week when the clocks change.
  const offsetOfWeek = memoize((week: number) => offsetAt(week * WEEK_MS));
  return (instant) => {
    const week = Math.floor(instant / WEEK_MS);
    const isSteady = offsetOfWeek(week) === offsetOfWeek(week + 1);
    return utcWallTimeAt(instant + (isSteady ? offsetOfWeek(week) : offsetAt(instant)));
  };
});

export const shifted = (wallTime: WallTime, milliseconds: number): WallTime =>
  utcWallTimeAt(Date.parse(`${wallTime}:00Z`) + milliseconds);
