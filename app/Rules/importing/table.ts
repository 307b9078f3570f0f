// From a file's bytes to its rows, whatever separator, line ends and title rows it was saved with.
import Papa from 'papaparse';

import { ImportRefusal } from './refusal';
import { plainForm } from './writtenValues';

export type ImportKind = 'tickTick' | 'todoist' | 'sheet';

export interface Row {
  /** As a spreadsheet program numbers it. */
  number: number;
  cells: string[];
}

export interface Table {
  fileName: string;
  kind: ImportKind;
  separator: string;
  header: Row;
  /** Positions by `columnKey`. */
  columns: ReadonlyMap<string, number>;
  rows: Row[];
}

export type TableHead = Omit<Table, 'rows'>;

export const PIECE_BYTES = 64 * 1024;

/** Only a quotation mark that never closes makes a row this long. */
const LONGEST_ROW = 2_000_000;

const SEPARATORS = [',', ';', '\t', '|'];

/** A kind needs all of its `needed` columns. Its `telltale` shows what a file that lacks one is. */
const KINDS: { kind: ImportKind; needed: string[]; telltale: string }[] = [
  { kind: 'tickTick', needed: ['List Name', 'Title', 'Status'], telltale: 'Is All Day' },
  { kind: 'sheet', needed: ['Date', 'Goal', 'Task'], telltale: 'Timer minutes' },
  { kind: 'todoist', needed: ['TYPE', 'CONTENT', 'DATE'], telltale: 'INDENT' },
];

export const columnKey = (name: string): string => plainForm(name).replace(/[ _":-]/g, '');

/** Trimmed; empty when the file or the row lacks the column. */
export const cellOf = ({ columns }: TableHead, { cells }: Row, key: string): string => {
  const position = columns.get(key);
  return position === undefined ? '' : (cells[position]?.trim() ?? '');
};

function* textPieces(fileName: string, bytes: Uint8Array): Generator<[string, isLast: boolean]> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const decode = (piece: Uint8Array, stream: boolean): string => {
    try {
      return decoder.decode(piece, { stream });
    } catch {
      throw new ImportRefusal('notUtf8', fileName);
    }
  };
  for (let start = 0; start < bytes.length; start += PIECE_BYTES) {
    const isLast = start + PIECE_BYTES >= bytes.length;
    yield [decode(bytes.subarray(start, start + PIECE_BYTES), !isLast), isLast];
  }
}

// A carriage return at the very end waits for the line feed that may open the next piece.
const withLineFeeds = (text: string): string => text.replace(/\r\n|\r(?!$)/g, '\n');

/** Finds the header, which tells both the kind of file and its separator. */
export const readTableHead = (fileName: string, bytes: Uint8Array): TableHead => {
  const [[opening] = ['']] = textPieces(fileName, bytes);
  if (!opening.trim()) throw new ImportRefusal('empty', fileName);
  const text = withLineFeeds(opening);
  let missing: string | undefined;
  for (const separator of SEPARATORS) {
    const config = { delimiter: separator, newline: '\n', preview: 200 } as const;
    for (const [index, cells] of Papa.parse<string[]>(text, config).data.entries()) {
      const keys = cells.map(columnKey);
      const has = (name: string): boolean => keys.includes(columnKey(name));
      const kind = KINDS.find(({ needed }) => needed.every(has))?.kind;
      missing ??= KINDS.find(({ telltale }) => has(telltale))?.needed.find((name) => !has(name));
      if (!kind) continue;
      const columns = new Map(keys.map((key) => [key, keys.indexOf(key)]));
      return { fileName, kind, separator, columns, header: { number: index + 1, cells } };
    }
  }
  throw new ImportRefusal(missing ? 'missingColumn' : 'unknownKind', fileName, missing);
};

const holdsData = (cells: readonly string[], header: Row): boolean =>
  cells.some((cell) => cell.trim()) &&
  // Files that were joined end to end repeat their header.
  !header.cells.every((name, position) => name.trim() === cells[position]?.trim());

/** The rows below the header that hold something, one batch for each `PIECE_BYTES`. */
export function* rowBatches(head: TableHead, bytes: Uint8Array): Generator<Row[]> {
  const { fileName, header, separator } = head;
  let unfinished = '';
  let number = 0;
  for (const [piece, isLast] of textPieces(fileName, bytes)) {
    // Papa Parse would drop a leading byte-order mark without counting it in its cursor.
    const text = withLineFeeds(unfinished + piece + (isLast ? '\n' : '')).replace(/^\uFEFF+/, '');
    const rows: Row[] = [];
    let consumed = 0;
    Papa.parse<string[]>(text, {
      delimiter: separator,
      newline: '\n',
      fastMode: false,
      step: ({ data: cells, errors, meta }) => {
        if (!isLast && meta.cursor === text.length) return;
        consumed = meta.cursor;
        if (++number <= header.number) return;
        // From a stray quotation mark on, there is no telling where rows end.
        if (errors.length > 0) throw new ImportRefusal('brokenQuotes', fileName, number);
        if (holdsData(cells, header)) rows.push({ number, cells });
      },
    });
    unfinished = text.slice(consumed);
    if (unfinished.length > LONGEST_ROW)
      throw new ImportRefusal('brokenQuotes', fileName, number + 1);
    yield rows;
  }
}
