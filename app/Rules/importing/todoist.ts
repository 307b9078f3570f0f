import { PRIORITY_NAMES } from '@Constants/strings/importedRows';
import type { Day } from '@Types/time';
import { memoize } from '@Utils/memoize';

import { ENGLISH, LANGUAGES } from './languages';
import { keepInMemo, type Reading, type ReadingContext, startReading } from './reading';
import { createSpokenDateReader, type SpokenDate } from './spokenDates';
import { cellOf, type Table } from './table';
import { readWrittenDate } from './writtenDates';
import { plainForm, readCode } from './writtenValues';

type Cell = (column: string) => string;

type ReadDate = (phrase: string, language: string, today?: Day) => SpokenDate;

const PRIORITIES = new Map([
  [1, PRIORITY_NAMES.high],
  [2, PRIORITY_NAMES.medium],
  [3, PRIORITY_NAMES.low],
]);

/** "Garden [2301] (1).csv" is the project Garden, downloaded for the second time. */
const projectNameOf = (fileName: string): string =>
  fileName.normalize().replace(/(?: ?\[\w+\])?(?: ?\(\d\d?\))?(?:\.(?:csv|tsv|txt))*$/i, '');

const createDateReader = (context: ReadingContext): ReadDate => {
  const readersOn = memoize((today: Day) =>
    memoize((code: string) =>
      createSpokenDateReader(LANGUAGES.get(code) ?? ENGLISH, { ...context, today }),
    ),
  );
  return (phrase, language, today = context.today) =>
    readersOn(today)(language.slice(0, 2).toLowerCase())(phrase);
};

const place = (task: Reading, cell: Cell, readDate: ReadDate): void => {
  const read = (column: string, today?: Day): SpokenDate =>
    readDate(cell(column), cell(`${column}lang`), today);
  const dayColumn = cell('date') ? 'date' : 'deadline';
  if (!cell(dayColumn)) return;
  const dateAsOf = (today?: Day): Day | undefined => {
    const meant = read(dayColumn, today);
    return meant.kind === 'day' ? meant.day : undefined;
  };
  task.date = dateAsOf() ?? null;
  if (task.date && !readWrittenDate(cell(dayColumn), 'dayFirst')) task.dateAsOf = dateAsOf;

  const when = cell('date') ? read('date') : undefined;
  if (when?.kind === 'day') task.reminderTime = when.time;
  if (when?.kind === 'routine') [task.schedule, task.reminderTime] = [when.schedule, when.time];
  if (when?.kind === 'otherRepeat') keepInMemo(task, 'repeat', cell('date'), 'otherRepeat');
  if (when?.kind === 'unreadable') keepInMemo(task, 'date', cell('date'), 'unreadableDate');

  if (!cell('deadline')) return;
  const deadline = read('deadline');
  keepInMemo(task, 'deadline', deadline.kind === 'day' ? deadline.day : cell('deadline'));
};

const keepDetails = (task: Reading, cell: Cell): void => {
  keepInMemo(task, 'priority', PRIORITIES.get(readCode(cell('priority'))));
  keepInMemo(task, 'assignee', cell('responsible').replace(/ \(\d+\)$/, ''));
  const [length, unit] = [readCode(cell('duration')), cell('durationunit') || 'minute'];
  if (length > 0) keepInMemo(task, 'duration', `${length} ${unit}${length === 1 ? '' : 's'}`);
};

export function* readTodoist(
  table: Table,
  context: ReadingContext,
): Generator<Reading | undefined> {
  const goalName = projectNameOf(table.fileName);
  const readDate = createDateReader(context);
  let section = '';
  let ancestors: string[] = [];
  // Held back until the comments below it have been read.
  let task: Reading | undefined;

  for (const row of table.rows) {
    const cell: Cell = (column) => cellOf(table, row, column);
    const [type, title] = [plainForm(cell('type')), cell('content')];
    const reading = startReading(table, row, { goalName, title, memo: cell('description') });
    if (type === 'task') {
      yield task;
      task = reading;
      place(task, cell, readDate);
      keepDetails(task, cell);
      ancestors = ancestors.slice(0, (readCode(cell('indent')) || 1) - 1);
      keepInMemo(task, 'section', section);
      keepInMemo(task, 'parent', ancestors[ancestors.length - 1]);
      ancestors.push(title);
    } else if (type === 'section') {
      yield task;
      [task, section, ancestors] = [undefined, title, []];
    } else if (type === 'note' && task) {
      task.memo += task.memo && title ? `\n\n${title}` : title;
      yield;
    } else if (title && type !== 'meta') {
      yield { ...reading, skipped: type === 'note' ? 'strayComment' : 'unknownType' };
    }
  }
  yield task;
}
