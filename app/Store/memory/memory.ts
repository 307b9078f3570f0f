import { inGoalOrder } from '@Rules/goals';
import { isUnfinished } from '@Rules/tasks';
import { entityOf, isDeleted } from '@Sync/record';
import type {
  DDay,
  Entities,
  EntityName,
  Goal,
  Routine,
  Task,
  TimerSession,
} from '@Types/entities';
import type { StampedRecord } from '@Types/records';
import type { StoredText } from '@Types/storage';
import type { Day } from '@Types/time';
import { monthOf } from '@Utils/days';
import { hasOwn, parseJson } from '@Utils/json';
import { compare } from '@Utils/lists';
import { memoizeByObject } from '@Utils/memoize';

import { KEY } from '../persistence/rows';
import { parseStoredDays, type StoredDays } from '../persistence/storedDays';
import { DEFAULT_SETTINGS, readSettings } from '../settings';
import type { PlannerState } from '../state';
import { createGroups, type Groups } from './groups';

export const INBOX = 'inbox';
export const EVERY = 'every';

/** The live entities that have been read so far, without their stamps. */
export interface Memory {
  /** By day, or under `INBOX`. */
  tasks: Groups<Task>;
  /** By month. */
  unfinished: Groups<Task>;
  /** By task. */
  sessions: Groups<TimerSession>;
  unendedSessions: Groups<TimerSession>;
  /** By routine, deleted ones too. Each gives a new map after a change. */
  routineFrom(): ReadonlyMap<string, Day>;
  storedDays(): ReadonlyMap<string, StoredDays | undefined>;
  holds(record: StampedRecord): boolean;
  isKnownDeleted(taskId: string): boolean;
  absorb(records: readonly StampedRecord[], others: readonly StoredText[]): void;
  lists(): Pick<PlannerState, 'goals' | 'routines' | 'dDays' | 'settings'>;
}

const live = <Name extends EntityName>(record: StampedRecord): Entities[Name] | undefined =>
  isDeleted(record) ? undefined : entityOf<Name>(record);

const sorted = <Item>(
  items: Groups<Item>,
  inOrder: (a: Item, b: Item) => number,
): (() => readonly Item[]) => {
  const sort = memoizeByObject((members: readonly Item[]) => [...members].sort(inOrder));
  return () => sort(items.members(EVERY));
};

const oldestFirst = (a: Routine | DDay, b: Routine | DDay): number =>
  a.createdAt - b.createdAt || compare(a.id, b.id);

export const createMemory = (): Memory => {
  const held = {
    goal: createGroups<Goal>(() => EVERY),
    routine: createGroups<Routine>(() => EVERY),
    dDay: createGroups<DDay>(() => EVERY),
    task: createGroups<Task>((task) => task.date ?? INBOX),
    timerSession: createGroups<TimerSession>((session) => session.taskId),
  };
  const unfinished = createGroups<Task>((task) => (task.date ? monthOf(task.date) : INBOX));
  const unendedSessions = createGroups<TimerSession>(() => EVERY);
  const deletedTasks = new Set<string>();
  let routineFrom = new Map<string, Day>();
  let storedDays = new Map<string, StoredDays | undefined>();
  let settings = DEFAULT_SETTINGS;

  const goals = sorted(held.goal, inGoalOrder);
  const routines = sorted(held.routine, oldestFirst);
  const dDays = sorted(held.dDay, oldestFirst);

  const absorbRecord = (record: StampedRecord): void => {
    const { entity, id } = record;
    if (entity === 'task') {
      const task = live<'task'>(record);
      held.task.put(id, task);
      if (task) deletedTasks.delete(id);
      else deletedTasks.add(id);
      unfinished.put(id, task && isUnfinished(task) ? task : undefined);
    } else if (entity === 'timerSession') {
      const session = live<'timerSession'>(record);
      held.timerSession.put(id, session);
      unendedSessions.put(id, session?.endedAt === null ? session : undefined);
    } else if (entity === 'routine') {
      held.routine.put(id, live<'routine'>(record));
      if (record.data.from) routineFrom = new Map(routineFrom).set(id, record.data.from as Day);
    } else if (entity === 'goal') {
      held.goal.put(id, live<'goal'>(record));
    } else if (entity === 'dDay') {
      held.dDay.put(id, live<'dDay'>(record));
    }
  };

  const absorbOther = ({ key, text }: StoredText): void => {
    const daysPrefix = KEY.storedDays('');
    if (key === KEY.settings) settings = readSettings(parseJson(text));
    if (key.startsWith(daysPrefix)) {
      storedDays = new Map(storedDays).set(key.slice(daysPrefix.length), parseStoredDays(text));
    }
  };

  return {
    tasks: held.task,
    sessions: held.timerSession,
    unfinished,
    unendedSessions,
    routineFrom: () => routineFrom,
    storedDays: () => storedDays,
    holds: ({ entity, id }) =>
      hasOwn(held, entity) && held[entity as EntityName].get(id) !== undefined,
    isKnownDeleted: (taskId) => deletedTasks.has(taskId),
    absorb: (records, others) => {
      records.forEach(absorbRecord);
      others.forEach(absorbOther);
    },
    lists: () => ({ goals: goals(), routines: routines(), dDays: dDays(), settings }),
  };
};
