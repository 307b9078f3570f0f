// Files are untrusted. What is done to a record here depends on the record alone, never on the
// device or the time, so that every device accepts the same records in the same form.
import type { StampedRecord } from '@Types/records';
import { isObject } from '@Utils/json';

import { withoutStrays, withUpdatedAt } from './record';
import { isInstant, isValidRecord } from './recordSchema';

const DEEPEST_NESTING = 16;

/** Whether the value can be copied, compared and written out again unharmed. */
const isTame = (value: unknown, depth: number): boolean => {
  if (typeof value === 'number') return Number.isFinite(value);
  if (typeof value !== 'object' || value === null) return true;
  return (
    depth < DEEPEST_NESTING &&
    Object.keys(value).every((key) => key !== '__proto__' && isTame(value[key as never], depth + 1))
  );
};

const withFrom = (routine: Record<string, unknown>): Record<string, unknown> => {
  const { from, createdAt, startDate } = routine;
  if (from !== undefined || startDate === undefined) return routine;
  const knowsCreation = isInstant(createdAt) && createdAt > 0;
  return {
    ...routine,
    from: knowsCreation ? new Date(createdAt).toISOString().slice(0, 10) : startDate,
  };
};

/** The record in the form in which it is stored, or undefined when it is refused. */
export const admitRecord = (value: unknown): StampedRecord | undefined => {
  if (!isObject(value) || !isTame(value, 0)) return undefined;
  const { entity, id, deletedAt } = value;
  const data = value.data ?? {};
  const record: unknown = {
    entity,
    id,
    ...(deletedAt !== undefined && { deletedAt }),
    data: entity === 'routine' && isObject(data) ? withFrom(data) : data,
    stamps: value.stamps ?? {},
  };
  return isValidRecord(record) ? withUpdatedAt(withoutStrays(record)) : undefined;
};
