import { REMINDERS_SCHEDULED } from '@Constants/limits';
import type { Goal, Task } from '@Types/entities';
import type { Reminder } from '@Types/notifier';
import type { WallTime } from '@Types/time';
import { compare } from '@Utils/lists';
import { instantOf } from '@Utils/wallClock';

import { goalOf } from './goals';
import { inListOrder } from './tasks';

const hasReminder = (task: Task): task is Task & { reminderAt: WallTime } =>
  Boolean(task.reminderAt);

/** As many as a phone will hold, at the instants that their times have in the present zone. */
export const soonestReminders = (
  unfinished: readonly Task[],
  goals: readonly Goal[],
  isStillToRing: (reminder: Reminder) => boolean,
): Reminder[] => {
  const inTimeOrder = unfinished
    .filter(hasReminder)
    .sort((a, b) => compare(a.reminderAt, b.reminderAt) || inListOrder(a, b));
  const soonest: Reminder[] = [];
  for (const { id, reminderAt, title, goalId } of inTimeOrder) {
    const body = goalOf(goals, goalId).name;
    const reminder = { taskId: id, at: instantOf(reminderAt), title, body };
    if (isStillToRing(reminder)) soonest.push(reminder);
    if (soonest.length === REMINDERS_SCHEDULED) break;
  }
  return soonest;
};
