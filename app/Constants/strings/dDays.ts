import { PINNED_D_DAYS_SHOWN } from '../limits';

export const D_DAYS = {
  newDDay: 'New D-Day',
  editDDay: 'Edit D-Day',
  empty: 'No D-Days yet',
  emptyLine: 'Count down to an exam, or count up from a day worth remembering.',
  titlePlaceholder: 'Final exam',
  targetDate: 'Target date',
  pinned: 'Pinned',
  pinnedLine: 'Shows on top of Today and in the widget',
  pin: (title: string) => `Pin ${title}`,
  past: 'Past',
  tooManyPinned: `Today shows the ${PINNED_D_DAYS_SHOWN} nearest pinned D-Days.`,
  deleted: 'D-Day deleted',
} as const;
