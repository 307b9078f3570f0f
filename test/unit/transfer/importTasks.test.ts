import { RECORDS_PER_COMMIT } from '@Constants/limits';
import { SKIP_REASONS } from '@Constants/strings/importedRows';
import { applyImport } from '@Services/importing/importTasks';
import { recentDeletions } from '@Store/actions/deleted';
import { setGoalArchived } from '@Store/actions/goals';
import { setTaskDone } from '@Store/actions/tasks';
import { startTimer } from '@Store/actions/timer';

import { pickedFile } from '../../support/testFiles';
import {
  addGoal,
  addRoutine,
  addTask,
  exchangeRecords,
  openPlanner,
  relaunch,
} from '../../support/testPlanner';
import {
  bringIn,
  exportedRows,
  fixture,
  goalNames,
  liveRecords,
  preview,
  sheet,
  storedTasks,
} from './helpers';

const ALL_KINDS = ['ticktick.csv', 'Thesis [6204].csv', 'sheet.csv'].map(fixture);
const NOTHING = { tasks: 0, done: 0, inbox: 0, routines: 0 };

test('importing twice adds nothing, nor does a double tap', async () => {
  const planner = await openPlanner();
  const first = await preview(planner, ...ALL_KINDS);
  const taps = await Promise.all([applyImport(planner, first), applyImport(planner, first)]);
  expect(taps.map(({ added }) => added)).toEqual([first.counts, NOTHING]);
  expect(await preview(await relaunch(planner), ...ALL_KINDS)).toMatchObject({
    counts: NOTHING,
    goals: [],
  });
});

describe('a Todoist file with relative dates', () => {
  const project = (...rows) =>
    pickedFile(
      'Study.csv',
      ['TYPE,CONTENT,DATE,DATE_LANG,DEADLINE', ...rows.map((row) => `task,${row}`)].join('\n'),
    );
  const ROWS = [
    'Read,today',
    'Read,tomorrow',
    'Write,in 5 days',
    'Call,Montag,de',
    'Pay,4 Jan',
    'Send,,,friday',
    'Stretch,every day until 2027-01-10',
  ];

  test.each(['2027-01-09', '2027-02-17', '2028-03-01'])('adds nothing again on %s', async (day) => {
    const before = await openPlanner();
    await bringIn(before, project(...ROWS));
    await setTaskDone(before, (await storedTasks(before)).Write, true);
    before.device.clock.set(`${day}T09:00`);
    const planner = await relaunch(before);
    expect((await preview(planner, project(...ROWS))).counts).toEqual(NOTHING);
    expect((await preview(planner, project(...ROWS, ROWS[2]))).counts.tasks).toBe(1);
  });

  test('is not matched with a namesake on some other day', async () => {
    const planner = await openPlanner();
    await addTask(planner, 'Write', { date: '2027-01-02' });
    expect((await bringIn(planner, project(ROWS[2]))).added.tasks).toBe(1);
    expect(goalNames(planner)).toEqual(['Study']);
  });
});

test('reuses goals by name, and skips one row for each live task', async () => {
  const planner = await openPlanner();
  await addGoal(planner, 'CAFE\u0301');
  await addTask(planner, 'Order beans');
  await addRoutine(planner, 'Sweep');
  await setGoalArchived(planner, await addGoal(planner, 'Old'), true);
  const file = sheet(
    '2027-01-08,Café,Order beans,Yes',
    '2027-01-08,Café,Order beans,No',
    '2027-01-08,Café,Sweep',
    '2027-01-08,Old,Sweep',
  );
  expect(await preview(planner, file)).toMatchObject({
    counts: { tasks: 2, done: 1 },
    goals: [{ standing: 'existing' }, { standing: 'archived' }],
    skipped: [{ row: 3, reasons: [SKIP_REASONS.alreadyHere] }, { row: 4 }],
  });
  await bringIn(planner, file);
  expect(goalNames(planner)).toEqual(['CAFE\u0301', 'Old']);
});

test('Undo leaves nothing behind or to restore on any device, and importing works again', async () => {
  const [planner, other] = [await openPlanner(), await openPlanner()];
  const { undo } = await bringIn(planner, ...ALL_KINDS);
  const rows = await exportedRows(planner);
  await exchangeRecords(planner, other);
  await undo();
  await exchangeRecords(planner, other);
  for (const device of [planner, other]) {
    expect(await liveRecords(device)).toEqual([]);
    expect(await recentDeletions(device)).toEqual([]);
  }
  await bringIn(planner, ...ALL_KINDS);
  expect(await exportedRows(planner)).toEqual(rows);
});

test('Undo keeps what the user has added, ticked or timed since, with its goal', async () => {
  const planner = await openPlanner();
  await addGoal(planner, 'Mine');
  const { undo } = await bringIn(
    planner,
    sheet(',Mine,m', ',A,a', ',B,b,,,5', ',C,c', ',D,d', ',E,e,,,5'),
  );
  const { a, b, c, d } = await storedTasks(planner);
  await addTask(planner, 'Added', { goalId: a.goalId, date: '2020-02-02' });
  await setTaskDone(planner, b, true);
  await startTimer(planner, c);
  await addRoutine(planner, 'Daily', { goalId: d.goalId, endDate: '2027-01-08' });
  await undo();
  expect(goalNames(planner)).toEqual(['Mine', 'A', 'B', 'C', 'D']);
  expect((await exportedRows(planner)).map(String)).toEqual([
    '2020-02-02,A,Added,No,,0,',
    '2027-01-08,D,Daily,No,,0,',
    ',B,b,Yes,2027-01-08 09:00,5,',
    ',C,c,No,,0,',
  ]);
});

describe('when the storage fills up part-way', () => {
  const ROWS = RECORDS_PER_COMMIT + 20;

  const interruptedImport = async () => {
    const planner = await openPlanner();
    const { mmkv } = planner.device;
    const rows = Array.from(
      { length: ROWS },
      (_, at) => `2027-01-05,Goal ${Math.floor(at / 70)},Same,No,,7,`,
    );
    const previewed = await preview(planner, sheet(...rows));
    const result = await applyImport(planner, previewed, () => {
      mmkv.beforeWrite = () => {
        throw new Error('Full');
      };
    });
    mmkv.beforeWrite = () => undefined;
    expect(result).toMatchObject({ outcome: 'interrupted', added: { tasks: RECORDS_PER_COMMIT } });
    return { planner, previewed, result, rows };
  };

  test('trying again adds just the rest', async () => {
    const { planner, previewed, rows } = await interruptedImport();
    expect(await applyImport(planner, previewed)).toMatchObject({
      outcome: 'imported',
      added: { tasks: 20 },
    });
    expect((await exportedRows(planner)).map(String)).toEqual(rows);
  });

  test('Undo takes back the part that was stored', async () => {
    const { planner, result } = await interruptedImport();
    await result.undo();
    expect(await liveRecords(planner)).toEqual([]);
  });

  test('Undo after trying again takes back both parts', async () => {
    const { planner, previewed } = await interruptedImport();
    await (await applyImport(planner, previewed)).undo();
    expect(await liveRecords(planner)).toEqual([]);
  });
});
