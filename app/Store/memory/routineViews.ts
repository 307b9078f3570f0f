import { withoutArchived } from '@Rules/goals';
import {
  fallsOn,
  firstDayOfRoutine,
  generateTask,
  lastGeneratedDay,
  shownRoutineTask,
} from '@Rules/routines';
import type { Routine, Task } from '@Types/entities';
import type { Day } from '@Types/time';
import { daysOfMonth, monthOf, monthsFromTo } from '@Utils/days';
import { remembered } from '@Utils/memoize';

import { hasDay, hasEveryDay } from '../persistence/storedDays';
import type { PlannerState } from '../state';
import { createDerived } from './derived';
import type { Memory } from './memory';

/** Joins what routines generate with what is stored. */
export interface RoutineViews {
  /** The routines that generate tasks, by id. A new map whenever anything they depend on changes. */
  generating(): ReadonlyMap<string, Routine>;
  /** Answers for a deleted routine too. */
  fromOf(routineId: string): Day | undefined;
  /** A stored task as it shows, or null when its routine hides it. */
  shown(stored: Task): Task | null;
  /** Generated tasks whose place no stored task or deletion marker has taken. */
  generatedOn(day: Day): Task[];
  generatedBeforeToday(routine: Routine): readonly Task[];
}

export const createRoutineViews = (memory: Memory, getState: () => PlannerState): RoutineViews => {
  const deriveGenerating = createDerived<ReadonlyMap<string, Routine>>();
  const deriveMade = createDerived<Map<Day, Task>>();
  const derivePast = createDerived<readonly Task[]>();

  const generating: RoutineViews['generating'] = () => {
    const { routines, goals, today, settings } = getState();
    return deriveGenerating(
      '',
      [routines, goals, today, settings.dayStartsAt, memory.routineFrom()],
      () => new Map(withoutArchived(routines, goals).map((routine) => [routine.id, routine])),
    );
  };

  const makerFor = (routine: Routine): ((day: Day) => Task) => {
    const { dayStartsAt } = getState().settings;
    const made = deriveMade(routine.id, [routine, dayStartsAt], () => new Map());
    const make = (day: Day): Task => generateTask(routine, day, dayStartsAt);
    return (day) => remembered(made, day, make);
  };

  const isUntaken = (routine: Routine, day: Day): boolean =>
    !hasDay(memory.storedDays().get(routine.id), day) && fallsOn(routine, day);

  // A routine that is kept up has a stored task on every day, so its years are skipped by the month.
  const untakenBefore = (routine: Routine, today: Day): Day[] =>
    monthsFromTo(monthOf(firstDayOfRoutine(routine)), monthOf(today))
      .filter((month) => !hasEveryDay(memory.storedDays().get(routine.id), month))
      .flatMap((month) => daysOfMonth(month))
      .filter((day) => day < today && isUntaken(routine, day));

  return {
    generating,
    fromOf: (routineId) => memory.routineFrom().get(routineId),
    shown: (stored) => {
      const { routineId } = stored;
      if (!routineId) return stored;
      return shownRoutineTask(stored, memory.routineFrom().get(routineId), (day) => {
        const routine = generating().get(routineId);
        return routine && fallsOn(routine, day) ? makerFor(routine)(day) : null;
      });
    },
    generatedOn: (day) =>
      day > lastGeneratedDay(getState().today)
        ? []
        : [...generating().values()]
            .filter((routine) => isUntaken(routine, day))
            .map((routine) => makerFor(routine)(day)),
    generatedBeforeToday: (routine) =>
      derivePast(routine.id, [generating(), memory.storedDays().get(routine.id)], () =>
        untakenBefore(routine, getState().today).map(makerFor(routine)),
      ),
  };
};
