import { excerptOf, markedPieces, matchesAmong, queryOf } from '@Rules/search';
import { searchTasks } from '@Services/searchTasks';
import { deleteTask } from '@Store/actions/tasks';

import { addRoutine, addTask, openPlanner, relaunch } from '../../support/testPlanner';

const finds = (typed, title, memo = '') =>
  matchesAmong([{ title, memo }], queryOf(typed)).length > 0;

const marked = (text, typed) =>
  markedPieces(text, queryOf(typed))
    .map((piece) => (piece.isMatch ? `[${piece.text}]` : piece.text))
    .join('');

it.each([
  ['ESSAY', 'essay'],
  ['cafe', 'Café'],
  ['Café', 'CAFÉ'.normalize('NFD')],
  ['strasse', 'Straße'],
  ['lodz', 'Łódź'],
  ['istanbul', 'İSTANBUL'],
  ['οδος', 'ΟΔΌΣ'],
  ['수학', '수학'.normalize('NFD')],
  ['ガイド', 'ｶﾞｲﾄﾞ'],
  ['abc', 'ＡＢＣ'],
  ["mum's", 'Mum’s'],
  ['c++ (a', 'C++ (A'],
])('takes "%s" and "%s" for the same', (one, other) => {
  expect([finds(one, other), finds(other, one), finds(one, 'x', other)]).toEqual([
    true,
    true,
    true,
  ]);
});

it('wants every word, in the title or the memo, and takes signs literally', () => {
  expect(finds('draft essay', 'Essay', 'First draft')).toBe(true);
  expect(finds('final essay', 'Essay', 'First draft')).toBe(false);
  expect(['.*', '\\', '[', ' ', '\u0301'].filter((typed) => finds(typed, 'Essay'))).toEqual([]);
});

it('finds a Korean word that is still being composed', () => {
  expect(['ㅅ', '수하', '수학', '수확'].map((typed) => finds(typed, '수학 숙제'))).toEqual([
    true,
    true,
    true,
    false,
  ]);
});

it('marks whole characters of the text as it was written', () => {
  expect(marked('👨‍👩‍👧 Große Café', 'cafe gross')).toBe('👨‍👩‍👧 [Groß]e [Café]');
  expect(marked('오늘 수학', '수하')).toBe('오늘 [수학]');
});

it('cuts the matching bit out of a long memo', () => {
  const excerpt = excerptOf(
    `${'한국어 '.repeat(200)}the\nRésumé ${'😀'.repeat(300)}`,
    queryOf('resume'),
  );
  expect(excerpt).toMatch(/^…(한국어 ){3,5}the Résumé (😀){100,120}…$/u);
  expect(excerptOf('Short note', queryOf('note'))).toBe('Short note');
  expect(excerptOf('Short note', queryOf('essay'))).toBeNull();
});

it('goes through the Inbox, routines and unread history, the latest first', async () => {
  const before = await openPlanner();
  await addTask(before, 'Old run', { date: '2018-03-01' });
  await addTask(before, 'Shoes', { date: null, memo: 'For the run' });
  await addTask(before, 'Read');
  await deleteTask(before, await addTask(before, 'Deleted run'));
  await addRoutine(before, 'Run');

  const reports = [];
  await searchTasks(await relaunch(before), queryOf('run'), (findings) => reports.push(findings));
  expect(reports[0].isComplete).toBe(false);
  expect(reports.at(-1).isComplete).toBe(true);
  expect(reports.at(-1).tasks.map(({ title, date }) => [title, date])).toEqual([
    ['Shoes', null],
    ['Run', '2027-01-09'],
    ['Run', '2027-01-08'],
    ['Old run', '2018-03-01'],
  ]);
});

it('hands over the latest screenful before it has counted the rest', async () => {
  const planner = await openPlanner();
  for (let day = 10; day <= 24; day++) await addTask(planner, 'Run', { date: `2026-12-${day}` });
  await planner.read(planner.views.wholeHistory);

  const reports = [];
  await searchTasks(planner, queryOf('run'), (findings) => reports.push(findings));
  expect(reports[0].isPreview).toBe(true);
  expect(reports.at(-1).tasks).toHaveLength(15);
  expect(reports[0].tasks).toEqual(reports.at(-1).tasks.slice(0, 10));
});

it('reports nothing once it is called off', async () => {
  const planner = await openPlanner();
  await addTask(planner, 'Run');
  const [report, control] = [jest.fn(), new AbortController()];
  const search = searchTasks(planner, queryOf('run'), report, control.signal);
  control.abort();
  await search;
  expect(report).not.toHaveBeenCalled();
});
