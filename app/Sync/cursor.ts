// What a device remembers about one cloud's folder.
import * as v from 'valibot';

import type { Instant } from '@Types/time';
import { compare } from '@Utils/lists';

const FILE_NOTE = v.object({
  generation: v.number(),
  /** How many records the file holds, and how many more were refused. */
  records: v.number(),
  skipped: v.number(),
  /** Absent until every record in it has been merged. */
  readAt: v.optional(v.number()),
  /** How many records it was home to when last counted. The true number can only be lower. */
  residents: v.optional(v.number()),
  emptySince: v.optional(v.number()),
  /** Written by a newer version of the app, and so never merged. */
  newer: v.optional(v.boolean()),
  /** Written here and read back, but not yet seen in a listing. */
  unlisted: v.optional(v.boolean()),
});

const CURSOR = v.object({
  files: v.record(v.string(), FILE_NOTE),
  /** Whether a file has ever been read from this cloud. */
  hasSynced: v.boolean(),
  countedAt: v.optional(v.number()),
  compactedAt: v.optional(v.number()),
  /** How many records the store had set aside when the folder was last read in full. */
  setAside: v.number(),
});

export type FileNote = v.InferOutput<typeof FILE_NOTE>;

export type Cursor = v.InferOutput<typeof CURSOR>;

export const newCursor = (): Cursor => ({ files: {}, hasSynced: false, setAside: 0 });

export const isCursor = (stored: unknown): stored is Cursor => v.is(CURSOR, stored);

/** Every device picks the same home, so no two remove the files that the other relies on. */
export const greaterFile = ({ files }: Cursor, a: string, b: string): string =>
  ((files[a]?.generation ?? -1) - (files[b]?.generation ?? -1) || compare(a, b)) > 0 ? a : b;

/** A start that lies in the future comes from a wrong clock, and must not hold anything up. */
export const waitIsOver = (start: Instant | undefined, length: number, now: Instant): boolean =>
  start === undefined || start > now || now - start >= length;
