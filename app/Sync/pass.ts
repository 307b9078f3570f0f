import { sumOf } from '@Utils/lists';

import { compact, removeEmptyFiles, takeCensus } from './compaction';
import type { Pass, PassSetup } from './passContext';
import { followListing, listFolder, receiveNewFiles, rereadAfterDamage } from './receiving';
import { sendWaiting } from './sending';
import { isStrangerFolder } from './strangerFolder';

export interface PassReport {
  /** Nothing was merged or written: the user has to agree first. */
  strangerFolder: boolean;
  /** Files that are listed but could not be read whole yet. */
  lateFiles: number;
  /** Those of them that the cloud has yet to download. */
  awaitedFiles: number;
  skippedRecords: number;
  needsUpdate: boolean;
}

/**
 * Lists, reads, writes and tidies one folder. It may fail or be cut off at any point: the next
 * pass carries on. Only one may run at a time for a folder. `agreed` is the user's word that a
 * folder this device does not recognise is theirs.
 */
export const runPass = async (setup: PassSetup, agreed = false): Promise<PassReport> => {
  const { ledger, hints } = setup;
  const cursor = await ledger.readCursor();
  const pass: Pass = { ...setup, cursor };

  const listing = await listFolder(pass);
  const names = [...listing.names];
  const countAwaited = (): number => names.filter((name) => hints.awaited.has(name)).length;
  if (!agreed && (await isStrangerFolder(pass, listing.names))) {
    return {
      strangerFolder: true,
      lateFiles: names.filter((name) => !hints.strange.has(name)).length,
      awaitedFiles: countAwaited(),
      skippedRecords: 0,
      needsUpdate: names.some((name) => hints.strange.get(name)),
    };
  }
  await followListing(pass, listing);
  const earlierWritesAreListed = !Object.values(cursor.files).some((note) => note.unlisted);

  await rereadAfterDamage(pass);
  const { lateFiles, failure } = await receiveNewFiles(pass, listing.names);
  const waiting = await sendWaiting(pass);
  if (failure) throw failure;

  if (waiting === 0) {
    await takeCensus(pass);
    if (earlierWritesAreListed) await removeEmptyFiles(pass);
    await compact(pass);
  }

  const notes = Object.values(cursor.files);
  return {
    strangerFolder: false,
    lateFiles,
    awaitedFiles: countAwaited(),
    skippedRecords: sumOf(notes, ({ skipped }) => skipped),
    needsUpdate: notes.some((note) => note.newer),
  };
};
