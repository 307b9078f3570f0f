import { DAY_MS, HOUR_MS } from '@Constants/durations';
import { BACKUP_ERRORS } from '@Constants/strings/backupErrors';
import { inspectBackup } from '@Services/backup/inspectBackup';
import { makeBackup } from '@Services/backup/makeBackup';
import { restoreBackup } from '@Services/backup/restoreBackup';
import { statsOf } from '@Services/stats';
import { purgeOldDeletions } from '@Store/actions/deleted';
import { deleteGoalAndTasks, setGoalArchived } from '@Store/actions/goals';
import { deleteTask, editTask, setTaskDone } from '@Store/actions/tasks';
import { arrival, commitEach } from '@Store/edits';
import { MAX_FILE_BYTES } from '@Sync/changeFile';

import { longHistory } from '../../../dev/samples/longHistory';
import { changeFileOf } from '../../support/memoryCloud';
import { bytesOf } from '../../support/testFiles';
import {
  addRoutine,
  addTask,
  allRecords,
  openPlanner,
  taskById,
  tasksOn,
  titlesOn,
  TODAY,
} from '../../support/testPlanner';
import { contentsOf, twoDevices } from '../../support/twoDevices';

const fileOf = (content) => {
  const bytes = bytesOf(content);
  return { size: bytes.length, bytes: async () => bytes };
};

const backupOf = async (planner) => fileOf((await makeBackup(planner))[0].parts.join(''));

const restore = async (planner, file, options) => {
  const preview = await inspectBackup(planner, file);
  await restoreBackup(planner, preview, options);
  return preview;
};

const statsOfEveryMonth = (planner) =>
  Promise.all(
    planner.views.monthsInUse().map((month) => planner.read(() => statsOf(planner, month))),
  );

/** None of its tasks is stored: the routine alone stands for them. */
const addRoutineInDecember = async (planner) => {
  planner.device.clock.set('2026-12-20T09:00');
  await addRoutine(planner, 'Run');
  planner.device.clock.set(`${TODAY}T09:00`);
};

describe('a backup', () => {
  it('is one change file, named after the day', async () => {
    const [{ name, parts }] = await makeBackup(await openPlanner());
    expect(name).toBe('dayrondo-backup_2027-01-08.json');
    expect(JSON.parse(parts.join(''))).toMatchObject({ version: 1, records: [] });
  });

  it('gives an empty device the same records and stats, reporting progress', async () => {
    const [source, empty] = [await openPlanner(), await openPlanner()];
    await commitEach(source, longHistory({ today: TODAY, tasks: 2000 }), arrival);
    await addRoutineInDecember(source);
    for (const task of await tasksOn(source, '2026-12-25')) await deleteTask(source, task);
    await setGoalArchived(source, source.store.getState().goals[1], true);
    const [inspecting, restoring] = [jest.fn(), jest.fn()];
    const preview = await inspectBackup(empty, await backupOf(source), inspecting);
    expect(preview.counts).toMatchObject({ goal: 8, task: 1985, routine: 1 });
    expect(preview.added).toBe(1994 + preview.counts.timerSession);
    expect(empty.device.mmkv.values.size).toBe(0);
    await restoreBackup(empty, preview, { onProgress: restoring });
    expect(await contentsOf(empty)).toBe(await contentsOf(source));
    const stats = await statsOfEveryMonth(empty);
    expect(stats).toEqual(await statsOfEveryMonth(source));
    expect(stats.filter(({ done, seconds }) => done > 0 && seconds > 0)).toHaveLength(6);
    expect(inspecting).toHaveBeenLastCalledWith(100, 100);
    expect(restoring.mock.calls.length).toBeGreaterThan(10);
  }, 30_000);
});

