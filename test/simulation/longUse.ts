// Long, fault-free use at the real limits: how large the folder grows, and a first sync of it all.
import assert from 'node:assert/strict';

import { HOUR_MS } from '@Constants/durations';
import { inspectBackup } from '@Services/backup/inspectBackup';
import { makeBackup } from '@Services/backup/makeBackup';
import { restoreBackup } from '@Services/backup/restoreBackup';
import { deleteTask, editTask, setTaskDone } from '@Store/actions/tasks';

import { createMemoryCloud, passOver, syncInTurn } from '../support/memoryCloud';
import { createTestClock } from '../support/testDevice';
import { pickedFile } from '../support/testFiles';
import { addTask, openPlanner } from '../support/testPlanner';
import { addManyTasks, contentsOf } from '../support/twoDevices';
import { createRandom } from './random';

/** Three devices take turns. In a turn one adds tasks, ticks or deletes the last one's, and syncs. */
export const liveThreeYears = async ({ hoursPerTurn, tasksPerTurn }) => {
  const random = createRandom(3);
  const clock = createTestClock();
  const cloud = createMemoryCloud();
  const devices = await Promise.all(
    [1, 2, 3].map(() => openPlanner({ clock, newId: random.uuid })),
  );
  const tasks = [];
  let mostFiles = 0;

  for (let turn = 0; turn < (3 * 365 * 24) / hoursPerTurn; turn++) {
    const planner = devices[turn % devices.length];
    await passOver(cloud, planner);
    for (const task of tasks.slice(-tasksPerTurn)) {
      if (random.chance(0.05)) await deleteTask(planner, task);
      else if (random.chance(0.8)) await setTaskDone(planner, task, true);
    }
    if (turn % 50 === 49) await editTask(planner, random.pick(tasks), { memo: `Turn ${turn}` });
    for (let count = 0; count < tasksPerTurn; count++) {
      const { today } = planner.store.getState();
      tasks.push(await addTask(planner, `Task number ${tasks.length}`, { date: today }));
    }
    await passOver(cloud, planner);
    mostFiles = Math.max(mostFiles, cloud.folder.files.size);
    clock.advance(hoursPerTurn * HOUR_MS);
  }

  const newcomer = await openPlanner({ clock });
  await syncInTurn(cloud, devices[0], newcomer);
  assert(
    (await contentsOf(newcomer)) === (await contentsOf(devices[0])),
    'The folder lacks records',
  );
  const bytes = [...cloud.folder.files.values()].reduce((sum, { length }) => sum + length, 0);
  return { tasks: tasks.length, mostFiles, megabytes: Number((bytes / 1e6).toFixed(1)) };
};

/** Takes a long history to a new device by sync and to another by backup. */
export const moveHistory = async (taskCount) => {
  const cloud = createMemoryCloud();
  const source = await openPlanner();
  await addManyTasks(source, taskCount);
  const contents = await contentsOf(source);

  const synced = await openPlanner();
  await passOver(cloud, source);
  await passOver(cloud, synced);
  assert((await contentsOf(synced)) === contents, 'The synced device differs');

  const restored = await openPlanner();
  const [{ name, parts }] = await makeBackup(source);
  const file = pickedFile(name, parts.join(''));
  const preview = await inspectBackup(restored, file);
  await restoreBackup(restored, preview);
  assert((await contentsOf(restored)) === contents, 'The restored device differs');
};
