// Users' devices and folders hold files like these, so the fixtures are never written again.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { routineTaskId } from '@Rules/routines';
import { inspectBackup } from '@Services/backup/inspectBackup';
import { restoreBackup } from '@Services/backup/restoreBackup';
import { recentDeletions } from '@Store/actions/deleted';

import { createMemoryCloud, passOver } from '../../support/memoryCloud';
import { createMemoryMmkv } from '../../support/memoryMmkv';
import { openPlanner, tasksOn, titlesOn } from '../../support/testPlanner';

const CHANGE_FILE = 'fa744bb3-aa31-40d8-a699-e2f4f3a40eae-1.json';

const fixture = (name) => readFileSync(join(__dirname, '../../fixtures/format-1', name));

const frozenCloud = () => {
  const cloud = createMemoryCloud();
  cloud.folder.files.set(CHANGE_FILE, fixture(CHANGE_FILE));
  return cloud;
};

const expectTheFrozenPlan = async (planner) => {
  expect(planner.store.getState()).toMatchObject({
    goals: [{ name: '수학 📚', color: 'teal' }],
    routines: [{ title: 'Jog', from: '2027-01-08', reminderTime: '07:00' }],
    dDays: [{ title: 'Final exam', targetDate: '2027-01-20', pinned: true }],
  });
  const [ticked] = await tasksOn(planner, '2027-01-06');
  expect(ticked).toMatchObject({
    title: 'Run',
    done: true,
    id: routineTaskId(ticked.routineId, '2027-01-06'),
  });
  const days = ['2027-01-07', '2027-01-09', '2027-01-10'];
  expect(await Promise.all(days.map((day) => titlesOn(planner, day)))).toEqual([
    ['Run'],
    [],
    ['Jog'],
  ]);

  const [, task] = await tasksOn(planner);
  expect(task).toMatchObject({
    title: 'Read "A", B',
    memo: 'Two\nlines',
    reminderAt: '2027-01-08T18:00',
    done: true,
  });
  expect(await planner.read((views) => views.sessionsOf(task.id))).toMatchObject([
    { seconds: 1500 },
  ]);
  expect(await planner.read((views) => views.inbox())).toMatchObject([{ title: 'Someday' }]);
  expect(planner.store.getState().setAside).toBe(0);
};

describe('format 1', () => {
  it('opens a store, which knows that its folder is up to date', async () => {
    const values = new Map(Object.entries(JSON.parse(fixture('store.json').toString())));
    const [planner, cloud] = [await openPlanner({ mmkv: createMemoryMmkv(values) }), frozenCloud()];
    await expectTheFrozenPlan(planner);
    expect(planner.store.getState().settings.weekStart).toBe('sun');
    expect(await recentDeletions(planner)).toHaveLength(1);
    await passOver(cloud, planner);
    expect(cloud.folder.calls).toEqual(['list']);
  });

  it('merges a change file, and has nothing to write in answer', async () => {
    const [planner, cloud] = [await openPlanner(), frozenCloud()];
    await passOver(cloud, planner);
    await expectTheFrozenPlan(planner);
    expect(cloud.folder.calls).toEqual(['list', 'read']);
  });

  it('restores a backup', async () => {
    const [planner, bytes] = [await openPlanner(), fixture('backup.json')];
    const file = { size: bytes.length, bytes: async () => bytes };
    await restoreBackup(planner, await inspectBackup(planner, file));
    await expectTheFrozenPlan(planner);
  });
});
