// What a reader makes of one row, before it is fitted to the planner's limits.
import {
  type ADJUSTMENT_REASONS,
  MEMO_LABELS,
  type SKIP_REASONS,
} from '@Constants/strings/importedRows';
import type { Routine } from '@Types/entities';
import type { Day, Instant, TimeOfDay } from '@Types/time';

import type { DateParsers } from '../dateParsers';
import type { Row, Table } from './table';
import type { DayOrder } from './writtenDates';

export type SkipReason = keyof typeof SKIP_REASONS;

export type AdjustmentReason = keyof typeof ADJUSTMENT_REASONS;

export type Schedule = Pick<Routine, 'repeat' | 'weekdays' | 'startDate' | 'endDate'>;

export interface Reading {
  fileName: string;
  row: number;
  goalName: string;
  title: string;
  date: Day | null;
  /** For a date that depends on when it is read, such as "tomorrow": what it meant on another day. */
  dateAsOf?(today: Day): Day | undefined;
  reminderTime: TimeOfDay | null;
  done: boolean;
  doneAt: Instant | null;
  createdAt: Instant | null;
  timerSeconds: number;
  /** Makes the row a routine rather than a task. */
  schedule: Schedule | null;
  memo: string;
  /** Lines for the end of the memo. */
  leftovers: string[];
  adjustments: AdjustmentReason[];
  skipped: SkipReason | null;
}

export interface ReadingContext {
  today: Day;
  dayOrder: DayOrder;
  parsers: DateParsers;
}

export const keepInMemo = (
  reading: Reading,
  label: keyof typeof MEMO_LABELS,
  value: string | undefined,
  reason?: AdjustmentReason,
): void => {
  if (!value) return;
  reading.leftovers.push(`${MEMO_LABELS[label]}: ${value}`);
  if (reason && !reading.adjustments.includes(reason)) reading.adjustments.push(reason);
};

export const startReading = (
  { fileName, header }: Table,
  row: Row,
  { goalName, title, memo }: Pick<Reading, 'goalName' | 'title' | 'memo'>,
): Reading => {
  const reading: Reading = {
    fileName,
    row: row.number,
    goalName,
    title,
    date: null,
    reminderTime: null,
    done: false,
    doneAt: null,
    createdAt: null,
    timerSeconds: 0,
    schedule: null,
    memo,
    leftovers: [],
    adjustments: [],
    skipped: null,
  };
  const extra = row.cells.slice(header.cells.length).filter((cell) => cell.trim());
  keepInMemo(reading, 'extraCells', extra.join(', ').trim(), 'extraCells');
  return reading;
};
