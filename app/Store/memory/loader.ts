import { keyOf } from '@Sync/record';
import type { StampedRecord } from '@Types/records';
import { inSlices } from '@Utils/pacing';

import type { Batch, Repository } from '../persistence/repository';
import { type Family, familyOf, SHELF, viewShelvesOf } from '../persistence/shelves';

const SHELVES_READ_AT_ONCE = { month: 1, open: 6, time: 6 } as const;

type WholeFamily = Family & keyof typeof SHELVES_READ_AT_ONCE;

/** Each `has` answers whether memory holds the thing, and starts reading it if not. */
export interface Loader {
  hasShelf(shelf: string): boolean;
  hasKey(key: string): boolean;
  /** Read a few shelves at a time, the latest first. */
  hasFamily(family: WholeFamily): boolean;
  /** Whether a changed record belongs to something that memory holds or is reading. */
  follows(record: StampedRecord): boolean;
  /** Lets failed reads be asked for again. */
  forgetPending(): void;
}

export interface LoaderListener {
  onRead(batch: Batch): void;
  onFailure(error: unknown): void;
}

export const createLoader = (repository: Repository, listener: LoaderListener): Loader => {
  const loaded = new Set<string>([SHELF.core]);
  const pending = new Set<string>();
  let gathering: { shelves: string[]; keys: string[] } | undefined;

  const read = (shelves: readonly string[], keys: readonly string[] = []): Promise<unknown> =>
    repository.read({ shelves, keys }, (batch) => {
      for (const name of [...shelves, ...keys]) {
        loaded.add(name);
        pending.delete(name);
      }
      listener.onRead(batch);
    });

  // What one render asks for is read in one go.
  const has = (kind: 'shelves' | 'keys', name: string): boolean => {
    if (loaded.has(name)) return true;
    if (pending.has(name)) return false;
    pending.add(name);
    if (!gathering) {
      const wanted = (gathering = { shelves: [], keys: [] });
      Promise.resolve()
        .then(() => {
          gathering = undefined;
          return read(wanted.shelves, wanted.keys);
        })
        .catch(listener.onFailure);
    }
    gathering[kind].push(name);
    return false;
  };

  const readFamily = async (family: WholeFamily): Promise<void> => {
    const shelves = repository.shelvesIn(family).reverse();
    await inSlices(shelves, SHELVES_READ_AT_ONCE[family], (slice) =>
      read(slice.filter((shelf) => !loaded.has(shelf))),
    );
    loaded.add(family);
    listener.onRead({ records: [], others: [] });
  };

  return {
    hasShelf: (shelf) => {
      if (loaded.has(shelf)) return true;
      // Once every month's sessions are in, so are every task's.
      const family = familyOf(shelf);
      return loaded.has(family === 'timer' ? 'time' : family) || has('shelves', shelf);
    },
    hasKey: (key) => has('keys', key),
    hasFamily: (family) => {
      if (!loaded.has(family) && !pending.has(family)) {
        pending.add(family);
        readFamily(family).catch(listener.onFailure);
      }
      return loaded.has(family);
    },
    follows: (record) =>
      loaded.has(keyOf(record)) ||
      viewShelvesOf(record).some((shelf) => {
        const family = familyOf(shelf);
        return loaded.has(shelf) || loaded.has(family) || pending.has(family);
      }),
    forgetPending: () => pending.clear(),
  };
};
