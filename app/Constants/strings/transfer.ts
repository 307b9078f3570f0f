import { counted, numeral } from './common';

export const CHOOSE_FILE = 'Choose file';

export const EXPORT = {
  range: 'Range',
  presets: { thisMonth: 'This month', lastMonth: 'Last month', everything: 'Everything' },
  from: 'From',
  to: 'To',
  firstTask: 'The first task',
  lastTask: 'The last task',
  endsTooSoon: 'The end is before the start',
  withInbox: 'Include the Inbox',
  withInboxLine: 'Tasks without a date',
  export: 'Export',
  working: 'Making the spreadsheet',
  nothing: 'Nothing to export',
  failed: 'The spreadsheet could not be made. Try again.',
  exported: (rows: number, file: string) => `${counted(rows, 'task')} in ${file}`,
} as const;

export const IMPORT = {
  sources: [
    {
      heading: 'TickTick',
      body: 'The CSV backup from its web app’s settings. Finished tasks come too, so your past rings appear at once.',
    },
    { heading: 'Todoist', body: 'One or more projects, each exported as a CSV file.' },
    {
      heading: 'A Dayrondo spreadsheet',
      body: 'As exported, or after editing it in a spreadsheet program.',
    },
  ],
  promise: 'You see what a file holds before anything is added.',
  kinds: { tickTick: 'TickTick backup', todoist: 'Todoist project', sheet: 'Dayrondo spreadsheet' },
  reading: 'Reading',
  importing: 'Importing',
  undoing: 'Undoing the import',
  unreadable: 'The file could not be read. Nothing was changed.',
  whichDate: (written: string) => `Which date is ${written}?`,
  whereDate: (file: string, row: number) =>
    `It is in row ${numeral(row)} of ${file}. No date there shows whether the day or the month comes first.`,
  toAdd: (tasks: number, routines: number) =>
    `${counted(tasks, 'task')}${routines > 0 ? ` and ${counted(routines, 'routine')}` : ''}`,
  ofThem: (done: number, inbox: number) => `${numeral(done)} done, ${numeral(inbox)} for the Inbox`,
  nothingNew: 'Nothing new to import',
  standings: { new: 'new goal', existing: 'your goal', archived: 'archived goal' },
  goalLine: (name: string, standing: string, rows: number) =>
    `${name} (${standing}): ${counted(rows, 'row')}`,
  skipped: (rows: number) => `${counted(rows, 'row')} skipped`,
  adjusted: (rows: number) => `${counted(rows, 'row')} changed to fit`,
  row: (row: number) => `Row ${numeral(row)}`,
  import: 'Import',
  imported: (what: string) => `Imported ${what}`,
  interrupted: (what: string) =>
    `The import stopped after ${what}: this device’s storage may be full. Import again to add the rest.`,
  undone: 'The import was undone',
} as const;

export const BACKUP = {
  save: 'Save backup',
  saveLine: 'Everything in one file',
  saving: 'Making the backup',
  saveFailed: 'The backup could not be made. Try again.',
  invitation: 'Bring a backup in',
  intro:
    'Restoring merges a backup with what is on this device. Nothing is duplicated or erased, and anything you have edited since stays as it is.',
  reading: 'Reading the backup',
  restoring: 'Restoring',
  unreadable: 'The file could not be read. Nothing was changed.',
  lastChange: (day: string) => `Last changed ${day}`,
  kinds: {
    goal: 'goal',
    task: 'task',
    routine: 'routine',
    timerSession: 'timer session',
    dDay: 'D-Day',
  },
  added: (count: number) => `${counted(count, 'record')} will be added`,
  updated: (count: number) => `${counted(count, 'record')} will take newer edits from the backup`,
  editedSince: (count: number) => `Your later edits to ${counted(count, 'record')} stay`,
  skipped: (count: number) =>
    `${counted(count, 'record')} in the file can’t be read and will be left out`,
  nothingNew: 'Nothing in it is new to this device',
  bringBack: 'Bring back what was deleted',
  bringBackLine: (count: number) => `${counted(count, 'record')} deleted since this backup`,
  restore: 'Restore',
  restored: 'Backup restored',
  restoredLine: 'It has been merged with what was on this device.',
  interrupted:
    'The restore stopped part-way: this device’s storage may be full. Restore again to add the rest.',
} as const;
