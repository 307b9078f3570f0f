import { MAX_IMPORT_MEGABYTES, MAX_LENGTH } from '../limits';

/** The goal of rows that name none. */
export const UNNAMED_LIST = 'Imported';

export const IMPORT_REFUSALS = {
  tooLarge: (file: string): string =>
    `“${file}” is over ${MAX_IMPORT_MEGABYTES} MB. Split it into smaller files, each with the header row.`,
  notUtf8: (file: string): string =>
    `“${file}” is not UTF-8 text. In your spreadsheet program, save it as “CSV UTF-8”.`,
  unknownKind: (file: string): string =>
    `“${file}” is not a TickTick backup, a Todoist project or a Dayrondo spreadsheet. A spreadsheet needs the columns Date, Goal and Task.`,
  missingColumn: (file: string, column?: number | string): string =>
    `“${file}” has no “${column}” column. Add it, or export the file again.`,
  empty: (file: string): string => `“${file}” is empty. Export it again.`,
  brokenQuotes: (file: string, row?: number | string): string =>
    `“${file}” has an unmatched quotation mark in row ${row}, so it may be cut short. Mend that row or export it again.`,
  unreadable: (file: string): string =>
    `“${file}” could not be read. Copy it to this device and choose it again.`,
} as const;

export const SKIP_REASONS = {
  alreadyHere: 'Already in your planner',
  routineAlreadyHere: 'You already have this routine',
  noTitle: 'It has no title',
  abandoned: 'Marked “Won’t do” in TickTick',
  strayComment: 'A comment with no task above it',
  unknownType: 'Not a task, a section or a comment',
} as const;

export const ADJUSTMENT_REASONS = {
  longTitle: `Title shortened to ${MAX_LENGTH.title} characters; the rest is in the memo`,
  longGoalName: `Goal name shortened to ${MAX_LENGTH.goalName} characters; the whole name is in the memo`,
  longMemo: `Memo shortened to ${MAX_LENGTH.memo} characters; the rest is not imported`,
  otherRepeat: 'A routine can’t repeat this way, so it is one task with the repeat in its memo',
  unreadableDate: 'A date could not be read and is kept in the memo',
  unreadableDone: 'Whether it is done could not be read; the value is kept in the memo',
  unreadableMinutes: 'Its timer minutes could not be read and are kept in the memo',
  extraCells: 'It has more cells than the header; the extra ones are in the memo',
  routineMemo: 'A routine has no memo, so its notes and details are on its first task',
} as const;

/** What a memo calls the things that have no field of their own. */
export const MEMO_LABELS = {
  date: 'Date',
  starts: 'Starts',
  time: 'Time',
  reminder: 'Reminder',
  repeat: 'Repeat',
  deadline: 'Deadline',
  duration: 'Duration',
  done: 'Done',
  doneAt: 'Done at',
  minutes: 'Timer minutes',
  list: 'List',
  section: 'Section',
  parent: 'Part of',
  tags: 'Tags',
  priority: 'Priority',
  assignee: 'Assigned to',
  extraCells: 'More',
} as const;

export const PRIORITY_NAMES = { high: 'High', medium: 'Medium', low: 'Low' } as const;
