import { setGoalArchived } from '@Store/actions/goals';
import { deleteRoutine, editRoutine } from '@Store/actions/routines';
import { changeSettings } from '@Store/actions/settings';
import { deleteTask, editTask, reorderTasks, setTaskDone } from '@Store/actions/tasks';
import { startTimer } from '@Store/actions/timer';
import { daysFromTo } from '@Utils/days';

import { createTestClock } from '../../support/testDevice';
import {
  addRoutine,
  addTask,
  exchangeRecords,
  openPlanner,
  relaunch,
  taskById,
  tasksOn,
  titlesOn,
  TODAY,
} from '../../support/testPlanner';

/** One entry for each task, such as `01-11`. */
const datesOfTasks = async (planner, first = '2027-01-01', last = '2027-04-30') => {
  const days = await Promise.all(daysFromTo(first, last).map((day) => tasksOn(planner, day)));
  return days.flat().map(({ date }) => date.slice(5));
};

const MONDAYS_AND_WEDNESDAYS = '01-11 01-13 01-18 01-20 01-25 01-27 02-01 02-03'.split(' ');

let planner;
beforeEach(async () => {
  planner = await openPlanner();
});

describe('generation', () => {
  it('covers today + 30, once each, also after a restart', async () => {
    await addRoutine(planner, 'Swim', { weekdays: [1, 3], startDate: '2027-01-04' });
    const [monday] = await tasksOn(planner, '2027-01-11');
    const [wednesday] = await tasksOn(planner, '2027-01-13');
    await setTaskDone(planner, monday, true);
    const next = await relaunch(planner);
    expect(await taskById(next, wednesday.id)).toMatchObject({ date: '2027-01-13' });
    expect(await datesOfTasks(next)).toEqual(MONDAYS_AND_WEDNESDAYS);
  });

  it('fills the days on which the app was not opened', async () => {
    await addRoutine(planner, 'Swim', { weekdays: [1] });
    planner.device.clock.set('2027-02-16T09:00');
    const next = await relaunch(planner);
    const pastDue = await next.read((views) => views.pastDue());
    expect(pastDue.map(({ date }) => date).slice(-2)).toEqual(['2027-02-08', '2027-02-15']);
    expect(await taskById(next, pastDue[0].id)).toMatchObject({ date: '2027-01-11', done: false });
  });

  it('gives two devices one task', async () => {
    const laptop = await openPlanner();
    await addRoutine(planner, 'Run');
    await exchangeRecords(planner, laptop);
    await setTaskDone(planner, (await tasksOn(planner, '2027-01-09'))[0], true);
    await editTask(laptop, (await tasksOn(laptop, '2027-01-09'))[0], { memo: 'Hills' });
    await exchangeRecords(planner, laptop);
    expect(await tasksOn(laptop, '2027-01-09')).toMatchObject([{ done: true, memo: 'Hills' }]);
  });

  it.each([
    ['Pacific/Auckland', '2027-09-25', '2027-09-27'],
    ['America/Santiago', '2027-09-04', '2027-09-06'],
  ])('makes one task a day across the clock change in %s', async (zone, first, last) => {
    setTimeZone(zone);
    planner = await openPlanner({ clock: createTestClock(`${first}T23:30`) });
    await addRoutine(planner, 'Run', { endDate: last });
    const days = daysFromTo(first, last).map((day) => day.slice(5));
    expect(await datesOfTasks(planner, '2027-09-01', '2027-09-30')).toEqual(days);
  });

  it('keeps Sundays when the week start changes', async () => {
    await addRoutine(planner, 'Rest', { weekdays: [7], endDate: '2027-01-20' });
    await changeSettings(planner, { weekStart: 'sun' });
    expect(await datesOfTasks(planner)).toEqual(['01-10', '01-17']);
  });
});

