import { type DBSchema, type IDBPDatabase, openDB, unwrap } from 'idb';

import type { ShelfStorage, StoredText } from '@Types/storage';
import { createSignal } from '@Utils/signal';

interface Schema extends DBSchema {
  rows: { key: string; value: StoredText & { shelves: string[] }; indexes: { shelves: string } };
}

const found = (rows: (StoredText | undefined)[]): StoredText[] =>
  rows.flatMap((row) => (row ? { key: row.key, text: row.text } : []));

export const createIndexedDbStorage = (name: string): ShelfStorage => {
  let connection: Promise<IDBPDatabase<Schema>> | undefined;
  const forgetConnection = (): void => {
    connection = undefined;
  };

  // No version is named, so a database from a newer app still opens and shows its format.
  const connect = (): Promise<IDBPDatabase<Schema>> => {
    connection ??= openDB<Schema>(name, undefined, {
      upgrade: (database) => {
        database
          .createObjectStore('rows', { keyPath: 'key' })
          .createIndex('shelves', 'shelves', { multiEntry: true });
      },
      blocking: (_version, _nextVersion, event) => {
        (event.target as IDBDatabase).close();
        forgetConnection();
      },
      terminated: forgetConnection,
    });
    connection.catch(forgetConnection);
    return connection;
  };

  const outsideWrites = createSignal<string[]>();
  const windows = new BroadcastChannel(`${name}-writes`);
  windows.onmessage = (event: MessageEvent<string[]>) => outsideWrites.emit(event.data);

  return {
    read: async (keys) => {
      const { store } = (await connect()).transaction('rows');
      return found(await Promise.all(keys.map((key) => store.get(key))));
    },
    readShelves: async (shelves) => {
      const index = (await connect()).transaction('rows').store.index('shelves');
      return found((await Promise.all(shelves.map((shelf) => index.getAll(shelf)))).flat());
    },
    countShelves: async (shelves) => {
      const index = (await connect()).transaction('rows').store.index('shelves');
      return Promise.all(shelves.map((shelf) => index.count(shelf)));
    },
    keys: async () => (await connect()).getAllKeys('rows'),
    transact: async (keys, decide) => {
      const transaction = (await connect()).transaction('rows', 'readwrite');
      const work = async (): Promise<string[]> => {
        const rows = await Promise.all(keys.map((key) => transaction.store.get(key)));
        const writes = decide(found(rows));
        // The transaction reports any failure, so the writes need no promise each.
        const store = unwrap(transaction.store);
        for (const row of writes) {
          if (row.text === null) store.delete(row.key);
          else store.put(row);
        }
        // Committing at once lets the write land even if the page closes now.
        transaction.commit();
        return writes.map(({ key }) => key);
      };
      const abort = (error: unknown): never => {
        if (!transaction.error) transaction.abort();
        throw error;
      };
      const [written] = await Promise.all([work().catch(abort), transaction.done]);
      if (written.length > 0) windows.postMessage(written);
    },
    onOutsideWrite: outsideWrites.subscribe,
  };
};
