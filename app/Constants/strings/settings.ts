import { counted } from './common';

export const SETTINGS = {
  planning: 'Planning',
  preferences: 'Preferences',
  records: 'Your records',
  pageLines: {
    Goals: 'Add, reorder and archive',
    Routines: 'Tasks that repeat',
    DDays: 'Count down to a date',
    Export: 'Tasks as a CSV file',
    Import: 'From TickTick, Todoist or a spreadsheet',
    Restore: 'Merge a backup file into this device',
    RecentlyDeleted: 'Kept for 30 days',
    Privacy: 'Your records stay on your devices and in your own cloud',
  },
  weekStart: 'Week start',
  weekStarts: { mon: 'Monday', sun: 'Sunday' },
  theme: 'Theme',
  dayStartsAt: 'Day starts at',
  dayStartsAtNote: 'Up late? Until this hour, this device still calls the day before today.',
  midnight: 'Midnight',
  setAside: (count: number) =>
    `${counted(count, 'stored record')} could not be read and ${count === 1 ? 'was' : 'were'} set aside. Everything else opened as usual.`,
} as const;

export const PRIVACY_STATEMENT = [
  {
    heading: 'Your records are yours',
    body: 'Goals, tasks and everything else you write are stored on this device. Dayrondo has no server and no accounts, so the developer never receives or sees them.',
  },
  {
    heading: 'Sync uses your own cloud',
    body: 'When sync is on, records are copied to your iCloud, your Google Drive or a folder you chose. Dayrondo can reach only its own folder there.',
  },
  {
    heading: 'No ads, no analytics',
    body: 'Nothing about how you use the app is measured or sent to the developer.',
  },
  {
    heading: 'The AI report stays here',
    body: 'It is written by the model built into this device, from the month’s totals and goal names. Task titles and memos are never given to it.',
  },
] as const;
