import { changeSettings } from '@Store/actions/settings';
import { draftTask, setTaskDone } from '@Store/actions/tasks';
import { arrival, commitEach, creation } from '@Store/edits';
import { createPlanner } from '@Store/planner';
import { recordOf } from '@Sync/record';
import { daysFromTo } from '@Utils/days';
import { createSignal } from '@Utils/signal';

import { createTestClock, createTestDevice } from '../../support/testDevice';
import {
  addGoal,
  addRoutine,
  addTask,
  openPlanner,
  relaunch,
  taskById,
  tasksOn,
  titlesOn,
  TODAY,
} from '../../support/testPlanner';

const overwrite = ({ device: { mmkv } }, key, text) => {
  const [shelves] = mmkv.getString(`row:${key}`).split('\n');
  mmkv.set(`row:${key}`, `${shelves}\n${text}`);
};

describe('opening', () => {
  it('starts empty and writes nothing', async () => {
    const planner = await openPlanner();
    expect(planner.store.getState()).toMatchObject({ phase: 'ready', goals: [], today: TODAY });
    expect(planner.device.mmkv.values.size).toBe(0);
  });

  it('finds records and settings after a restart', async () => {
    const planner = await openPlanner();
    await addTask(planner, 'Read');
    const old = await addTask(planner, 'Old', { date: '2019-03-01' });
    await changeSettings(planner, { weekStart: 'sun' });

    const next = await relaunch(planner);
    expect(next.views.tasksOn(TODAY)).toBeUndefined();
    expect(await titlesOn(next)).toEqual(['Read']);
    expect(await taskById(next, old.id)).toMatchObject({ title: 'Old' });
    expect(await taskById(next, 'unknown')).toBeNull();
    expect(next.store.getState().settings.weekStart).toBe('sun');
  });

  it('leaves a store from a newer version untouched', async () => {
    const planner = await openPlanner();
    await addTask(planner, 'Read');
    overwrite(planner, '@format', '2');
    const before = new Map(planner.device.mmkv.values);

    await expect(addTask(planner, 'Late')).rejects.toThrow('newer');
    const next = createPlanner(planner.device);
    await expect(tasksOn(next)).rejects.toThrow('newer');
    expect(next.store.getState().phase).toBe('newer');
    expect(planner.device.mmkv.values).toEqual(before);
  });

  it('opens again after a failed read', async () => {
    const device = createTestDevice();
    jest.spyOn(device.storage, 'readShelves').mockRejectedValueOnce(new Error('Busy'));
    const planner = createPlanner(device);
    await expect(tasksOn(planner)).rejects.toThrow('unreadable');
    planner.reopen();
    expect(await tasksOn(planner)).toEqual([]);
  });

  it('catches up with what another window wrote when reading that had failed', async () => {
    const other = await openPlanner();
    const task = await addTask(other, 'Read');
    const writes = createSignal();
    const storage = { ...other.device.storage, onOutsideWrite: writes.subscribe };
    const planner = await openPlanner({ storage });
    await tasksOn(planner);

    await setTaskDone(other, task, true);
    jest.spyOn(storage, 'read').mockRejectedValueOnce(new Error('Busy'));
    writes.emit([`task/${task.id}`]);
    await expect(planner.read(() => undefined)).rejects.toThrow('unreadable');
    planner.reopen();
    expect(await tasksOn(planner)).toMatchObject([{ done: true }]);
  });
});

