import type { StampedRecord } from '@Types/records';

import type { Cursor } from './cursor';

export type VisitRecords = (batch: StampedRecord[]) => Promise<void>;

/**
 * The store, as the pass for one cloud sees it. A record's home is a file that holds it exactly as
 * it now travels. A file's residents are the records whose home it is; those with none are waiting.
 */
export interface Ledger {
  readCursor(): Promise<Cursor>;
  saveCursor(cursor: Cursor): Promise<void>;
  /** Merges the records. Each that ends up just as it was given gets the chosen home. */
  takeIn(
    records: readonly StampedRecord[],
    chooseHome: (present?: string) => string,
  ): Promise<void>;
  /** Leaves the files' residents without a home. */
  evict(files: readonly string[]): Promise<void>;
  countWaiting(): Promise<number>;
  /** Goals and routines come first. */
  visitWaiting(visit: VisitRecords): Promise<void>;
  countResidents(file: string): Promise<number>;
  visitResidents(files: readonly string[], visit: VisitRecords): Promise<void>;
  knowsAnyOf(records: readonly StampedRecord[]): Promise<boolean>;
  /** Whether any record has ever had a home in another cloud. */
  hasSyncedElsewhere(): boolean;
  countSetAside(): Promise<number>;
}
