import {
  isLong,
  lasting,
  pausedAt,
  resumedAt,
  secondsAt,
  type SessionTimes,
  stoppedAt,
} from '@Rules/timer';
import type { Task, TimerSession } from '@Types/entities';
import type { Instant } from '@Types/time';

import {
  type Changes,
  creation,
  deleteRecord,
  revision,
  type Strength,
  taskRevision,
  type Undo,
  withdrawal,
} from '../edits';
import type { Edit } from '../persistence/applyEdit';
import type { Planner } from '../planner';

/** Another window or device may have stopped the session already; its end then stands. */
const whileRunning = (
  { id }: TimerSession,
  decide: (stored: TimerSession) => Changes<'timerSession'>,
  strength?: Strength,
): Edit =>
  revision(
    'timerSession',
    id,
    (stored) => (stored.endedAt === null ? decide(stored) : {}),
    strength,
  );

/** Stores the ends that reading has given to timers overtaken by a later one. */
const overtakenEnds = ({ views }: Planner): Edit[] =>
  views.overtakenSessions().map((session) => {
    const { endedAt, pauses, seconds } = session;
    return whileRunning(session, () => ({ endedAt, pauses, seconds }), 'weak');
  });

/**
 * Ends this task's timer along with a tick or a deletion. A session of over 12 hours is only
 * paused: it may not be saved until the user has been asked.
 */
export const timerEndsFor = (planner: Planner, taskId: string, at: Instant): Edit[] => {
  const running = planner.views.runningSession();
  if (running?.taskId !== taskId) return [];
  const decide = (stored: TimerSession): Partial<SessionTimes> =>
    isLong(secondsAt(stored, at)) ? { pauses: pausedAt(stored, at) } : stoppedAt(stored, at);
  return [...overtakenEnds(planner), whileRunning(running, decide, 'weak')];
};

const newSession = (planner: Planner, task: Task, times: SessionTimes): Edit[] => [
  ...(task.routineId ? [taskRevision(task, { routineDate: task.routineDate })] : []),
  creation('timerSession', {
    ...times,
    id: planner.device.newId(),
    taskId: task.id,
    createdAt: planner.nextInstant(),
  }),
];

/** Stops any other timer. Ask about one that has run for over 12 hours before calling this. */
export const startTimer = async (planner: Planner, task: Task): Promise<void> => {
  const now = planner.device.clock.now();
  const running = planner.views.runningSession();
  if (running?.taskId === task.id) return;
  await planner.repository.commit([
    ...overtakenEnds(planner),
    ...(running ? [whileRunning(running, (stored) => stoppedAt(stored, now), 'weak')] : []),
    ...newSession(planner, task, { startedAt: now, endedAt: null, pauses: [], seconds: 0 }),
  ]);
};

export const setTimerPaused = async (
  planner: Planner,
  session: TimerSession,
  paused: boolean,
): Promise<void> => {
  const now = planner.device.clock.now();
  await planner.repository.commit([
    whileRunning(session, (stored) => ({ pauses: (paused ? pausedAt : resumedAt)(stored, now) })),
  ]);
};

/** `seconds` saves a shorter session than the one that ran. */
export const stopTimer = async (
  planner: Planner,
  session: TimerSession,
  seconds?: number,
): Promise<void> => {
  const now = planner.device.clock.now();
  const times = (stored: TimerSession): SessionTimes =>
    seconds === undefined
      ? stoppedAt(stored, now)
      : lasting(seconds, stored.startedAt, stored.pauses);
  await planner.repository.commit([...overtakenEnds(planner), whileRunning(session, times)]);
};

export const discardTimer = async (planner: Planner, { id }: TimerSession): Promise<void> => {
  await planner.repository.commit([...overtakenEnds(planner), withdrawal('timerSession', id)]);
};

export type SessionInput = Pick<TimerSession, 'startedAt' | 'seconds'>;

export const addSession = async (
  planner: Planner,
  task: Task,
  { startedAt, seconds }: SessionInput,
): Promise<void> => {
  await planner.repository.commit(newSession(planner, task, lasting(seconds, startedAt)));
};

export const editSession = async (
  planner: Planner,
  session: TimerSession,
  { startedAt, seconds }: SessionInput,
): Promise<void> => {
  if (startedAt === session.startedAt && seconds === session.seconds) return;
  const pauses = startedAt === session.startedAt ? session.pauses : [];
  await planner.repository.commit([
    revision('timerSession', session.id, lasting(seconds, startedAt, pauses)),
  ]);
};

export const deleteSession = (planner: Planner, { id }: TimerSession): Promise<Undo> =>
  deleteRecord(planner, 'timerSession', id);
