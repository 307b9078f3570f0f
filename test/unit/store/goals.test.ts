import { suggestedColor } from '@Rules/goals';
import { recentDeletions, restoreRecords } from '@Store/actions/deleted';
import {
  countGoalContents,
  deleteGoalAndTasks,
  deleteGoalMovingTasks,
  reorderGoals,
  setGoalArchived,
} from '@Store/actions/goals';
import { deleteTask } from '@Store/actions/tasks';

import {
  addGoal,
  addRoutine,
  addTask,
  exchangeRecords,
  openPlanner,
  relaunch,
  titlesOn,
  TODAY,
} from '../../support/testPlanner';

const ringsOn = async (planner, day = TODAY, scope = 'active') =>
  (await planner.read((views) => views.ringsOn(day, scope))).map(
    ({ goal, total }) => `${goal.name} ${total}`,
  );

let planner, study, fitness;
beforeEach(async () => {
  planner = await openPlanner();
  study = await addGoal(planner, 'Study');
  fitness = await addGoal(planner, 'Fitness', 'green');
  await addTask(planner, 'Read');
  await addTask(planner, 'Old', { date: '2021-02-03' });
  await addTask(planner, 'Idea', { date: null });
  await addRoutine(planner, 'Flashcards');
  await addTask(planner, 'Run', { goalId: fitness.id });
  planner = await relaunch(planner);
});

it('orders rings as the goals are ordered', async () => {
  expect(await ringsOn(planner)).toEqual(['Study 2', 'Fitness 1']);
  await reorderGoals(planner, [fitness, study]);
  expect(await ringsOn(planner)).toEqual(['Fitness 1', 'Study 2']);
});

it('suggests a colour that no goal has yet', () => {
  expect(suggestedColor([study, fitness])).toBe('orange');
});

it('hides an archived goal but keeps its past rings', async () => {
  await setGoalArchived(planner, study, true);
  expect(await ringsOn(planner)).toEqual(['Fitness 1']);
  expect(await planner.read((views) => views.inbox())).toEqual([]);
  expect(await planner.read((views) => views.pastDue())).toEqual([]);
  expect(await planner.read((views) => views.unfinishedFrom(TODAY))).toHaveLength(1);
  expect(await ringsOn(planner, '2021-02-03', 'history')).toEqual(['Study 1']);
});

it('deletes a goal with all its tasks and routines, and restores just those', async () => {
  await deleteTask(planner, await addTask(planner, 'Deleted before'));
  planner.device.clock.set('2027-01-09T09:00');
  expect(await countGoalContents(planner, study)).toEqual({ tasks: 4, routines: 1 });
  await deleteGoalAndTasks(planner, study);
  expect(await ringsOn(planner)).toEqual(['Fitness 1']);
  expect(await ringsOn(planner, '2021-02-03')).toEqual([]);

  const [{ record, alongWith }, ...others] = await recentDeletions(planner);
  expect(others).toHaveLength(1);
  await restoreRecords(planner, [record, ...alongWith]);
  expect(await titlesOn(planner)).toEqual(['Read', 'Flashcards', 'Run']);
  expect(await titlesOn(planner, '2027-01-10')).toEqual(['Flashcards']);
});

it('moves tasks and routines to another goal, with Undo', async () => {
  const undo = await deleteGoalMovingTasks(planner, study, fitness);
  expect(await ringsOn(planner)).toEqual(['Fitness 3']);
  expect(await ringsOn(planner, '2021-02-03')).toEqual(['Fitness 1']);
  await undo();
  expect(await ringsOn(planner)).toEqual(['Study 2', 'Fitness 1']);
});

it('leaves the archived days empty when its routines move to another goal', async () => {
  await setGoalArchived(planner, study, true);
  planner.device.clock.set('2027-02-08T09:00');
  await deleteGoalMovingTasks(planner, planner.store.getState().goals[0], fitness);
  expect(await titlesOn(planner, '2027-01-20')).toEqual([]);
  expect(await titlesOn(planner, '2027-02-08')).toEqual(['Flashcards']);
});

it('shows a task added elsewhere to a deleted goal under "No goal"', async () => {
  const laptop = await openPlanner();
  await exchangeRecords(planner, laptop);
  await deleteGoalAndTasks(planner, study);
  await addTask(laptop, 'Essay');
  await exchangeRecords(planner, laptop);
  expect(await ringsOn(planner)).toEqual(['Fitness 1', 'No goal 1']);
});
