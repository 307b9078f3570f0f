import type { Planner } from '@Store/planner';
import { visitAllRecords } from '@Store/storedRecords';
import { createFileWriter } from '@Sync/changeFile';
import type { OutgoingFile } from '@Types/fileExchange';
import type { ReportProgress } from '@Utils/pacing';

/** One change file that holds every record, deletion markers and unknown entities included. */
export const makeBackup = async (
  planner: Planner,
  onProgress?: ReportProgress,
): Promise<OutgoingFile> => {
  const writer = createFileWriter({ deviceId: planner.deviceId, seq: 0, generation: 0 });
  await visitAllRecords(
    planner,
    (batch) => writer.add(batch.map(({ record }) => record)),
    onProgress,
  );
  const name = `dayrondo-backup_${planner.store.getState().today}.json`;
  return { name, type: 'application/json', parts: writer.finish() };
};
