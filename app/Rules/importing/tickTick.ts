import { DAY_MS, HOUR_MS, MINUTE_MS } from '@Constants/durations';
import { PRIORITY_NAMES } from '@Constants/strings/importedRows';
import type { Instant, WallTime } from '@Types/time';
import { dayPart, spellWallTime, timePart } from '@Utils/wallClock';

import { keepInMemo, type Reading, type ReadingContext, startReading } from './reading';
import { scheduleOfRule } from './schedules';
import { cellOf, type Row, type Table } from './table';
import { type DayOrder, readWrittenDate } from './writtenDates';
import { readCode, readYesOrNo } from './writtenValues';
import { asWritten, clockIn, instantWritten, shifted } from './zones';

interface Occasion {
  /** In the row's own time zone. */
  at: WallTime;
  instant: Instant | null;
  hasTime: boolean;
}

const ABANDONED = -1;
const DONE_STATUSES = [1, 2];

const PRIORITIES = new Map([
  [1, PRIORITY_NAMES.low],
  [3, PRIORITY_NAMES.medium],
  [5, PRIORITY_NAMES.high],
]);

/** An ISO 8601 duration from the task's start, such as -PT30M. */
const TRIGGER = /(-?)P(?=T?\d)(?:(\d{1,2})W)?(?:(\d{1,3})D)?(?:T(?:(\d{1,4})H)?(?:(\d{1,6})M)?)?/g;

const readOccasion = (
  text: string,
  zone: string,
  dayOrder: DayOrder,
  isAllDay: boolean,
): Occasion | undefined => {
  const written = readWrittenDate(text, dayOrder);
  if (!written) return undefined;
  const isBareDay = written.time === undefined || (isAllDay && written.time === 0);
  // TickTick writes UTC, which still holds after a spreadsheet has dropped the "+0000".
  const instant = instantWritten(isBareDay ? written : { offset: 0, ...written });
  const at = isBareDay || instant === null ? asWritten(written) : clockIn(zone)(instant);
  return { at, instant, hasTime: !isAllDay && timePart(at) !== '00:00' };
};

/** The first reminder on the task's own day becomes its reminder; the others go in the memo. */
const readReminders = (reading: Reading, triggers: string, start: WallTime): void => {
  for (const [, sign, ...amounts] of triggers.toUpperCase().matchAll(TRIGGER)) {
    const span = [7 * DAY_MS, DAY_MS, HOUR_MS, MINUTE_MS].reduce(
      (sum, unit, index) => sum + unit * Number(amounts[index] ?? 0),
      0,
    );
    const at = shifted(start, sign ? -span : span);
    if (!reading.reminderTime && dayPart(at) === reading.date) reading.reminderTime = timePart(at);
    else keepInMemo(reading, 'reminder', spellWallTime(at));
  }
};

const withCheckboxes = (content: string): string =>
  content.replace(/^([▫▪])\uFE0F? ?/gm, (_, mark) => (mark === '▪' ? '☑ ' : '☐ '));

const readRow = (table: Table, row: Row, { today, dayOrder }: ReadingContext): Reading => {
  const cell = (column: string): string => cellOf(table, row, column);
  const reading = startReading(table, row, {
    goalName: cell('listname'),
    title: cell('title'),
    memo: withCheckboxes(cell('content')),
  });
  const occasionIn = (
    column: string,
    label: 'date' | 'starts' | 'doneAt',
  ): Occasion | undefined => {
    const isAllDay = label !== 'doneAt' && readYesOrNo(cell('isallday')) === true;
    const occasion = readOccasion(cell(column), cell('timezone'), dayOrder, isAllDay);
    if (!occasion) keepInMemo(reading, label, cell(column), 'unreadableDate');
    return occasion;
  };

  // An open repeating task can have a completion time too, so only the status counts.
  const status = readCode(cell('status'));
  const done = DONE_STATUSES.includes(status) || readYesOrNo(cell('status'));
  if (status === ABANDONED) reading.skipped = 'abandoned';
  else if (done === undefined) keepInMemo(reading, 'done', cell('status'), 'unreadableDone');
  const completed = done ? occasionIn('completedtime', 'doneAt') : undefined;
  const created = readWrittenDate(cell('createdtime'), dayOrder);
  reading.done = done === true;
  reading.doneAt = completed?.instant ?? null;
  reading.createdAt = created ? instantWritten({ offset: 0, ...created }) : null;

  const due = occasionIn('duedate', 'date');
  const start = (cell('startdate') !== cell('duedate') && occasionIn('startdate', 'starts')) || due;
  const placed = due ?? start ?? completed;
  reading.date = placed ? dayPart(placed.at) : null;
  if (start) {
    const [day, time] = [dayPart(start.at), start.hasTime ? timePart(start.at) : ''];
    if (!done) readReminders(reading, cell('reminder'), start.at);
    if (day !== reading.date) keepInMemo(reading, 'starts', `${day} ${time}`.trim());
    else if (time !== reading.reminderTime) keepInMemo(reading, 'time', time);
  }

  // Each finished repeat has a row of its own, and is an ordinary task here.
  if (!done && cell('repeat')) {
    reading.schedule = scheduleOfRule(cell('repeat'), reading.date, today);
    if (!reading.schedule) keepInMemo(reading, 'repeat', cell('repeat'), 'otherRepeat');
  }
  keepInMemo(reading, 'priority', PRIORITIES.get(readCode(cell('priority'))));
  keepInMemo(reading, 'tags', cell('tags'));
  keepInMemo(reading, 'section', cell('columnname'));
  return reading;
};

export function* readTickTick(
  table: Table,
  context: ReadingContext,
): Generator<Reading | undefined> {
  // A child's row may come before its parent's.
  const titles = new Map<string, string>();
  for (const row of table.rows) {
    titles.set(cellOf(table, row, 'taskid'), cellOf(table, row, 'title'));
    yield;
  }
  for (const row of table.rows) {
    const reading = readRow(table, row, context);
    const parentId = cellOf(table, row, 'parentid');
    keepInMemo(reading, 'parent', parentId && titles.get(parentId));
    yield reading;
  }
}
