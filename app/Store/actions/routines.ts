import type { Routine, Task } from '@Types/entities';
import type { Instant } from '@Types/time';
import { monthOf } from '@Utils/days';
import { changedFields } from '@Utils/json';
import { wallTimeOn } from '@Utils/wallClock';

import { type Changes, commitEach, creation, revision, taskRevision, type Undo } from '../edits';
import type { Edit } from '../persistence/applyEdit';
import { monthOfShelf } from '../persistence/shelves';
import type { Planner } from '../planner';
import { findStoredTasks } from '../storedRecords';

export type RoutineInput = Omit<Routine, 'id' | 'from' | 'createdAt'>;

export const draftRoutine = (planner: Planner, input: RoutineInput): Routine => ({
  ...input,
  id: planner.device.newId(),
  from: planner.store.getState().today,
  createdAt: planner.nextInstant(),
});

export const createRoutine = async (planner: Planner, input: RoutineInput): Promise<Routine> => {
  const routine = draftRoutine(planner, input);
  await planner.repository.commit([creation('routine', routine)]);
  return routine;
};

const unfinishedTasksOf = (planner: Planner, routineId: string): Promise<Task[]> => {
  const { today } = planner.store.getState();
  const from = planner.routines.fromOf(routineId) ?? today;
  const firstMonth = monthOf(from < today ? from : today);
  return findStoredTasks(
    planner,
    planner.repository.shelvesIn('open').filter((shelf) => monthOfShelf(shelf) >= firstMonth),
    (task) => task.routineId === routineId,
  );
};

/** Stores the routine's past as it now shows, since `from` is about to move beyond it. */
const keepPast = async (planner: Planner, routineId: string, stored: Task[]): Promise<void> => {
  const { today } = planner.store.getState();
  const routine = planner.routines.generating().get(routineId);
  const generated = routine ? planner.routines.generatedBeforeToday(routine) : [];
  await commitEach(planner, generated, (task) => creation('task', task));

  const overruled = stored.filter(
    (task) =>
      (task.routineDate ?? today) < today && !task.lapsed && planner.routines.shown(task) !== task,
  );
  await commitEach(planner, overruled, (task) => {
    const shown = planner.routines.shown(task);
    return shown ? taskRevision(shown, {}) : revision('task', task.id, { lapsed: true }, 'weak');
  });
};

const passedOn = (planner: Planner, task: Task, changes: Changes<'routine'>): Edit => {
  const { dayStartsAt } = planner.store.getState().settings;
  const decide = (stored: Task): Changes<'task'> => {
    if (stored.done || !stored.date) return {};
    const { title = stored.title, goalId = stored.goalId, reminderTime } = changes;
    const reminderAt =
      reminderTime === undefined
        ? stored.reminderAt
        : reminderTime && wallTimeOn(stored.date, reminderTime, dayStartsAt);
    return changedFields(stored, { title, goalId, reminderAt });
  };
  return revision('task', task.id, decide, 'weak');
};

/** Gives the routine a new form from today on. The days before stay as they were. */
export const reviseRoutine = async (
  planner: Planner,
  routineId: string,
  changes: Changes<'routine'>,
): Promise<void> => {
  const { today } = planner.store.getState();
  const stored = await unfinishedTasksOf(planner, routineId);
  await keepPast(planner, routineId, stored);
  const coming = stored.filter(
    ({ date, editedAt }) => date && date >= today && editedAt !== undefined,
  );
  await planner.repository.commit([
    revision('routine', routineId, { ...changes, from: today }),
    ...coming.map((task) => passedOn(planner, task, changes)),
  ]);
};

/** Pass only what the user changed. */
export const editRoutine = async (
  planner: Planner,
  { id }: Routine,
  changes: Partial<RoutineInput>,
): Promise<void> => {
  if (Object.keys(changes).length > 0) await reviseRoutine(planner, id, changes);
};

export const deleteRoutine = async (
  planner: Planner,
  { id }: Routine,
  deletedAt: Instant = planner.nextInstant(),
): Promise<Undo> => {
  await reviseRoutine(planner, id, { deletedAt });
  return () => reviseRoutine(planner, id, { deletedAt: null });
};
