import { ADJUSTMENT_REASONS, SKIP_REASONS } from '@Constants/strings/importedRows';
import { secondsCounter } from '@Rules/timer';
import { lengthOf } from '@Utils/text';

import { pickedFile } from '../../support/testFiles';
import { openPlanner, titlesOn } from '../../support/testPlanner';
import { bringIn, fixture, goalNames, preview, sheet, storedTasks } from './helpers';

describe('a TickTick backup', () => {
  test('is previewed without changing anything', async () => {
    const planner = await openPlanner();
    expect(await preview(planner, fixture('ticktick.csv'))).toMatchObject({
      files: [{ name: 'ticktick.csv', kind: 'tickTick' }],
      counts: { tasks: 5, done: 2, inbox: 1, routines: 2 },
      goals: [
        { name: 'Cello', standing: 'new', rows: 4 },
        { name: 'Moving house', standing: 'new', rows: 3 },
      ],
      skipped: [{ row: 12, title: 'Sell the sofa', reasons: [SKIP_REASONS.abandoned] }],
      adjusted: [
        { row: 7, reasons: [ADJUSTMENT_REASONS.routineMemo] },
        { row: 8, reasons: [ADJUSTMENT_REASONS.otherRepeat] },
      ],
    });
    expect(planner.device.mmkv.values.size).toBe(0);
  });

  test.each(['America/Anchorage', 'Pacific/Auckland'])('keeps its own days in %s', async (zone) => {
    setTimeZone(zone);
    const planner = await openPlanner();
    await bringIn(planner, fixture('ticktick.csv'));
    expect(await storedTasks(planner)).toMatchObject({
      Scales: { date: '2027-01-07', done: true, doneAt: Date.UTC(2027, 0, 7, 10, 20) },
      Lesson: { date: '2027-01-12', memo: 'Room 4, bring rosin' },
      'Give notice': { date: '2026-12-21', done: true },
      'Change strings': { date: '2027-02-01', memo: 'Repeat: FREQ=MONTHLY;INTERVAL=6' },
      'Label the boxes': { date: null, memo: 'Part of: Pack the "good" plates' },
      // The clocks changed in Los Angeles that morning.
      'Pack the "good" plates': {
        date: '2027-03-14',
        reminderAt: '2027-03-14T17:30',
        memo: '☑ Buy tape\n☐ Find newspaper\n\nTime: 18:00\nPriority: High\nTags: fragile',
      },
    });
    expect(planner.store.getState().routines).toMatchObject([
      { title: 'Scales', repeat: 'daily', reminderTime: '09:00' },
      { title: 'Lesson', weekdays: [2, 6], startDate: '2027-01-12', reminderTime: '18:30' },
    ]);
    expect(await titlesOn(planner, '2027-01-12')).toEqual(['Scales', 'Lesson']);
  });
});

test('Todoist projects become goals named after their files', async () => {
  const planner = await openPlanner();
  const errands = pickedFile(
    'Errands (1).csv',
    'TYPE,CONTENT,DATE\ntask,Post office,tomorrow at 4pm',
  );
  await bringIn(planner, fixture('Thesis [6204].csv'), errands);
  expect(goalNames(planner)).toEqual(['Thesis', 'Errands']);
  expect(await storedTasks(planner)).toMatchObject({
    'Redraw figures 3, 4 and 5': {
      date: '2027-02-19',
      memo: 'Use the new palette\n\nAxis labels are too small\nin figure 4\n\nPriority: High\nDuration: 90 minutes\nSection: Chapter 2',
    },
    'Check the units': { date: '2027-01-04', memo: expect.stringContaining('Part of: Redraw') },
    'Send the draft': { date: '2027-01-13', memo: 'Deadline: 2027-01-29\nSection: Chapter 2' },
    'Back up the data': { date: null, memo: 'Repeat: every 2 weeks' },
    'Post office': { date: '2027-01-09', reminderAt: '2027-01-09T16:00' },
  });
  expect(planner.store.getState().routines).toMatchObject([
    { title: 'Write 300 words', weekdays: [1, 2, 3, 4, 5], reminderTime: '08:00' },
    { title: 'Lab meeting', weekdays: [1, 4] },
  ]);
});

test('a routine with no description keeps its details on its first task', async () => {
  const planner = await openPlanner();
  const file = pickedFile(
    'Home.csv',
    'TYPE,CONTENT,DATE,PRIORITY\nsection,Kitchen\ntask,Mop,every monday,1',
  );
  expect((await preview(planner, file)).adjusted).toMatchObject([
    { title: 'Mop', reasons: [ADJUSTMENT_REASONS.routineMemo] },
  ]);
  await bringIn(planner, file);
  expect(await storedTasks(planner)).toMatchObject({
    Mop: { date: '2027-01-11', memo: 'Priority: High\nSection: Kitchen' },
  });
});

describe("the app's own sheet", () => {
  test("counts timer minutes on the task's day", async () => {
    const planner = await openPlanner();
    await bringIn(planner, fixture('sheet.csv'));
    const sessions = await planner.read((views) => views.sessionsIn('2027-01'));
    expect(sessions.map(secondsCounter('2027-01-04', '2027-01-04')).filter(Boolean)).toEqual([
      1250 * 60,
    ]);
  });

  test('keeps what it cannot read or fit in the memo, and says so', async () => {
    const planner = await openPlanner();
    const family = '👨‍👩‍👧'.repeat(100);
    const file = sheet(
      '2027-02-30,Study,Odd,maybe,,lots,Note,stray',
      `,${'g'.repeat(31)},${family}rest`,
      `someday,Study,Wordy,,,,${'m'.repeat(2500)}`,
      '2027-01-08,Study, ',
    );
    const { adjusted, skipped } = await preview(planner, file);
    const reasons = (...names) => names.map((name) => ADJUSTMENT_REASONS[name]);
    expect(adjusted).toMatchObject([
      {
        row: 2,
        reasons: reasons('extraCells', 'unreadableDate', 'unreadableDone', 'unreadableMinutes'),
      },
      { row: 3, reasons: reasons('longTitle', 'longGoalName') },
      { row: 4, reasons: reasons('unreadableDate', 'longMemo') },
    ]);
    expect(skipped).toMatchObject([{ row: 5, reasons: [SKIP_REASONS.noTitle] }]);

    await bringIn(planner, file);
    const tasks = await storedTasks(planner);
    expect(tasks.Odd.memo).toBe(
      'Note\n\nMore: stray\nDate: 2027-02-30\nDone: maybe\nTimer minutes: lots',
    );
    expect(tasks[family].memo).toBe(`…rest\n\nList: ${'g'.repeat(31)}`);
    expect(tasks.Wordy.memo).toMatch(/^m+…\n\nDate: someday$/);
    expect(lengthOf(tasks.Wordy.memo)).toBe(2000);
    expect((await bringIn(planner, file)).added.tasks).toBe(0);
  });

  test('reads X as a tick unless the column also has O, and keeps added columns', async () => {
    const planner = await openPlanner();
    const added = pickedFile('a.csv', 'Date,Goal,Task,Done,Book\n,Study,Ticked,X,Emma');
    await bringIn(planner, added, sheet(',Study,Crossed,X', ',Study,Circled,O'));
    expect(await storedTasks(planner)).toMatchObject({
      Ticked: { done: true, memo: 'Book: Emma' },
      Crossed: { done: false },
      Circled: { done: true },
    });
  });
});
