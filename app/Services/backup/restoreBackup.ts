import { fallsOn } from '@Rules/routines';
import { reviseRoutine } from '@Store/actions/routines';
import { arrival, commitEach } from '@Store/edits';
import type { Edit } from '@Store/persistence/applyEdit';
import type { Planner } from '@Store/planner';
import { merge } from '@Sync/merge';
import { entityOf, isDeleted, isKnownEntity, keyOf } from '@Sync/record';
import { stamped } from '@Sync/stamping';
import type { StampedRecord } from '@Types/records';
import type { ReportProgress } from '@Utils/pacing';

import type { BackupPreview } from './inspectBackup';

export interface RestoreOptions {
  /** Also brings back what has been deleted here since the backup was made. */
  bringBack?: boolean;
  onProgress?: ReportProgress;
}

// Markers go before the routines whose tasks they delete, and goals before their tasks, so a
// restore that is cut off shows nothing wrong and can simply be run again.
const inRestoreOrder = (records: readonly StampedRecord[]): StampedRecord[] => {
  const markers: StampedRecord[] = [];
  const core: StampedRecord[] = [];
  const history: StampedRecord[] = [];
  for (const record of records) {
    if (isDeleted(record)) markers.push(record);
    else
      (record.entity === 'task' || record.entity === 'timerSession' ? history : core).push(record);
  }
  return markers.concat(core, history);
};

/** Restores them as Recently deleted would, which keeps the days they were away empty. */
const resumeRoutines = async (
  planner: Planner,
  records: readonly StampedRecord[],
): Promise<void> => {
  for (const saved of records.filter((one) => one.entity === 'routine' && !isDeleted(one))) {
    const [here] = await planner.repository.read({ keys: [keyOf(saved)] });
    if (here && isDeleted(merge(here.record, saved))) {
      await reviseRoutine(planner, saved.id, { deletedAt: null });
    }
  }
};

/** Merges the backup in. Nothing is duplicated or erased, and later edits stay. */
export const restoreBackup = async (
  planner: Planner,
  { records }: Pick<BackupPreview, 'records'>,
  { bringBack = false, onProgress }: RestoreOptions = {},
): Promise<void> => {
  const { today } = planner.store.getState();
  const routinesHere = planner.routines.generating();

  /** A routine's task is live here even while it has never been stored. */
  const isGeneratedHere = (marker: StampedRecord): boolean => {
    if (marker.entity !== 'task') return false;
    const { routineId, routineDate } = entityOf<'task'>(marker);
    const routine = routineId && routinesHere.get(routineId);
    return Boolean(routine && routineDate && fallsOn(routine, routineDate));
  };

  const revive: Edit['change'] = (record, pen) => {
    if (!isDeleted(record) || !isKnownEntity(record.entity)) return record;
    const restart = record.entity === 'routine' && { from: today };
    return stamped(record, { deletedAt: null, ...restart }, pen);
  };

  const editOf = (saved: StampedRecord): Edit =>
    isDeleted(saved)
      ? { ...arrival(saved), onlyIf: (here) => (here ? isDeleted(here) : !isGeneratedHere(saved)) }
      : { ...arrival(saved), change: bringBack ? revive : undefined };

  if (bringBack) await resumeRoutines(planner, records);
  await commitEach(planner, inRestoreOrder(records), editOf, onProgress);
};
