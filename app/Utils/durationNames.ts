import { DURATIONS } from '@Constants/strings/durations';

import { twoDigits } from './days';

/** To the nearest minute. */
export const wholeMinutes = (seconds: number): number => Math.round(seconds / 60);

/** `52 min` or `1 h 09 min`; `40 s` for less than a minute, and `0 min` for nothing. */
export const durationName = (seconds: number): string => {
  if (seconds > 0 && seconds < 60) return DURATIONS.seconds(seconds);
  const minutes = wholeMinutes(seconds);
  return minutes < 60
    ? DURATIONS.minutes(minutes)
    : DURATIONS.hours(Math.floor(minutes / 60), twoDigits(minutes % 60));
};

export const clockParts = (seconds: number): [hours: number, minutes: number, seconds: number] => [
  Math.floor(seconds / 3600),
  Math.floor(seconds / 60) % 60,
  seconds % 60,
];

/** `24:08` or `1:09:30`, as on a stopwatch. */
export const stopwatchName = (seconds: number): string => {
  const [hours, ...rest] = clockParts(seconds);
  return [...(hours > 0 ? [hours] : []), ...rest.map(twoDigits)].join(':');
};
