import { RECORDS_PER_COMMIT } from '@Constants/limits';
import type { Planner } from '@Store/planner';
import { MAX_FILE_BYTES, readChangeFile } from '@Sync/changeFile';
import { merge } from '@Sync/merge';
import { isDeleted, isKnownEntity, keyOf } from '@Sync/record';
import type { EntityName } from '@Types/entities';
import type { PickedFile } from '@Types/fileExchange';
import type { StampedRecord } from '@Types/records';
import type { Instant } from '@Types/time';
import { sameJson } from '@Utils/json';
import { inHalf, inSlices, type ReportProgress } from '@Utils/pacing';
import { calendarDayAt } from '@Utils/wallClock';

import { BackupError } from './backupError';
import { deletedRoutineTasks } from './deletedRoutineTasks';

/** What a backup holds and what restoring it would do. Deletion markers are in none of the counts. */
export interface BackupPreview {
  counts: Record<EntityName, number>;
  /** Not on this device. */
  added: number;
  /** On this device, but with later edits in the backup. */
  updated: number;
  /** Edited here since the backup. Those edits stay. */
  editedSince: number;
  /** Deleted here since the backup. They return only if the user asks. */
  deletedSince: number;
  /** Records that failed validation and are left out. */
  unreadable: number;
  lastChangeAt: Instant | null;
  records: readonly StampedRecord[];
}

const tally = (preview: BackupPreview, saved: StampedRecord, here?: StampedRecord): void => {
  if (isDeleted(saved) || !isKnownEntity(saved.entity)) return;
  preview.counts[saved.entity]++;
  preview.lastChangeAt = Math.max(preview.lastChangeAt ?? 0, saved.updatedAt);

  const merged = here ? merge(here, saved) : saved;
  if (isDeleted(merged)) preview.deletedSince++;
  else if (!here || isDeleted(here)) preview.added++;
  else {
    if (!sameJson(merged.data, here.data)) preview.updated++;
    if (!sameJson(merged.data, saved.data)) preview.editedSince++;
  }
};

/** Changes nothing. Rejects with a `BackupError` when the file can't be restored. */
export const inspectBackup = async (
  planner: Planner,
  file: Pick<PickedFile, 'size' | 'bytes'>,
  onProgress?: ReportProgress,
): Promise<BackupPreview> => {
  if (file.size > MAX_FILE_BYTES) throw new BackupError('tooLarge');

  const contents = await readChangeFile(await file.bytes(), inHalf('first', onProgress));
  if (typeof contents === 'string') throw new BackupError(contents);

  const preview: BackupPreview = {
    counts: { goal: 0, task: 0, routine: 0, timerSession: 0, dDay: 0 },
    added: 0,
    updated: 0,
    editedSince: 0,
    deletedSince: 0,
    unreadable: contents.skipped,
    lastChangeAt: null,
    records: contents.records,
  };
  const compareSlice = async (slice: StampedRecord[]): Promise<void> => {
    const stored = await planner.repository.read({ keys: slice.map(keyOf) });
    const here = new Map(stored.map(({ record }) => [keyOf(record), record]));
    for (const saved of slice) tally(preview, saved, here.get(keyOf(saved)));
  };
  await inSlices(contents.records, RECORDS_PER_COMMIT, compareSlice, inHalf('second', onProgress));

  const savedOn = calendarDayAt(preview.lastChangeAt ?? 0);
  const routineTasks = await deletedRoutineTasks(planner, contents.records, savedOn);
  return {
    ...preview,
    deletedSince: preview.deletedSince + routineTasks.length,
    records: contents.records.concat(routineTasks),
  };
};
