import type { StampedRecord } from '@Types/records';
import { inSlices } from '@Utils/pacing';

import { createFileWriter, LAST_GENERATION } from './changeFile';
import type { VisitRecords } from './ledger';
import type { Pass } from './passContext';
import { receiveFile } from './receiving';

const RECORDS_ENCODED_AT_ONCE = 500;

const writeFile = async (pass: Pass, records: readonly StampedRecord[]): Promise<void> => {
  const highest = Object.values(pass.cursor.files).reduce(
    (most, { generation }) => Math.max(most, generation),
    0,
  );
  const { name, deviceId, seq } = pass.nextName();
  const generation = Math.min(highest + 1, LAST_GENERATION);
  const writer = createFileWriter({ deviceId, seq, generation });
  await inSlices(records, RECORDS_ENCODED_AT_ONCE, writer.add);
  await pass.folder.write(name, new TextEncoder().encode(writer.finish().join('')));
  // Only reading gives a record a home, so a write that was lost or torn is simply made again.
  await receiveFile(pass, name, { unlisted: true });
};

/** Writes the `count` records that `source` visits, in full files and one for the remainder. */
export const writeRecords = async (
  pass: Pass,
  count: number,
  source: (visit: VisitRecords) => Promise<void>,
): Promise<void> => {
  const { recordsPerFile } = pass.limits;
  const total = Math.ceil(count / recordsPerFile);
  let gathered: StampedRecord[] = [];
  let written = 0;
  const writeNext = async (): Promise<void> => {
    await pass.onProgress?.(written, Math.max(total, written + 1));
    await writeFile(pass, gathered.splice(0, recordsPerFile));
    written++;
  };
  await source(async (batch) => {
    gathered = gathered.concat(batch);
    while (gathered.length >= recordsPerFile) await writeNext();
  });
  if (gathered.length > 0) await writeNext();
};

/** Gives the number of records that still have no home. */
export const sendWaiting = async (pass: Pass): Promise<number> => {
  const waiting = await pass.ledger.countWaiting();
  if (waiting === 0) return 0;
  await writeRecords(pass, waiting, pass.ledger.visitWaiting);
  return pass.ledger.countWaiting();
};
