import { withoutGuard } from '../spreadsheet/formulaGuard';
import { SHEET_COLUMNS } from '../spreadsheet/taskSheet';
import { keepInMemo, type Reading, type ReadingContext, startReading } from './reading';
import { cellOf, columnKey, type Row, type Table } from './table';
import { readWrittenDate } from './writtenDates';
import { readMinutes, readYesOrNo } from './writtenValues';
import { instantWritten } from './zones';

const readRow = (
  table: Table,
  row: Row,
  { dayOrder }: ReadingContext,
  crossIsNo: () => boolean,
): Reading => {
  const cell = (column: string): string => cellOf(table, row, column);
  const untrimmed = (column: string): string => row.cells[table.columns.get(column) ?? -1] ?? '';
  const isPadded = untrimmed('task') !== cell('task');
  const reading = startReading(table, row, {
    goalName: withoutGuard(cell('goal')),
    title: withoutGuard(cell('task')),
    // Space around a memo is the user's own, unless the title has some too.
    memo: withoutGuard(isPadded ? cell('memo') : untrimmed('memo')),
  });

  reading.date = readWrittenDate(cell('date'), dayOrder)?.day ?? null;
  if (!reading.date) keepInMemo(reading, 'date', cell('date'), 'unreadableDate');

  const doneAt = readWrittenDate(cell('doneat'), dayOrder);
  const done = /^x$/i.test(cell('done')) ? !crossIsNo() : readYesOrNo(cell('done'));
  if (done === undefined) keepInMemo(reading, 'done', cell('done'), 'unreadableDone');
  reading.done = (table.columns.has('done') ? done : undefined) ?? doneAt !== undefined;
  if (reading.done) {
    reading.doneAt = doneAt ? instantWritten(doneAt) : null;
    if (reading.doneAt === null) keepInMemo(reading, 'doneAt', cell('doneat'), 'unreadableDate');
  }

  const seconds = readMinutes(cell('timerminutes'));
  if (seconds === undefined)
    keepInMemo(reading, 'minutes', cell('timerminutes'), 'unreadableMinutes');
  reading.timerSeconds = seconds ?? 0;
  return reading;
};

/** Reads the app's own export. Columns that the user has added go into the memo. */
export function* readSheet(table: Table, context: ReadingContext): Generator<Reading> {
  const known = SHEET_COLUMNS.map((name) => table.columns.get(columnKey(name)));
  const added = [...table.header.cells.entries()].filter(
    ([position, name]) => name.trim() && !known.includes(position),
  );
  // An X is a tick, except beside O, which is how Korean and Japanese sheets say yes and no.
  let hasCircles: boolean | undefined;
  const crossIsNo = (): boolean =>
    (hasCircles ??= table.rows.some((row) => /^[o○]$/i.test(cellOf(table, row, 'done'))));

  for (const row of table.rows) {
    const reading = readRow(table, row, context, crossIsNo);
    for (const [position, name] of added) {
      const value = row.cells[position]?.trim();
      if (value) reading.leftovers.push(`${name.trim()}: ${value}`);
    }
    yield reading;
  }
}
