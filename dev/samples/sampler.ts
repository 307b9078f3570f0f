import { v4 as uuidv4 } from 'uuid';

import { MINUTE_MS } from '@Constants/durations';
import { fallsOn, generateTask } from '@Rules/routines';
import { lasting } from '@Rules/timer';
import { recordOf } from '@Sync/record';
import { stamped } from '@Sync/stamping';
import type { DDay, Goal, Routine, Task } from '@Types/entities';
import type { StampedRecord } from '@Types/records';
import type { Day } from '@Types/time';
import { daysFromTo } from '@Utils/days';
import { memoize } from '@Utils/memoize';
import { instantOf } from '@Utils/wallClock';

/** Builds made-up records. The same seed gives the same ids, so loading a sample twice adds nothing. */
export interface Sampler {
  records: StampedRecord[];
  chance(probability: number): boolean;
  pick<Item>(items: readonly Item[]): Item;
  goal(fields: Pick<Goal, 'name' | 'color'>): Goal;
  task(fields: Pick<Task, 'goalId' | 'title' | 'date'> & Partial<Task>): Task;
  routine(fields: Pick<Routine, 'goalId' | 'title' | 'startDate'> & Partial<Routine>): Routine;
  /** Ticks this share of the routine's tasks up to the day, and leaves the rest as missed. */
  keepUp(routine: Routine, lastDay: Day, share: number): void;
  session(task: Task, minutes: number): void;
  dDay(fields: Pick<DDay, 'title' | 'targetDate' | 'pinned'>): void;
}

const morningOf = memoize((day: Day) => instantOf(`${day}T07:00`));

export const createSampler = (seed: number, today: Day): Sampler => {
  const records: StampedRecord[] = [];
  let state = (Math.abs(Math.trunc(seed)) % 2147483646) + 1;
  const random = (): number => (state = (state * 48271) % 2147483647) / 2147483647;
  const born = (day: Day | null): { id: string; createdAt: number } => ({
    id: uuidv4({ random: Uint8Array.from({ length: 16 }, () => random() * 256) }),
    createdAt: morningOf(day && day < today ? day : today) + records.length,
  });

  const keepTask = (task: Task): Task => {
    const now = morningOf(task.date ?? today) + 90 * MINUTE_MS;
    const tick = task.done ? { done: true, doneAt: now, date: task.date } : {};
    const changes = task.missedOn ? { missedOn: task.missedOn } : tick;
    records.push(stamped(recordOf('task', task), changes, { now, deviceId: 'sampler0' }));
    return task;
  };

  return {
    records,
    chance: (probability) => random() < probability,
    pick: (items) => items[Math.floor(random() * items.length)] as (typeof items)[number],
    goal: (fields) => {
      const goal = { ...born(today), order: records.length, archived: false, ...fields };
      records.push(recordOf('goal', goal));
      return goal;
    },
    task: (fields) =>
      keepTask({
        ...born(fields.date),
        order: records.length,
        reminderAt: null,
        done: false,
        doneAt: null,
        memo: '',
        routineId: null,
        routineDate: null,
        ...fields,
      }),
    routine: (fields) => {
      const routine: Routine = {
        ...born(fields.startDate),
        repeat: fields.weekdays ? 'weekdays' : 'daily',
        weekdays: [],
        from: fields.startDate,
        endDate: null,
        reminderTime: null,
        ...fields,
      };
      records.push(recordOf('routine', routine));
      return routine;
    },
    keepUp: (routine, lastDay, share) => {
      for (const day of daysFromTo(routine.from, lastDay).filter((one) => fallsOn(routine, one))) {
        const outcome = random() < share ? { done: true } : { missedOn: day };
        keepTask({ ...generateTask(routine, day, 0), ...outcome });
      }
    },
    session: ({ id: taskId, date }, minutes) => {
      const times = lasting(minutes * 60, morningOf(date ?? today) + 10 * MINUTE_MS);
      records.push(recordOf('timerSession', { ...born(date), taskId, ...times }));
    },
    dDay: (fields) => void records.push(recordOf('dDay', { ...born(today), ...fields })),
  };
};
