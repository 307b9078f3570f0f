// JSON.parse can't be interrupted, and a backup may run to 100 MB. This finds where a document's
// top-level arrays can be cut, so that each piece is decoded and parsed on its own.
import { breathe } from '@Utils/pacing';

/** From one byte offset up to another. */
export type Span = [start: number, end: number];

export interface Outline {
  /** What lies before, between and after the contents of the arrays, brackets included. */
  frame: Span[];
  /** Each array's contents, as runs of whole members. */
  arrays: Span[][];
  /** False when the bytes end inside a string or a bracket. */
  closed: boolean;
}

const BYTES_SCANNED_AT_ONCE = 256 * 1024;
const BYTES_PER_RUN = 96 * 1024;

// In UTF-8 these bytes never occur inside another character.
const QUOTE = 0x22;
const COMMA = 0x2c;
const BACKSLASH = 0x5c;
const OPEN_ARRAY = 0x5b;
const CLOSE_ARRAY = 0x5d;
const OPEN_OBJECT = 0x7b;
const CLOSE_OBJECT = 0x7d;

/** Checks no syntax: that is left to parsing the pieces. */
export const outlineOf = async (bytes: Uint8Array): Promise<Outline> => {
  const frame: Span[] = [];
  const arrays: Span[][] = [];
  let runs: Span[] | undefined;
  let start = 0;
  let depth = 0;
  let inString = false;

  const scan = (from: number, to: number): number => {
    let at = from;
    for (; at < to; at++) {
      const byte = bytes[at];
      if (byte === QUOTE) inString = !inString;
      else if (inString) {
        if (byte === BACKSLASH) at++;
      } else if (byte === OPEN_OBJECT || byte === OPEN_ARRAY) {
        if (++depth !== 2 || byte !== OPEN_ARRAY) continue;
        frame.push([start, at + 1]);
        start = at + 1;
        runs = [];
      } else if (byte === CLOSE_OBJECT || byte === CLOSE_ARRAY) {
        if (--depth !== 1 || !runs) continue;
        arrays.push([...runs, [start, at]]);
        start = at;
        runs = undefined;
      } else if (byte === COMMA && depth === 2 && runs && at - start >= BYTES_PER_RUN) {
        runs.push([start, at]);
        start = at + 1;
      }
    }
    return at;
  };

  for (let at = 0; at < bytes.length;) {
    if (at > 0) await breathe();
    at = scan(at, Math.min(bytes.length, at + BYTES_SCANNED_AT_ONCE));
  }
  frame.push([start, bytes.length]);
  return { frame, arrays, closed: depth <= 0 && !inString };
};
