import fc from 'fast-check';

import { MINUTE_MS } from '@Constants/durations';
import { statsOf } from '@Services/stats';
import { setGoalArchived } from '@Store/actions/goals';
import { deleteTask, setTaskDone } from '@Store/actions/tasks';
import { addSession, startTimer } from '@Store/actions/timer';
import { arrival, commitEach } from '@Store/edits';
import { daysFromTo } from '@Utils/days';
import { instantOf, wallTimeAt } from '@Utils/wallClock';

import { longHistory } from '../../../dev/samples/longHistory';
import { seeded } from '../../support/seeded';
import {
  addGoal,
  addRoutine,
  addTask,
  openPlanner,
  relaunch,
  tasksOn,
  TODAY,
} from '../../support/testPlanner';

const read = (planner, month = '2027-01') => planner.read(() => statsOf(planner, month));

const time = (planner, task, start, minutes) =>
  addSession(planner, task, { startedAt: instantOf(start), seconds: minutes * 60 });

afterEach(() => setTimeZone('UTC'));

test('a month with no tasks has no rate, no change and no best day', async () => {
  const planner = await openPlanner();
  await addTask(planner, 'Some day', { date: null });
  expect(await read(planner)).toMatchObject({
    total: 0,
    rate: null,
    rateChange: null,
    bestDay: null,
    goals: [{ goal: { name: 'Study' }, total: 0, rate: null }],
  });
});

test('a routine kept up to 8 January is 26% of the month and 100% of what is due', async () => {
  const planner = await openPlanner();
  planner.device.clock.set('2026-12-30T09:00');
  await addRoutine(planner, 'Stretch');
  planner.device.clock.set(`${TODAY}T09:00`);
  for (const day of daysFromTo('2026-12-31', TODAY)) {
    await setTaskDone(planner, (await tasksOn(planner, day))[0], true);
  }
  expect(await read(planner)).toMatchObject({ done: 8, rate: 26, rateSoFar: 100, rateChange: 50 });
  expect(await read(planner, '2027-02')).toMatchObject({ rate: 0, rateChange: null });
});

test('time is split at the midnight of the present zone, and a running timer is left out', async () => {
  setTimeZone('UTC');
  const planner = await openPlanner();
  const task = await addTask(planner, 'Essay');
  await time(planner, task, '2027-01-31T23:30', 75);
  await startTimer(planner, task);
  planner.device.clock.advance(5 * MINUTE_MS);
  const minutes = async (month) => (await read(planner, month)).seconds / 60;
  expect([await minutes('2027-01'), await minutes('2027-02')]).toEqual([30, 45]);

  setTimeZone('Atlantic/Azores');
  planner.device.clock.advance(MINUTE_MS);
  expect([await minutes('2027-01'), await minutes('2027-02')]).toEqual([75, 0]);
});

test('it reads two months of tasks, and the timed tasks of other months in one go', async () => {
  const first = await openPlanner();
  await commitEach(first, longHistory({ today: TODAY, tasks: 300, tasksPerDay: 1 }), arrival);
  for (const date of [null, '2026-03-01', '2026-05-01']) {
    await time(first, await addTask(first, 'Elsewhere', { date }), `${TODAY}T06:00`, 10);
  }
  const planner = await relaunch(first);
  const reads = jest.spyOn(planner.device.storage, 'readShelves');
  const stats = await read(planner);
  expect(reads).toHaveBeenCalledTimes(2);
  expect(reads.mock.calls.flat(2).filter((shelf) => shelf.startsWith('month'))).toEqual([
    'month:2027-01',
    'month:2026-12',
  ]);

  await addTask(planner, 'Not in these months', { date: '2027-06-01' });
  expect(statsOf(planner, '2027-01')).toBe(stats);
});

test('the figures equal a count made task by task and minute by minute', async () => {
  const day = fc.constantFrom(
    '2026-11-30',
    '2026-12-01',
    '2026-12-31',
    '2027-01-01',
    '2027-01-07',
    TODAY,
    '2027-01-09',
    '2027-01-31',
    '2027-02-01',
  );
  const plannedTask = fc.record({
    goal: fc.nat(3),
    date: fc.option(day),
    done: fc.boolean(),
    deleted: fc.constantFrom(false, false, false, true),
    sessions: fc.array(fc.tuple(day, fc.constantFrom('00:00', '12:00', '23:30'), fc.nat(90)), {
      maxLength: 2,
    }),
  });
  const zones = fc.constantFrom('UTC', 'Pacific/Auckland', 'America/Los_Angeles');
  const months = fc.constantFrom('2026-12', '2027-01', '2027-01', '2027-02');
  const monthBefore = { '2026-12': '2026-11', '2027-01': '2026-12', '2027-02': '2027-01' };

  const naive = (tasks, period, upTo = '9999') => {
    const dated = tasks.filter(({ date }) => date?.startsWith(period) && date <= upTo);
    const done = dated.filter((task) => task.done).length;
    let seconds = 0;
    for (const [date, start, minutes] of tasks.flatMap(({ sessions }) => sessions)) {
      for (let minute = 0; minute < minutes; minute++) {
        const wallTime = wallTimeAt(instantOf(`${date}T${start}`) + minute * MINUTE_MS);
        if (wallTime.startsWith(period)) seconds += 60;
      }
    }
    const rate = dated.length ? Math.round((100 * done) / dated.length) : null;
    return { done, total: dated.length, rate, seconds };
  };

  const holds = async (plan, zone, month) => {
    setTimeZone(zone);
    const planner = await openPlanner();
    const goals = [];
    for (const name of ['Study', 'Fitness', 'Old']) goals.push(await addGoal(planner, name));
    for (const { goal, date, done, deleted, sessions } of plan) {
      const task = await addTask(planner, 'Task', {
        date,
        goalId: goals[goal]?.id ?? planner.device.newId(),
      });
      for (const [on, start, minutes] of sessions)
        await time(planner, task, `${on}T${start}`, minutes);
      if (done) await setTaskDone(planner, task, true);
      if (deleted) await deleteTask(planner, task);
    }
    await setGoalArchived(planner, goals[2], true);
    const stats = await read(await relaunch(planner), month);

    const live = plan.filter(({ deleted }) => !deleted);
    const soFar = naive(live, month, TODAY).rate;
    const before = naive(live, monthBefore[month], TODAY);
    expect(stats).toMatchObject({
      ...naive(live, month),
      rateSoFar: soFar,
      rateChange: soFar === null || before.rate === null ? null : soFar - before.rate,
      before: { seconds: before.seconds },
      goals: ['Study', 'Fitness', 'Old', 'No goal']
        .map((name, index) => ({
          goal: { name },
          ...naive(
            live.filter(({ goal }) => goal === index),
            month,
          ),
        }))
        .filter(({ total, seconds }, index) => index < 2 || total > 0 || seconds > 0),
    });
    expect(stats.days.map(({ done }) => done)).toEqual(
      stats.days.map((bar) => live.filter(({ date, done }) => done && date === bar.day).length),
    );
  };
  const plans = fc.array(plannedTask, { maxLength: 25, size: 'max' });
  await fc.assert(fc.asyncProperty(plans, zones, months, holds), seeded(60));
});
