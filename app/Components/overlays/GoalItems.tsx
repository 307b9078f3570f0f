import type { FC } from 'react';

import type { Goal } from '@Types/entities';

import GoalDot from '../rings/GoalDot';
import MenuItem from './MenuItem';

interface GoalItemsProps {
  goals: readonly Goal[];
  onChoose(goal: Goal): void;
}

const GoalItems: FC<GoalItemsProps> = ({ goals, onChoose }) =>
  goals.map((goal) => (
    <MenuItem
      key={goal.id}
      title={goal.name}
      leading={<GoalDot color={goal.color} size={20} />}
      onPress={() => onChoose(goal)}
    />
  ));

export default GoalItems;
