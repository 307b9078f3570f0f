import { DAY_MS } from '@Constants/durations';
import { planCarryOver } from '@Rules/carryOver';
import { attemptWithQuietUndo, attemptWithUndo, toastStore, undoLast } from '@Services/feedback';
import { purgeOldDeletions, recentDeletions, restoreRecords } from '@Store/actions/deleted';
import {
  carryOver,
  deleteTask,
  duplicateTask,
  editTask,
  leaveAsMissed,
  moveTask,
  reorderTasks,
  setTaskDone,
} from '@Store/actions/tasks';
import { startTimer } from '@Store/actions/timer';

import {
  addRoutine,
  addTask,
  allRecords,
  exchangeRecords,
  openPlanner,
  taskById,
  tasksOn,
  titlesOn,
  TODAY,
} from '../../support/testPlanner';

const YESTERDAY = '2027-01-07';
const TOMORROW = '2027-01-09';

const pastDue = (planner) => planner.read((views) => views.pastDue());

const carryThrough = async (planner, day) => {
  const { today } = planner.store.getState();
  const candidates = [...(await pastDue(planner)), ...(await tasksOn(planner, today))];
  return carryOver(planner, planCarryOver(candidates, day, today));
};

let planner;
beforeEach(async () => {
  planner = await openPlanner();
});

it('sets the time of a tick, and clears it on an untick', async () => {
  const task = await addTask(planner, 'Read');
  await setTaskDone(planner, task, true);
  expect(await tasksOn(planner)).toMatchObject([{ doneAt: planner.device.clock.now() }]);
  await setTaskDone(planner, task, false);
  expect(await tasksOn(planner)).toMatchObject([{ done: false, doneAt: null }]);
});

it('lists the Inbox newest first, and drops the reminder of a task moved there', async () => {
  const task = await addTask(planner, 'First', { reminderAt: `${TODAY}T18:00` });
  await addTask(planner, 'Second', { date: null });
  const undo = await moveTask(planner, task, null);
  expect(await planner.read((views) => views.inbox())).toMatchObject([
    { title: 'Second' },
    { title: 'First', reminderAt: null },
  ]);
  await undo();
  expect(await tasksOn(planner)).toMatchObject([{ reminderAt: `${TODAY}T18:00` }]);
});

describe('carry-over', () => {
  it('takes everything to tomorrow when something is undone today', async () => {
    await addTask(planner, 'Old', { date: '2026-11-30', reminderAt: '2026-11-30T07:15' });
    await addTask(planner, 'Open');
    await setTaskDone(planner, await addTask(planner, 'Done'), true);
    const undo = await carryThrough(planner, TODAY);
    expect(await tasksOn(planner, TOMORROW)).toMatchObject([
      { title: 'Old', reminderAt: `${TOMORROW}T07:15` },
      { title: 'Open' },
    ]);
    await undo();
    expect(await pastDue(planner)).toMatchObject([{ reminderAt: '2026-11-30T07:15' }]);
    expect(await titlesOn(planner)).toEqual(['Open', 'Done']);
  });

  it('takes past-due tasks to today when only they are undone', async () => {
    await addTask(planner, 'Old', { date: '2027-01-02' });
    await addTask(planner, 'Later', { date: TOMORROW });
    await carryThrough(planner, '2027-01-20');
    expect(await titlesOn(planner)).toEqual(['Old']);
  });

  it("keeps a routine task's own day", async () => {
    await addRoutine(planner, 'Run');
    await carryThrough(planner, TODAY);
    expect(await tasksOn(planner)).toEqual([]);
    const days = (await tasksOn(planner, TOMORROW)).map(({ routineDate }) => routineDate);
    expect(days.sort()).toEqual([TODAY, TOMORROW]);
  });

  it('passes over a task left as missed, until it is moved', async () => {
    const task = await addTask(planner, 'Old', { date: YESTERDAY });
    await leaveAsMissed(planner, [task]);
    expect(await pastDue(planner)).toEqual([]);
    expect(await tasksOn(planner, YESTERDAY)).toMatchObject([{ done: false }]);
    await moveTask(planner, task, '2027-01-05');
    expect(await pastDue(planner)).toHaveLength(1);
  });

  it('loses to a tick made on another device, and keeps the memo', async () => {
    const laptop = await openPlanner();
    const task = await addTask(planner, 'Read');
    await exchangeRecords(planner, laptop);
    await setTaskDone(planner, task, true);
    laptop.device.clock.set('2027-01-08T22:00');
    await editTask(laptop, task, { memo: 'Page 40' });
    await carryThrough(laptop, TODAY);
    await exchangeRecords(planner, laptop);
    for (const device of [planner, laptop]) {
      expect(await tasksOn(device)).toMatchObject([{ done: true, memo: 'Page 40' }]);
    }
  });
});

