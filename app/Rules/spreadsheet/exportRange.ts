import type { Day } from '@Types/time';
import { addMonths, firstDayOf, lastDayOf, monthOf } from '@Utils/days';

/** Both ends are included. An end that is left out is open. */
export interface ExportRange {
  first?: Day;
  last?: Day;
}

export type RangePreset = 'thisMonth' | 'lastMonth' | 'everything';

export const presetRange = (preset: RangePreset, today: Day): ExportRange => {
  if (preset === 'everything') return {};
  const month = addMonths(monthOf(today), preset === 'lastMonth' ? -1 : 0);
  return { first: firstDayOf(month), last: lastDayOf(month) };
};
