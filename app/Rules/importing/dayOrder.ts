import type { Day } from '@Types/time';

import { splitOffTime } from './spokenTimes';
import { cellOf, type ImportKind, type Row, type TableHead } from './table';
import { type DayOrder, readWrittenDate } from './writtenDates';
import { plainForm } from './writtenValues';

/** A date from the file, and the day that each answer would make of it. */
export interface DayOrderQuestion extends Record<DayOrder, Day> {
  fileName: string;
  row: number;
  written: string;
}

export interface DayOrderClues {
  /** The orders that some date proves, as 25/01 does. */
  proven: Set<DayOrder>;
  /** The first date that reads both ways. */
  doubt?: DayOrderQuestion;
}

const DATE_COLUMNS: Record<ImportKind, string[]> = {
  tickTick: ['duedate', 'startdate', 'completedtime', 'createdtime'],
  todoist: ['date', 'deadline'],
  sheet: ['date', 'doneat'],
};

const YEAR_IN_FRONT = /^\d{4}/;
const TWO_NUMBERS = /^\D*(\d\d?) ?[-/.] ?(\d\d?)(?!\d)/;

const dayIn = (cell: string, order: DayOrder, today: Day): Day | undefined =>
  (readWrittenDate(cell, order, today) ?? readWrittenDate(splitOffTime(cell)[0], order, today))
    ?.day;

export const gatherClues = (clues: DayOrderClues, head: TableHead, row: Row, today: Day): void => {
  for (const column of DATE_COLUMNS[head.kind]) {
    const written = cellOf(head, row, column);
    const numbers = !YEAR_IN_FRONT.test(written) && TWO_NUMBERS.exec(plainForm(written));
    if (!numbers) continue;
    const [first, second] = [Number(numbers[1]), Number(numbers[2])];
    const proves = first > 12 ? 'dayFirst' : second > 12 ? 'monthFirst' : undefined;
    if (proves ? clues.proven.has(proves) : clues.doubt) continue;

    const dayFirst = dayIn(written, 'dayFirst', today);
    const monthFirst = dayIn(written, 'monthFirst', today);
    if (!dayFirst || !monthFirst) continue;
    if (proves) clues.proven.add(proves);
    else if (dayFirst !== monthFirst) {
      clues.doubt = { fileName: head.fileName, row: row.number, written, dayFirst, monthFirst };
    }
  }
};

/** Undefined when the file proves neither order, or both. */
export const provenOrder = ({ proven }: DayOrderClues): DayOrder | undefined =>
  proven.size === 1 ? [...proven][0] : undefined;
