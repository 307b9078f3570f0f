import { DAY_MS, HOUR_MS, MINUTE_MS } from '@Constants/durations';
import { NO_GOAL_NAME } from '@Constants/strings/goalNames';
import { purgeOldDeletions, recentDeletions, restoreRecords } from '@Store/actions/deleted';
import { deleteGoalAndTasks, setGoalArchived } from '@Store/actions/goals';
import { deleteRoutine, editRoutine } from '@Store/actions/routines';
import {
  carryOver,
  deleteTask,
  editTask,
  moveTask,
  setTaskDone,
  tickShownCopy,
} from '@Store/actions/tasks';
import { startTimer, stopTimer } from '@Store/actions/timer';

import { changeFileOf } from '../../support/memoryCloud';
import { createTestClock } from '../../support/testDevice';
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

const TOMORROW = '2027-01-09';

const expectOnBoth = async ({ a, b, task }, fields) => {
  expect(await taskById(a, task.id)).toMatchObject(fields);
  expect(await contentsOf(b)).toBe(await contentsOf(a));
};

describe('edits made apart', () => {
  it('gives an empty device the 50 tasks of the folder it joins', async () => {
    const { a, sync } = await twoDevices();
    for (let count = 1; count < 50; count++) await addTask(a, `Task ${count}`);
    const empty = await openPlanner();
    await sync(a, empty, a);
    expect(await tasksOn(empty)).toHaveLength(50);
    expect(await tasksOn(a)).toHaveLength(50);
  });

  it('keeps a tick on its day through a later memo edit and carry-over elsewhere', async () => {
    const story = await twoDevices();
    const { a, b, task, clock, sync } = story;
    await setTaskDone(a, task, true);
    clock.advance(HOUR_MS);
    await editTask(b, task, { memo: 'Chapter 3' });
    await carryOver(b, { tasks: [task], to: TOMORROW });
    await sync(b, a, b);
    await expectOnBoth(story, { done: true, date: TODAY, memo: 'Chapter 3' });
  });

  it('keeps the later of two edits to one field, with the fields that belong to it', async () => {
    const story = await twoDevices();
    const { a, b, task, clock, sync } = story;
    await editTask(a, task, { title: 'Earlier', reminderAt: `${TODAY}T18:00` });
    clock.advance(MINUTE_MS);
    await editTask(b, task, { title: 'Later' });
    await moveTask(b, task, TOMORROW);
    await sync(b, a, b);
    await expectOnBoth(story, { title: 'Later', date: TOMORROW, reminderAt: null });
  });

  it('lets a user overrule an edit from a clock that is a year ahead', async () => {
    const { a, task, sync } = await twoDevices();
    const ahead = await openPlanner({ clock: createTestClock('2028-01-08T09:00') });
    await sync(ahead);
    await editTask(ahead, task, { title: 'From the future' });
    await sync(ahead, a);
    await editTask(a, task, { title: 'Corrected' });
    await sync(a, ahead);
    await expectOnBoth({ a, b: ahead, task }, { title: 'Corrected' });
  });

  it('lets an untick elsewhere beat an earlier widget tap that is applied late', async () => {
    const story = await twoDevices();
    const { a, b, task, clock, sync } = story;
    const tappedAt = clock.now();
    clock.advance(HOUR_MS);
    await setTaskDone(b, task, true);
    await setTaskDone(b, task, false);
    clock.advance(HOUR_MS);
    await tickShownCopy(a, task, tappedAt);
    await sync(a, b, a);
    await expectOnBoth(story, { done: false });
  });

  it('passes unknown fields and entities on unchanged', async () => {
    const { a, b, task, folder, sync } = await twoDevices();
    const stored = (await allRecords(a)).find(({ id }) => id === task.id);
    const habit = {
      entity: 'habit',
      id: 'h',
      updatedAt: 0,
      data: { streak: [1, { a: 2 }] },
      stamps: {},
    };
    const name = folder.drop(
      bytesOf(changeFileOf([habit, { ...stored, data: { ...stored.data, tags: ['x'] } }])),
    );
    await sync(a);
    folder.files.delete(name);
    await setTaskDone(a, task, true);
    await sync(a, b);
    expect(await taskById(b, task.id)).toMatchObject({ done: true, tags: ['x'] });
    expect(await allRecords(b)).toContainEqual(habit);
  });
});

