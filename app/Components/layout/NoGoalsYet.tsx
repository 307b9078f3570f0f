import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';

import { TODAY } from '@Constants/strings/today';

import EmptyState from '../basics/EmptyState';

const NoGoalsYet: FC = () => {
  const navigation = useNavigation();
  return (
    <EmptyState
      title={TODAY.noGoals}
      line={TODAY.noGoalsLine}
      action={{ label: TODAY.createGoal, onPress: () => navigation.navigate('GoalEditor') }}
    />
  );
};

export default NoGoalsYet;
