import { HOUR_MS, MINUTE_MS } from '@Constants/durations';
import { WIDGET_TASKS_PER_DAY } from '@Constants/widget';
import { widgetFace } from '@Rules/widgetFace';
import { toastStore } from '@Services/feedback';
import { startServices } from '@Services/startServices';
import { readSnapshot, refreshWidget, startWidget } from '@Services/widget';
import { createDDay } from '@Store/actions/dDays';
import { setGoalArchived } from '@Store/actions/goals';
import { changeSettings } from '@Store/actions/settings';
import { deleteTask, editTask, setTaskDone } from '@Store/actions/tasks';
import { startTimer } from '@Store/actions/timer';
import { createPlanner } from '@Store/planner';

import {
  addGoal,
  addRoutine,
  addTask,
  allRecords,
  openPlanner,
  relaunch,
  taskById,
  tasksOn,
} from '../../support/testPlanner';

const shown = ({ device }) => device.widget.shownAt(device.clock.now());

const titlesShown = (planner) => shown(planner).tasks.map(({ title }) => title);

const tap = (planner, title) =>
  planner.device.widget.checkOff(
    shown(planner).tasks.find((task) => task.title === title),
    planner.device,
  );

const published = async (titles, fields) => {
  const planner = await openPlanner();
  const tasks = [];
  for (const title of titles) tasks.push(await addTask(planner, title, fields));
  await refreshWidget(planner);
  return { planner, tasks, ...planner.device };
};

const numbered = (count) => Array.from({ length: count }, (_, index) => `Task ${index + 1}`);

afterEach(() => jest.useRealTimers());

describe('the snapshot', () => {
  it('has what remains in Today’s order and colours, without archived goals', async () => {
    const planner = await openPlanner();
    await addGoal(planner);
    const fitness = await addGoal(planner, 'Fitness', 'green');
    const old = await addGoal(planner, 'Old', 'red');
    await addTask(planner, 'Run', { goalId: fitness.id });
    await addTask(planner, 'Shelved', { goalId: old.id });
    await addTask(planner, 'Read');
    await addTask(planner, 'Some day', { date: null });
    await setTaskDone(planner, await addTask(planner, 'Write'), true);
    await setGoalArchived(planner, old, true);

    const { days } = await readSnapshot(planner);
    expect([days.length, days[30].day]).toEqual([31, '2027-02-07']);
    expect(days[0]).toMatchObject({
      name: 'Fri 8 Jan',
      done: 1,
      total: 3,
      tasks: [
        { title: 'Read', color: 'blue' },
        { title: 'Run', color: 'green' },
      ],
    });
  });

  it('names the pinned D-Day that comes first on each day', async () => {
    const planner = await openPlanner();
    await createDDay(planner, { title: 'Trip', targetDate: '2027-01-25', pinned: true });
    await createDDay(planner, { title: 'Exam', targetDate: '2027-01-20', pinned: true });
    await createDDay(planner, { title: 'Party', targetDate: '2027-01-10', pinned: false });
    const { days } = await readSnapshot(planner);
    expect([0, 12, 13, 18].map((index) => widgetFace(days[index], 'medium').dDay)).toEqual([
      'D-12 Exam',
      'D-Day Exam',
      'D-4 Trip',
      'D+1 Trip',
    ]);
    expect(widgetFace(days[0], 'small').dDay).toBe('D-12');
  });

  it('waits for a month that is still in the storage', async () => {
    const { planner } = await published(['Later'], { date: '2027-02-07' });
    const { days } = await readSnapshot(await relaunch(planner));
    expect(days[30].tasks).toMatchObject([{ title: 'Later' }]);
  });

  it('is published once after a run of ticks, and at once when the app is left', async () => {
    const { planner, tasks, widget, lifecycle } = await published(numbered(3));
    jest.useFakeTimers();
    const publish = jest.spyOn(widget, 'publish');
    const stop = startWidget(planner);
    await setTaskDone(planner, tasks[0], true);
    await setTaskDone(planner, tasks[1], true);
    expect(publish).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1000);
    expect([publish.mock.calls.length, titlesShown(planner)]).toEqual([1, ['Task 3']]);

    await setTaskDone(planner, tasks[2], true);
    lifecycle.goToBackground();
    await jest.advanceTimersByTimeAsync(0);
    expect(titlesShown(planner)).toEqual([]);
    stop();
  });
});

