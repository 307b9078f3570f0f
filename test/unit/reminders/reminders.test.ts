import { HOUR_MS, MINUTE_MS } from '@Constants/durations';
import { reconcileReminders, startReminders } from '@Services/reminders/reconcile';
import { changeSettings } from '@Store/actions/settings';
import { deleteTask, editTask, moveTask, setTaskDone, tickShownCopy } from '@Store/actions/tasks';
import { revision } from '@Store/edits';
import { wallTimeAt } from '@Utils/wallClock';

import { addRoutine, addTask, openPlanner, relaunch } from '../../support/testPlanner';
import { twoDevices } from '../../support/twoDevices';

const AT_SIX = { reminderAt: '2027-01-08T18:00' };

const listed = (list) => (planner) =>
  planner.device.notifier.store
    .getState()
    [list].map(({ at, title }) => `${wallTimeAt(at).slice(5)} ${title}`);
const scheduled = listed('scheduled');
const rung = listed('rung');

const reconciled = async (planner) => {
  await reconcileReminders(planner);
  return scheduled(planner);
};

beforeEach(() => setTimeZone('UTC'));

describe('the running service', () => {
  let planner;
  let stop;
  const settled = async () => {
    await jest.advanceTimersByTimeAsync(1000);
    return scheduled(planner);
  };
  beforeEach(async () => {
    jest.useFakeTimers();
    planner = await openPlanner();
    stop = startReminders(planner);
    await settled();
  });
  afterEach(() => {
    stop();
    jest.useRealTimers();
  });

  it('follows a task that is renamed, ticked, moved, deleted and archived', async () => {
    const task = await addTask(planner, 'Read', AT_SIX);
    expect(scheduled(planner)).toEqual([]);
    expect(await settled()).toEqual(['01-08T18:00 Read']);
    await editTask(planner, task, { title: 'Revise' });
    expect(await settled()).toEqual(['01-08T18:00 Revise']);
    await setTaskDone(planner, task, true);
    expect(await settled()).toEqual([]);
    await setTaskDone(planner, task, false);
    await moveTask(planner, task, '2027-06-01');
    expect(await settled()).toEqual(['06-01T18:00 Revise']);
    const undo = await deleteTask(planner, task);
    expect(await settled()).toEqual([]);
    await undo();
    expect(await settled()).toHaveLength(1);
    await planner.repository.commit([revision('goal', task.goalId, { archived: true })]);
    expect(await settled()).toEqual([]);
  });

  it('schedules a kept reminder once permission arrives, and never asks by itself', async () => {
    const { notifier } = planner.device;
    notifier.setPermission('undecided');
    await addTask(planner, 'Read', AT_SIX);
    expect(await settled()).toEqual([]);
    notifier.setPermission('granted');
    expect(await settled()).toEqual(['01-08T18:00 Read']);
    notifier.setPermission('denied');
    expect(await settled()).toEqual([]);
  });

  it('keeps the soonest 50 of 93 scheduled, and tops them up', async () => {
    for (const hour of [20, 10, 15])
      await addRoutine(planner, 'Sip', { reminderTime: `${hour}:00` });
    expect(await settled()).toHaveLength(50);
    expect(scheduled(planner)[0]).toBe('01-08T10:00 Sip');
    expect(scheduled(planner)[49]).toBe('01-24T15:00 Sip');
    planner.device.clock.set('2027-01-10T09:00');
    expect((await settled()).slice(49)).toEqual(['01-26T15:00 Sip']);
  });

  it('schedules the rest when the notifier refuses one, and tries that one again', async () => {
    const { notifier, clock } = planner.device;
    jest.spyOn(notifier, 'pending').mockRejectedValueOnce(new Error('Busy'));
    const schedule = jest.spyOn(notifier, 'schedule').mockRejectedValueOnce(new Error('Busy'));
    await addTask(planner, 'Read', AT_SIX);
    await addTask(planner, 'Write', AT_SIX);
    expect(await settled()).toEqual([]);
    clock.advance(MINUTE_MS);
    expect(await settled()).toEqual(['01-08T18:00 Write']);
    clock.advance(MINUTE_MS);
    expect(await settled()).toHaveLength(2);
    expect(schedule).toHaveBeenCalledTimes(3);
  });

  it('does not wait when the app is left just after a tick', async () => {
    const task = await addTask(planner, 'Read', AT_SIX);
    await settled();
    await setTaskDone(planner, task, true);
    planner.device.lifecycle.goToBackground();
    await jest.advanceTimersByTimeAsync(0);
    expect(scheduled(planner)).toEqual([]);
  });
});

it('holds one notification after five rounds of editing, syncing and relaunching', async () => {
  let { a, b, task, sync } = await twoDevices();
  for (const minute of [1, 2, 3, 4, 5]) {
    await editTask(b, task, { reminderAt: `2027-01-08T18:0${minute}` });
    await sync(b, a);
    a = await relaunch(a);
    expect(await reconciled(a)).toEqual([`01-08T18:0${minute} Read`]);
  }
});

it('does not ring once the widget has ticked the task', async () => {
  const planner = await openPlanner();
  const { clock } = planner.device;
  const task = await addTask(planner, 'Read', AT_SIX);
  expect(await reconciled(planner)).toHaveLength(1);
  clock.set('2027-01-08T17:00');
  await tickShownCopy(planner, task, clock.now());
  await reconciled(planner);
  clock.set('2027-01-08T18:00');
  expect(rung(planner)).toEqual([]);
});

it.each([0, 4])('rings for yesterday’s task after midnight (day starts at %i)', async (hour) => {
  const planner = await openPlanner();
  await changeSettings(planner, { dayStartsAt: hour });
  await addTask(planner, 'Read', { date: '2027-01-31', reminderAt: '2027-02-01T01:30' });
  planner.device.clock.set('2027-02-01T00:30');
  expect(await reconciled(await relaunch(planner))).toEqual(['02-01T01:30 Read']);
});

it('leaves a late alarm to ring, but schedules no time that has passed', async () => {
  const planner = await openPlanner();
  const { clock } = planner.device;
  await addTask(planner, 'Early', { reminderAt: '2027-01-08T07:00' });
  await addTask(planner, 'Read', AT_SIX);
  await reconciled(planner);
  const later = clock.now() + 9.1 * HOUR_MS;
  jest.spyOn(clock, 'now').mockReturnValue(later);
  expect(await reconciled(planner)).toEqual(['01-08T18:00 Read']);
});

describe('a reminder that travels from Seoul', () => {
  const openedInLondon = async (hoursLater) => {
    setTimeZone('Asia/Seoul');
    const planner = await openPlanner();
    await addTask(planner, 'Call', { reminderAt: '2027-01-08T15:00' });
    await reconciled(planner);
    planner.device.clock.advance(hoursLater * HOUR_MS);
    setTimeZone('Europe/London');
    await reconciled(await relaunch(planner));
    planner.device.clock.set('2027-01-08T23:00');
    return planner;
  };

  it('rings once, at 15:00 in London', async () => {
    expect(rung(await openedInLondon(1))).toEqual(['01-08T15:00 Call']);
  });

  it('does not ring again in London if it rang in Seoul', async () => {
    expect(rung(await openedInLondon(7))).toEqual(['01-08T06:00 Call']);
  });
});
