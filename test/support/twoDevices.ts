import { draftTask } from '@Store/actions/tasks';
import { commitEach, creation } from '@Store/edits';
import { keyOf, travellingForm } from '@Sync/record';
import { addDays } from '@Utils/days';
import { canonicalJson } from '@Utils/json';
import { memoize } from '@Utils/memoize';

import { createMemoryCloud, syncInTurn } from './memoryCloud';
import { createTestClock } from './testDevice';
import { addGoal, addTask, allRecords, openPlanner, TODAY } from './testPlanner';

/** Two devices with one clock and one cloud, both of which have the task "Read". */
export const twoDevices = async (cloudParts) => {
  const clock = createTestClock();
  const cloud = createMemoryCloud(cloudParts);
  const [a, b] = [await openPlanner({ clock }), await openPlanner({ clock })];
  const sync = (...planners) => syncInTurn(cloud, ...planners);
  const task = await addTask(a, 'Read');
  await sync(a, b, a);
  cloud.folder.calls.length = 0;
  return { a, b, task, clock, cloud, folder: cloud.folder, sync };
};

const daysAgo = memoize((days) => addDays(TODAY, -days));

/** Fifteen tasks a day, back from today, two in three of them done. */
export const addManyTasks = async (planner, count) => {
  const { id: goalId } = await addGoal(planner, 'History');
  const numbers = Array.from({ length: count }, (_, index) => index);
  await commitEach(planner, numbers, (index) => {
    const date = daysAgo(Math.floor(index / 15));
    const task = draftTask(planner, { title: `과제 "${index}" [a, b] {c} \\`, goalId, date });
    return creation('task', index % 3 ? { ...task, done: true, doneAt: task.createdAt } : task);
  });
};

/** Equal for two devices exactly when they agree on every record. */
export const contentsOf = async (planner) =>
  (await allRecords(planner))
    .map((record) => `${keyOf(record)} ${canonicalJson(travellingForm(record))}`)
    .sort()
    .join('\n');
