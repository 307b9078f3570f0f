// Keeps the folder small: scattered records are written again together, and emptied files removed.
import { DAY_MS } from '@Constants/durations';
import { DAYS_DELETED_CONTENT_IS_KEPT } from '@Constants/limits';

import { type FileNote, waitIsOver } from './cursor';
import type { Pass } from './passContext';
import { writeRecords } from './sending';

const OUTDATED_RECORDS_STAY_MS = DAYS_DELETED_CONTENT_IS_KEPT * DAY_MS;

const filesRead = ({ cursor }: Pass): [name: string, note: FileNote][] =>
  Object.entries(cursor.files).filter(([, { readAt, newer }]) => readAt !== undefined && !newer);

/** Records settle in a new home only when a file is read, so an idle pass has nothing to count. */
export const takeCensus = async (pass: Pass): Promise<void> => {
  const files = filesRead(pass);
  if (files.every(([, note]) => note.residents !== undefined)) return;
  const lived = files.filter(([, note]) => note.residents !== 0);
  const counts = await pass.ledger.countResidents(lived.map(([name]) => name));
  lived.forEach(([, note], index) => {
    note.residents = counts[index];
    if (note.residents === 0) note.emptySince = pass.now();
  });
  await pass.ledger.saveCursor(pass.cursor);
};

export const compact = async (pass: Pass): Promise<void> => {
  const { cursor, ledger, limits } = pass;
  const now = pass.now();
  if (!waitIsOver(cursor.compactedAt, DAY_MS, now)) return;

  const holdsOutdated = ({ records, residents }: FileNote): boolean => residents !== records;
  const isSettled = (note: FileNote): boolean =>
    note.records >= limits.recordsPerFile && !holdsOutdated(note);
  const isStale = (note: FileNote): boolean =>
    holdsOutdated(note) && waitIsOver(note.readAt, OUTDATED_RECORDS_STAY_MS, now);

  const unsettled = filesRead(pass).filter(([, note]) => note.residents && !isSettled(note));
  const notes = unsettled.map(([, note]) => note);
  if (notes.length <= limits.unsettledFiles && !notes.some(isStale)) return;

  cursor.compactedAt = now;
  await ledger.saveCursor(cursor);
  const names = unsettled.map(([name]) => name);
  const count = notes.reduce((sum, { residents = 0 }) => sum + residents, 0);
  await writeRecords(pass, count, (visit) => ledger.visitResidents(names, visit));
  await takeCensus(pass);
};

/** A removed file stays in the cursor until a listing lacks it, since the folder may decline. */
export const removeEmptyFiles = async (pass: Pass): Promise<void> => {
  const files = filesRead(pass);
  const due = files.filter(
    ([, { residents, skipped, emptySince }]) =>
      residents === 0 && skipped === 0 && waitIsOver(emptySince, DAY_MS, pass.now()),
  );
  if (due.length === 0 || (await pass.ledger.countWaiting()) > 0) return;
  for (const [name] of due) await pass.folder.remove(name);
};
