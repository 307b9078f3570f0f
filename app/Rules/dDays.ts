import type { DDay } from '@Types/entities';
import type { Day } from '@Types/time';
import { daysBetween } from '@Utils/days';
import { compare } from '@Utils/lists';

export const dDayLabel = (targetDate: Day, today: Day): string => {
  const daysLeft = daysBetween(today, targetDate);
  if (daysLeft === 0) return 'D-Day';
  return daysLeft > 0 ? `D-${daysLeft}` : `D+${-daysLeft}`;
};

/** Today's and the coming ones, soonest first; then the past ones, latest first. */
export const nearestFirst = (dDays: readonly DDay[], today: Day): DDay[] => {
  const byDate = [...dDays].sort(
    (a, b) => compare(a.targetDate, b.targetDate) || a.createdAt - b.createdAt,
  );
  return [
    ...byDate.filter(({ targetDate }) => targetDate >= today),
    ...byDate.filter(({ targetDate }) => targetDate < today).reverse(),
  ];
};

export const pinnedDDays = (dDays: readonly DDay[], today: Day): DDay[] =>
  nearestFirst(dDays, today).filter(({ pinned }) => pinned);
