import { RECORDS_PER_COMMIT } from '@Constants/limits';
import type { StampedRecord } from '@Types/records';
import type { ShelfStorage, StoredText } from '@Types/storage';
import { inSlices } from '@Utils/pacing';

import { isRecordKey, KEY, parseCatalog, parseRecordRow } from './rows';
import { shelvesOf } from './shelves';
import { parseStoredDays } from './storedDays';
import { catalogWrites, storedDaysWrites } from './summaries';

export const isDamagedSummary = ({ key, text }: StoredText): boolean =>
  key === KEY.catalog
    ? !parseCatalog(text)
    : key.startsWith(KEY.storedDays('')) && !parseStoredDays(text);

/** Reads every record to write the summaries afresh; without them history could not be found. */
export const rebuildSummaries = async (
  storage: ShelfStorage,
  damagedKeys: readonly string[],
): Promise<void> => {
  const records: StampedRecord[] = [];
  const shelves = new Set<string>();
  await inSlices((await storage.keys()).filter(isRecordKey), RECORDS_PER_COMMIT, async (keys) => {
    for (const local of (await storage.read(keys)).flatMap((row) => parseRecordRow(row) ?? [])) {
      records.push(local.record);
      shelvesOf(local).forEach((shelf) => shelves.add(shelf));
    }
  });
  await storage.transact([], () => [
    ...damagedKeys.map((key) => ({ key, text: null, shelves: [] })),
    ...storedDaysWrites(records, new Map()),
    ...catalogWrites([...shelves], new Set(), undefined),
  ]);
};
