import type { Task } from '@Types/entities';
import type { Day } from '@Types/time';
import { addDays } from '@Utils/days';

import { isUnfinished } from './tasks';

export interface CarryOver {
  tasks: Task[];
  to: Day;
}

/**
 * Gathers what is unfinished as far as `through`, leaving days to come alone. It all goes to today,
 * or to tomorrow if one of the tasks is today's.
 */
export const planCarryOver = (candidates: readonly Task[], through: Day, today: Day): CarryOver => {
  const last = through < today ? through : today;
  const tasks = candidates.filter((task) => task.date && task.date <= last && isUnfinished(task));
  return { tasks, to: tasks.some((task) => task.date === today) ? addDays(today, 1) : today };
};
