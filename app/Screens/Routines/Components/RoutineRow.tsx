import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import { View } from 'react-native';

import AppText from '@Components/basics/AppText';
import Fact from '@Components/basics/Fact';
import { LAYOUT } from '@Components/basics/layoutStyles';
import Touchable from '@Components/basics/Touchable';
import ReminderFact from '@Components/tasks/ReminderFact';
import { ROUTINES } from '@Constants/strings/routines';
import { useTheme } from '@Contexts/ThemeProvider';
import { useGoal } from '@Hooks/useGoals';
import { usePlannerState } from '@Hooks/usePlannerState';
import { useToday } from '@Hooks/useToday';
import type { Routine } from '@Types/entities';
import type { Day } from '@Types/time';
import { familiarDayName } from '@Utils/dayNames';

import { patternName } from '../patternName';
import { styles } from '../styles';

export interface RoutineRowProps {
  routine: Routine;
  /** Undefined once it has ended, or while its goal is archived. */
  nextDay?: Day;
}

const RoutineRow: FC<RoutineRowProps> = ({ routine, nextDay }) => {
  const navigation = useNavigation();
  const theme = useTheme();
  const today = useToday();
  const goal = useGoal(routine.goalId);
  const weekStart = usePlannerState((state) => state.settings.weekStart);
  const tone = theme.goals[goal.color];
  const whyIdle = goal.archived ? ROUTINES.goalArchived : ROUTINES.ended;

  return (
    <Touchable
      onPress={() => navigation.navigate('RoutineEditor', { routineId: routine.id })}
      style={[styles.card, { backgroundColor: nextDay ? tone.tint : theme.card }]}
    >
      <View style={styles.ends}>
        <AppText variant="caption" color={nextDay ? tone.text : theme.quiet} style={LAYOUT.shrink}>
          {goal.name}
        </AppText>
        <AppText variant="caption" quiet>
          {nextDay ? ROUTINES.next(familiarDayName(nextDay, today)) : whyIdle}
        </AppText>
      </View>
      <AppText variant="strong">{routine.title}</AppText>
      <View style={styles.facts}>
        <Fact icon="repeat" text={patternName(routine, weekStart, today)} />
        {routine.reminderTime && <ReminderFact time={routine.reminderTime} />}
      </View>
    </Touchable>
  );
};

export default RoutineRow;
