import type { Planner } from '@Store/planner';
import { visitAllRecords } from '@Store/storedRecords';
import { createFileWriter, MAX_FILE_BYTES } from '@Sync/changeFile';
import type { OutgoingFile } from '@Types/fileExchange';
import type { LocalRecord } from '@Types/records';
import type { ReportProgress } from '@Utils/pacing';

/** Leaves room for the batch that crosses it. */
const FULL_BYTES = 0.9 * MAX_FILE_BYTES;

/**
 * A change file that holds every record, deletion markers and unknown entities included. There
 * are several only when one would be too large to restore.
 */
export const makeBackup = async (
  planner: Planner,
  onProgress?: ReportProgress,
  fullBytes = FULL_BYTES,
): Promise<OutgoingFile[]> => {
  const header = { deviceId: planner.deviceId, seq: 0, generation: 0 };
  const files: string[][] = [];
  let writer = createFileWriter(header);
  let bytes = 0;

  const add = (batch: LocalRecord[]): void => {
    if (bytes >= fullBytes) {
      files.push(writer.finish());
      writer = createFileWriter(header);
      bytes = 0;
    }
    bytes += new TextEncoder().encode(writer.add(batch.map(({ record }) => record))).length;
  };
  await visitAllRecords(planner, add, onProgress);
  files.push(writer.finish());

  return files.map((parts, index) => {
    const share = files.length > 1 ? `_${index + 1}-of-${files.length}` : '';
    const name = `dayrondo-backup_${planner.store.getState().today}${share}.json`;
    return { name, type: 'application/json', parts };
  });
};