describe('restoring', () => {
  it('keeps later edits, and changes nothing the second time', async () => {
    const { a, b, task, clock } = await twoDevices();
    await editTask(a, task, { title: 'Saved', memo: 'Only in the backup' });
    await addTask(a, 'New');
    const file = await backupOf(a);
    clock.advance(HOUR_MS);
    await editTask(b, task, { title: 'Later' });
    expect(await restore(b, file)).toMatchObject({
      added: 1,
      updated: 1,
      editedSince: 1,
      deletedSince: 0,
    });
    expect(await tasksOn(b)).toMatchObject([
      { title: 'Later', memo: 'Only in the backup' },
      { title: 'New' },
    ]);
    b.device.mmkv.beforeWrite = jest.fn();
    expect(await restore(b, file, { bringBack: true })).toMatchObject({ added: 0, updated: 0 });
    expect(b.device.mmkv.beforeWrite).not.toHaveBeenCalled();
  });

  it('erases nothing that is live here, but keeps deletions on an empty device', async () => {
    const { a, b, sync } = await twoDevices();
    await addRoutine(a, 'Run');
    await sync(a, b);
    for (const task of await tasksOn(a)) await deleteTask(a, task);
    const [file, empty] = [await backupOf(a), await openPlanner()];
    await restore(b, file);
    await restore(empty, file);
    expect([await titlesOn(b), await titlesOn(empty)]).toEqual([['Read', 'Run'], []]);
  });

  it.each([2, 40])(
    'brings back what was deleted %i days ago only when asked, on every device',
    async (days) => {
      const { a, b, task, clock, sync } = await twoDevices();
      await addRoutine(a, 'Run');
      await setTaskDone(a, task, true);
      const file = await backupOf(a);
      await deleteGoalAndTasks(a, a.store.getState().goals[0]);
      await sync(a, b);
      clock.advance(days * DAY_MS);
      await Promise.all([a, b].map(purgeOldDeletions));

      expect(await restore(b, file)).toMatchObject({ deletedSince: 3, added: 0 });
      expect(await taskById(b, task.id)).toBeNull();
      await restore(a, file, { bringBack: true });
      await sync(a, b);
      const { goals, today } = b.store.getState();
      expect(goals).toHaveLength(1);
      expect(await taskById(b, task.id)).toMatchObject({ title: 'Read', done: true });
      expect([await titlesOn(b, '2027-01-09'), await titlesOn(b, today)]).toEqual([[], ['Run']]);
    },
  );

  it('brings back the missed days of a deleted routine, so the rates are as they were', async () => {
    const planner = await openPlanner();
    await addRoutineInDecember(planner);
    await setTaskDone(planner, (await tasksOn(planner, '2027-01-02'))[0], true);
    const [file, stats] = [await backupOf(planner), await statsOfEveryMonth(planner)];
    await deleteTask(planner, (await tasksOn(planner, '2027-01-12'))[0]);
    await deleteGoalAndTasks(planner, planner.store.getState().goals[0]);

    // The goal, its routine, the 19 days before today and 12 January.
    expect(await restore(planner, file)).toMatchObject({ deletedSince: 22, counts: { task: 1 } });
    expect(await titlesOn(planner, '2027-01-03')).toEqual([]);
    await restore(planner, file, { bringBack: true });
    expect(await statsOfEveryMonth(planner)).toMatchObject(
      stats.map(({ rate, days }) => ({ rate, days })),
    );
  });

  it('invents no missed day where a routine was ticked after the backup, then purged', async () => {
    const planner = await openPlanner();
    await addRoutine(planner, 'Run');
    const file = await backupOf(planner);
    planner.device.clock.advance(2 * DAY_MS);
    await setTaskDone(planner, (await tasksOn(planner, '2027-01-09'))[0], true);
    await deleteGoalAndTasks(planner, planner.store.getState().goals[0]);
    planner.device.clock.advance(40 * DAY_MS);
    await purgeOldDeletions(planner);
    await restore(planner, file, { bringBack: true });
    expect([await titlesOn(planner), await titlesOn(planner, '2027-01-09')]).toEqual([['Run'], []]);
  });

  it('counts an invalid record and restores the rest', async () => {
    const planner = await openPlanner();
    const goal = (color) => ({ entity: 'goal', id: color, data: { name: 'Study', color } });
    const preview = await restore(planner, fileOf(changeFileOf([goal('blue'), goal('plaid')])));
    expect(preview).toMatchObject({ added: 1, unreadable: 1 });
    expect(planner.store.getState().goals).toHaveLength(1);
  });
});

describe('a file that can’t be restored', () => {
  const goal = { entity: 'goal', id: 'g', data: { name: 'Study', color: 'blue' } };
  const whole = JSON.stringify(changeFileOf([goal]));

  it.each([
    ['foreign', fileOf('Date,Goal,Task\r\n2027-01-08,Study,"Read [1"')],
    ['foreign', fileOf({ version: 5, tasks: [] })],
    ['foreign', fileOf([goal])],
    ['cutShort', fileOf('')],
    ['cutShort', fileOf(whole.slice(0, -20))],
    ['damaged', fileOf(whole.replace('"name":', '"name"'))],
    ['newer', fileOf(changeFileOf([goal], { version: 2 }))],
    [
      'tooLarge',
      { size: MAX_FILE_BYTES + 1, bytes: () => Promise.reject(new Error('Not to be read')) },
    ],
  ])('is called %s and changes nothing (%#)', async (fault, file) => {
    const planner = await openPlanner();
    await expect(inspectBackup(planner, file)).rejects.toMatchObject({
      fault,
      message: BACKUP_ERRORS[fault],
    });
    expect(planner.device.mmkv.values.size).toBe(0);
  });
});

it('splits a backup that would be too large to restore into files that restore in any order', async () => {
  const [source, target] = [await openPlanner(), await openPlanner()];
  await addTask(source, 'Read');
  const files = await makeBackup(source, undefined, 1);
  expect(files.map(({ name }) => name.slice(-11))).toEqual(['1-of-2.json', '2-of-2.json']);
  for (const { parts } of files.reverse()) {
    await restoreBackup(target, await inspectBackup(target, fileOf(parts.join(''))));
  }
  expect(await allRecords(target)).toEqual(await allRecords(source));
});
