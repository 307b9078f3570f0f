export type FileType = 'text/csv' | 'application/json';

export interface OutgoingFile {
  /** With its extension. */
  name: string;
  type: FileType;
  /** Written one after another as UTF-8, so that a large file is never one string. */
  parts: readonly string[];
}

export interface PickedFile {
  name: string;
  /** In bytes. Check it before asking for them. */
  size: number;
  bytes(): Promise<Uint8Array>;
}

export interface FileExchange {
  /** The share sheet on a phone, a download in a browser. Neither tells if the file was kept. */
  handOver(file: OutgoingFile): Promise<void>;
  /** Empty when the user cancels. A browser only opens its picker straight from a tap. */
  pick(type: FileType, count: 'one' | 'several'): Promise<PickedFile[]>;
}
