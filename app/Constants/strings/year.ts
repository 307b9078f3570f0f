import { counted } from './common';

export const YEAR = {
  currentRun: 'Current streak',
  bestRun: 'Best streak',
  days: (count: number) => counted(count, 'day'),
  soFar: (totals: string) => `${totals} so far`,
  unknown: '…',
  counting: 'Counting',
  since: (day: string) => `Since ${day}`,
  until: (day: string) => `Until ${day}`,
  stillGoing: 'And still going',
  noCurrentRun: 'Close a ring to start one',
  noBestRun: 'No ring closed yet',
  noTasks: 'No tasks this year',
  noneDue: 'No task is due yet',
  rule: 'A streak is a run of closed rings. Empty days are skipped, and today can’t end one before it is over.',
} as const;
