import type { Instant } from './time';

/** When a field was last edited, and the start of the id of the device that did it. */
export type Stamp = [time: number, device: string];

/** An entity as it is stored, merged and sent. Unknown entities and fields pass through. */
export interface StampedRecord {
  entity: string;
  id: string;
  updatedAt: Instant;
  deletedAt?: Instant | null;
  data: Record<string, unknown>;
  stamps: Record<string, Stamp>;
}

/** A record with what only this device knows about it. */
export interface LocalRecord {
  record: StampedRecord;
  /** By cloud id, the change file that holds the record exactly as it now travels. */
  homes?: Record<string, string>;
  /** When this device learned of the deletion. */
  deletionSeenAt?: Instant;
}

export interface ChangeFile {
  version: number;
  deviceId: string;
  seq: number;
  generation: number;
  records: StampedRecord[];
}
