export const APP_NAME = 'Dayrondo';

export const numeral = (count: number): string => String(count).replace(/\B(?=(\d{3})+$)/g, ',');

export const counted = (count: number, noun: string): string =>
  `${numeral(count)} ${noun}${count === 1 ? '' : 's'}`;

export const COMMON = {
  back: 'Back',
  close: 'Close',
  cancel: 'Cancel',
  save: 'Save',
  done: 'Done',
  delete: 'Delete',
  undo: 'Undo',
  undone: (step: string) => `Undone: ${step}`,
  notUndone: (step: string) => `Not undone, to keep your later changes: ${step}`,
  dismiss: 'Dismiss',
  loading: 'Loading',
  clear: (field: string) => `Clear ${field.toLowerCase()}`,
  optionsFor: (name: string) => `Options for ${name}`,
  progress: (done: number, total: number) => `${numeral(done)} of ${numeral(total)} done`,
  notSaved: 'Not saved – this device’s storage may be full. Free some space and try again.',
} as const;

export const SCREEN_NAMES = {
  today: 'Today',
  calendar: 'Calendar',
  inbox: 'Inbox',
  stats: 'Stats',
  task: 'Task',
  newTask: 'New task',
  editTask: 'Edit task',
  goal: 'Goal',
  goals: 'Goals',
  routine: 'Routine',
  routines: 'Routines',
  dDay: 'D-Day',
  dDays: 'D-Days',
  report: 'AI report',
  year: 'Year',
  search: 'Search',
  settings: 'Settings',
  sync: 'Sync',
  export: 'Export spreadsheet',
  restore: 'Restore backup',
  import: 'Import tasks',
  recentlyDeleted: 'Recently deleted',
  privacy: 'Privacy',
  widget: 'Widget',
  notFound: 'Not found',
} as const;

export const DATES = {
  today: 'Today',
  tomorrow: 'Tomorrow',
  yesterday: 'Yesterday',
  inDays: (count: number) => `In ${counted(count, 'day')}`,
  daysAgo: (count: number) => `${counted(count, 'day')} ago`,
  chooseMonth: 'Choose a month',
  previousDay: 'Previous day',
  nextDay: 'Next day',
  previousWeek: 'Previous week',
  nextWeek: 'Next week',
  previousMonth: 'Previous month',
  nextMonth: 'Next month',
  previousYear: 'Previous year',
  nextYear: 'Next year',
  backToToday: 'Back to today',
  am: 'AM',
  pm: 'PM',
} as const;

export const FORMS = {
  required: (field: string) => `${field} is required`,
  tooLong: (field: string, limit: number, length: number) =>
    `${field} can be at most ${numeral(limit)} characters; this is ${numeral(length)}`,
  discardTitle: 'Discard changes?',
  discardBody: 'What you entered has not been saved.',
  discard: 'Discard',
  keepEditing: 'Keep editing',
  title: 'Title',
  goal: 'Goal',
  chooseGoal: 'Choose a goal',
  newGoal: 'New goal',
} as const;

export const THEME_NAMES = { dark: 'Dark', light: 'Light', system: 'System' } as const;

export const LIGHT_THEME_SWITCH = 'Light theme';
