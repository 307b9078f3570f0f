import type { Stamp, StampedRecord } from '@Types/records';
import { canonicalJson, hasOwn } from '@Utils/json';
import { compare } from '@Utils/lists';

import { withUpdatedAt } from './record';

const NEVER_EDITED: Stamp = [-1, ''];

export const stampOf = ({ stamps }: StampedRecord, field: string): Stamp | undefined =>
  hasOwn(stamps, field) ? stamps[field] : undefined;

/** `deletedAt` stands outside `data`, but is a stamped field like the rest. */
export const valueOf = (record: StampedRecord, field: string): unknown => {
  if (field === 'deletedAt') return record.deletedAt;
  return hasOwn(record.data, field) ? record.data[field] : undefined;
};

const holderOf = (field: string, a: StampedRecord, b: StampedRecord): StampedRecord => {
  const valueA = valueOf(a, field);
  const valueB = valueOf(b, field);
  if (valueB === undefined) return a;
  if (valueA === undefined) return b;

  const stampA = stampOf(a, field) ?? NEVER_EDITED;
  const stampB = stampOf(b, field) ?? NEVER_EDITED;
  const byStamp = stampA[0] - stampB[0] || compare(stampA[1], stampB[1]);
  if (byStamp !== 0) return byStamp > 0 ? a : b;

  if (valueA === valueB) return a;
  if (field === 'createdAt') return Number(valueA) < Number(valueB) ? a : b;
  return canonicalJson(valueA) >= canonicalJson(valueB) ? a : b;
};

/** The last writer wins each field. Commutative, associative and idempotent. */
export const merge = (a: StampedRecord, b: StampedRecord): StampedRecord => {
  const merged: StampedRecord = { entity: a.entity, id: a.id, updatedAt: 0, data: {}, stamps: {} };
  for (const field of new Set([...Object.keys(a.data), ...Object.keys(b.data), 'deletedAt'])) {
    const holder = holderOf(field, a, b);
    const value = valueOf(holder, field);
    if (value === undefined) continue;
    if (field === 'deletedAt') merged.deletedAt = holder.deletedAt;
    else merged.data[field] = value;
    const stamp = stampOf(holder, field);
    if (stamp) merged.stamps[field] = stamp;
  }
  return withUpdatedAt(merged);
};