it('reorders by writing only the tasks that moved', async () => {
  const [a, b, c] = [
    await addTask(planner, 'A'),
    await addTask(planner, 'B'),
    await addTask(planner, 'C'),
  ];
  await reorderTasks(planner, [b, a, c]);
  expect(await titlesOn(planner)).toEqual(['B', 'A', 'C']);
  expect((await taskById(planner, c.id)).editedAt).toBeUndefined();
});

describe('Undo', () => {
  const answerToUndo = () => undoLast().then(() => toastStore.getState().toast.message);

  it('names each step that it takes back, and says so when a later change stands', async () => {
    const task = await addTask(planner, 'Read');
    await attemptWithUndo('Moved', () => moveTask(planner, task, TOMORROW));
    await moveTask(planner, task, '2027-01-20');
    await attemptWithUndo('Deleted', () => deleteTask(planner, task));
    expect(await answerToUndo()).toBe('Undone: Deleted');
    expect(await answerToUndo()).toBe('Not undone, to keep your later changes: Moved');
    expect((await taskById(planner, task.id)).date).toBe('2027-01-20');
  });

  it('takes back a tick before the move that preceded it', async () => {
    const task = await addTask(planner, 'Read', { date: YESTERDAY });
    await attemptWithUndo('Moved', () => moveTask(planner, task, TODAY));
    await attemptWithQuietUndo('Ticked', () => setTaskDone(planner, task, true));
    await undoLast();
    expect(await tasksOn(planner)).toMatchObject([{ done: false, doneAt: null }]);
    await undoLast();
    expect(await titlesOn(planner, YESTERDAY)).toEqual(['Read']);
  });

  it('leaves a carried task on the day it was ticked', async () => {
    const task = await addTask(planner, 'Read', { date: YESTERDAY });
    await addTask(planner, 'Write', { date: YESTERDAY });
    const undo = await carryThrough(planner, TODAY);
    await setTaskDone(planner, task, true);
    await undo();
    expect(await titlesOn(planner)).toEqual(['Read']);
    expect(await titlesOn(planner, YESTERDAY)).toEqual(['Write']);
  });

  it.each([
    ['edited', (copy) => editTask(planner, copy, { memo: 'Page 40' })],
    ['timed', (copy) => startTimer(planner, copy)],
  ])('spares a duplicate that has been %s', async (_, use) => {
    const undo = await duplicateTask(planner, await addTask(planner, 'Read'));
    await use((await tasksOn(planner))[1]);
    expect(await undo()).toBe(false);
    expect(await titlesOn(planner)).toEqual(['Read', 'Read']);
  });
});

describe('deleting', () => {
  it('can be restored for 30 days, and then leaves a bare marker', async () => {
    const task = await addTask(planner, 'Read');
    await deleteTask(planner, task);
    planner.device.clock.advance(29 * DAY_MS);
    await purgeOldDeletions(planner);
    const [{ record }] = await recentDeletions(planner);
    await restoreRecords(planner, [record]);
    expect(await titlesOn(planner)).toEqual(['Read']);

    await deleteTask(planner, task);
    planner.device.clock.advance(30 * DAY_MS);
    await purgeOldDeletions(planner);
    await restoreRecords(planner, [record]);
    expect(await recentDeletions(planner)).toEqual([]);
    expect(await titlesOn(planner)).toEqual([]);
    expect((await allRecords(planner)).find(({ id }) => id === task.id).data).toEqual({});
  });

  it('keeps an undone duplicate out of the recent deletions', async () => {
    const undo = await duplicateTask(planner, await addTask(planner, 'Read'));
    expect(await titlesOn(planner)).toEqual(['Read', 'Read']);
    await undo();
    expect(await titlesOn(planner)).toEqual(['Read']);
    expect(await recentDeletions(planner)).toEqual([]);
  });
});
