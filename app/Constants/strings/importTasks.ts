import { counted, numeral } from './common';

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
