import { foldedName } from '@Rules/importing/matching';
import type { Reading } from '@Rules/importing/reading';
import type { Planner } from '@Store/planner';
import { findStoredTasks } from '@Store/storedRecords';
import type { Day } from '@Types/time';
import { memoize, remembered } from '@Utils/memoize';
import { forEachPaced } from '@Utils/pacing';
import { plannerDayAt } from '@Utils/wallClock';

/**
 * Where an import on another day has put rows dated like "in 5 days": on the day of a task that has
 * the row's title and is due when those words said on the day it was made.
 */
export const findEarlierDays = async (
  planner: Planner,
  readings: readonly Reading[],
): Promise<[Reading, Day][]> => {
  const relative = readings.filter(({ dateAsOf }) => dateAsOf);
  if (relative.length === 0) return [];
  const titles = new Set<string>();
  await forEachPaced(relative, ({ title }) => titles.add(foldedName(title)));
  const namesakes = await findStoredTasks(
    planner,
    planner.repository.shelvesIn('month'),
    ({ routineId, title }) => !routineId && titles.has(foldedName(title)),
  );

  const { dayStartsAt } = planner.store.getState().settings;
  const datesByDayMade = memoize<string, Map<Day, Set<Day | null>>>(() => new Map());
  await forEachPaced(namesakes, ({ title, createdAt, date }) => {
    const madeOn = plannerDayAt(createdAt, dayStartsAt);
    remembered(datesByDayMade(foldedName(title)), madeOn, () => new Set<Day | null>()).add(date);
  });

  const found: [Reading, Day][] = [];
  await forEachPaced(relative, (reading) => {
    for (const [madeOn, dates] of datesByDayMade(foldedName(reading.title))) {
      const meant = reading.dateAsOf?.(madeOn);
      if (meant && dates.has(meant)) found.push([reading, meant]);
    }
  });
  return found;
};
