import type { Entities, EntityName, Fields, StampTraits } from '@Types/entities';
import type { StampedRecord } from '@Types/records';
import type { Instant } from '@Types/time';
import { hasOwn } from '@Utils/json';

/** A deletion with this date takes back a creation: no device keeps the content or lists it. */
export const WITHDRAWN: Instant = 0;

/** No time in a record, a stamp's included, lies beyond this. */
export const LAST_INSTANT: Instant = Date.UTC(9999, 0);

const DEFAULTS: { [Name in EntityName]: Partial<Fields<Name>> } = {
  goal: { order: 0, archived: false, createdAt: 0 },
  task: {
    date: null,
    reminderAt: null,
    done: false,
    doneAt: null,
    memo: '',
    routineId: null,
    routineDate: null,
    order: 0,
    createdAt: 0,
  },
  routine: { weekdays: [], endDate: null, reminderTime: null, createdAt: 0 },
  timerSession: { endedAt: null, pauses: [], seconds: 0, createdAt: 0 },
  dDay: { pinned: false, createdAt: 0 },
};

const MARKER_FIELDS = new Map([
  ['task', ['routineId', 'routineDate']],
  ['routine', ['from']],
]);

/** These stand outside `data`, or belong to one device. */
const NOT_DATA = ['id', 'updatedAt', 'deletedAt', 'notificationId'];

export const isKnownEntity = (entity: string): entity is EntityName => hasOwn(DEFAULTS, entity);

/** What a field reads as when the record does not hold it. */
export const defaultsOf = (entity: string): Record<string, unknown> =>
  isKnownEntity(entity) ? DEFAULTS[entity] : {};

export const keyOf = ({ entity, id }: { entity: string; id: string }): string => `${entity}/${id}`;

export const isDeleted = (record: StampedRecord): boolean => typeof record.deletedAt === 'number';

const newestStampOf = ({ stamps }: Pick<StampedRecord, 'stamps'>): Instant | undefined => {
  const times = Object.values(stamps).map(([time]) => time);
  return times.length > 0 ? times.reduce((a, b) => Math.max(a, b)) : undefined;
};

export const withUpdatedAt = (record: Omit<StampedRecord, 'updatedAt'>): StampedRecord => ({
  ...record,
  updatedAt: Math.max(newestStampOf(record) ?? 0, Number(record.data.createdAt ?? 0)),
});

/** The record of an entity that nobody has edited: no field has a stamp. */
export const recordOf = <Name extends EntityName>(
  entity: Name,
  value: Entities[Name] & StampTraits,
): StampedRecord => {
  const { id, editedAt, timed, ...data } = value;
  return withUpdatedAt({ entity, id, data, stamps: {} });
};

export const entityOf = <Name extends EntityName>(record: StampedRecord): Entities[Name] =>
  ({
    ...defaultsOf(record.entity),
    ...record.data,
    id: record.id,
    editedAt: newestStampOf(record),
    timed: hasOwn(record.stamps, 'routineDate') || undefined,
  }) as unknown as Entities[Name];

const markerFieldsOf = ({ entity, data }: StampedRecord): string[] =>
  (MARKER_FIELDS.get(entity) ?? []).filter((field) => data[field]);

/** Whether there is more to the record than a deletion marker carries. */
export const hasContent = (record: Pick<StampedRecord, 'entity' | 'data'>): boolean =>
  Object.keys(record.data).some((field) => !MARKER_FIELDS.get(record.entity)?.includes(field));

const only = <Value>(values: Record<string, Value>, fields: string[]): Record<string, Value> => {
  const kept = new Set(fields);
  return Object.fromEntries(Object.entries(values).filter(([field]) => kept.has(field)));
};

/** Drops what has no place in `data`, and the stamps of fields that the record does not hold. */
export const withoutStrays = (record: StampedRecord): StampedRecord => {
  const { data, stamps, deletedAt } = record;
  const isData = (field: string): boolean => hasOwn(data, field) && !NOT_DATA.includes(field);
  const isHeld = (field: string): boolean =>
    field === 'deletedAt' ? deletedAt !== undefined : isData(field);
  const stampedFields = Object.keys(stamps);
  if (!NOT_DATA.some((field) => hasOwn(data, field)) && stampedFields.every(isHeld)) return record;
  return withUpdatedAt({
    ...record,
    data: only(data, Object.keys(data).filter(isData)),
    stamps: only(stamps, stampedFields.filter(isHeld)),
  });
};

/** A deleted record travels, and is kept for good, as a bare marker. */
export const travellingForm = (record: StampedRecord): StampedRecord => {
  if (!isDeleted(record)) return record;
  const fields = markerFieldsOf(record);
  return withUpdatedAt({
    ...record,
    data: only(record.data, fields),
    stamps: only(record.stamps, [...fields, 'deletedAt']),
  });
};
