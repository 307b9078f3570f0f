import fc from 'fast-check';

import { presetRange } from '@Rules/spreadsheet/exportRange';
import { exportTasks } from '@Services/exportTasks';
import { setGoalArchived } from '@Store/actions/goals';
import { setTaskDone } from '@Store/actions/tasks';
import { addSession } from '@Store/actions/timer';
import { addDays } from '@Utils/days';

import { seeded } from '../../support/seeded';
import { pickedFile } from '../../support/testFiles';
import {
  addGoal,
  addRoutine,
  addTask,
  openPlanner,
  relaunch,
  tasksOn,
  TODAY,
} from '../../support/testPlanner';
import { bringIn, exportedRows, exportedText, HEADER } from './helpers';

const THIS_MONTH = { range: presetRange('thisMonth', TODAY), withInbox: false };

test('writes the seven columns with a byte-order mark and CRLF, and no formula', async () => {
  setTimeZone('Asia/Seoul');
  const planner = await openPlanner();
  await addGoal(planner, '수학 📚');
  const read = await addTask(planner, 'Read "A", B', { memo: 'one\ntwo' });
  await addTask(planner, '=1+1', { memo: '@a\n+b' });
  await addTask(planner, 'a;=2', { memo: ' -1' });
  await setTaskDone(planner, read, true);
  await addSession(planner, read, { startedAt: Date.UTC(2026, 5, 1), seconds: 100 });
  await addSession(planner, read, { startedAt: Date.UTC(2027, 0, 7), seconds: 100 });

  const fileName = 'tasks_2027-01-01_2027-01-31.csv';
  expect(await exportTasks(await relaunch(planner), THIS_MONTH)).toEqual({
    outcome: 'exported',
    fileName,
    rows: 3,
  });
  const lines = [
    `\uFEFF${HEADER}`,
    '2027-01-08,수학 📚,"Read ""A"", B",Yes,2027-01-08 09:00,3,"one\ntwo"',
    `2027-01-08,수학 📚,"'=1+1",No,,0,"'@a\n+b"`,
    `2027-01-08,수학 📚,"a;=2",No,,0,"' -1"`,
    '',
  ];
  expect(planner.device.files.handedOver).toEqual([
    { name: fileName, type: 'text/csv', text: lines.join('\r\n') },
  ]);
});

test('an empty range hands nothing over, unless the Inbox is asked for and has tasks', async () => {
  const planner = await openPlanner();
  await addTask(planner, 'Idea', { date: null });
  await addTask(planner, 'Next month', { date: '2027-02-01' });
  expect(await exportTasks(planner, THIS_MONTH)).toEqual({ outcome: 'nothingToExport' });
  expect(planner.device.files.handedOver).toEqual([]);
  expect(await exportedRows(planner, { ...THIS_MONTH, withInbox: true })).toEqual([
    ['', 'Study', 'Idea', 'No', '', '0', ''],
  ]);
});

test('a range includes both ends, and an open end is named after the outermost task', async () => {
  const planner = await openPlanner();
  for (const date of ['2026-11-30', '2026-12-01', '2026-12-31', '2027-01-01'])
    await addTask(planner, date, { date });
  const rows = await exportedRows(planner, { range: presetRange('lastMonth', TODAY) });
  expect(rows.map(([date]) => date)).toEqual(['2026-12-01', '2026-12-31']);

  const onProgress = jest.fn();
  const result = await exportTasks(planner, { range: {}, withInbox: false }, onProgress);
  expect(result.fileName).toBe('tasks_2026-11-30_2027-01-01.csv');
  expect(onProgress).toHaveBeenLastCalledWith(3, 3);

  expect(await exportTasks(planner, { range: { last: '2026-12-15' } })).toMatchObject({
    rows: 2,
    fileName: 'tasks_2026-11-30_2026-12-15.csv',
  });
  expect(await exportTasks(planner, { range: { first: '2026-12-01' } })).toMatchObject({
    rows: 3,
    fileName: 'tasks_2026-12-01_2027-01-01.csv',
  });
});

test("includes routines' tasks with their timer time, and archived goals with their Inbox", async () => {
  const planner = await openPlanner();
  await addRoutine(planner, 'Stretch', { endDate: '2027-01-09' });
  await addSession(planner, (await tasksOn(planner))[0], { startedAt: 0, seconds: 120 });
  const old = await addGoal(planner, 'Old');
  await addTask(planner, 'Dated', { goalId: old.id });
  await addTask(planner, 'Undated', { goalId: old.id, date: null });
  await setGoalArchived(planner, old, true);
  expect((await exportedRows(planner)).map(String)).toEqual([
    '2027-01-08,Study,Stretch,No,,2,',
    '2027-01-08,Old,Dated,No,,0,',
    '2027-01-09,Study,Stretch,No,,0,',
    ',Old,Undated,No,,0,',
  ]);
});

test('export, then import on an empty device, gives the same seven columns', async () => {
  setTimeZone('Pacific/Auckland');
  const pieces = [...`aA1 '"=+-@,;|\t수é＝`, 'e\u0301', '👨‍👩‍👧', 'Date'];
  const textOf = (units, maxLength) => fc.string({ unit: fc.constantFrom(...units), maxLength });
  const name = textOf(pieces, 6).map((text) => text.trim() || 'x');
  const task = fc.record({
    goal: fc.nat(),
    title: name,
    memo: textOf([...pieces, '\n', '\r\n', '\r'], 12),
    date: fc.option(fc.integer({ min: -130, max: 3 }).map((days) => addDays(TODAY, days))),
    doneAfter: fc.option(fc.nat(2e9)),
    sessions: fc.array(fc.nat(90_000), { maxLength: 2 }),
  });
  const property = fc.asyncProperty(
    fc.array(name, { minLength: 1, maxLength: 3 }),
    fc.array(task, { minLength: 1, maxLength: 8 }),
    async (names, tasks) => {
      const first = await openPlanner();
      const goals = await Promise.all(names.map((one) => addGoal(first, one)));
      await addRoutine(first, 'Stretch', { endDate: '2027-01-09' });
      for (const { goal, title, doneAfter, sessions, ...fields } of tasks) {
        const made = await addTask(first, title, {
          ...fields,
          goalId: goals[goal % goals.length].id,
        });
        for (const seconds of sessions) await addSession(first, made, { startedAt: 1e12, seconds });
        first.device.clock.advance(doneAfter ?? 0);
        if (doneAfter !== null) await setTaskDone(first, made, true);
      }
      const text = await exportedText(first);
      const second = await openPlanner();
      await bringIn(second, pickedFile('tasks.csv', text));
      expect((await exportedText(second)).split('\r\n').sort()).toEqual(text.split('\r\n').sort());
      expect((await bringIn(first, pickedFile('tasks.csv', text))).added.tasks).toBe(0);
    },
  );
  await fc.assert(property, seeded(25));
}, 30_000);
