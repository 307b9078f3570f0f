import { withoutArchived } from '@Rules/goals';
import { type GoalTasks, ringsOf } from '@Rules/rings';
import { firstDayOfRoutine, lastGeneratedDay, mayBeRoutineTaskId } from '@Rules/routines';
import { inListOrder, newestFirst } from '@Rules/tasks';
import { keyOf } from '@Sync/record';
import type { Task } from '@Types/entities';
import type { Day, Month } from '@Types/time';
import { daysFromTo, daysOfMonth, monthOf, monthsFromTo } from '@Utils/days';

import type { Repository } from '../persistence/repository';
import { monthOfShelf, SHELF } from '../persistence/shelves';
import type { PlannerState } from '../state';
import { createDerived } from './derived';
import type { Loader } from './loader';
import { INBOX, type Memory } from './memory';
import type { RoutineViews } from './routineViews';

export interface ViewSources {
  memory: Memory;
  loader: Loader;
  repository: Repository;
  routines: RoutineViews;
  getState(): PlannerState;
}

/** `active` leaves archived goals out. `history` keeps their rings up to today. */
export type RingScope = 'active' | 'history';

/** Unless they say otherwise, these include routines' generated tasks and archived goals' tasks. */
export interface TaskViews {
  tasksOn(day: Day): readonly Task[] | undefined;
  /** By day, then in list order. */
  tasksIn(month: Month): readonly Task[] | undefined;
  /** The day's tasks by goal. A goal's entry stays the same object until its own tasks change. */
  ringsOn(day: Day, scope: RingScope): readonly GoalTasks[] | undefined;
  /** Newest first, without archived goals. */
  inbox(): readonly Task[] | undefined;
  /** Unfinished tasks dated before today, in no order, without archived goals. */
  pastDue(): readonly Task[] | undefined;
  /** Whether what has been read so far holds a past-due task. Reads nothing. */
  hasSeenPastDue(): boolean;
  /** Unfinished tasks dated from this day on, however far ahead, without archived goals. */
  unfinishedFrom(first: Day): readonly Task[] | undefined;
  /** Null when there is no such task, or it is deleted. */
  task(id: string): Task | null | undefined;
  /** Every month that may hold tasks, oldest first. Reads nothing. */
  monthsInUse(): readonly Month[];
  /** Reads all dated tasks, the latest month first; `tasksIn` answers for each as it arrives. */
  wholeHistory(): true | undefined;
}

export const createTaskViews = (sources: ViewSources): TaskViews => {
  const { memory, loader, repository, routines, getState } = sources;
  const deriveTasks = createDerived<readonly Task[]>();
  const deriveRings = createDerived<readonly GoalTasks[]>();
  const deriveRing = createDerived<GoalTasks>();
  const deriveMonths = createDerived<readonly Month[]>();
  const deriveGenerated = createDerived<Task | null>();

  const shown = (stored: readonly Task[]): Task[] =>
    stored.map(routines.shown).filter((task) => task !== null);

  const routineInputs = (): unknown[] => [routines.generating(), memory.storedDays()];

  const tasksOn: TaskViews['tasksOn'] = (day) => {
    if (!loader.hasShelf(SHELF.month(monthOf(day)))) return undefined;
    const stored = memory.tasks.members(day);
    return deriveTasks(day, [stored, ...routineInputs()], () =>
      [...shown(stored), ...routines.generatedOn(day)].sort(inListOrder),
    );
  };

  /** Worked out month by month, so that a tick does not go through every unfinished task. */
  const storedUnfinished = (side: 'before' | 'from', edge: Day): (readonly Task[])[] =>
    repository.shelvesIn('open').map((shelf) => {
      const stored = memory.unfinished.members(monthOfShelf(shelf));
      return deriveTasks(`${side} ${shelf}`, [stored, edge, routines.generating()], () =>
        withoutArchived(shown(stored), getState().goals).filter(
          ({ date }) => date && (side === 'before' ? date < edge : date >= edge),
        ),
      );
    });

  const joined = (key: string, parts: () => (readonly Task[])[]): readonly Task[] =>
    deriveTasks(key, [getState().revision], () => {
      const lists = parts();
      return deriveTasks(`${key} parts`, lists, () => ([] as Task[]).concat(...lists));
    });

  const generatedFrom = (first: Day): Task[] =>
    daysFromTo(first, lastGeneratedDay(getState().today)).flatMap(routines.generatedOn);

  const generatedPast = (): (readonly Task[])[] =>
    [...routines.generating().values()].map(routines.generatedBeforeToday);

  // An id can't be turned back into its routine and day, so the likeliest days are tried first.
  const findGenerated = (id: string): Task | null => {
    const coming = generatedFrom(getState().today).find((task) => task.id === id);
    if (coming) return coming;
    const past = generatedPast();
    for (let back = 1; past.some((tasks) => back <= tasks.length); back++) {
      const found = past.map((tasks) => tasks[tasks.length - back]).find((task) => task?.id === id);
      if (found) return found;
    }
    return null;
  };

  return {
    tasksOn,
    tasksIn: (month) => {
      if (!loader.hasShelf(SHELF.month(month))) return undefined;
      return joined(month, () => daysOfMonth(month).map((day) => tasksOn(day) ?? []));
    },
    ringsOn: (day, scope) => {
      const tasks = tasksOn(day);
      if (!tasks) return undefined;
      const { goals, today } = getState();
      const keepsArchived = scope === 'history' && day <= today;
      return deriveRings(`${scope} ${day}`, [tasks, goals, keepsArchived], () =>
        ringsOf(tasks, goals)
          .filter(({ goal }) => keepsArchived || !goal.archived)
          .map((ring) => deriveRing(day + ring.goal.id, [ring.goal, ...ring.tasks], () => ring)),
      );
    },
    inbox: () => {
      if (!loader.hasShelf(SHELF.inbox)) return undefined;
      const stored = memory.tasks.members(INBOX);
      const { goals } = getState();
      return deriveTasks(INBOX, [stored, goals], () =>
        withoutArchived(stored, goals).sort(newestFirst),
      );
    },
    pastDue: () => {
      if (!loader.hasFamily('open')) return undefined;
      const { today } = getState();
      return joined('past due', () => [...storedUnfinished('before', today), ...generatedPast()]);
    },
    hasSeenPastDue: () =>
      storedUnfinished('before', getState().today).some((tasks) => tasks.length > 0),
    unfinishedFrom: (first) => {
      const shelves = repository
        .shelvesIn('open')
        .filter((shelf) => monthOfShelf(shelf) >= monthOf(first));
      if (!shelves.map(loader.hasShelf).every(Boolean)) return undefined;
      return joined(`from ${first}`, () => [
        ...storedUnfinished('from', first),
        generatedFrom(first),
      ]);
    },
    task: (id) => {
      const stored = memory.tasks.get(id);
      if (stored) return routines.shown(stored);
      if (!loader.hasKey(keyOf({ entity: 'task', id }))) return undefined;
      if (!mayBeRoutineTaskId(id) || memory.isKnownDeleted(id)) return null;
      return deriveGenerated(id, routineInputs(), () => findGenerated(id));
    },
    monthsInUse: () =>
      deriveMonths('', [getState().revision], () => {
        const last = monthOf(lastGeneratedDay(getState().today));
        const generated = [...routines.generating().values()].flatMap((routine) =>
          monthsFromTo(monthOf(firstDayOfRoutine(routine)), last),
        );
        const stored = repository.shelvesIn('month').map(monthOfShelf);
        return [...new Set([...stored, ...generated])].sort();
      }),
    wholeHistory: () => loader.hasFamily('month') || undefined,
  };
};
