import type { FC } from 'react';

import MissingScreen from '@Components/layout/MissingScreen';
import StackScreen from '@Components/layout/StackScreen';
import { useGoal } from '@Hooks/useGoals';
import { useToday } from '@Hooks/useToday';
import type { ScreenProps } from '@Types/navigation';
import { isMonth } from '@Utils/days';

import GoalChoices from './Components/GoalChoices';
import YearOfGoal from './Components/YearOfGoal';

/** Every day of one goal's year, with its runs of closed rings. */
const GoalYear: FC<ScreenProps<'GoalYear'>> = ({ route, navigation }) => {
  const today = useToday();
  const { goalId, year = today.slice(0, 4) } = route.params;
  const goal = useGoal(goalId);
  if (goal.id !== goalId) return <MissingScreen />;

  const stepYear = (direction: number): void => {
    const choice = String(Number(year) + direction);
    if (isMonth(`${choice}-01`)) navigation.setParams({ year: choice });
  };

  return (
    <StackScreen title={goal.name} color={goal.color}>
      <GoalChoices chosen={goal} onChoose={({ id }) => navigation.setParams({ goalId: id })} />
      <YearOfGoal key={goalId} goal={goal} year={Number(year)} onStep={stepYear} />
    </StackScreen>
  );
};

export default GoalYear;
