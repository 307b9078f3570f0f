import { inStartOrder, settleRunning } from '@Rules/timer';
import type { TimerSession } from '@Types/entities';
import type { Month } from '@Types/time';
import { addMonths, firstDayOf } from '@Utils/days';
import { memoizeByObject } from '@Utils/memoize';
import { instantOf } from '@Utils/wallClock';

import { SHELF } from '../persistence/shelves';
import { createDerived } from './derived';
import { EVERY } from './memory';
import type { ViewSources } from './taskViews';

/** A session outlives its deleted task, so that Restore brings both back: check `task(taskId)`. */
export interface SessionViews {
  /** The one session that is running or paused. */
  runningSession(): TimerSession | null;
  /** Sessions stored as running that a later one has ended. */
  overtakenSessions(): TimerSession[];
  /** Newest first, a running one included. */
  sessionsOf(taskId: string): readonly TimerSession[] | undefined;
  /** Finished sessions that overlap the month. */
  sessionsIn(month: Month): readonly TimerSession[] | undefined;
  /** Reads every session, after which `sessionsOf` answers at once. */
  allSessions(): true | undefined;
}

const settle = memoizeByObject(settleRunning);

export const createSessionViews = ({ memory, loader, getState }: ViewSources): SessionViews => {
  const derive = createDerived<readonly TimerSession[]>();
  const settled = (): TimerSession[] => settle(memory.unendedSessions.members(EVERY));
  const asSettled = (session: TimerSession): TimerSession =>
    (session.endedAt === null && settled().find(({ id }) => id === session.id)) || session;

  return {
    runningSession: () => settled().find(({ endedAt }) => endedAt === null) ?? null,
    overtakenSessions: () => settled().slice(0, -1),
    sessionsOf: (taskId) => {
      if (!loader.hasShelf(SHELF.sessionsOf(taskId))) return undefined;
      const sessions = memory.sessions.members(taskId);
      return derive(taskId, [sessions, settled()], () =>
        sessions.map(asSettled).sort(inStartOrder).reverse(),
      );
    },
    sessionsIn: (month) => {
      // Shelves go by the UTC month of the start, so both neighbours can reach into this one.
      const shelves = [-1, 0, 1].map((step) => SHELF.sessionsIn(addMonths(month, step)));
      if (!shelves.map(loader.hasShelf).every(Boolean)) return undefined;
      return derive(month, [getState().revision], () => {
        const opens = instantOf(`${firstDayOf(month)}T00:00`);
        const closes = instantOf(`${firstDayOf(addMonths(month, 1))}T00:00`);
        return [...memory.sessions.all()]
          .map(asSettled)
          .filter(({ startedAt, endedAt }) => startedAt < closes && (endedAt ?? -1) >= opens);
      });
    },
    allSessions: () => loader.hasFamily('time') || undefined,
  };
};
