import Papa from 'papaparse';

import type { Goal, Task } from '@Types/entities';
import type { Day } from '@Types/time';
import { wholeMinutes } from '@Utils/durationNames';
import { spellWallTime, wallTimeAt } from '@Utils/wallClock';

import { NEEDS_GUARD } from './formulaGuard';

export const SHEET_COLUMNS = ['Date', 'Goal', 'Task', 'Done', 'Done at', 'Timer minutes', 'Memo'];
const LINE_END = '\r\n';

/** Without the byte-order mark Excel reads the file in the system's old code page. */
export const SHEET_OPENING = `\uFEFF${SHEET_COLUMNS.join()}${LINE_END}`;

export const sheetFileName = (first: Day, last: Day): string => `tasks_${first}_${last}.csv`;

export const sheetRowOf = (task: Task, goal: Goal, timerSeconds: number): string[] => [
  task.date ?? '',
  goal.name,
  task.title,
  task.done ? 'Yes' : 'No',
  task.done && task.doneAt !== null ? spellWallTime(wallTimeAt(task.doneAt)) : '',
  String(wholeMinutes(timerSeconds)),
  // Within a cell, spreadsheets break lines with a bare line feed.
  task.memo.replace(/\r\n?/g, '\n'),
];

export const sheetLines = (rows: string[][]): string =>
  Papa.unparse(rows, {
    newline: LINE_END,
    escapeFormulae: NEEDS_GUARD,
    // A spreadsheet may be set to split at these too.
    quotes: (cell: string) => /[;\t]/.test(cell),
  }) + LINE_END;
