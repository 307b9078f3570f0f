import { CloudError } from '@Utils/cloudError';

import { readChangeFile } from './changeFile';
import { type FileNote, greaterFile } from './cursor';
import { inWritingOrder, isChangeFileName } from './fileNames';
import type { Pass } from './passContext';

/** After this many the fault is more likely the connection's than the files'. */
const FAILED_READS_PER_PASS = 3;

export interface Listing {
  names: Set<string>;
  /** Files written here that a listing shows for the first time. */
  newlyListed: FileNote[];
}

export const listFolder = async ({ folder, cursor }: Pass): Promise<Listing> => {
  const names = new Set((await folder.list()).filter(isChangeFileName));
  const newlyListed: FileNote[] = [];
  for (const [name, note] of Object.entries(cursor.files)) {
    if (!note.unlisted) continue;
    if (names.has(name)) newlyListed.push(note);
    // Listings lag behind writes, so a new file is gone only if it can't be read either.
    else if (await folder.read(name)) names.add(name);
  }
  return { names, newlyListed };
};

const forget = async ({ ledger, cursor }: Pass, names: readonly string[]): Promise<void> => {
  await ledger.evict(names);
  for (const name of names) delete cursor.files[name];
  await ledger.saveCursor(cursor);
};

export const followListing = async (pass: Pass, { names, newlyListed }: Listing): Promise<void> => {
  for (const note of newlyListed) delete note.unlisted;
  const gone = Object.keys(pass.cursor.files).filter((name) => !names.has(name));
  if (gone.length > 0 || newlyListed.length > 0) await forget(pass, gone);
};

/** A record that the store could not read is still in some file, so every file is read again. */
export const rereadAfterDamage = async ({ ledger, cursor }: Pass): Promise<void> => {
  const setAside = await ledger.countSetAside();
  if (setAside === cursor.setAside) return;
  for (const note of Object.values(cursor.files)) delete note.readAt;
  cursor.setAside = setAside;
  await ledger.saveCursor(cursor);
};

export const fetchFile = async (
  { folder, hints }: Pass,
  name: string,
): Promise<Uint8Array | null> => {
  hints.awaited.delete(name);
  const bytes = await folder.read(name);
  if (!bytes) hints.awaited.add(name);
  return bytes;
};

/** False when the file has to wait for a later pass. */
export const receiveFile = async (
  pass: Pass,
  name: string,
  { unlisted }: Pick<FileNote, 'unlisted'> = pass.cursor.files[name] ?? {},
): Promise<boolean> => {
  const { ledger, cursor, hints } = pass;
  const bytes = await fetchFile(pass, name);
  if (!bytes) return false;
  const contents = await readChangeFile(bytes);

  if (contents === 'newer') {
    cursor.files[name] = { generation: 0, records: 0, skipped: 0, newer: true, readAt: pass.now() };
  } else if (typeof contents === 'string') {
    if (cursor.files[name]) await forget(pass, [name]);
    return false;
  } else {
    const { generation, records, skipped } = contents;
    const note: FileNote = { generation, records: records.length, skipped, unlisted };
    // Noted before any record calls it home: after a crash, its loss must still be noticed.
    cursor.files[name] = note;
    cursor.hasSynced = true;
    await ledger.saveCursor(cursor);
    await ledger.takeIn(records, (present = name) => greaterFile(cursor, present, name));
    note.readAt = pass.now();
  }
  await ledger.saveCursor(cursor);
  hints.opened.add(name);
  return true;
};

const unreadAmong = ({ cursor, hints }: Pass, names: ReadonlySet<string>): string[] => {
  const isUnread = (name: string): boolean => {
    const note = cursor.files[name];
    if (note?.readAt === undefined) return true;
    // The app may have been updated since, and may now understand what it passed over.
    return Boolean(note.newer || note.skipped) && !hints.opened.has(name);
  };
  return [
    ...[...names].filter((name) => !hints.troubled.has(name)).sort(inWritingOrder),
    ...[...hints.troubled].filter((name) => names.has(name)),
  ].filter(isUnread);
};

export const mayConcernOneFile = (error: unknown): error is CloudError =>
  error instanceof CloudError && (error.fault === 'unreachable' || error.fault === 'refused');

/** A file that fails blocks no other, so its error is handed back instead of thrown. */
export const receiveNewFiles = async (
  pass: Pass,
  names: ReadonlySet<string>,
): Promise<{ lateFiles: number; failure?: CloudError }> => {
  const unread = unreadAmong(pass, names);
  const failures: CloudError[] = [];
  let lateFiles = unread.length;
  for (const [index, name] of unread.entries()) {
    await pass.onProgress?.(index, unread.length);
    pass.hints.troubled.delete(name);
    try {
      if (await receiveFile(pass, name)) lateFiles--;
    } catch (error) {
      if (!mayConcernOneFile(error)) throw error;
      pass.hints.troubled.add(name);
      if (failures.push(error) === FAILED_READS_PER_PASS) break;
    }
  }
  return { lateFiles, failure: failures[0] };
};
