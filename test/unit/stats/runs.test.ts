import { runsOf } from '@Rules/runs';
import { followGoalHistory } from '@Services/goalHistory';
import { setTaskDone } from '@Store/actions/tasks';
import { addDays } from '@Utils/days';

import {
  addGoal,
  addRoutine,
  addTask,
  openPlanner,
  relaunch,
  tasksOn,
  TODAY,
} from '../../support/testPlanner';

/** One mark a day: ● closed, ◐ open, · no task. Today's mark stands before the bar. */
const ringsFrom = (marks) =>
  [...marks.replace('|', '')].flatMap((mark, index) => {
    const day = addDays(TODAY, index + 1 - marks.indexOf('|'));
    return mark === '·' ? [] : { day, done: mark === '●' ? 2 : 1, total: 2 };
  });

test.each([
  ['·|', 0, 0],
  ['●●●|', 3, 3],
  ['●··●·|', 2, 2],
  ['●●◐|', 2, 2],
  ['●●◐·|', 0, 2],
  ['●●●◐●|', 1, 3],
  ['●◐●●◐|◐', 2, 2],
  ['●|●●', 1, 1],
])('%s has a current run of %i and a best of %i', (marks, current, best) => {
  const runs = runsOf(ringsFrom(marks), TODAY);
  expect([runs.current?.length ?? 0, runs.best?.length ?? 0]).toEqual([current, best]);
});

test('of two equally long runs the later is the best', () => {
  expect(runsOf(ringsFrom('●●◐●·●◐·|'), TODAY).best).toEqual({
    length: 2,
    first: '2027-01-04',
    last: '2027-01-06',
  });
});

const follow = (planner, goalId) => {
  const told = [];
  let finish;
  const finished = () => new Promise((resolve) => (finish = resolve));
  const stop = followGoalHistory(planner, goalId, ['2027-01'], {
    onMonth: (month, rings) => told.push([month, rings]),
    onRuns: (runs) => ('best' in runs ? finish(runs) : told.push(runs)),
    onFailure: (error) => finish(error),
  });
  return { told, finished, stop };
};

test('the months on show come first, then the current run, then the best of all years', async () => {
  const first = await openPlanner();
  const study = await addGoal(first);
  const other = await addGoal(first, 'Fitness');
  for (const date of ['2019-12-31', '2020-01-01', '2022-06-01', '2026-12-30', '2027-01-02']) {
    await setTaskDone(first, await addTask(first, 'Read', { date }), true);
  }
  await addTask(first, 'Run', { date: '2027-01-05', goalId: other.id });
  const missed = await addTask(first, 'Missed', { date: '2026-11-01' });

  const planner = await relaunch(first);
  const { told, finished, stop } = follow(planner, study.id);
  const current = { length: 2, first: '2026-12-30', last: '2027-01-02' };
  expect(await finished()).toEqual({
    current,
    best: { length: 3, first: '2019-12-31', last: '2022-06-01' },
  });
  expect(told).toEqual([['2027-01', [{ day: '2027-01-02', done: 1, total: 1 }]], { current }]);

  const [joined] = await Promise.all([finished(), setTaskDone(planner, missed, true)]);
  expect(joined).toMatchObject({ current: { length: 6 }, best: { length: 6 } });

  stop();
  told.length = 0;
  await setTaskDone(planner, missed, false);
  await tasksOn(planner, '2010-01-01');
  expect(told).toEqual([]);
});

test('a routine’s task that nobody touched ends the run once its day is over', async () => {
  const planner = await openPlanner();
  const goal = await addGoal(planner);
  await addRoutine(planner, 'Stretch');
  await setTaskDone(planner, (await tasksOn(planner))[0], true);
  planner.device.clock.set('2027-01-09T23:59');
  const { finished, stop } = follow(planner, goal.id);
  expect((await finished()).current.length).toBe(1);

  planner.device.clock.set('2027-01-10T00:00');
  expect(await finished()).toMatchObject({ current: null, best: { length: 1 } });
  stop();
});
