import fc from 'fast-check';

import { addDays, daysAroundMonth, daysBetween, isDay, weekdayOf } from '@Utils/days';
import { calendarDayAt, instantOf, wallTimeAt, wallTimeOn } from '@Utils/wallClock';

import { seeded } from '../../support/seeded';

// Santiago and Havana change their clocks at midnight.
const ZONES = ['UTC', 'Pacific/Auckland', 'Asia/Kolkata', 'America/Santiago', 'America/Havana'];

describe.each(ZONES)('in %s', (zone) => {
  beforeEach(() => setTimeZone(zone));

  it('adds, counts and names days as the calendar does', () => {
    fc.assert(
      fc.property(fc.integer({ min: -4000, max: 4000 }), (count) => {
        const expected = new Date(Date.UTC(2027, 0, 8 + count));
        const day = addDays('2027-01-08', count);
        expect(day).toBe(expected.toISOString().slice(0, 10));
        expect(daysBetween('2027-01-08', day)).toBe(count);
        expect(weekdayOf(day) % 7).toBe(expected.getUTCDay());
      }),
      seeded(100),
    );
  });

  it('begins each day of the year just after the one before ends', () => {
    for (let day = '2027-01-01'; day < '2028'; day = addDays(day, 1)) {
      const start = instantOf(`${day}T00:00`);
      expect([calendarDayAt(start - 1), calendarDayAt(start)]).toEqual([addDays(day, -1), day]);
      expect(wallTimeAt(instantOf(`${day}T07:00`))).toBe(`${day}T07:00`);
    }
  });
});

it('lays August out from 26 July when weeks start on Monday', () => {
  expect(daysAroundMonth('2027-08', 'mon')[0]).toBe('2027-07-26');
  expect(daysAroundMonth('2027-08', 'mon')).toHaveLength(42);
  expect(daysAroundMonth('2027-08', 'sun')[0]).toBe('2027-08-01');
});

it('knows which days exist', () => {
  const candidates = ['2028-02-29', '2027-02-29', '2027-13-01', '2027-1-8', '', 20270108];
  expect(candidates.filter(isDay)).toEqual(['2028-02-29']);
});

it('puts a time before the start of the day on the next date', () => {
  expect(wallTimeOn('2027-01-31', '02:59', 3)).toBe('2027-02-01T02:59');
  expect(wallTimeOn('2027-01-31', '03:00', 3)).toBe('2027-01-31T03:00');
});
