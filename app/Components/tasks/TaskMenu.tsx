import { type FC, useState } from 'react';

import { COMMON, SCREEN_NAMES } from '@Constants/strings/common';
import { GOALS } from '@Constants/strings/goals';
import { TASK_MENU, TASKS } from '@Constants/strings/tasks';
import { usePlanner } from '@Contexts/PlannerProvider';
import { useActiveGoals } from '@Hooks/useGoals';
import { useToday } from '@Hooks/useToday';
import { attemptWithUndo } from '@Services/feedback';
import { deleteTask, duplicateTask, editTask, moveTask } from '@Store/actions/tasks';
import type { Undo } from '@Store/edits';
import type { Goal, Task } from '@Types/entities';
import type { Day } from '@Types/time';
import { shortDayName } from '@Utils/dayNames';
import { addDays } from '@Utils/days';

import GoalItems from '../overlays/GoalItems';
import MenuItem from '../overlays/MenuItem';
import Sheet from '../overlays/Sheet';
import DayChoices from '../pickers/DayChoices';
import { cardTasksOf, moveOnCard } from './arranging/cardOrder';

/** `onCard` is `all` with Move up and Move down, for a row that stands among its goal's tasks. */
export type TaskMenuStep = 'all' | 'onCard' | 'date' | 'goal';

interface TaskMenuProps {
  task: Task;
  firstStep: TaskMenuStep;
  onClose(): void;
}

const TaskMenu: FC<TaskMenuProps> = ({ task, firstStep, onClose }) => {
  const planner = usePlanner();
  const today = useToday();
  const tomorrow = addDays(today, 1);
  const otherGoals = useActiveGoals().filter(({ id }) => id !== task.goalId);
  const [step, setStep] = useState(firstStep);
  const cardTasks = step === 'onCard' ? cardTasksOf(planner, task) : [];
  const position = cardTasks.findIndex(({ id }) => id === task.id);

  const act = (message: string, write: () => Promise<Undo>): void => {
    onClose();
    void attemptWithUndo(message, write);
  };
  const moveTo = (day: Day | null): void =>
    act(TASKS.movedTo(day ? shortDayName(day, today) : SCREEN_NAMES.inbox), () =>
      moveTask(planner, task, day),
    );
  const moveUnder = (goal: Goal): void =>
    act(TASKS.movedTo(goal.name), () => editTask(planner, task, { goalId: goal.id }));
  const moveBy = (places: number): void => {
    onClose();
    void moveOnCard(planner, task, position + places);
  };

  return (
    <Sheet title={task.title} onClose={onClose}>
      {step === 'date' && <DayChoices day={task.date} onChoose={moveTo} />}
      {step === 'goal' && <GoalItems goals={otherGoals} onChoose={moveUnder} />}
      {(step === 'all' || step === 'onCard') && (
        <>
          {position > 0 && (
            <MenuItem icon="arrow-up" title={GOALS.moveUp} onPress={() => moveBy(-1)} />
          )}
          {position >= 0 && position < cardTasks.length - 1 && (
            <MenuItem icon="arrow-down" title={GOALS.moveDown} onPress={() => moveBy(1)} />
          )}
          {task.date !== today && (
            <MenuItem icon="today-outline" title={TASK_MENU.today} onPress={() => moveTo(today)} />
          )}
          {task.date !== tomorrow && (
            <MenuItem
              icon="arrow-forward"
              title={TASK_MENU.tomorrow}
              onPress={() => moveTo(tomorrow)}
            />
          )}
          <MenuItem
            icon="calendar-outline"
            title={task.date ? TASK_MENU.anotherDate : TASK_MENU.setDate}
            onPress={() => setStep('date')}
          />
          {task.date && (
            <MenuItem
              icon="file-tray-outline"
              title={TASK_MENU.inbox}
              onPress={() => moveTo(null)}
            />
          )}
          {otherGoals.length > 0 && (
            <MenuItem
              icon="flag-outline"
              title={TASK_MENU.anotherGoal}
              onPress={() => setStep('goal')}
            />
          )}
          <MenuItem
            icon="copy-outline"
            title={TASK_MENU.duplicate}
            onPress={() => act(TASKS.duplicated, () => duplicateTask(planner, task))}
          />
          <MenuItem
            isDanger
            icon="trash-outline"
            title={COMMON.delete}
            onPress={() => act(TASKS.deleted, () => deleteTask(planner, task))}
          />
        </>
      )}
    </Sheet>
  );
};

export default TaskMenu;
