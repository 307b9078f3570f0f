import { HOUR_MS, SECOND_MS } from '@Constants/durations';
import { LONG_SESSION_HOURS } from '@Constants/limits';
import type { Pause, TimerSession } from '@Types/entities';
import type { Day, Instant } from '@Types/time';
import { addDays } from '@Utils/days';
import { compare, sumOf } from '@Utils/lists';
import { instantOf } from '@Utils/wallClock';

export type SessionTimes = Pick<TimerSession, 'startedAt' | 'endedAt' | 'pauses' | 'seconds'>;

type Span = [start: Instant, end: Instant];

/** When the timer was counting. A clock set back gives an empty span, never a negative one. */
const countedSpans = ({ startedAt, pauses }: SessionTimes, until: Instant): Span[] => {
  const spans: Span[] = [];
  let start = startedAt;
  for (const [pausedAt, resumedAt] of pauses) {
    spans.push([start, Math.max(start, pausedAt)]);
    if (resumedAt === null) return spans;
    start = resumedAt;
  }
  return [...spans, [start, Math.max(start, until)]];
};

export const isPaused = (session: SessionTimes): boolean =>
  session.endedAt === null && session.pauses.some(([, resumedAt]) => resumedAt === null);

export const secondsAt = (session: SessionTimes, now: Instant): number => {
  if (session.endedAt !== null) return session.seconds;
  const counted = sumOf(countedSpans(session, now), ([start, end]) => end - start);
  return Math.floor(counted / SECOND_MS);
};

export const isLong = (seconds: number): boolean =>
  seconds * SECOND_MS > LONG_SESSION_HOURS * HOUR_MS;

export const pausedAt = (session: SessionTimes, now: Instant): Pause[] =>
  isPaused(session) ? session.pauses : [...session.pauses, [now, null]];

export const resumedAt = (session: SessionTimes, now: Instant): Pause[] =>
  session.pauses.map(([start, end]) => [start, end ?? now]);

export const stoppedAt = (session: SessionTimes, now: Instant): SessionTimes => ({
  startedAt: session.startedAt,
  endedAt: Math.max(session.startedAt, now),
  pauses: resumedAt(session, now),
  seconds: secondsAt(session, now),
});

/** Times for a session of this length, keeping the pauses that fall within it. */
export const lasting = (
  seconds: number,
  startedAt: Instant,
  pauses: readonly Pause[] = [],
): SessionTimes => {
  let endedAt = startedAt + seconds * SECOND_MS;
  const kept: Pause[] = [];
  for (const [start, end] of pauses) {
    if (end === null || start >= endedAt) break;
    kept.push([start, end]);
    endedAt += Math.max(0, end - start);
  }
  return { startedAt, endedAt, pauses: kept, seconds };
};

export const inStartOrder = (a: TimerSession, b: TimerSession): number =>
  a.startedAt - b.startedAt || compare(a.id, b.id);

/** Devices that are apart may each start a timer. Every start then stops the one before it. */
export const settleRunning = (unended: readonly TimerSession[]): TimerSession[] =>
  [...unended].sort(inStartOrder).map((session, index, sessions) => {
    const end = sessions[index + 1]?.startedAt;
    if (end === undefined) return session;
    const pauses = session.pauses.filter(([start]) => start < end);
    return { ...session, ...stoppedAt({ ...session, pauses }, end) };
  });

export const totalSeconds = (sessions: readonly TimerSession[]): number =>
  sumOf(sessions, ({ endedAt, seconds }) => (endedAt === null ? 0 : seconds));

/** Counts the part of a finished session spent on these days, split at midnight. */
export const secondsCounter = (first: Day, last: Day): ((session: TimerSession) => number) => {
  const opens = instantOf(`${first}T00:00`);
  const closes = instantOf(`${addDays(last, 1)}T00:00`);
  return (session) => {
    if (session.endedAt === null) return 0;
    const times = lasting(session.seconds, session.startedAt, session.pauses);
    const spans = countedSpans(times, times.endedAt ?? 0);
    const spentBefore = (edge: Instant): number => {
      const spent = sumOf(spans, ([start, end]) => Math.max(0, Math.min(end, edge) - start));
      return Math.min(session.seconds, Math.round(spent / SECOND_MS));
    };
    return spentBefore(closes) - spentBefore(opens);
  };
};