describe('with the app closed', () => {
  it('shows 4 tasks when small and 8 in two columns when medium, then how many more', async () => {
    const { planner } = await published(numbered(10));
    const layout = (size) => {
      const { columns, more } = widgetFace(shown(planner), size);
      return [columns.map((tasks) => tasks.map(({ title }) => title.slice(5)).join()), more];
    };
    expect(layout('small')).toEqual([['1,2,3,4'], 6]);
    expect(layout('medium')).toEqual([['1,2,3,4', '5,6,7,8'], 2]);
    await tap(planner, 'Task 2');
    expect(layout('medium')).toEqual([['1,3,4,5', '6,7,8,9'], 1]);
  });

  it('turns to each new day, and asks for the app after the last', async () => {
    const { planner, clock } = await published(['Today’s']);
    await addTask(planner, 'Tomorrow’s', { date: '2027-01-09' });
    await refreshWidget(planner);
    const noteAt = (time) => (clock.set(time), widgetFace(shown(planner), 'small').note);
    await tap(planner, 'Today’s');
    expect(noteAt('2027-01-08T23:59')).toBe('allDone');
    expect([noteAt('2027-01-09T00:00'), titlesShown(planner)]).toEqual([null, ['Tomorrow’s']]);
    expect(noteAt('2027-02-07T23:59')).toBe('nothingPlanned');
    expect(noteAt('2027-02-08T00:00')).toBe('outOfDate');
    expect(noteAt('2027-01-07T23:00')).toBe('outOfDate');
  });

  it('turns at the hour at which the user’s day starts', async () => {
    const { planner, clock } = await published([]);
    await changeSettings(planner, { dayStartsAt: 4 });
    await refreshWidget(planner);
    clock.set('2027-01-09T03:59');
    expect(shown(planner).day).toBe('2027-01-08');
    clock.advance(MINUTE_MS);
    expect(shown(planner).day).toBe('2027-01-09');
  });

  it('never says all done while tasks remain that the snapshot had no room for', async () => {
    const { planner } = await published(numbered(WIDGET_TASKS_PER_DAY + 1));
    expect(widgetFace(shown(planner), 'window').more).toBe(1);
    for (const title of titlesShown(planner)) await tap(planner, title);
    expect(widgetFace(shown(planner), 'small').note).toBe('outOfDate');
  });
});

