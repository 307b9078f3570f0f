// Two summaries are written in the same transaction as the records they describe: the catalog of
// shelves, and each routine's stored days. Both only ever grow.
import type { StampedRecord } from '@Types/records';
import type { StorageWrite } from '@Types/storage';
import type { Day } from '@Types/time';
import { remembered } from '@Utils/memoize';

import { KEY, parseCatalog } from './rows';
import { isListed, SHELF } from './shelves';
import { hasDay, markDay, parseStoredDays, type StoredDays } from './storedDays';

const storedDaysKeyOf = ({ entity, data }: StampedRecord): string | undefined =>
  entity === 'task' && data.routineId && data.routineDate
    ? KEY.storedDays(String(data.routineId))
    : undefined;

export const storedDaysKeysOf = (records: readonly StampedRecord[]): string[] =>
  records.flatMap((record) => storedDaysKeyOf(record) ?? []);

const summaryRow = (key: string, value: unknown): StorageWrite => ({
  key,
  text: JSON.stringify(value),
  shelves: [SHELF.core],
});

export const storedDaysWrites = (
  records: readonly StampedRecord[],
  texts: ReadonlyMap<string, string>,
): StorageWrite[] => {
  const summaries = new Map<string, StoredDays>();
  const grown = new Set<string>();
  for (const record of records) {
    const key = storedDaysKeyOf(record);
    if (!key) continue;
    const days = remembered(summaries, key, () => parseStoredDays(texts.get(key)) ?? {});
    const day = record.data.routineDate as Day;
    if (!hasDay(days, day)) grown.add(key);
    markDay(days, day);
  }
  return [...grown].map((key) => summaryRow(key, summaries.get(key)));
};

/** `known` spares parsing the stored catalog when no shelf is new, which is nearly always. */
export const catalogWrites = (
  shelves: readonly string[],
  known: ReadonlySet<string>,
  storedText: string | undefined,
): StorageWrite[] => {
  const added = shelves.filter((shelf) => !known.has(shelf) && isListed(shelf));
  if (added.length === 0) return [];
  const catalog = new Set([...known, ...(parseCatalog(storedText) ?? []), ...added]);
  return [summaryRow(KEY.catalog, [...catalog].sort())];
};
