import { counted } from './common';

export const CALENDAR = {
  view: 'Calendar view',
  month: 'Month',
  superCalendar: 'Super Calendar',
  ringsClosed: (closed: number, total: number) => `${closed} of ${counted(total, 'ring')} closed`,
  noTasks: 'no tasks',
} as const;
