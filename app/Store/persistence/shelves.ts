// Shelves are the store's indexes: they let it find records without reading all of history.
import { DAY_MS } from '@Constants/durations';
import { isUnfinished } from '@Rules/tasks';
import { entityOf, hasContent, isDeleted } from '@Sync/record';
import type { Task, TimerSession } from '@Types/entities';
import type { LocalRecord, StampedRecord } from '@Types/records';
import type { Instant, Month } from '@Types/time';
import { monthOf } from '@Utils/days';

/** Families of shelves whose names the catalog lists. */
const LISTED_FAMILIES = ['month', 'open', 'time', 'deleted', 'sent'] as const;

export type Family = (typeof LISTED_FAMILIES)[number];

/** A session shorter than this stays within the month after the one it starts in. */
const LONGEST_SHELVED_SESSION_MS = 20 * DAY_MS;

const BUCKETS = 127;

export const SHELF = {
  /** Read at launch: goals, routines, D-Days and running timers. */
  core: 'core',
  inbox: 'inbox',
  setAside: 'aside',
  month: (month: Month): string => `month:${month}`,
  unfinished: (month: Month): string => `open:${month}`,
  sessionsIn: (month: Month): string => `time:${month}`,
  sessionsOf: (taskId: string): string => `timer:${taskId}`,
  deletedIn: (month: Month): string => `deleted:${month}`,
  home: (cloudId: string, file: string): string => `home:${cloudId}:${file}`,
} as const;

export const familyOf = (shelf: string): string => shelf.split(':', 1)[0] ?? shelf;

export const monthOfShelf = (shelf: string): Month => shelf.slice(-7) as Month;

export const isListed = (shelf: string): boolean =>
  LISTED_FAMILIES.includes(familyOf(shelf) as Family);

export const utcMonthAt = (instant: Instant): Month =>
  new Date(instant).toISOString().slice(0, 7) as Month;

const taskShelves = (task: Task): string[] => {
  if (!task.date) return [SHELF.inbox];
  const month = monthOf(task.date);
  return isUnfinished(task) ? [SHELF.month(month), SHELF.unfinished(month)] : [SHELF.month(month)];
};

const sessionShelves = ({ taskId, startedAt, endedAt }: TimerSession): string[] => [
  SHELF.sessionsOf(taskId),
  endedAt === null || endedAt - startedAt > LONGEST_SHELVED_SESSION_MS
    ? SHELF.core
    : SHELF.sessionsIn(utcMonthAt(startedAt)),
];

/** The shelves from which screens read the record. */
export const viewShelvesOf = (record: StampedRecord): string[] => {
  // A deleted routine still says from which day its tasks give way.
  if (isDeleted(record)) return record.entity === 'routine' ? [SHELF.core] : [];
  if (record.entity === 'task') return taskShelves(entityOf<'task'>(record));
  if (record.entity === 'timerSession') return sessionShelves(entityOf<'timerSession'>(record));
  return ['goal', 'routine', 'dDay'].includes(record.entity) ? [SHELF.core] : [];
};

// Goals and routines take the first bucket, so that they reach a new device before their tasks.
const bucketOf = ({ entity, id }: StampedRecord): string => {
  if (entity !== 'task' && entity !== 'timerSession') return '000';
  let hash = 0;
  for (let index = 0; index < id.length; index++) {
    hash = (hash * 31 + id.charCodeAt(index)) % BUCKETS;
  }
  return String(hash + 1).padStart(3, '0');
};

/** Every record is on one `sent` shelf, which names its bucket and the clouds that hold it. */
export const readSentShelf = (shelf: string): { bucket: string; cloudIds: string[] } => {
  const [, bucket = '', ...cloudIds] = shelf.split(':');
  return { bucket, cloudIds };
};

export const shelvesOf = ({ record, homes = {}, deletionSeenAt }: LocalRecord): string[] => [
  ...viewShelvesOf(record),
  ['sent', bucketOf(record), ...Object.keys(homes).sort()].join(':'),
  ...Object.entries(homes).map(([cloudId, file]) => SHELF.home(cloudId, file)),
  ...(deletionSeenAt !== undefined && hasContent(record)
    ? [SHELF.deletedIn(utcMonthAt(deletionSeenAt))]
    : []),
];
