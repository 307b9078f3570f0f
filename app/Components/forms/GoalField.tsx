import { useNavigation } from '@react-navigation/native';
import { type FC, useEffect, useRef } from 'react';
import { View } from 'react-native';

import { FORMS } from '@Constants/strings/common';
import { ToneProvider } from '@Contexts/ToneProvider';
import { usePlannerState } from '@Hooks/usePlannerState';
import type { Goal } from '@Types/entities';

import Chip from '../basics/Chip';
import Icon from '../basics/Icon';
import { LAYOUT } from '../basics/layoutStyles';
import GoalDot from '../rings/GoalDot';
import Field from './Field';

interface GoalFieldProps {
  value: string;
  error?: string;
  onChange(goalId: string): void;
}

const GoalField: FC<GoalFieldProps> = ({ value, error, onChange }) => {
  const navigation = useNavigation();
  const goals = usePlannerState((state) => state.goals);

  // A goal made from here is chosen on the way back.
  const goalsBefore = useRef<readonly Goal[]>(null);
  useEffect(() => {
    const made = goals.find((goal) => goalsBefore.current?.every(({ id }) => id !== goal.id));
    if (!made) return;
    goalsBefore.current = null;
    onChange(made.id);
  }, [goals, onChange]);

  const makeGoal = (): void => {
    goalsBefore.current = goals;
    navigation.navigate('GoalEditor');
  };

  return (
    <Field label={FORMS.goal} error={error}>
      <View role="radiogroup" aria-label={FORMS.goal} style={LAYOUT.wrap}>
        {goals
          .filter((goal) => !goal.archived || goal.id === value)
          .map(({ id, name, color }) => (
            <ToneProvider key={id} color={color}>
              <Chip
                label={name}
                leading={<GoalDot color={color} />}
                chosen={id === value}
                onPress={() => onChange(id)}
              />
            </ToneProvider>
          ))}
        <Chip label={FORMS.newGoal} leading={<Icon name="add" size={17} />} onPress={makeGoal} />
      </View>
    </Field>
  );
};

export default GoalField;
