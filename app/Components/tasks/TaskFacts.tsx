import type { FC } from 'react';

import { TASKS } from '@Constants/strings/tasks';
import { useToday } from '@Hooks/useToday';
import { isResting } from '@Rules/tasks';
import type { Task } from '@Types/entities';
import { shortDayName } from '@Utils/dayNames';
import { timePart } from '@Utils/wallClock';

import Fact from '../basics/Fact';
import ReminderFact from './ReminderFact';

interface TaskFactsProps {
  task: Task;
}

const TaskFacts: FC<TaskFactsProps> = ({ task }) => {
  const today = useToday();
  const { date, reminderAt, routineDate } = task;
  const origin =
    routineDate && routineDate !== date
      ? TASKS.carriedFrom(shortDayName(routineDate, today))
      : undefined;
  return (
    <>
      {!task.done && isResting(task) && <Fact icon="bed-outline" text={TASKS.missed} />}
      {routineDate && (
        <Fact icon="repeat" text={origin} label={`${TASKS.routine} ${origin ?? ''}`.trim()} />
      )}
      {reminderAt && <ReminderFact time={timePart(reminderAt)} />}
    </>
  );
};

export default TaskFacts;
