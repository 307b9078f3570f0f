import { v5 as uuidv5 } from 'uuid';

import { ROUTINE_DAYS_AHEAD } from '@Constants/limits';
import type { Routine, Task } from '@Types/entities';
import type { Day } from '@Types/time';
import { addDays, daysFromTo, weekdayOf } from '@Utils/days';
import { memoize, memoizeByObject } from '@Utils/memoize';
import { wallTimeOn } from '@Utils/wallClock';

/** Part of the stored format: every device must derive the same ids for ever. */
const ROUTINE_TASK_NAMESPACE = '6f1d2c58-9b4e-4c7a-8e35-d0a7b3f41c92';

export const routineTaskId = (routineId: string, day: Day): string =>
  uuidv5(routineId + day, ROUTINE_TASK_NAMESPACE);

/** Only a version 5 UUID can be. */
export const mayBeRoutineTaskId = (id: string): boolean => id.length === 36 && id[14] === '5';

export const lastGeneratedDay = memoize((today: Day): Day => addDays(today, ROUTINE_DAYS_AHEAD));

export const firstDayOfRoutine = ({ from, startDate }: Routine): Day =>
  from > startDate ? from : startDate;

export const fallsOn = (routine: Routine, day: Day): boolean =>
  day >= firstDayOfRoutine(routine) &&
  (!routine.endDate || day <= routine.endDate) &&
  (routine.repeat === 'daily' || routine.weekdays.includes(weekdayOf(day)));

/** Today or the first later day that the routine falls on; undefined once it has ended. */
export const nextDayOf = (routine: Routine, today: Day): Day | undefined => {
  const first = firstDayOfRoutine(routine) > today ? firstDayOfRoutine(routine) : today;
  return daysFromTo(first, addDays(first, 6)).find((day) => fallsOn(routine, day));
};

interface Occurrence {
  routineId: string;
  routineDate: Day;
}

const idOf = memoizeByObject((task: Occurrence) => routineTaskId(task.routineId, task.routineDate));

// Rings and counts never look at an id, and hashing one is most of the cost of a generated task.
const ID_ON_DEMAND: PropertyDescriptor = {
  enumerable: true,
  get(this: Occurrence): string {
    return idOf(this);
  },
};

export const generateTask = (routine: Routine, day: Day, dayStartsAt: number): Task => {
  const task: Omit<Task, 'id'> = {
    goalId: routine.goalId,
    title: routine.title,
    date: day,
    reminderAt: routine.reminderTime && wallTimeOn(day, routine.reminderTime, dayStartsAt),
    done: false,
    doneAt: null,
    memo: '',
    routineId: routine.id,
    routineDate: day,
    order: routine.createdAt,
    createdAt: routine.createdAt,
  };
  return Object.defineProperty(task, 'id', ID_ON_DEMAND) as Task;
};

const holdsNothingOfItsOwn = (task: Task): boolean =>
  !task.done && task.date === task.routineDate && !task.memo && !task.timed;

/**
 * How a stored routine task shows, or null when it is hidden. `generated` gives what its routine
 * now makes for that day: null when the routine is deleted, paused or falls on other days.
 */
export const shownRoutineTask = (
  stored: Task,
  routineFrom: Day | undefined,
  generated: (day: Day) => Task | null,
): Task | null => {
  const day = stored.routineDate;
  if (!day || !holdsNothingOfItsOwn(stored)) return stored;
  if (!routineFrom || day < routineFrom) return stored.lapsed ? null : stored;
  const present = generated(day);
  return present && stored.editedAt !== undefined ? stored : present;
};
