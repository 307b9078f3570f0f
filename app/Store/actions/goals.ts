import { reordered } from '@Rules/ordering';
import type { Goal, Routine, Task } from '@Types/entities';

import { commitEach, creation, revision, type Undo, undoOf } from '../edits';
import { SHELF } from '../persistence/shelves';
import type { Planner } from '../planner';
import { findStoredTasks } from '../storedRecords';
import { restoreRecords } from './deleted';
import { deleteRoutine, reviseRoutine } from './routines';
import { timerEndsFor } from './timer';

export type GoalInput = Pick<Goal, 'name' | 'color'>;

export const draftGoal = (planner: Planner, input: GoalInput): Goal => {
  const createdAt = planner.nextInstant();
  const orders = planner.store.getState().goals.map((goal) => goal.order + 1);
  const order = Math.max(createdAt, ...orders);
  return { ...input, id: planner.device.newId(), order, archived: false, createdAt };
};

export const createGoal = async (planner: Planner, input: GoalInput): Promise<Goal> => {
  const goal = draftGoal(planner, input);
  await planner.repository.commit([creation('goal', goal)]);
  return goal;
};

/** Pass only what the user changed. */
export const editGoal = async (
  planner: Planner,
  { id }: Goal,
  changes: Partial<GoalInput>,
): Promise<void> => {
  await planner.repository.commit([revision('goal', id, changes)]);
};

export const reorderGoals = async (planner: Planner, sequence: readonly Goal[]): Promise<void> => {
  await planner.repository.commit(
    reordered(sequence).map(([goal, order]) => revision('goal', goal.id, { order })),
  );
};

const routinesOf = (planner: Planner, goal: Goal): Routine[] =>
  planner.store.getState().routines.filter(({ goalId }) => goalId === goal.id);

const storedTasksOf = (planner: Planner, goal: Goal): Promise<Task[]> =>
  findStoredTasks(
    planner,
    [SHELF.inbox, ...planner.repository.shelvesIn('month').reverse()],
    ({ goalId }) => goalId === goal.id,
  );

/** What deleting the goal would take with it. Reads all of history. */
export const countGoalContents = async (
  planner: Planner,
  goal: Goal,
): Promise<{ tasks: number; routines: number }> => {
  const stored = (await storedTasksOf(planner, goal)).filter(planner.routines.shown);
  const routines = routinesOf(planner, goal);
  const generated = goal.archived ? [] : routines.flatMap(planner.routines.generatedBeforeToday);
  return { tasks: stored.length + generated.length, routines: routines.length };
};

const restartRoutines = async (planner: Planner, goal: Goal): Promise<void> => {
  for (const routine of routinesOf(planner, goal)) await reviseRoutine(planner, routine.id, {});
};

/** Its routines keep their past, and generate nothing for the days on which it is archived. */
export const setGoalArchived = async (
  planner: Planner,
  goal: Goal,
  archived: boolean,
): Promise<Undo> => {
  await restartRoutines(planner, goal);
  await planner.repository.commit([revision('goal', goal.id, { archived })]);
  return () => setGoalArchived(planner, goal, !archived);
};

// In both deletions the goal goes last, so that a failure part-way leaves no task without it.

export const deleteGoalAndTasks = async (planner: Planner, goal: Goal): Promise<Undo> => {
  const deletedAt = planner.nextInstant();
  const routines = routinesOf(planner, goal);
  for (const routine of routines) await deleteRoutine(planner, routine, deletedAt);
  const tasks = await storedTasksOf(planner, goal);
  await commitEach(planner, tasks, ({ id }) => revision('task', id, { deletedAt }));
  const now = planner.device.clock.now();
  await planner.repository.commit([
    ...tasks.flatMap(({ id }) => timerEndsFor(planner, id, now)),
    revision('goal', goal.id, { deletedAt }),
  ]);
  return () =>
    restoreRecords(planner, [
      { entity: 'goal', id: goal.id },
      ...tasks.map(({ id }) => ({ entity: 'task', id })),
      ...routines.map(({ id }) => ({ entity: 'routine', id })),
    ]);
};

export const deleteGoalMovingTasks = async (
  planner: Planner,
  goal: Goal,
  { id: goalId }: Goal,
): Promise<Undo> => {
  // Under their new goal its routines would otherwise fill the days on which it was archived.
  if (goal.archived) await restartRoutines(planner, goal);
  const tasks = await storedTasksOf(planner, goal);
  const moved = await commitEach(planner, tasks, ({ id }) => revision('task', id, { goalId }));
  const deleted = await planner.repository.commit([
    ...routinesOf(planner, goal).map(({ id }) => revision('routine', id, { goalId })),
    revision('goal', goal.id, { deletedAt: planner.nextInstant() }),
  ]);
  return undoOf(planner, [...moved, ...deleted]);
};
