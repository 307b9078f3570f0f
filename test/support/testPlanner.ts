import { createGoal } from '@Store/actions/goals';
import { createRoutine } from '@Store/actions/routines';
import { createTask } from '@Store/actions/tasks';
import { arrival, commitEach } from '@Store/edits';
import { createPlanner } from '@Store/planner';
import { visitAllRecords } from '@Store/storedRecords';
import { travellingForm } from '@Sync/record';

import { createTestDevice } from './testDevice';

export const TODAY = '2027-01-08';

/** A planner on a new empty device, at 09:00 on Friday 8 January 2027. */
export const openPlanner = async (parts) => {
  const planner = createPlanner(createTestDevice(parts));
  await planner.read(() => true);
  return planner;
};

export const relaunch = (planner) => {
  planner.close();
  return openPlanner(planner.device);
};

export const addGoal = (planner, name = 'Study', color = 'blue') =>
  createGoal(planner, { name, color });

const firstGoalId = async (planner) =>
  (planner.store.getState().goals[0] ?? (await addGoal(planner))).id;

/** Today, under the first goal, unless the fields say otherwise. */
export const addTask = async (planner, title, fields = {}) =>
  createTask(planner, { title, date: TODAY, goalId: await firstGoalId(planner), ...fields });

/** Daily from today, under the first goal, unless the fields say otherwise. */
export const addRoutine = async (planner, title, fields = {}) =>
  createRoutine(planner, {
    title,
    goalId: await firstGoalId(planner),
    repeat: fields.weekdays ? 'weekdays' : 'daily',
    weekdays: [],
    startDate: planner.store.getState().today,
    endDate: null,
    reminderTime: null,
    ...fields,
  });

export const tasksOn = (planner, day = TODAY) => planner.read((views) => views.tasksOn(day));

export const titlesOn = async (planner, day) =>
  (await tasksOn(planner, day)).map((task) => task.title);

export const taskById = (planner, id) => planner.read((views) => views.task(id));

export const allRecords = async (planner) => {
  const records = [];
  await visitAllRecords(planner, (batch) => records.push(...batch.map(({ record }) => record)));
  return records;
};

/** Merges each planner's records into the others, as a finished sync would. */
export const exchangeRecords = async (...planners) => {
  const records = (await Promise.all(planners.map(allRecords))).flat().map(travellingForm);
  for (const planner of planners) await commitEach(planner, records, arrival);
};
