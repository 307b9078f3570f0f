import type { FC, ReactNode } from 'react';

import Button from '@Components/basics/Button';
import EmptyState from '@Components/basics/EmptyState';
import Section from '@Components/basics/Section';
import StackScreen from '@Components/layout/StackScreen';
import { SCREEN_NAMES } from '@Constants/strings/common';
import { ROUTINES } from '@Constants/strings/routines';
import { usePlannerState } from '@Hooks/usePlannerState';
import { useToday } from '@Hooks/useToday';
import { useView } from '@Hooks/useView';
import { goalOf, inGoalOrder } from '@Rules/goals';
import { nextDayOf } from '@Rules/routines';
import type { ScreenProps } from '@Types/navigation';
import { addDays } from '@Utils/days';

import RoutineRow, { type RoutineRowProps } from './Components/RoutineRow';

const renderRow = (row: RoutineRowProps): ReactNode => <RoutineRow key={row.routine.id} {...row} />;

const Routines: FC<ScreenProps<'Routines'>> = ({ navigation }) => {
  const today = useToday();
  const goals = usePlannerState((state) => state.goals);
  const todaysTasks = useView((views) => views.tasksOn(today));
  const tomorrow = addDays(today, 1);
  const isOverForToday = (routineId: string): boolean =>
    todaysTasks?.every((task) => task.routineId !== routineId || task.done) ?? false;
  const rows = usePlannerState((state) => state.routines)
    .map((routine) => ({ routine, goal: goalOf(goals, routine.goalId) }))
    .sort((a, b) => inGoalOrder(a.goal, b.goal))
    .map(({ routine, goal }) => ({
      routine,
      nextDay: goal.archived
        ? undefined
        : nextDayOf(routine, isOverForToday(routine.id) ? tomorrow : today),
    }));
  const idle = rows.filter(({ nextDay }) => !nextDay);
  const add = { label: ROUTINES.newRoutine, onPress: () => navigation.navigate('RoutineEditor') };

  return (
    <StackScreen
      title={SCREEN_NAMES.routines}
      footer={rows.length > 0 && <Button grow icon="add" {...add} />}
    >
      {rows.length === 0 && (
        <EmptyState icon="repeat" title={ROUTINES.empty} line={ROUTINES.emptyLine} action={add} />
      )}
      {rows.filter(({ nextDay }) => nextDay).map(renderRow)}
      {idle.length > 0 && <Section title={ROUTINES.notRunning}>{idle.map(renderRow)}</Section>}
    </StackScreen>
  );
};

export default Routines;
