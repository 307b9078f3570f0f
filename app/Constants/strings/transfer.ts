import { counted } from './common';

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
