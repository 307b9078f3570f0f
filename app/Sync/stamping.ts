import type { Stamp, StampedRecord } from '@Types/records';
import type { Instant } from '@Types/time';

import { stampOf, valueOf } from './merge';
import { defaultsOf, LAST_INSTANT, withUpdatedAt } from './record';

/** Who edits, and when. A weak edit loses to any deliberate one made on another device. */
export interface Pen {
  now: Instant;
  deviceId: string;
  weak?: boolean;
}

const DELIBERATE_STEP = 1000;

const FIELD_GROUPS = new Map([
  [
    'task',
    [
      ['date', 'reminderAt'],
      ['done', 'doneAt'],
    ],
  ],
  ['routine', [['repeat', 'weekdays', 'startDate', 'endDate']]],
  ['timerSession', [['startedAt', 'endedAt', 'pauses', 'seconds']]],
]);

const groupOf = (entity: string, field: string): string[] =>
  FIELD_GROUPS.get(entity)?.find((group) => group.includes(field)) ?? [field];

export const stampAfter = (oldTime: number, { now, deviceId, weak }: Pen): Stamp => [
  Math.min(LAST_INSTANT, weak ? oldTime + 1 : Math.max(Math.round(now), oldTime + DELIBERATE_STEP)),
  deviceId.slice(0, 8),
];

// Where time can rise no further, a stamp outranks the old one by extending its device part. So
// whatever stamp a file brings, an edit on top of it wins and is accepted everywhere.
const stampAbove = (olds: readonly Stamp[], pen: Pen): Stamp => {
  const [time, device] = stampAfter(Math.max(0, ...olds.map(([oldTime]) => oldTime)), pen);
  const tied = olds.filter(([oldTime]) => oldTime === time).map(([, oldDevice]) => oldDevice);
  return [time, (tied.sort().pop() ?? '') + device];
};

/** Sets the fields and stamps each, with the fields that belong to it. */
export const stamped = (
  record: StampedRecord,
  changes: Record<string, unknown> & { deletedAt?: Instant | null },
  pen: Pen,
): StampedRecord => {
  const { deletedAt, ...fields } = changes;
  const next = { ...record, data: { ...record.data, ...fields }, stamps: { ...record.stamps } };
  if (deletedAt !== undefined) next.deletedAt = deletedAt;

  for (const field of Object.keys(changes)) {
    const group = groupOf(record.entity, field);
    const olds = group.map((one) => stampOf(record, one)).filter((old) => old !== undefined);
    const stamp = stampAbove(olds, pen);
    for (const member of group) {
      next.stamps[member] = stamp;
      // An absent field loses every merge, which would split the group.
      if (valueOf(next, member) === undefined) {
        next.data[member] = defaultsOf(record.entity)[member] ?? null;
      }
    }
  }
  return withUpdatedAt(next);
};
