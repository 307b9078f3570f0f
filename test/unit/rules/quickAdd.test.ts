import { DATE_PARSERS } from '@Rules/dateParsers';
import { readDatedLine } from '@Rules/quickAdd';
import { instantOf } from '@Utils/wallClock';

/** At 09:00 on Friday 8 January, in that day's list. */
const read = (text, { now = '2027-01-08T09:00', day = '2027-01-08', dayStartsAt = 0 } = {}) => {
  const line = readDatedLine(text, DATE_PARSERS.en(), { day, now: instantOf(now), dayStartsAt });
  return line && [line.title, line.date, line.reminderAt];
};

it.each([
  ['essay friday 7pm', 'essay', '2027-01-08', '19:00'],
  ['essay Monday', 'essay', '2027-01-11', null],
  ['essay  due  tue ', 'essay', '2027-01-12', null],
  ['essay, tomorrow at 7:30 a.m.', 'essay', '2027-01-09', '07:30'],
  ['essay 7.15pm on thursday', 'essay', '2027-01-14', '19:15'],
  ['essay next friday', 'essay', '2027-01-15', null],
  ['essay in 2 weeks', 'essay', '2027-01-22', null],
  ['essay on 20 Jan', 'essay', '2027-01-20', null],
  ['essay 8 jan', 'essay', '2027-01-08', null],
  ['essay jan 3rd', 'essay', '2028-01-03', null],
  ['essay by March 3, 2029 noon', 'essay', '2029-03-03', '12:00'],
  ['essay 2027-02-01', 'essay', '2027-02-01', null],
  ['essay tonight 9:30', 'essay', '2027-01-08', '21:30'],
  ['Dentist 14:30', 'Dentist', '2027-01-08', '14:30'],
  ['Hike on sat', 'Hike', '2027-01-09', null],
  ['Hike sun 10am', 'Hike', '2027-01-10', '10:00'],
  ['Read chapter 5 tmr', 'Read chapter 5', '2027-01-09', null],
  ['Call May 5pm', 'Call May', '2027-01-08', '17:00'],
  ['Practice SAT 7pm', 'Practice SAT', '2027-01-08', '19:00'],
  ['Sit in the sun 3pm', 'Sit in the sun', '2027-01-08', '15:00'],
  ['Read John 3:16 tomorrow', 'Read John 3:16', '2027-01-09', null],
  ['수학 📚 tomorrow', '수학 📚', '2027-01-09', null],
])('reads "%s"', (text, title, date, time) => {
  expect(read(text)).toEqual([title, date, time && `${date}T${time}`]);
});

it.each([
  'Read chapter 5',
  'Call May',
  'SAT practice',
  'Practice SAT',
  'Work on SAT',
  'Sit in the sun',
  'Run 30 min',
  'Run 5k in 25:00',
  'Run 5k in 22:30',
  'Do it now',
  'Read John 3:16',
  'Pages 10-12',
  'Eat 1/2',
  'Look at 5',
  'Protest march',
  'Pack for tomorrow',
  'Shop on Black Friday',
  'Gym every friday 7pm',
  'Shift 2pm to 4pm',
  'Friday prayers',
  'tomorrow',
  'friday 7pm',
  'essay 30 Feb',
  'essay May 45',
  'essay 13pm',
  'essay at 7:75',
  '',
])('leaves "%s" as typed', (text) => expect(read(text)).toBeNull());

it('never sets a reminder in the past', () => {
  expect(read('Run 7am')).toEqual(['Run', '2027-01-09', '2027-01-09T07:00']);
  expect(read('Run friday 9am')).toEqual(['Run', '2027-01-15', '2027-01-15T09:00']);
  expect(read('Run today 7am')).toBeNull();
  expect(read('Run 7pm', { day: '2027-01-07' })).toBeNull();
});

it('puts a time on the day on show, and counts a named day from today', () => {
  const day = '2027-01-20';
  expect(read('Run 7am', { day })).toEqual(['Run', day, `${day}T07:00`]);
  expect(read('Run tomorrow', { day })).toEqual(['Run', '2027-01-09', null]);
});

it('follows the hour at which the day starts', () => {
  const late = { now: '2027-01-09T01:00', dayStartsAt: 4 };
  expect(read('Sleep 2am', late)).toEqual(['Sleep', '2027-01-08', '2027-01-09T02:00']);
  expect(read('Run tomorrow 7am', late)).toEqual(['Run', '2027-01-09', '2027-01-09T07:00']);
});

it.each(['Pacific/Auckland', 'America/Los_Angeles'])('reads the same in %s', (zone) => {
  setTimeZone(zone);
  expect(read('essay mon 11:30pm')).toEqual(['essay', '2027-01-11', '2027-01-11T23:30']);
});
