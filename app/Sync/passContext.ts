import type { CloudFolder } from '@Types/cloud';
import type { Instant } from '@Types/time';

import type { Cursor } from './cursor';
import type { Namer } from './fileNames';
import type { Ledger } from './ledger';

export interface FolderLimits {
  recordsPerFile: number;
  unsettledFiles: number;
}

export const FOLDER_LIMITS: FolderLimits = { recordsPerFile: 1000, unsettledFiles: 100 };

/** What one launch has learned about files. Losing it does no harm. */
export interface Hints {
  /** Read during this launch, so reading them again would show nothing new. */
  opened: Set<string>;
  /** The folder failed to read these, the latest failure last. */
  troubled: Set<string>;
  /** Listed, but at the last try not downloaded yet. */
  awaited: Set<string>;
  /** Files that name no record known here, and whether each is from a newer version. */
  strange: Map<string, boolean>;
}

export const newHints = (): Hints => ({
  opened: new Set(),
  troubled: new Set(),
  awaited: new Set(),
  strange: new Map(),
});

export interface PassSetup {
  folder: CloudFolder;
  ledger: Ledger;
  limits: FolderLimits;
  hints: Hints;
  nextName: Namer;
  now(): Instant;
  /** In files. */
  onProgress?(done: number, total: number): unknown;
}

/** The steps of a pass change the cursor in place, and save it where a crash must not lose it. */
export interface Pass extends PassSetup {
  cursor: Cursor;
}
