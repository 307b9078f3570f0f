import { LONG_SESSION_HOURS } from '../limits';

export const SESSIONS = {
  newSession: 'New session',
  editSession: 'Edit session',
  date: 'Date',
  startTime: 'Start time',
  units: { hours: 'Hours', minutes: 'Minutes', seconds: 'Seconds' },
  negative: 'Can’t be negative',
  notWhole: 'Whole numbers only',
  atMost: (limit: number) => `At most ${limit}`,
  startsInFuture: 'A session can’t start in the future',
  deleted: 'Session deleted',
} as const;

export const LONG_SESSION = {
  title: `Over ${LONG_SESSION_HOURS} hours`,
  ran: (length: string, title: string) =>
    `The timer for “${title}” has counted ${length}. Keep all of it?`,
  ranForDeleted: (length: string) =>
    `The timer for a deleted task had counted ${length}. Keep that, in case you restore the task?`,
  entered: (length: string) => `This session would last ${length}. Keep all of it?`,
  keep: 'Keep',
  shorten: 'Shorten',
  discard: 'Discard',
  howLong: 'How long did it really take?',
  notShorter: (length: string) => `The timer counted only ${length}`,
} as const;
