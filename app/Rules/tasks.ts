import type { Task } from '@Types/entities';
import type { Day } from '@Types/time';
import { addDays } from '@Utils/days';
import { compare } from '@Utils/lists';
import { dayPart, timePart } from '@Utils/wallClock';

type Placement = Pick<Task, 'date' | 'reminderAt'>;

// A routine task's id is costly to work out, so its routine breaks a tie first.
export const inListOrder = (a: Task, b: Task): number =>
  a.order - b.order ||
  a.createdAt - b.createdAt ||
  compare(a.routineId ?? '', b.routineId ?? '') ||
  compare(a.id, b.id);

export const newestFirst = (a: Task, b: Task): number =>
  b.createdAt - a.createdAt || inListOrder(b, a);

/** Left as missed: it stays undone on its day and is not offered for carry-over. */
export const isResting = (task: Pick<Task, 'date' | 'missedOn'>): boolean =>
  Boolean(task.date) && task.missedOn === task.date;

export const isUnfinished = (task: Pick<Task, 'date' | 'done' | 'missedOn'>): boolean =>
  Boolean(task.date) && !task.done && !isResting(task);

/** A moved task's reminder keeps its time of day. The Inbox has no reminders. */
export const placedOn = (date: Day | null, task: Placement): Placement => {
  if (!date || !task.date || !task.reminderAt) return { date, reminderAt: null };
  const ringsAfterMidnight = dayPart(task.reminderAt) > task.date;
  const reminderDay = ringsAfterMidnight ? addDays(date, 1) : date;
  return { date, reminderAt: `${reminderDay}T${timePart(task.reminderAt)}` };
};
