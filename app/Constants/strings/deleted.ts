import type { EntityName } from '@Types/entities';

import { DAYS_DELETED_CONTENT_IS_KEPT } from '../limits';
import { counted, SCREEN_NAMES } from './common';

export const DELETED = {
  empty: 'Nothing deleted',
  keptLine: `What you delete stays here for ${DAYS_DELETED_CONTENT_IS_KEPT} days.`,
  unreadable: 'The list could not be read.',
  restore: 'Restore',
  restoreNamed: (name: string) => `Restore ${name}`,
  restored: (name: string) => `Restored ${name}`,
  daysLeft: (days: number) => `${counted(days, 'day')} left`,
  session: (duration: string) => `${duration} on the timer`,
} as const;

export const KIND_NAMES: Record<EntityName, string> = {
  goal: SCREEN_NAMES.goal,
  task: SCREEN_NAMES.task,
  routine: SCREEN_NAMES.routine,
  dDay: SCREEN_NAMES.dDay,
  timerSession: 'Session',
};
