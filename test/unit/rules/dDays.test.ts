import { dDayLabel, pinnedDDays } from '@Rules/dDays';

it('counts down to the day and up after it', () => {
  const labels = ['2027-01-08', '2027-01-09', '2027-01-20', '2027-04-30'].map((today) =>
    dDayLabel('2027-01-20', today),
  );
  expect(labels).toEqual(['D-12', 'D-11', 'D-Day', 'D+100']);
});

it("puts today's and coming pinned ones before past ones", () => {
  const dDays = ['2027-01-07', '2027-06-01', '2026-01-01', '2027-01-08', '2027-01-09'].map(
    (targetDate) => ({ targetDate, pinned: targetDate !== '2027-01-09', createdAt: 0 }),
  );
  expect(pinnedDDays(dDays, '2027-01-08').map(({ targetDate }) => targetDate)).toEqual([
    '2027-01-08',
    '2027-06-01',
    '2027-01-07',
    '2026-01-01',
  ]);
});
