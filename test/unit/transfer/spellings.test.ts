import { DATE_PARSERS } from '@Rules/dateParsers';
import { LANGUAGES } from '@Rules/importing/languages';
import { scheduleOfRule } from '@Rules/importing/schedules';
import { createSpokenDateReader } from '@Rules/importing/spokenDates';
import { readWrittenDate } from '@Rules/importing/writtenDates';
import { readMinutes, readYesOrNo } from '@Rules/importing/writtenValues';
import { instantWritten } from '@Rules/importing/zones';

import { TODAY } from '../../support/testPlanner';

test.each([
  '2027-03-08',
  '2027/3/8',
  '2027. 3. 8.',
  '2027년 3월 8일',
  '2027年3月8日',
  '20270308',
  '08/03/2027',
  '8.3.27',
  '08-03-2027',
  '8 March 2027',
  '08-Mar-27',
  '8th of March, 2027',
  'Mar 8, 2027',
  'Monday, March 8, 2027',
  'Mon 08/03/2027',
  '8. März 2027',
  '8 de marzo de 2027',
  '46454',
  '２０２７－０３－０８',
])('%s is 8 March', (text) => {
  expect(readWrittenDate(text, 'dayFirst')).toEqual({ day: '2027-03-08' });
});

test.each([
  '2027-03-08 21:30',
  '2027-03-08T21:30:00.000Z',
  '2027-03-09T06:30:00+0900',
  '2027-03-08 16:30 -05:00',
  '3/8/2027 9:30\u202fPM',
  'March 8, 2027 at 9:30 p.m.',
  '2027. 3. 8. 오후 9:30:00',
  '46454,895833333',
])('%s is half past nine that evening', (text) => {
  expect(instantWritten(readWrittenDate(text, 'monthFirst'))).toBe(Date.UTC(2027, 2, 8, 21, 30));
});

test.each(['2027-02-29', '13/13/2027', '8 Mar', 'March 2027', '2027-03-08 25:00', '12', '#VALUE!'])(
  '%s is not a date',
  (text) => {
    expect(readWrittenDate(text, 'dayFirst')).toBeUndefined();
  },
);

test('done has many spellings', () => {
  const read = (...cells) => new Set(cells.map(readYesOrNo));
  expect(read('Yes', 'TRUE', '1', '1.0', 'x', '✔️', 'Done', 'WAHR', '완료')).toEqual(
    new Set([true]),
  );
  expect(read('No', 'FALSE', '0', '', 'Not done', 'FALSCH', '미완료')).toEqual(new Set([false]));
  expect(read('half', '10')).toEqual(new Set([undefined]));
});

test.each([
  ['', 0],
  ['25', 1500],
  ['12,5', 750],
  ['0.125', 8],
  ['1,250', 75_000],
  ['1.250,0', 75_000],
  ['2.50E+01', 1500],
  ['5 min', 300],
  ['-5', undefined],
  ['1:30', undefined],
  ['99999999', undefined],
])('%j minutes are %s seconds', (cell, seconds) => {
  expect(readMinutes(cell)).toBe(seconds);
});

describe('a repeat rule', () => {
  const read = (rule) => scheduleOfRule(rule, '2027-01-10', TODAY);

  test.each([
    ['FREQ=DAILY', { repeat: 'daily', startDate: '2027-01-10' }],
    ['FREQ=WEEKLY;INTERVAL=1;WKST=SU', { weekdays: [7] }],
    ['FREQ=DAILY;TT_SKIP=WEEKEND', { weekdays: [1, 2, 3, 4, 5] }],
    ['RRULE:FREQ=WEEKLY;BYDAY=FR,MO;UNTIL=20270301', { weekdays: [1, 5], endDate: '2027-03-01' }],
  ])('%s is a routine', (rule, schedule) => expect(read(rule)).toMatchObject(schedule));

  test.each([
    'FREQ=DAILY;INTERVAL=2',
    'FREQ=YEARLY',
    'FREQ=WEEKLY;BYDAY=1MO',
    'FREQ=DAILY;COUNT=3',
    'FREQ=DAILY;UNTIL=20260101',
    'ERULE:NAME=CUSTOM',
  ])('%s is not', (rule) => expect(read(rule)).toBeNull());
});

const on = (day, time = null) => ({ kind: 'day', day, time });
const every = (weekdays, time = null) => ({ kind: 'routine', schedule: { weekdays }, time });

test.each([
  ['en', '28 Dec', on('2026-12-28')],
  ['en', 'Mar 3 2pm', on('2027-03-03', '14:00')],
  ['en', 'Jan 15 10:30', on('2027-01-15', '10:30')],
  ['en', 'wednesday', on('2027-01-13')],
  ['en', '3 days ago', on('2027-01-05')],
  ['en', 'every! day', every([])],
  ['en', 'every Mon, Wed and Sun at 7:30pm', every([1, 3, 7], '19:30')],
  [
    'en',
    'every day starting 1 Feb until 5 Mar',
    { schedule: { startDate: '2027-02-01', endDate: '2027-03-05' } },
  ],
  ['en', 'every other monday', { kind: 'otherRepeat' }],
  ['en', 'every last friday', { kind: 'otherRepeat' }],
  ['en', 'every 4 Jan', { kind: 'otherRepeat' }],
  ['en', 'some time after friday', { kind: 'unreadable' }],
  ['de', 'morgen um 9 Uhr', on('2027-01-09', '09:00')],
  ['de', 'jährlich', { kind: 'otherRepeat' }],
  ['es', 'cada martes y jueves', every([2, 4])],
  ['fr', 'tous les lundis à 18h30', every([1], '18:30')],
  ['ja', '毎週金曜日', every([5])],
  ['ko', '매주 월요일 오후 7시', every([1], '19:00')],
  ['ko', '1월 4일', on('2027-01-04')],
  ['nl', 'elke zaterdag', every([6])],
  ['pt', 'toda segunda', every([1])],
])('Todoist in %s: %s', (language, phrase, meaning) => {
  const read = createSpokenDateReader(LANGUAGES.get(language), {
    parsers: DATE_PARSERS,
    today: TODAY,
    dayOrder: 'dayFirst',
  });
  expect(read(phrase)).toMatchObject(meaning);
});
