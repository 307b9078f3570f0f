import { goalOf } from '@Rules/goals';
import { claim, createMatchPool, type Likeness, type MatchPool } from '@Rules/importing/matching';
import type { Reading } from '@Rules/importing/reading';
import type { Planner } from '@Store/planner';
import { undatedTasks } from '@Store/storedRecords';
import type { Task } from '@Types/entities';
import type { Month } from '@Types/time';
import { monthOf } from '@Utils/days';
import { breathe, forEachPaced, type ReportProgress } from '@Utils/pacing';

import { findEarlierDays } from './earlierDays';

/** Null among the months stands for the Inbox. */
const poolOfLiveRecords = async (
  planner: Planner,
  wanted: ReadonlySet<Month | null>,
  onProgress?: ReportProgress,
): Promise<MatchPool> => {
  const pool = createMatchPool();
  const nameOf = (goalId: string): string => goalOf(planner.store.getState().goals, goalId).name;
  const count = ({ goalId, title, date, done }: Task): void =>
    pool.add({ goalName: nameOf(goalId), title, place: date }, done);

  const inUse = await planner.read((views) => views.monthsInUse());
  const months = inUse.filter((month) => wanted.has(month));
  for (const [index, month] of months.entries()) {
    await forEachPaced(await planner.read((views) => views.tasksIn(month)), count);
    onProgress?.(index + 1, months.length);
    await breathe();
  }
  if (wanted.has(null)) {
    await forEachPaced(await undatedTasks(planner), count);
  }
  for (const { goalId, title } of planner.store.getState().routines) {
    pool.add({ goalName: nameOf(goalId), title, place: 'routine' }, false);
  }
  return pool;
};

/** The rows that the planner already has. Each live task or routine accounts for one row. */
export const findKnownRows = async (
  planner: Planner,
  readings: readonly Reading[],
  onProgress?: ReportProgress,
): Promise<Set<Reading>> => {
  const earlierDays = await findEarlierDays(planner, readings);
  const months = new Set<Month | null>(earlierDays.map(([, day]) => monthOf(day)));
  await forEachPaced(readings, ({ date }) => months.add(date && monthOf(date)));
  const pool = await poolOfLiveRecords(planner, months, onProgress);

  const known = new Set<Reading>();
  const match = (reading: Reading, place: Likeness['place'], ...states: boolean[]): void => {
    if (known.has(reading)) return;
    const alike = pool.find({ goalName: reading.goalName, title: reading.title, place });
    if (alike && states.some((done) => claim(alike, done))) known.add(reading);
  };
  const placeOf = ({ schedule, date }: Reading): Likeness['place'] => (schedule ? 'routine' : date);

  // First, since what "tomorrow" made yesterday could pass for the task of a row that says "today".
  await forEachPaced(earlierDays, ([reading, day]) => match(reading, day, false, true));
  // Done rows pair with done tasks first, so that of two rows alike the right one is added.
  await forEachPaced(readings, (reading) => match(reading, placeOf(reading), reading.done));
  await forEachPaced(readings, (reading) => {
    match(reading, placeOf(reading), !reading.done);
    // A repeat that has run out since it was imported no longer reads as a routine.
    if (reading.adjustments.includes('otherRepeat')) match(reading, 'routine', false);
  });
  return known;
};
