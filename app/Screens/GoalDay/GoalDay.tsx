import type { FC } from 'react';

import IconButton from '@Components/basics/IconButton';
import MissingScreen from '@Components/layout/MissingScreen';
import StackScreen from '@Components/layout/StackScreen';
import Stepper from '@Components/pickers/Stepper';
import DayTasks from '@Components/tasks/DayTasks';
import { DATES, SCREEN_NAMES } from '@Constants/strings/common';
import { useGoal } from '@Hooks/useGoals';
import { useToday } from '@Hooks/useToday';
import { NO_GOAL } from '@Rules/goals';
import type { ScreenProps } from '@Types/navigation';
import { headingDayName } from '@Utils/dayNames';
import { addDays } from '@Utils/days';

/** One date, filtered to one goal: what a cell of the Super Calendar opens. */
const GoalDay: FC<ScreenProps<'GoalDay'>> = ({ route, navigation }) => {
  const { day, goalId } = route.params;
  const today = useToday();
  const goal = useGoal(goalId);
  if (goal.id !== goalId) return <MissingScreen />;

  return (
    <StackScreen
      title={goal.name}
      color={goal.color}
      action={
        goal !== NO_GOAL &&
        !goal.archived && (
          <IconButton
            icon="add"
            size={26}
            label={SCREEN_NAMES.newTask}
            onPress={() => navigation.navigate('TaskEditor', { day, goalId })}
          />
        )
      }
    >
      <Stepper
        title={headingDayName(day, today)}
        previousLabel={DATES.previousDay}
        nextLabel={DATES.nextDay}
        onStep={(direction) => navigation.setParams({ day: addDays(day, direction) })}
      />
      <DayTasks day={day} scope="history" goalId={goalId} />
    </StackScreen>
  );
};

export default GoalDay;
