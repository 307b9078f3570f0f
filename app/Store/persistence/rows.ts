// What the storage holds under each key. Records are under `entity/id`; the rest begin with `@`.
import * as v from 'valibot';

import { keyOf } from '@Sync/record';
import { isValidRecord } from '@Sync/recordSchema';
import type { LocalRecord } from '@Types/records';
import type { StorageWrite, StoredText } from '@Types/storage';
import type { Day, Month } from '@Types/time';
import { dayOfMonth, daysOfMonth, monthOf } from '@Utils/days';
import { parseJson } from '@Utils/json';

import { SHELF, shelvesOf } from './shelves';

export const STORE_FORMAT = 1;

export const KEY = {
  format: '@format',
  catalog: '@catalog',
  settings: '@note/settings',
  note: (name: string): string => `@note/${name}`,
  storedDays: (routineId: string): string => `@days/${routineId}`,
} as const;

export class NewerStoreError extends Error {}

export const isRecordKey = (key: string): boolean => !key.startsWith('@');

export const checkFormat = (text: string | undefined): void => {
  if (Number(text) > STORE_FORMAT) throw new NewerStoreError('The store is from a newer version');
};

const LOCAL_RECORD = v.object({
  record: v.custom<LocalRecord['record']>(isValidRecord),
  homes: v.optional(v.record(v.string(), v.string())),
  deletionSeenAt: v.optional(v.number()),
});

/** Undefined when the row is unreadable. */
export const parseRecordRow = ({ key, text }: StoredText): LocalRecord | undefined => {
  const value = parseJson(text);
  return v.is(LOCAL_RECORD, value) && keyOf(value.record) === key ? value : undefined;
};

export const recordRow = (local: LocalRecord): StorageWrite => ({
  key: keyOf(local.record),
  text: JSON.stringify(local),
  shelves: shelvesOf(local),
});

/** Keeps an unreadable row's text under a key that nothing writes to again. */
export const setAsideRow = ({ key, text }: StoredText, uniqueId: string): StorageWrite => ({
  key: `@aside/${key}/${uniqueId}`,
  text,
  shelves: [SHELF.setAside],
});

const CATALOG = v.array(v.string());

/** The names of the listed shelves that have ever held a record. Undefined when unreadable. */
export const parseCatalog = (text = '[]'): string[] | undefined => {
  const value = parseJson(text);
  return v.is(CATALOG, value) ? value : undefined;
};

/** The days on which one routine has a stored task or a deletion marker: a bit a day, by month. */
export type StoredDays = Record<string, number>;

const STORED_DAYS = v.record(v.string(), v.number());

export const parseStoredDays = (text = '{}'): StoredDays | undefined => {
  const value = parseJson(text);
  return v.is(STORED_DAYS, value) ? value : undefined;
};

const bitOf = (day: Day): number => 1 << (dayOfMonth(day) - 1);

export const hasDay = (days: StoredDays | undefined, day: Day): boolean =>
  ((days?.[monthOf(day)] ?? 0) & bitOf(day)) !== 0;

export const hasEveryDay = (days: StoredDays | undefined, month: Month): boolean =>
  days?.[month] === 2 ** daysOfMonth(month).length - 1;

export const addDay = (days: StoredDays, day: Day): void => {
  days[monthOf(day)] = (days[monthOf(day)] ?? 0) | bitOf(day);
};
