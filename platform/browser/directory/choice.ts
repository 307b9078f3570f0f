import { type DBSchema, type IDBPDatabase, openDB } from 'idb';

import type { Subscribe } from '@Types/subscription';
import { createSignal } from '@Utils/signal';

const NAME = 'dayrondo.sync-folder';
const KEY = 'chosen';

interface Schema extends DBSchema {
  handles: { key: string; value: FileSystemDirectoryHandle | undefined };
}

/** The folder that the user picked, the same in every window. */
export interface DirectoryChoice {
  get(): Promise<FileSystemDirectoryHandle | undefined>;
  set(directory: FileSystemDirectoryHandle | undefined): Promise<void>;
  onSetElsewhere: Subscribe;
}

const inDatabase = async <Result>(
  work: (database: IDBPDatabase<Schema>) => Promise<Result>,
): Promise<Result> => {
  const database = await openDB<Schema>(NAME, 1, {
    upgrade: (created) => void created.createObjectStore('handles'),
  });
  try {
    return await work(database);
  } finally {
    database.close();
  }
};

export const createDirectoryChoice = (): DirectoryChoice => {
  let known: FileSystemDirectoryHandle | undefined;
  const setElsewhere = createSignal();
  const windows = new BroadcastChannel(NAME);
  windows.onmessage = () => {
    known = undefined;
    setElsewhere.emit();
  };

  return {
    get: async () => (known ??= await inDatabase((database) => database.get('handles', KEY))),
    set: async (directory) => {
      await inDatabase((database) => database.put('handles', directory, KEY));
      known = directory;
      windows.postMessage(null);
    },
    onSetElsewhere: setElsewhere.subscribe,
  };
};
