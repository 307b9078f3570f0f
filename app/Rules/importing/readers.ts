import type { Reading, ReadingContext } from './reading';
import { readSheet } from './sheet';
import type { ImportKind, Table } from './table';
import { readTickTick } from './tickTick';
import { readTodoist } from './todoist';

/** A reader also yields nothing between readings, so that its caller can pause at any row. */
type Reader = (table: Table, context: ReadingContext) => Iterable<Reading | undefined>;

export const READERS: Record<ImportKind, Reader> = {
  tickTick: readTickTick,
  todoist: readTodoist,
  sheet: readSheet,
};
