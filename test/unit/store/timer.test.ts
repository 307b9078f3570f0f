import { HOUR_MS, MINUTE_MS } from '@Constants/durations';
import { isPaused, secondsAt, secondsCounter } from '@Rules/timer';
import { longSessionStore, requestStart } from '@Services/timerControls';
import { deleteTask, setTaskDone } from '@Store/actions/tasks';
import {
  addSession,
  deleteSession,
  discardTimer,
  editSession,
  setTimerPaused,
  startTimer,
  stopTimer,
} from '@Store/actions/timer';
import { firstDayOf, lastDayOf } from '@Utils/days';

import { addTask, exchangeRecords, openPlanner, relaunch } from '../../support/testPlanner';

let planner, task;
beforeEach(async () => {
  planner = await openPlanner();
  task = await addTask(planner, 'Read');
});

const running = () => planner.views.runningSession();
const pass = (minutes) => planner.device.clock.advance(minutes * MINUTE_MS);
const sessionsOf = ({ id }) => planner.read((views) => views.sessionsOf(id));
const minutesOf = async (one) => (await sessionsOf(one)).map(({ seconds }) => seconds / 60);

it('leaves out a pause, also across a restart', async () => {
  await startTimer(planner, task);
  pass(10);
  await setTimerPaused(planner, running(), true);
  pass(8 * 60);
  planner = await relaunch(planner);
  expect(secondsAt(running(), planner.device.clock.now())).toBe(600);
  await setTimerPaused(planner, running(), false);
  pass(15);
  await stopTimer(planner, running());
  expect(await minutesOf(task)).toEqual([25]);
  expect(running()).toBeNull();
});

it.each(['UTC', 'Asia/Seoul', 'America/Los_Angeles'])(
  'splits time at midnight in %s',
  async (zone) => {
    setTimeZone(zone);
    planner.device.clock.set('2027-01-31T23:30');
    await startTimer(planner, task);
    pass(75);
    await stopTimer(planner, running());
    const minutesIn = async (month) => {
      planner = await relaunch(planner);
      const [session] = await planner.read((views) => views.sessionsIn(month));
      return secondsCounter(firstDayOf(month), lastDayOf(month))(session) / 60;
    };
    expect([await minutesIn('2027-01'), await minutesIn('2027-02')]).toEqual([30, 45]);
  },
);

it.each([
  ['another timer starts', async () => startTimer(planner, await addTask(planner, 'Write'))],
  ['its task is ticked', () => setTaskDone(planner, task, true)],
  ['its task is deleted', () => deleteTask(planner, task)],
])('stops when %s', async (_event, happen) => {
  await startTimer(planner, task);
  pass(5);
  await happen();
  pass(5);
  expect(await minutesOf(task)).toEqual([5]);
});

it('only pauses a session of over 12 hours on a tick, so that it can be shortened', async () => {
  await startTimer(planner, task);
  pass(13 * 60);
  await setTaskDone(planner, task, true);
  expect(isPaused(running())).toBe(true);
  await stopTimer(planner, running(), 40 * 60);
  expect(await minutesOf(task)).toEqual([40]);
});

it('saves no session of over 12 hours unasked when its task is deleted', async () => {
  await startTimer(planner, task);
  pass(13 * 60);
  const undo = await deleteTask(planner, task);
  pass(60);
  const nextTask = await addTask(planner, 'Write');
  await requestStart(planner, nextTask);
  expect(longSessionStore.getState().question).toEqual({ sessionId: running().id, nextTask });
  await undo();
  expect(await sessionsOf(task)).toMatchObject([{ endedAt: null }]);
  expect(secondsAt(running(), planner.device.clock.now())).toBe(13 * 60 * 60);
});

it('never counts below zero when the clock is set back', async () => {
  await startTimer(planner, task);
  pass(10);
  await setTimerPaused(planner, running(), true);
  await setTimerPaused(planner, running(), false);
  pass(-120);
  await stopTimer(planner, running());
  expect(await minutesOf(task)).toEqual([10]);
});

it('ends a timer where one on another device started', async () => {
  const laptop = await openPlanner();
  await startTimer(planner, task);
  laptop.device.clock.advance(20 * MINUTE_MS);
  const other = await addTask(laptop, 'Write');
  await startTimer(laptop, other);
  await exchangeRecords(planner, laptop);
  expect(running().taskId).toBe(other.id);
  expect(await minutesOf(task)).toEqual([20]);

  await discardTimer(planner, running());
  expect(running()).toBeNull();
  expect(await minutesOf(task)).toEqual([20]);
});

it('adds, edits and deletes a session by hand, and refuses a negative length', async () => {
  const startedAt = planner.device.clock.now() - HOUR_MS;
  await addSession(planner, task, { startedAt, seconds: 600 });
  const [session] = await sessionsOf(task);
  await editSession(planner, session, { startedAt, seconds: 900 });
  await expect(editSession(planner, session, { startedAt, seconds: -1 })).rejects.toThrow();
  const undo = await deleteSession(planner, session);
  expect(await minutesOf(task)).toEqual([]);
  await undo();
  expect(await minutesOf(task)).toEqual([15]);
});
