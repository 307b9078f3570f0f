import { keyOf } from '@Sync/record';
import type { Device } from '@Types/device';
import type { LocalRecord, StampedRecord } from '@Types/records';
import type { StorageWrite, StoredText } from '@Types/storage';
import { parseJson } from '@Utils/json';
import { inSlices } from '@Utils/pacing';
import { createQueue } from '@Utils/queue';

import { applyEdit, type Edit, type Outcome } from './applyEdit';
import {
  checkFormat,
  isRecordKey,
  KEY,
  parseCatalog,
  parseRecordRow,
  recordRow,
  setAsideRow,
  STORE_FORMAT,
} from './rows';
import { type Family, familyOf, SHELF } from './shelves';
import { catalogWrites, storedDaysKeysOf, storedDaysWrites } from './summaries';

const ROWS_PARSED_AT_ONCE = 700;

/** Rows as they now stand in the storage. */
export interface Batch {
  records: LocalRecord[];
  /** Settings and summaries. */
  others: StoredText[];
}

export interface Wanted {
  shelves?: readonly string[];
  keys?: readonly string[];
}

export interface RepositoryListener {
  onCommitted(batch: Batch): void;
  onSetAside(count: number): void;
}

export interface Repository {
  /** `receive` runs before any later commit, so what it is given is never out of date. */
  read(wanted: Wanted | (() => Wanted), receive?: (batch: Batch) => void): Promise<LocalRecord[]>;
  /** Stores all the edits or none, then publishes what changed. */
  commit(edits: readonly Edit[]): Promise<Outcome[]>;
  /** In name order, which for months is the order of time. */
  shelvesIn(family: Family): string[];
  /** Notes are this device's own JSON values; they never travel. */
  readNote(name: string): Promise<unknown>;
  updateNote(name: string, update: (stored: unknown) => unknown): Promise<void>;
}

export const createRepository = (
  { storage, clock, newId }: Pick<Device, 'storage' | 'clock' | 'newId'>,
  deviceId: string,
  listener: RepositoryListener,
): Repository => {
  const inTurn = createQueue();
  let catalog: ReadonlySet<string> = new Set();

  const noteCatalog = (others: readonly StoredText[]): void => {
    const row = others.find(({ key }) => key === KEY.catalog);
    if (row) catalog = new Set(parseCatalog(row.text));
  };

  /** Every write checks the format first: another window may have been updated meanwhile. */
  const write = async (
    keys: readonly string[],
    decide: (texts: ReadonlyMap<string, string>) => StorageWrite[],
  ): Promise<StoredText[]> => {
    let writes: StorageWrite[] = [];
    await storage.transact([...new Set([KEY.format, ...keys])], (rows) => {
      const texts = new Map(rows.map(({ key, text }) => [key, text]));
      checkFormat(texts.get(KEY.format));
      writes = decide(texts);
      if (writes.length === 0 || texts.has(KEY.format)) return writes;
      return [{ key: KEY.format, text: String(STORE_FORMAT), shelves: [] }, ...writes];
    });
    const rescued = writes.filter(({ shelves }) => shelves[0] === SHELF.setAside).length;
    if (rescued > 0) listener.onSetAside(rescued);
    const others = writes.flatMap(({ key, text }) =>
      text === null || isRecordKey(key) ? [] : [{ key, text }],
    );
    noteCatalog(others);
    return others;
  };

  const setAside = (rows: readonly StoredText[]): Promise<unknown> =>
    write(
      rows.map(({ key }) => key),
      (texts) =>
        rows
          .filter(({ key, text }) => texts.get(key) === text)
          .flatMap((row) => [setAsideRow(row, newId()), { key: row.key, text: null, shelves: [] }]),
      // With the storage full the row stays where it is, and the rest must still open.
    ).catch(() => listener.onSetAside(rows.length));

  const read: Repository['read'] = (wanted, receive) =>
    inTurn(async () => {
      const { shelves = [], keys = [] } = typeof wanted === 'function' ? wanted() : wanted;
      const found = await Promise.all([
        storage.read([KEY.format, ...keys]),
        storage.readShelves(shelves),
      ]);
      const rows = new Map(found.flat().map((row) => [row.key, row]));
      checkFormat(rows.get(KEY.format)?.text);

      const batch: Batch = { records: [], others: [] };
      const unreadable: StoredText[] = [];
      await inSlices([...rows.values()], ROWS_PARSED_AT_ONCE, (slice) => {
        for (const row of slice) {
          if (!isRecordKey(row.key)) {
            batch.others.push(row);
            continue;
          }
          const local = parseRecordRow(row);
          if (local) batch.records.push(local);
          else unreadable.push(row);
        }
      });
      if (unreadable.length > 0) await setAside(unreadable);
      noteCatalog(batch.others);
      receive?.(batch);
      return batch.records;
    });

  const commit: Repository['commit'] = (edits) =>
    inTurn(async () => {
      const outcomes: Outcome[] = [];
      if (edits.length === 0) return outcomes;
      const pen = { now: clock.now(), deviceId };
      const incoming = edits.flatMap((edit): StampedRecord | [] => edit.incoming ?? []);
      const keys = [KEY.catalog, ...storedDaysKeysOf(incoming), ...edits.map(keyOf)];

      const others = await write(keys, (texts) => {
        const written = new Map<string, LocalRecord>();
        const arrived: StampedRecord[] = [];
        const rescued: StorageWrite[] = [];
        for (const edit of edits) {
          const key = keyOf(edit);
          const text = texts.get(key);
          const stored =
            written.get(key) ?? (text === undefined ? text : parseRecordRow({ key, text }));
          const outcome = applyEdit(edit, stored, pen);
          if (!outcome) continue;
          if (!stored && text !== undefined) rescued.push(setAsideRow({ key, text }, newId()));
          if (edit.incoming) arrived.push(edit.incoming);
          written.set(key, outcome.after);
          outcomes.push(outcome);
        }
        const rows = [...written.values()].map(recordRow);
        const shelves = rows.flatMap((row) => row.shelves);
        return [
          ...rescued,
          ...rows,
          ...storedDaysWrites(arrived, texts),
          ...catalogWrites(shelves, catalog, texts.get(KEY.catalog)),
        ];
      });

      const records = outcomes.flatMap(({ after, recordChanged }) => (recordChanged ? after : []));
      if (records.length > 0) listener.onCommitted({ records, others });
      return outcomes;
    });

  return {
    read,
    commit,
    shelvesIn: (family) => [...catalog].filter((shelf) => familyOf(shelf) === family),
    readNote: async (name) => {
      const [row] = await inTurn(() => storage.read([KEY.note(name)]));
      return row && parseJson(row.text);
    },
    updateNote: (name, update) =>
      inTurn(async () => {
        const key = KEY.note(name);
        const others = await write([key], (texts) => {
          const text = JSON.stringify(update(parseJson(texts.get(key) ?? '')));
          return text === texts.get(key) ? [] : [{ key, text, shelves: [] }];
        });
        if (key === KEY.settings) listener.onCommitted({ records: [], others });
      }),
  };
};
