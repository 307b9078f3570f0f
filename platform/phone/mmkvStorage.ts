// MMKV has neither indexes nor transactions. A shelf is kept as a list of keys, and a journal of
// old values lets a write that failed or was cut short be rolled back.
import type { MMKV } from 'react-native-mmkv';

import type { ShelfStorage, StorageWrite, StoredText } from '@Types/storage';
import { parseJson } from '@Utils/json';
import { remembered } from '@Utils/memoize';

type Values = Pick<MMKV, 'getString' | 'set' | 'remove' | 'getAllKeys'>;

type Entry = [name: string, value: string | null];

const JOURNAL = 'journal';
const ROW = 'row:';
const SHELF = 'shelf:';

export const createMmkvStorage = (values: Values): ShelfStorage => {
  const put = ([name, value]: Entry): void => {
    if (value === null) values.remove(name);
    else values.set(name, value);
  };

  const rollBack = (): void => {
    const journal = values.getString(JOURNAL);
    if (journal === undefined) return;
    const entries = (parseJson(journal) ?? []) as Entry[];
    // Only what was written is put back: a full disk may refuse even a write that changes nothing.
    entries.filter(([name, value]) => (values.getString(name) ?? null) !== value).forEach(put);
    values.remove(JOURNAL);
  };

  /** A row is its shelves on one line, then its text. */
  const rowsAt = (keys: readonly string[]): StoredText[] =>
    keys.flatMap((key) => {
      const row = values.getString(ROW + key);
      return row === undefined ? [] : { key, text: row.slice(row.indexOf('\n') + 1) };
    });

  const wordsOf = (line = ''): string[] => (line ? line.split(' ') : []);

  const shelvesAt = (key: string): string[] =>
    wordsOf(values.getString(ROW + key)?.split('\n', 1)[0]);

  const keysOn = (shelf: string): string[] => wordsOf(values.getString(SHELF + shelf));

  const entriesFor = (writes: StorageWrite[]): Entry[] => {
    const moves = new Map<string, { joined: string[]; left: Set<string> }>();
    const movesOn = (shelf: string): { joined: string[]; left: Set<string> } =>
      remembered(moves, shelf, () => ({ joined: [], left: new Set<string>() }));

    const lastWrites = new Map(writes.map((write) => [write.key, write]));
    const rows = [...lastWrites.values()].map(({ key, text, shelves }): Entry => {
      const before = shelvesAt(key);
      const after = text === null ? [] : shelves;
      for (const shelf of before) if (!after.includes(shelf)) movesOn(shelf).left.add(key);
      for (const shelf of after) if (!before.includes(shelf)) movesOn(shelf).joined.push(key);
      return [ROW + key, text === null ? null : `${after.join(' ')}\n${text}`];
    });

    const lists = [...moves].map(([shelf, { joined, left }]): Entry => {
      const stayed =
        left.size > 0
          ? keysOn(shelf).filter((key) => !left.has(key))
          : [values.getString(SHELF + shelf) ?? ''];
      return [SHELF + shelf, [...stayed, ...joined].join(' ').trimStart() || null];
    });
    return [...rows, ...lists];
  };

  const whole = async <Result>(work: () => Result): Promise<Result> => {
    rollBack();
    return work();
  };

  return {
    read: (keys) => whole(() => rowsAt(keys)),
    readShelves: (shelves) => whole(() => rowsAt(shelves.flatMap(keysOn))),
    countShelves: (shelves) => whole(() => shelves.map((shelf) => keysOn(shelf).length)),
    keys: () =>
      whole(() =>
        values.getAllKeys().flatMap((name) => (name.startsWith(ROW) ? name.slice(ROW.length) : [])),
      ),
    transact: (keys, decide) =>
      whole(() => {
        const entries = entriesFor(decide(rowsAt(keys)));
        if (entries.length === 0) return;
        const before = entries.map(([name]): Entry => [name, values.getString(name) ?? null]);
        values.set(JOURNAL, JSON.stringify(before));
        entries.forEach(put);
        values.remove(JOURNAL);
      }),
    onOutsideWrite: () => () => undefined,
  };
};
