// Keeps the folder small: scattered records are written again together, and emptied files removed.
import { DAY_MS } from '@Constants/durations';
import { DAYS_DELETED_CONTENT_IS_KEPT } from '@Constants/limits';
import { sumOf } from '@Utils/lists';

import { type FileNote, waitIsOver } from './cursor';
import type { Pass } from './passContext';
import { writeRecords } from './sending';

const OUTDATED_RECORDS_STAY_MS = DAYS_DELETED_CONTENT_IS_KEPT * DAY_MS;

const filesRead = ({ cursor }: Pass): [name: string, note: FileNote][] =>
  Object.entries(cursor.files).filter(([, { readAt, newer }]) => readAt !== undefined && !newer);

/**
 * Counting all of history is slow, so it is done once a day. In between, files are counted when
 * new ones have been read, and only if those may have emptied them. A count that is out of date is
 * too high, which delays tidying and risks nothing.
 */
export const takeCensus = async (pass: Pass): Promise<void> => {
  const { cursor, ledger, limits } = pass;
  const files = filesRead(pass);
  const uncounted = files.filter(([, note]) => note.residents === undefined);
  const isFull = waitIsOver(cursor.countedAt, DAY_MS, pass.now());
  if (!isFull && uncounted.length === 0) return;

  const arrived = sumOf(uncounted, ([, { records }]) => records);
  const largest = isFull ? Infinity : arrived + limits.recordsPerFile / 10;
  const due = files.filter(([, { residents }]) => residents !== 0 && (residents ?? 0) <= largest);
  for (const [name, note] of due) {
    note.residents = await ledger.countResidents(name);
    if (note.residents === 0) note.emptySince = pass.now();
  }
  if (isFull) cursor.countedAt = pass.now();
  await ledger.saveCursor(cursor);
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
  const count = sumOf(notes, ({ residents = 0 }) => residents);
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
