import { MAX_BACKUP_MEGABYTES } from '@Constants/limits';
import type { ChangeFile, StampedRecord } from '@Types/records';
import { isObject } from '@Utils/json';
import { sumOf } from '@Utils/lists';
import { inSlices, type ReportProgress } from '@Utils/pacing';

import { admitRecord } from './intake';
import { outlineOf, type Span } from './jsonOutline';
import { travellingForm } from './record';

const FILE_VERSION = 1;
export const MAX_FILE_BYTES = MAX_BACKUP_MEGABYTES * 1024 * 1024;
export const LAST_GENERATION = 2 ** 31;

/** All that surrounds the records is parsed in one go, so it has to be small. */
const MAX_FRAME_BYTES = 256 * 1024;

export type FileHeader = Pick<ChangeFile, 'deviceId' | 'seq' | 'generation'>;

export interface FileContents {
  generation: number;
  records: StampedRecord[];
  /** How many records were refused. */
  skipped: number;
}

/** `foreign`: not a change file at all. `damaged`: one whose text has been spoiled. */
export type FileFault = 'foreign' | 'cutShort' | 'damaged' | 'newer' | 'tooLarge';

export interface FileWriter {
  /** Gives the text that it added. */
  add(records: readonly StampedRecord[]): string;
  /** The file's text, in parts. */
  finish(): string[];
}

/** Spells records out as they are added, one to a line, so a long file needs no long step. */
export const createFileWriter = ({ deviceId, seq, generation }: FileHeader): FileWriter => {
  const empty: ChangeFile = { version: FILE_VERSION, deviceId, seq, generation, records: [] };
  const parts: string[] = [];
  return {
    add: (records) => {
      if (records.length === 0) return '';
      const lines = records.map((record) => `\n${JSON.stringify(travellingForm(record))}`);
      const text = (parts.length > 0 ? ',' : '') + lines.join();
      parts.push(text);
      return text;
    },
    finish: () => [JSON.stringify(empty).slice(0, -']}'.length), ...parts, '\n]}'],
  };
};

/** Undefined when the bytes are not UTF-8 or the text made of them is not JSON. */
const parseSpans = (
  bytes: Uint8Array,
  spans: readonly Span[],
  join: (texts: string[]) => string,
): unknown => {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  try {
    return JSON.parse(join(spans.map((span) => decoder.decode(bytes.subarray(...span)))));
  } catch {
    return undefined;
  }
};

const beginningOf = (bytes: Uint8Array): string =>
  new TextDecoder().decode(bytes.subarray(0, 200)).replace(/\s/g, '');

const beginsLikeOurs = (bytes: Uint8Array): boolean =>
  /^\{.*"(deviceId|records)"/.test(beginningOf(bytes));

/** Every version begins with these two members, however it lays out the rest. */
const beginsAsNewer = (bytes: Uint8Array): boolean =>
  Number(/^\{"version":(\d+),"deviceId"/.exec(beginningOf(bytes))?.[1]) > FILE_VERSION;

const generationOf = ({ generation }: Record<string, unknown>): number =>
  typeof generation === 'number' && generation > 0 && generation <= LAST_GENERATION
    ? Math.floor(generation)
    : 0;

/** Never throws, whatever the bytes. */
export const readChangeFile = async (
  bytes: Uint8Array,
  onProgress?: ReportProgress,
): Promise<FileContents | FileFault> => {
  if (bytes.length === 0) return 'cutShort';
  if (bytes.length > MAX_FILE_BYTES) return 'tooLarge';
  const { frame, arrays, closed } = await outlineOf(bytes);
  if (!closed) return beginsLikeOurs(bytes) ? 'cutShort' : 'foreign';
  if (sumOf(frame, ([start, end]) => end - start) > MAX_FRAME_BYTES) {
    return beginsAsNewer(bytes) ? 'newer' : 'foreign';
  }

  // In the header each array holds only its own number.
  const header = parseSpans(bytes, frame, (texts) =>
    texts.reduce((joined, text, index) => `${joined}${index - 1}${text}`),
  );
  if (!isObject(header)) return beginsLikeOurs(bytes) ? 'damaged' : 'foreign';
  const { version = FILE_VERSION, deviceId, records } = header;
  if (typeof version !== 'number' || typeof deviceId !== 'string') return 'foreign';
  if (version > FILE_VERSION) return 'newer';
  const runs = Array.isArray(records) && arrays[records[0]];
  if (!runs || version !== FILE_VERSION) return 'foreign';

  const contents: FileContents = { generation: generationOf(header), records: [], skipped: 0 };
  let damaged = false;
  const admitRun = (run: Span[]): void => {
    const values = damaged ? undefined : parseSpans(bytes, run, ([text]) => `[${text}]`);
    if (!Array.isArray(values)) {
      damaged = true;
      return;
    }
    for (const record of values.map(admitRecord)) {
      if (record) contents.records.push(record);
      else contents.skipped++;
    }
  };
  await inSlices(runs, 1, admitRun, onProgress);
  return damaged ? 'damaged' : contents;
};
