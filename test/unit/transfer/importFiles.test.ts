import Papa from 'papaparse';

import { PIECE_BYTES } from '@Rules/importing/table';
import { previewImport } from '@Services/importing/importTasks';

import { pickedFile } from '../../support/testFiles';
import { openPlanner } from '../../support/testPlanner';
import { cellsOf, choose, fixture, fixtureText, HEADER, preview, sheet } from './helpers';

const readingsOf = async (file) =>
  (await preview(await openPlanner(), file)).readings.map(({ row, dateAsOf, ...reading }) => ({
    ...reading,
    earlierDate: dateAsOf?.('2026-06-01'),
  }));

const tableOf = (name) => cellsOf(fixtureText(name)).filter((cells) => cells.length > 1);

const SAVED_WITH = {
  semicolons: (rows) => `sep=;\n${Papa.unparse(rows, { delimiter: ';' })}`,
  tabs: (rows) => Papa.unparse(rows, { delimiter: '\t' }),
  'a byte-order mark': (rows) => `\uFEFF${Papa.unparse(rows, { quotes: true })}`,
  'carriage returns': (rows) => `${Papa.unparse(rows)}\n`.replace(/\r?\n/g, '\r'),
  'mixed line ends': (rows) =>
    rows.map((row, at) => Papa.unparse([row]) + ['\n', '\r\n'][at % 2]).join(''),
  'other header case': ([header, ...rows]) =>
    Papa.unparse([header.map((name) => ` ${name.toLowerCase()} `), ...rows]),
  'columns reversed': (rows) => Papa.unparse(rows.map((row) => row.reverse())),
  'blank rows': (rows) => Papa.unparse(rows.flatMap((row) => [[''], row, row.map(() => '')])),
  'title rows': (rows) => Papa.unparse([['My tasks; all of them'], ['Saved', 'today'], ...rows]),
  'the header repeated': (rows) => Papa.unparse([...rows, rows[0]]),
};

describe.each(['ticktick.csv', 'Thesis [6204].csv', 'sheet.csv'])('%s', (name) => {
  test.each(Object.entries(SAVED_WITH))('reads the same with %s', async (_, save) => {
    expect(await readingsOf(pickedFile(name, save(tableOf(name))))).toEqual(
      await readingsOf(fixture(name)),
    );
  });
});

test('a row reads the same wherever a piece of the file ends in it', async () => {
  const planner = await openPlanner();
  const row = ',"수 ""📚""","A",,,,"1\r\n2"\r\n';
  for (let inside = 0; inside <= Buffer.byteLength(row); inside++) {
    const opening = `${HEADER}\r\n`.padEnd(PIECE_BYTES - inside - 2);
    const { files } = await choose(planner, pickedFile('a.csv', `${opening}\r\n${row},G,B`));
    expect(files[0].rows).toEqual([
      { number: 3, cells: ['', '수 "📚"', 'A', '', '', '', '1\n2'] },
      { number: 4, cells: ['', 'G', 'B'] },
    ]);
  }
});

describe('day and month', () => {
  const daysIn = async (planner, chosen, answer) =>
    (await previewImport(planner, chosen, answer)).readings.map(({ date }) => date);

  test('are asked about when no date tells them apart', async () => {
    const planner = await openPlanner();
    const chosen = await choose(planner, sheet('1/1/27,G,A', '01/02/2027,G,B'));
    expect(chosen.question).toEqual({
      fileName: 'tasks.csv',
      row: 3,
      written: '01/02/2027',
      dayFirst: '2027-02-01',
      monthFirst: '2027-01-02',
    });
    await expect(previewImport(planner, chosen)).rejects.toThrow('day and month');
    expect(await daysIn(planner, chosen, 'dayFirst')).toEqual(['2027-01-01', '2027-02-01']);
    expect(await daysIn(planner, chosen, 'monthFirst')).toEqual(['2027-01-01', '2027-01-02']);
  });

  test('are settled for each file by any one of its dates', async () => {
    const planner = await openPlanner();
    const chosen = await choose(
      planner,
      sheet('1/2/2027,G,A,Yes,1/13/2027 9:00 PM'),
      sheet('1.2.2027,G,B', '13.2.2027,G,C'),
    );
    expect(await daysIn(planner, chosen)).toEqual(['2027-01-02', '2027-02-01', '2027-02-13']);
  });

  test.each([
    ['a file proves both orders', sheet('13/1/2027,G,A', '1/13/2027,G,B', '3/4/2027,G,C')],
    ['a Todoist date has a time', pickedFile('P.csv', 'TYPE,CONTENT,DATE\ntask,A,3/4 at 5pm')],
  ])('are asked about when %s', async (_, file) => {
    expect((await choose(await openPlanner(), file)).question).toMatchObject({
      dayFirst: '2027-04-03',
    });
  });
});

test('closing the picker is no error', async () => {
  expect(await choose(await openPlanner())).toEqual({ outcome: 'cancelled' });
});

const unread = (size) => ({ name: 'a.csv', size, bytes: () => Promise.reject(new Error('Gone')) });
const holding = (text, encoding) => pickedFile('a.csv', Buffer.from(text, encoding));

test.each([
  ['tooLarge', 'over 50 MB', unread(50 * 1024 * 1024 + 1)],
  ['unreadable', 'could not be read', unread(10)],
  ['notUtf8', 'not UTF-8', holding(`${HEADER}\n,Café,A`, 'latin1')],
  ['notUtf8', 'not UTF-8', holding(`\uFEFF${HEADER}`, 'utf16le')],
  ['unknownKind', 'not a TickTick backup', holding('Name,Phone\nA,1')],
  ['missingColumn', 'no “Goal” column', holding(HEADER.replace('Goal,', ''))],
  ['empty', 'is empty', holding('')],
  ['brokenQuotes', 'in row 3', holding(`${HEADER}\n,G,A\n,G,"cut sho`)],
])('refuses a file as %s: %s', async (reason, cause, file) => {
  const choice = await choose(await openPlanner(), fixture('sheet.csv'), file);
  expect(choice).toEqual({ outcome: 'refused', reason, message: expect.stringContaining(cause) });
  expect(choice.message).toContain('a.csv');
});
