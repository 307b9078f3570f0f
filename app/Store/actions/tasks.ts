import type { CarryOver } from '@Rules/carryOver';
import { reordered } from '@Rules/ordering';
import { isUnfinished, placedOn } from '@Rules/tasks';
import { recordOf } from '@Sync/record';
import { stampAfter, stamped } from '@Sync/stamping';
import type { Task } from '@Types/entities';
import type { Day, Instant } from '@Types/time';
import { sameJson } from '@Utils/json';

import {
  arrival,
  type Changes,
  commitEach,
  creation,
  taskRevision,
  type Undo,
  undoOf,
  withdrawal,
} from '../edits';
import type { Outcome } from '../persistence/applyEdit';
import type { Planner } from '../planner';
import { timerEndsFor } from './timer';

export type TaskInput = Pick<Task, 'title' | 'goalId' | 'date' | 'reminderAt' | 'memo'>;

type NewTask = Pick<Task, 'title' | 'goalId' | 'date'> & Partial<TaskInput>;

export const draftTask = (planner: Planner, input: NewTask): Task => {
  const createdAt = planner.nextInstant();
  return {
    id: planner.device.newId(),
    goalId: input.goalId,
    title: input.title,
    date: input.date,
    reminderAt: (input.date && input.reminderAt) ?? null,
    done: false,
    doneAt: null,
    memo: input.memo ?? '',
    routineId: null,
    routineDate: null,
    order: createdAt,
    createdAt,
  };
};

export const createTask = async (planner: Planner, input: NewTask): Promise<Task> => {
  const task = draftTask(planner, input);
  await planner.repository.commit([creation('task', task)]);
  return task;
};

/** Pass only what the user changed, so that edits made elsewhere to other fields survive. */
export const editTask = async (
  planner: Planner,
  task: Task,
  changes: Partial<TaskInput>,
): Promise<Undo> => {
  const edits = Object.keys(changes).length > 0 ? [taskRevision(task, changes)] : [];
  return undoOf(planner, await planner.repository.commit(edits));
};

// A tick stamps the date as it stands, so that a carry-over elsewhere can't take it off its day.
const tickOf = ({ date, reminderAt }: Task, at: Instant): Changes<'task'> => ({
  done: true,
  doneAt: at,
  date,
  reminderAt,
});

/** A timer that ended along with the change stays ended. */
const undoOfTask = (planner: Planner, outcomes: readonly Outcome[]): Undo =>
  undoOf(
    planner,
    outcomes.filter(({ before }) => before.entity === 'task'),
  );

export const setTaskDone = async (planner: Planner, task: Task, done: boolean): Promise<Undo> => {
  const now = planner.device.clock.now();
  const decide = (stored: Task): Changes<'task'> => {
    if (stored.done === done) return {};
    return done ? tickOf(stored, now) : { done, doneAt: null };
  };
  const outcomes = await planner.repository.commit([
    taskRevision(task, decide),
    ...(done ? timerEndsFor(planner, task.id, now) : []),
  ]);
  return undoOfTask(planner, outcomes);
};

/**
 * Ticks a task as the widget showed it, as of the tap, and merges that in. Anything done to the
 * task after the tap wins, and applying the same tap again changes nothing.
 */
export const tickShownCopy = async (
  planner: Planner,
  shown: Task,
  tappedAt: Instant,
): Promise<void> => {
  const pen = { now: tappedAt, deviceId: 'widget' };
  const [now] = stampAfter(shown.editedAt ?? 0, pen);
  const ticked = stamped(recordOf('task', shown), tickOf(shown, tappedAt), { ...pen, now });
  const startedAt = planner.views.runningSession()?.startedAt ?? Infinity;
  await planner.repository.commit([
    arrival(ticked),
    ...(startedAt <= tappedAt ? timerEndsFor(planner, shown.id, tappedAt) : []),
  ]);
};

/** Null is the Inbox. */
export const moveTask = async (planner: Planner, task: Task, date: Day | null): Promise<Undo> =>
  undoOf(
    planner,
    await planner.repository.commit([taskRevision(task, (stored) => placedOn(date, stored))]),
  );

const stillWaits = (stored: Task, shown: Task): boolean =>
  isUnfinished(stored) && stored.date === shown.date;

export const carryOver = async (planner: Planner, { tasks, to }: CarryOver): Promise<Undo> => {
  const outcomes = await commitEach(planner, tasks, (task) =>
    taskRevision(task, (stored) => (stillWaits(stored, task) ? placedOn(to, stored) : {}), 'weak'),
  );
  return undoOf(planner, outcomes, 'weak');
};

export const leaveAsMissed = async (planner: Planner, tasks: readonly Task[]): Promise<Undo> => {
  const outcomes = await commitEach(planner, tasks, (task) =>
    taskRevision(task, (stored) => (stillWaits(stored, task) ? { missedOn: stored.date } : {})),
  );
  return undoOf(planner, outcomes);
};

/** `sequence` is one goal's tasks on one day, in their new order. */
export const reorderTasks = async (planner: Planner, sequence: readonly Task[]): Promise<void> => {
  await planner.repository.commit(
    reordered(sequence).map(([task, order]) => taskRevision(task, { order })),
  );
};

/** Nothing withdrawn can be restored, so Undo spares a copy that has been edited or timed. */
export const duplicateTask = async (planner: Planner, task: Task): Promise<Undo> => {
  const { id, data } = recordOf('task', await createTask(planner, task));
  return async () => {
    const sessions = await planner.read((views) => views.sessionsOf(id));
    if (sessions.length > 0) return false;
    const withdrawn = await planner.repository.commit([
      { ...withdrawal('task', id), onlyIf: (stored) => sameJson(stored?.data, data) },
    ]);
    return withdrawn.length > 0;
  };
};

export const deleteTask = async (planner: Planner, task: Task): Promise<Undo> => {
  const outcomes = await planner.repository.commit([
    taskRevision(task, { deletedAt: planner.nextInstant() }),
    ...timerEndsFor(planner, task.id, planner.device.clock.now()),
  ]);
  return undoOfTask(planner, outcomes);
};
