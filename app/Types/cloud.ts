import type { Subscribe } from './subscription';
import type { Instant } from './time';

/** `needsClick`: a token or a folder permission has lapsed, and only a user's click renews it. */
export type CloudFault = 'unreachable' | 'refused' | 'full' | 'signedOut' | 'needsClick';

/** The user's own folder. Every call rejects with a `CloudError`. */
export interface CloudFolder {
  /** Each name once, in no particular order. */
  list(): Promise<string[]>;
  /** Null when the file is gone or not downloaded yet. */
  read(name: string): Promise<Uint8Array | null>;
  /** A name is never written twice. */
  write(name: string, bytes: Uint8Array): Promise<void>;
  /** A missing file is no error. A folder may decline by leaving the file where it is. */
  remove(name: string): Promise<void>;
}

export interface Cloud {
  /** Lower-case letters only. It is stored, so it never changes. */
  id: string;
  wording: { name: string; connect: string; hint: string };
  onByDefault: boolean;
  folder: CloudFolder;
  /** Called straight from a tap. False when the user cancels. */
  connect(): Promise<boolean>;
  /** Called straight from a tap, to renew lapsed access to the same folder. */
  reconnect(): Promise<boolean>;
  disconnect(): Promise<void>;
  /** For a cloud that takes writes on the device: rejects with what keeps them from leaving it. */
  checkUploads?(): Promise<void>;
  /** Reports that access may have come or gone. */
  onAccessChange?: Subscribe;
}

/** `strangerFolder`: nothing there is known to this device, so sync waits for the user's word. */
export type SyncHindrance = CloudFault | 'strangerFolder' | 'deviceStorage';

export interface CloudStatus {
  cloud: Cloud;
  connected: boolean;
  state: 'idle' | 'syncing' | 'error' | 'noAccount';
  hindrance: SyncHindrance | null;
  lastSyncAt: Instant | null;
  /** Changes that have yet to be read back from the folder. */
  waiting: number;
  /** Files done and in all, while a pass has several to read or write. */
  progress: { done: number; total: number } | null;
  /** Files that the folder lists and the cloud has yet to download. */
  awaitedFiles: number;
  /** Records in the folder that failed validation. */
  skippedRecords: number;
  /** The folder holds a file from a newer version of the app. */
  needsUpdate: boolean;
}

export interface SyncControls {
  syncNow(): Promise<void>;
  /** Brings `waiting` up to date, which otherwise only a pass does. */
  recount(): Promise<void>;
  /** `connect` and `reconnect` reject with a `CloudError`. */
  connect(cloud: Cloud): Promise<void>;
  reconnect(cloud: Cloud): Promise<void>;
  disconnect(cloud: Cloud): Promise<void>;
  /** The user's answer to `strangerFolder`. */
  agreeToMerge(cloud: Cloud): Promise<void>;
}
