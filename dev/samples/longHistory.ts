import type { StampedRecord } from '@Types/records';
import type { Day } from '@Types/time';
import { addDays, daysFromTo } from '@Utils/days';

import { createSampler } from './sampler';
import { SUBJECTS } from './subjects';

export interface HistoryShape {
  today: Day;
  /** Dated tasks, filling the days from today backwards. */
  tasks: number;
  seed?: number;
  tasksPerDay?: number;
  goals?: number;
  inboxTasks?: number;
  memoLength?: number;
  /** Daily routines that have been kept up for five years. */
  routines?: number;
}

export const longHistory = (shape: HistoryShape): StampedRecord[] => {
  const { today, tasks, seed = 1, tasksPerDay = 15, goals: goalCount = 8, memoLength = 0 } = shape;
  const sample = createSampler(seed, today);
  const goals = Array.from({ length: Math.ceil(goalCount / SUBJECTS.length) })
    .flatMap((_, round) =>
      SUBJECTS.map((one) => (round > 0 ? { ...one, name: `${one.name} ${round + 1}` } : one)),
    )
    .slice(0, goalCount)
    .map(({ titles, ...goal }) => ({ goalId: sample.goal(goal).id, titles }));

  let made = 0;
  const addTask = (date: Day | null, done: boolean): void => {
    const { goalId, titles } = sample.pick(goals);
    const title = `${sample.pick(titles)} ${++made}`;
    const note = sample.chance(0.1) ? `Notes on ${title}.` : '';
    const task = sample.task({
      goalId,
      title,
      date,
      done,
      memo: note.padEnd(memoLength, ` ${title}`),
    });
    if (done && sample.chance(0.1)) sample.session(task, sample.pick([10, 25, 40]));
  };

  const first = addDays(today, 1 - Math.ceil(tasks / tasksPerDay));
  for (const day of daysFromTo(first, today).reverse()) {
    for (let count = 0; count < tasksPerDay && made < tasks; count++)
      addTask(day, day < today && sample.chance(0.9));
  }
  for (let count = 0; count < (shape.inboxTasks ?? 0); count++) addTask(null, false);
  for (let count = 1; count <= (shape.routines ?? 0); count++) {
    const routine = sample.routine({
      goalId: sample.pick(goals).goalId,
      title: `Habit ${count}`,
      startDate: addDays(today, -1826),
    });
    sample.keepUp(routine, addDays(today, -1), 0.9);
  }
  return sample.records;
};