describe('a check-off', () => {
  it('ticks as of the tap, ends the timer then, and keeps the memo and later edits', async () => {
    const { planner, tasks, clock, widget } = await published(['Read'], { memo: '!' });
    await startTimer(planner, tasks[0]);
    clock.advance(2 * MINUTE_MS);
    const tappedAt = clock.now();
    await tap(planner, 'Read');
    clock.advance(HOUR_MS);
    await editTask(planner, tasks[0], { title: 'Read chapter 2' });

    const opening = createPlanner(planner.device);
    await refreshWidget(opening);
    expect(await tasksOn(opening)).toMatchObject([
      { done: true, doneAt: tappedAt, title: 'Read chapter 2', memo: '!' },
    ]);
    const sessions = await opening.read((views) => views.sessionsOf(tasks[0].id));
    expect([sessions[0].seconds, widget.queue.waiting()]).toEqual([120, []]);
  });

  it('stores a routine’s task on the day on which it was ticked', async () => {
    const { planner, clock } = await published([]);
    await addRoutine(planner, 'Stretch');
    await refreshWidget(planner);
    clock.set('2027-01-10T08:00');
    await tap(planner, 'Stretch');
    clock.set('2027-01-11T08:00');
    expect(titlesShown(planner)).toEqual(['Stretch']);
    await refreshWidget(planner);
    expect(await tasksOn(planner, '2027-01-10')).toMatchObject([{ done: true, memo: '' }]);
    expect(await tasksOn(planner, '2027-01-11')).toMatchObject([{ done: false }]);
  });

  it.each(['starts', 'comes back'])(
    'cancels the reminder, which stays cancelled when the app %s',
    async (how) => {
      const { planner, tasks, clock, notifier, lifecycle } = await published(['Call'], {
        reminderAt: '2027-01-08T18:00',
      });
      jest.useFakeTimers();
      let stop = await startServices(planner);
      await jest.advanceTimersByTimeAsync(1000);
      expect(await notifier.pending()).toHaveLength(1);
      if (how === 'starts') stop();

      clock.set('2027-01-08T17:00');
      await tap(planner, 'Call');
      const schedule = jest.spyOn(notifier, 'schedule');
      if (how === 'starts') stop = await startServices(planner);
      else lifecycle.comeToFront();
      await jest.advanceTimersByTimeAsync(1000);
      clock.set('2027-01-08T18:00');
      expect([schedule.mock.calls, notifier.store.getState().rung]).toEqual([[], []]);
      expect(await taskById(planner, tasks[0].id)).toMatchObject({ done: true });
      stop();
    },
  );

  it('does not bring back a task that was deleted meanwhile', async () => {
    const { planner, tasks, widget } = await published(['Read']);
    await deleteTask(planner, tasks[0]);
    await tap(planner, 'Read');
    await refreshWidget(planner);
    expect([await tasksOn(planner), widget.queue.waiting()]).toEqual([[], []]);
  });

  it('changes nothing when a crash before the acknowledgement has it applied again', async () => {
    const { planner, tasks, widget } = await published(['Read', 'Write']);
    await tap(planner, 'Read');
    await tap(planner, 'Write');
    jest.spyOn(widget.queue, 'acknowledge').mockImplementationOnce(() => {
      throw new Error('Killed');
    });
    await refreshWidget(planner);
    expect(widget.queue.waiting()).toHaveLength(2);
    await setTaskDone(planner, tasks[1], false);
    const records = await allRecords(planner);

    const reopened = await relaunch(planner);
    await refreshWidget(reopened);
    expect(await allRecords(reopened)).toEqual(records);
    expect([titlesShown(reopened), widget.queue.waiting()]).toEqual([['Write'], []]);
  });

  it('wins over an untick made in the same second', async () => {
    const { planner, tasks } = await published(['Read']);
    await setTaskDone(planner, tasks[0], true);
    await setTaskDone(planner, tasks[0], false);
    await refreshWidget(planner);
    await tap(planner, 'Read');
    await refreshWidget(planner);
    expect(await tasksOn(planner)).toMatchObject([{ done: true }]);
  });

  it('is not lost when it is made while the app republishes', async () => {
    const { planner, widget } = await published(['Read', 'Write']);
    await tap(planner, 'Read');
    const stop = widget.onRedraw(() => (stop(), tap(planner, 'Write')));
    await refreshWidget(planner);
    expect([titlesShown(planner), widget.queue.waiting().length]).toEqual([[], 1]);

    const set = jest.spyOn(widget.storage, 'set');
    await refreshWidget(planner);
    expect(await tasksOn(planner)).toMatchObject([{ done: true }, { done: true }]);
    expect(set.mock.calls.map(([key]) => key)).toEqual(['snapshot', 'applied']);
  });

  it('waits, with a message, while the storage is full', async () => {
    const { planner, mmkv, widget } = await published(['Read']);
    await tap(planner, 'Read');
    const full = jest.spyOn(mmkv, 'beforeWrite').mockImplementation(() => {
      throw new Error('No space');
    });
    await refreshWidget(planner);
    expect([widget.queue.waiting().length, toastStore.getState().toast.isProblem]).toEqual([
      1,
      true,
    ]);
    full.mockRestore();
    await refreshWidget(planner);
    expect(await tasksOn(planner)).toMatchObject([{ done: true }]);
  });

  it('is not held up by damaged ones', async () => {
    const { planner, widget } = await published(['Read']);
    const damaged = [null, { id: 'a' }, { id: 'b', copy: '{"id":"x"}', tappedAt: 1 }];
    widget.storage.set('checkOffs', JSON.stringify(damaged));
    await tap(planner, 'Read');
    await refreshWidget(planner);
    expect(await tasksOn(planner)).toMatchObject([{ done: true }]);
    expect(widget.queue.waiting()).toEqual([]);
  });
});
