// What the storage holds under each key. Records are under `entity/id`; the rest begin with `@`.
import * as v from 'valibot';

import { keyOf } from '@Sync/record';
import { isValidRecord } from '@Sync/recordSchema';
import type { LocalRecord } from '@Types/records';
import type { StorageWrite, StoredText } from '@Types/storage';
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
