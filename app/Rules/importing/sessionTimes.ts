import { SECOND_MS } from '@Constants/durations';
import type { Instant } from '@Types/time';
import { calendarDayAt, instantOf } from '@Utils/wallClock';

import { lasting, type SessionTimes } from '../timer';
import type { Reading } from './reading';

/**
 * A sheet says how long a task took, but not when. The time goes on the task's own day, or ends at
 * its tick (or now) when that day is still to come or it has none.
 */
export const sessionTimesOf = (
  { date, doneAt, timerSeconds }: Reading,
  now: Instant,
): SessionTimes => {
  const length = timerSeconds * SECOND_MS;
  if (!date || date > calendarDayAt(now)) {
    return lasting(timerSeconds, Math.max(0, Math.min(doneAt ?? now, now) - length));
  }
  const end =
    doneAt !== null && calendarDayAt(doneAt) === date ? doneAt : instantOf(`${date}T12:00`);
  return lasting(
    timerSeconds,
    Math.max(0, instantOf(`${date}T00:00`), Math.min(end, now) - length),
  );
};