describe('deletions', () => {
  it('travel as bare markers, and no edit undoes them', async () => {
    const { a, b, task, clock, folder, sync } = await twoDevices();
    await deleteTask(a, task);
    await sync(a);
    expect(JSON.parse(folder.texts().pop()).records.map(({ data }) => data)).toEqual([{}]);
    clock.advance(HOUR_MS);
    await editTask(b, task, { memo: 'Still here?' });
    await sync(b, a);
    expect([await titlesOn(a), await titlesOn(b)]).toEqual([[], []]);
  });

  it('hold when a device returns after 45 days to a compacted folder', async () => {
    const { a, b, task, clock, folder, sync } = await twoDevices();
    await deleteTask(a, task);
    for (const days of [0, 31, 14]) {
      clock.advance(days * DAY_MS);
      await sync(a);
      await purgeOldDeletions(a);
    }
    expect(folder.texts().join()).not.toContain('Read');
    await sync(b, a);
    expect([await titlesOn(a), await titlesOn(b)]).toEqual([[], []]);
  });

  it('can be restored for 30 days from when a device learns of them', async () => {
    const story = await twoDevices();
    const { a, b, task, clock, sync } = story;
    await deleteTask(a, task);
    await sync(a);
    clock.advance(31 * DAY_MS);
    await purgeOldDeletions(a);
    await sync(b);
    expect(await recentDeletions(a)).toEqual([]);
    const [{ record }] = await recentDeletions(b);
    await restoreRecords(b, [record]);
    await sync(b, a);
    await expectOnBoth(story, { title: 'Read' });
  });

  it('leave a task added meanwhile under "No goal", and write no repair', async () => {
    const { a, b, folder, sync } = await twoDevices();
    await addTask(b, 'Orphan');
    await deleteGoalAndTasks(a, a.store.getState().goals[0]);
    await sync(a, b, a, b, a);
    const rings = await a.read((views) => views.ringsOn(TODAY, 'active'));
    expect(rings.map(({ goal, total }) => [goal.name, total])).toEqual([[NO_GOAL_NAME, 1]]);
    expect(folder.calls.filter((call) => call === 'write')).toHaveLength(2);
  });
});

describe('routines', () => {
  const withRoutine = async () => {
    const story = await twoDevices();
    const routine = await addRoutine(story.a, 'Run', { startDate: TOMORROW });
    await story.sync(story.a, story.b);
    const [task] = await tasksOn(story.a, TOMORROW);
    return { ...story, routine, task };
  };

  it('have one task for a day that two devices acted on', async () => {
    const { a, b, task, sync } = await withRoutine();
    await setTaskDone(a, task, true);
    await editTask(b, (await tasksOn(b, TOMORROW))[0], { memo: '5 km' });
    await sync(a, b, a);
    for (const planner of [a, b]) {
      expect(await tasksOn(planner, TOMORROW)).toMatchObject([{ done: true, memo: '5 km' }]);
    }
  });

  it('never generate a task again that another device deleted', async () => {
    const { a, b, task, routine, sync } = await withRoutine();
    await deleteTask(a, task);
    await editRoutine(b, routine, { title: 'Jog' });
    await sync(a, b, a);
    expect([await titlesOn(b, TOMORROW), await titlesOn(a, '2027-01-10')]).toEqual([[], ['Jog']]);
  });

  it('keep their past on every device after an edit, with a tick made meanwhile', async () => {
    const { a, b, task, routine, clock, sync } = await withRoutine();
    await setTaskDone(b, task, true);
    clock.set('2027-01-11T09:00');
    await editRoutine(a, routine, { title: 'Jog' });
    await sync(a, b, a);
    expect(await tasksOn(a, TOMORROW)).toMatchObject([{ title: 'Run', done: true }]);
    expect([await titlesOn(b, '2027-01-10'), await titlesOn(b, '2027-01-11')]).toEqual([
      ['Run'],
      ['Jog'],
    ]);
  });

  it('leave only tasks with something of their own once deleted, on a new device too', async () => {
    const { a, b, task, routine, sync } = await withRoutine();
    await editTask(b, task, { memo: 'Keep me' });
    await editTask(b, (await tasksOn(b, '2027-01-10'))[0], { order: 1 });
    await deleteRoutine(a, routine);
    const newcomer = await openPlanner();
    await sync(a, b, newcomer);
    for (const planner of [b, newcomer]) {
      expect([await titlesOn(planner, TOMORROW), await titlesOn(planner, '2027-01-10')]).toEqual([
        ['Run'],
        [],
      ]);
    }
  });

  it('leave the days on which their goal was archived empty everywhere', async () => {
    const { a, b, clock, sync } = await withRoutine();
    clock.set('2027-01-10T09:00');
    const unarchive = await setGoalArchived(a, a.store.getState().goals[0], true);
    clock.set('2027-01-11T09:00');
    await unarchive();
    await sync(a, b);
    const days = [TOMORROW, '2027-01-10', '2027-01-11'];
    expect(await Promise.all(days.map((day) => titlesOn(b, day)))).toEqual([['Run'], [], ['Run']]);
  });
});

describe('timers started on two devices', () => {
  const withTwoTimers = async () => {
    const story = await twoDevices();
    await startTimer(story.a, story.task);
    story.clock.advance(10 * MINUTE_MS);
    await startTimer(story.b, story.task);
    await story.sync(story.a, story.b);
    const secondsOn = async (planner) =>
      (await planner.read((views) => views.sessionsOf(story.task.id))).map(
        (session) => session.endedAt && session.seconds,
      );
    return { ...story, secondsOn };
  };

  it('end the earlier where the later starts, without writing', async () => {
    const { a, b, folder, sync, secondsOn } = await withTwoTimers();
    folder.calls.length = 0;
    await sync(a, b);
    expect([await secondsOn(a), await secondsOn(b)]).toEqual([
      [null, 600],
      [null, 600],
    ]);
    expect(folder.calls).not.toContain('write');
  });

  it('prefer the end set by Stop to one stored later in passing', async () => {
    const { a, b, clock, sync, secondsOn } = await withTwoTimers();
    clock.advance(5 * MINUTE_MS);
    await stopTimer(a, a.views.runningSession());
    clock.advance(MINUTE_MS);
    await stopTimer(b, b.views.runningSession());
    await sync(b, a, b);
    expect(await secondsOn(b)).toEqual([360, 900]);
  });
});
