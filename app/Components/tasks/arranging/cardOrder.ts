import { goalOf } from '@Rules/goals';
import { withItemMoved } from '@Rules/ordering';
import { attempt } from '@Services/feedback';
import { reorderTasks } from '@Store/actions/tasks';
import type { Planner } from '@Store/planner';
import type { Task } from '@Types/entities';

/** The tasks on this one's card, itself included. */
export const cardTasksOf = ({ views, store }: Planner, task: Task): readonly Task[] => {
  const itsGoal = goalOf(store.getState().goals, task.goalId);
  const rings = task.date && views.ringsOn(task.date, 'history');
  return rings?.find(({ goal }) => goal === itsGoal)?.tasks ?? [];
};

/** Goes by the card as it is now, which a sync may have changed during the drag. */
export const moveOnCard = async (planner: Planner, task: Task, to: number): Promise<void> => {
  const tasks = cardTasksOf(planner, task);
  const from = tasks.findIndex(({ id }) => id === task.id);
  if (from < 0 || from === to) return;
  await attempt(() => reorderTasks(planner, withItemMoved(tasks, from, to)));
};
