import { readChangeFile } from './changeFile';
import { inWritingOrder } from './fileNames';
import type { Pass } from './passContext';
import { fetchFile, mayConcernOneFile } from './receiving';

const namesKnownRecord = async (pass: Pass, name: string): Promise<boolean> => {
  const { folder, ledger, hints } = pass;
  const bytes = await fetchFile(pass, name).catch(async (error: unknown) => {
    if (!mayConcernOneFile(error)) throw error;
    // A lost connection fails this too, and must not be taken for a stranger's folder.
    await folder.list();
    return null;
  });
  const contents = bytes && (await readChangeFile(bytes));
  if (contents === 'newer') hints.strange.set(name, true);
  if (!contents || typeof contents === 'string') return false;
  if (await ledger.knowsAnyOf(contents.records)) return true;
  hints.strange.set(name, false);
  return false;
};

/** Whether the folder may be another person's: this device has synced, yet knows nothing there. */
export const isStrangerFolder = async (
  pass: Pass,
  listed: ReadonlySet<string>,
): Promise<boolean> => {
  const { cursor, ledger, hints } = pass;
  // A cloud used for the first time is expected to be empty.
  if (!cursor.hasSynced && (listed.size === 0 || !ledger.hasSyncedElsewhere())) return false;

  const names = [...listed];
  if (names.some((name) => cursor.files[name])) return false;
  for (const name of names.sort(inWritingOrder)) {
    if (!hints.strange.has(name) && (await namesKnownRecord(pass, name))) return false;
  }
  return true;
};