describe('editing', () => {
  it('does not bring back a deleted task when the start moves earlier', async () => {
    const dates = { startDate: '2027-01-15', endDate: '2027-01-16' };
    const routine = await addRoutine(planner, 'Run', dates);
    const [deleted] = await tasksOn(planner, '2027-01-15');
    await deleteTask(planner, deleted);
    await editRoutine(planner, routine, { startDate: '2027-01-12' });
    expect(await datesOfTasks(planner)).toEqual(['01-12', '01-13', '01-14', '01-16']);
    expect(await taskById(planner, deleted.id)).toBeNull();
  });

  it('returns to the same days when edited and edited back', async () => {
    const routine = await addRoutine(planner, 'Swim', { weekdays: [1, 3] });
    await editRoutine(planner, routine, { weekdays: [2] });
    expect(await datesOfTasks(planner)).toEqual(['01-12', '01-19', '01-26', '02-02']);
    await editRoutine(planner, routine, { weekdays: [1, 3] });
    expect(await datesOfTasks(planner)).toEqual(MONDAYS_AND_WEDNESDAYS);
  });

  it('passes a new title and reminder on, keeping memos and the past', async () => {
    const routine = await addRoutine(planner, 'Run');
    planner.device.clock.set('2027-01-12T09:00');
    await editTask(planner, (await tasksOn(planner, '2027-01-15'))[0], { memo: 'Hills' });
    await editRoutine(planner, routine, { title: 'Jog', reminderTime: '07:00' });
    expect(await tasksOn(planner, '2027-01-15')).toMatchObject([
      { title: 'Jog', memo: 'Hills', reminderAt: '2027-01-15T07:00' },
    ]);
    expect(await tasksOn(planner, '2027-01-11')).toMatchObject([
      { title: 'Run', reminderAt: null },
    ]);
  });

  it('hides a merely reordered task on a dropped day, also after later edits', async () => {
    const routine = await addRoutine(planner, 'Swim', { weekdays: [1] });
    await addTask(planner, 'Read', { date: '2027-01-11' });
    await reorderTasks(planner, [...(await tasksOn(planner, '2027-01-11'))].reverse());
    await editRoutine(planner, routine, { weekdays: [2] });
    expect(await titlesOn(planner, '2027-01-11')).toEqual(['Read']);
    planner.device.clock.set('2027-01-20T09:00');
    await editRoutine(planner, routine, { title: 'Dive' });
    expect(await titlesOn(planner, '2027-01-11')).toEqual(['Read']);
  });

  it('lets untouched stored tasks yield when another device edits from an earlier day', async () => {
    const laptop = await openPlanner();
    const routine = await addRoutine(planner, 'Zumba');
    planner.device.clock.set('2027-01-12T09:00');
    await editRoutine(planner, routine, { title: 'Jog' });
    await exchangeRecords(planner, laptop);
    await editRoutine(laptop, routine, { title: 'Amble' });
    await setTaskDone(laptop, (await tasksOn(laptop, '2027-01-10'))[0], true);
    expect(await titlesOn(laptop, '2027-01-09')).toEqual(['Amble']);
    expect(await tasksOn(laptop, '2027-01-10')).toMatchObject([{ title: 'Amble', done: true }]);
  });
});

describe('ending', () => {
  it('keeps the past, and coming tasks that are done, timed or have a memo', async () => {
    const routine = await addRoutine(planner, 'Run');
    planner.device.clock.set('2027-01-10T09:00');
    await setTaskDone(planner, (await tasksOn(planner, '2027-01-11'))[0], true);
    await startTimer(planner, (await tasksOn(planner, '2027-01-13'))[0]);
    await editTask(planner, (await tasksOn(planner, '2027-01-15'))[0], { memo: 'Hills' });
    await deleteRoutine(planner, routine);
    const kept = ['01-08', '01-09', '01-11', '01-13', '01-15'];
    expect(await datesOfTasks(await relaunch(planner))).toEqual(kept);
  });

  it.each([
    ['deleted', (routine) => deleteRoutine(planner, routine)],
    ['archived', () => setGoalArchived(planner, planner.store.getState().goals[0], true)],
  ])('leaves the days empty on which it was %s', async (_state, pause) => {
    const routine = await addRoutine(planner, 'Run', { endDate: '2027-01-13' });
    planner.device.clock.set('2027-01-09T09:00');
    const undo = await pause(routine);
    expect(await datesOfTasks(planner)).toEqual([TODAY.slice(5)]);
    planner.device.clock.set('2027-01-12T09:00');
    await undo();
    expect(await datesOfTasks(planner)).toEqual(['01-08', '01-12', '01-13']);
  });
});