describe('damage', () => {
  it('sets an unreadable record aside for good and opens the rest', async () => {
    const planner = await openPlanner();
    const broken = await addTask(planner, 'Broken');
    await addTask(planner, 'Fine');
    overwrite(planner, `task/${broken.id}`, '{"record":{"enti');

    const next = await relaunch(planner);
    expect(await titlesOn(next)).toEqual(['Fine']);
    await next.repository.commit([arrival(recordOf('task', broken))]);

    const last = await relaunch(next);
    expect(await titlesOn(last)).toEqual(['Broken', 'Fine']);
    expect(last.store.getState().setAside).toBe(1);
    const [kept] = await last.device.storage.readShelves(['aside']);
    expect(kept.text).toBe('{"record":{"enti');
  });

  it('sets an unreadable record aside before writing over its key', async () => {
    const planner = await openPlanner();
    const broken = await addTask(planner, 'Broken');
    overwrite(planner, `task/${broken.id}`, 'noise');
    await planner.repository.commit([arrival(recordOf('task', broken))]);
    expect(await planner.device.storage.readShelves(['aside'])).toMatchObject([{ text: 'noise' }]);
  });

  it('rebuilds damaged summaries from the records', async () => {
    const planner = await openPlanner();
    await addTask(planner, 'Old', { date: '2020-05-05' });
    const routine = await addRoutine(planner, 'Run');
    await setTaskDone(planner, (await tasksOn(planner))[0], true);
    overwrite(planner, '@catalog', '[');
    overwrite(planner, `@days/${routine.id}`, '{');

    const next = await relaunch(planner);
    expect(await next.read((views) => views.pastDue())).toMatchObject([{ title: 'Old' }]);
    expect(await tasksOn(next)).toMatchObject([{ title: 'Run', done: true }]);
  });

  it('shows nothing that a full storage refused, and works again once there is room', async () => {
    const planner = await openPlanner();
    const task = await addTask(planner, 'Read');
    planner.device.mmkv.beforeWrite = (name) => {
      if (name.startsWith('shelf:')) throw new Error('Full');
    };
    await expect(setTaskDone(planner, task, true)).rejects.toThrow('Full');
    expect(await tasksOn(planner)).toMatchObject([{ done: false }]);

    planner.device.mmkv.beforeWrite = () => undefined;
    await setTaskDone(planner, task, true);
    expect(await tasksOn(await relaunch(planner))).toMatchObject([{ done: true }]);
  });
});

describe('a long history', () => {
  it('is not read to show today, the past-due tasks or a tick', async () => {
    const planner = await openPlanner();
    const { id: goalId } = await addGoal(planner);
    await commitEach(planner, daysFromTo('2025-01-01', '2026-12-31'), (date) =>
      creation('task', {
        ...draftTask(planner, { title: date, goalId, date }),
        done: date !== '2025-06-01',
      }),
    );
    const task = await addTask(planner, 'Read');

    const reads = jest.spyOn(planner.device.mmkv, 'getString');
    const writes = jest.spyOn(planner.device.mmkv, 'set');
    const tasksAmong = (spy) =>
      new Set(spy.mock.calls.map(([name]) => name).filter((name) => name.startsWith('row:task/')));
    const next = await relaunch(planner);
    await tasksOn(next);
    expect(await next.read((views) => views.pastDue())).toMatchObject([{ title: '2025-06-01' }]);
    await setTaskDone(next, task, true);
    expect(tasksAmong(reads).size).toBe(2);
    expect(tasksAmong(writes).size).toBe(1);

    await next.read((views) => views.wholeHistory());
    expect(next.views.monthsInUse().flatMap(next.views.tasksIn)).toHaveLength(731);
  });
});

it('gives new objects only for what a tick changed', async () => {
  const planner = await openPlanner();
  const ticked = await addTask(planner, 'Read');
  await addTask(planner, 'Write');
  await addTask(planner, 'Old', { date: '2027-01-07' });
  await addRoutine(planner, 'Run', { goalId: (await addGoal(planner, 'Fitness')).id });
  const look = async () => ({
    rings: await planner.read((views) => views.ringsOn(TODAY, 'active')),
    tomorrow: planner.views.ringsOn('2027-01-09', 'active'),
    pastDue: await planner.read((views) => views.pastDue()),
  });

  const before = await look();
  await setTaskDone(planner, ticked, true);
  const after = await look();
  expect(after.rings[0]).toMatchObject({ done: 1, total: 2 });
  expect(after.rings[0].tasks[1]).toBe(before.rings[0].tasks[1]);
  expect(after.rings[1]).toBe(before.rings[1]);
  expect(after.tomorrow).toBe(before.tomorrow);
  expect(after.pastDue).toBe(before.pastDue);
});

describe('today', () => {
  it('rolls over at midnight, or at the hour the day starts', async () => {
    const planner = await openPlanner();
    planner.device.clock.set('2027-01-09T00:00');
    expect(planner.store.getState().today).toBe('2027-01-09');
    await changeSettings(planner, { dayStartsAt: 3 });
    expect(planner.store.getState().today).toBe(TODAY);
    planner.device.clock.set('2027-01-09T03:00');
    expect(planner.store.getState().today).toBe('2027-01-09');
  });

  it('follows the time zone on return to the app, while a tick stays on its day', async () => {
    setTimeZone('Asia/Seoul');
    const planner = await openPlanner({ clock: createTestClock('2027-01-09T10:00') });
    await setTaskDone(planner, await addTask(planner, 'Read', { date: '2027-01-09' }), true);
    setTimeZone('America/Los_Angeles');
    planner.device.lifecycle.comeToFront();
    expect(planner.store.getState().today).toBe(TODAY);
    expect(await tasksOn(planner, '2027-01-09')).toMatchObject([{ done: true }]);
  });
});
