import type { Task } from '@Types/entities';
import type { Day } from '@Types/time';
import { addDays } from '@Utils/days';

import { isUnfinished } from './tasks';

export interface CarryOver {
  tasks: Task[];
  to: Day;
}

/**
 * Takes every unfinished task dated up to `through` (today at the latest) to the day after the
 * latest of them, and never to a day before today.
 */
export const planCarryOver = (candidates: readonly Task[], through: Day, today: Day): CarryOver => {
  const last = through < today ? through : today;
  const tasks = candidates.filter((task) => task.date && task.date <= last && isUnfinished(task));
  return { tasks, to: tasks.some((task) => task.date === today) ? addDays(today, 1) : today };
};
