// Between instants and what the clock reads in the device's present time zone.
import type { Day, Instant, TimeOfDay, WallTime } from '@Types/time';

import { addDays, isDay, twoDigits } from './days';

const TIME_SHAPE = /^([01]\d|2[0-3]):[0-5]\d$/;

export const dayPart = (wallTime: WallTime): Day => wallTime.slice(0, 10) as Day;

export const timePart = (wallTime: WallTime): TimeOfDay => wallTime.slice(11) as TimeOfDay;

export const isTimeOfDay = (value: unknown): value is TimeOfDay =>
  typeof value === 'string' && TIME_SHAPE.test(value);

export const isWallTime = (value: unknown): value is WallTime =>
  typeof value === 'string' &&
  value[10] === 'T' &&
  isDay(value.slice(0, 10)) &&
  isTimeOfDay(value.slice(11));

export const wallTimeAt = (instant: Instant): WallTime => {
  const local = new Date(instant);
  const day = [local.getFullYear(), local.getMonth() + 1, local.getDate()].map(twoDigits).join('-');
  return `${day}T${twoDigits(local.getHours())}:${twoDigits(local.getMinutes())}` as WallTime;
};

export const calendarDayAt = (instant: Instant): Day => dayPart(wallTimeAt(instant));

/** A time that a clock change skips falls just after the change; a repeated one is its first. */
export const instantOf = (wallTime: WallTime): Instant => {
  const [year = 0, month = 1, day, hour, minute] = wallTime.split(/\D/).map(Number);
  return new Date(year, month - 1, day, hour, minute).getTime();
};

const isBeforeDayStart = (time: TimeOfDay, dayStartsAt: number): boolean =>
  Number(time.slice(0, 2)) < dayStartsAt;

/** The day that the planner calls today: the small hours may still belong to the day before. */
export const plannerDayAt = (instant: Instant, dayStartsAt: number): Day => {
  const now = wallTimeAt(instant);
  return isBeforeDayStart(timePart(now), dayStartsAt) ? addDays(dayPart(now), -1) : dayPart(now);
};

/** When a time chosen for a planner day comes round: before the day starts means after midnight. */
export const wallTimeOn = (day: Day, time: TimeOfDay, dayStartsAt: number): WallTime =>
  `${isBeforeDayStart(time, dayStartsAt) ? addDays(day, 1) : day}T${time}`;

/** `2027-01-20 19:00` */
export const spellWallTime = (wallTime: WallTime): string => wallTime.replace('T', ' ');
