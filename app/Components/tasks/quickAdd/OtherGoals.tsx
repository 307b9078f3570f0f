import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';

import { TASKS } from '@Constants/strings/tasks';
import { RADIUS, SIZE } from '@Constants/theme';
import { useTheme } from '@Contexts/ThemeProvider';
import type { Goal } from '@Types/entities';

import AppText from '../../basics/AppText';
import Icon from '../../basics/Icon';
import { LAYOUT } from '../../basics/layoutStyles';
import Touchable from '../../basics/Touchable';

interface OtherGoalsProps {
  goals: readonly Goal[];
  centered?: boolean;
  onChoose(goalId: string): void;
}

/** The way to quick add for goals that have no card on this day. */
const OtherGoals: FC<OtherGoalsProps> = ({ goals, centered, onChoose }) => {
  const theme = useTheme();
  if (goals.length === 0) return null;
  return (
    <View style={[styles.goals, centered && styles.centered]}>
      {goals.map(({ id, name, color }) => (
        <Touchable
          key={id}
          aria-label={TASKS.addTo(name)}
          onPress={() => onChoose(id)}
          style={styles.goal}
        >
          <Icon name="add" size={18} color={theme.goals[color].text} />
          <AppText variant="label" quiet style={LAYOUT.shrink}>
            {name}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  goals: { flexDirection: 'row', flexWrap: 'wrap', maxWidth: '100%' },
  centered: { justifyContent: 'center' },
  goal: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    maxWidth: '100%',
    minHeight: SIZE.target,
    paddingHorizontal: 12,
    borderRadius: RADIUS.pill,
  },
});

export default OtherGoals;
