import type { Subscribe } from './subscription';

export interface StoredText {
  key: string;
  text: string;
}

/** A row is found by its key, or with the others on any of its shelves. Null text removes it. */
export interface StorageWrite {
  key: string;
  text: string | null;
  shelves: string[];
}

export interface ShelfStorage {
  /** Leaves out the keys that hold nothing. */
  read(keys: readonly string[]): Promise<StoredText[]>;
  /** A row comes once for each of the given shelves that it is on. */
  readShelves(shelves: readonly string[]): Promise<StoredText[]>;
  countShelves(shelves: readonly string[]): Promise<number[]>;
  /** Every key. Slow on a large store. */
  keys(): Promise<string[]>;
  /** Reads the keys and makes the writes, in order, as one step: all land, or none. */
  transact(keys: readonly string[], decide: (rows: StoredText[]) => StorageWrite[]): Promise<void>;
  /** Reports the keys that another window has written. */
  onOutsideWrite: Subscribe<string[]>;
}
