import { useNavigation } from '@react-navigation/native';
import type { FC, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import AppText from '@Components/basics/AppText';
import Card from '@Components/basics/Card';
import IconButton from '@Components/basics/IconButton';
import { LAYOUT } from '@Components/basics/layoutStyles';
import Touchable from '@Components/basics/Touchable';
import GoalDot from '@Components/rings/GoalDot';
import { COMMON } from '@Constants/strings/common';
import { RADIUS } from '@Constants/theme';
import { useTheme } from '@Contexts/ThemeProvider';
import type { Goal } from '@Types/entities';

interface GoalRowProps {
  goal: Goal;
  handle?: ReactNode;
  onMenu(goal: Goal): void;
}

const GoalRow: FC<GoalRowProps> = ({ goal, handle, onMenu }) => {
  const navigation = useNavigation();
  const theme = useTheme();
  return (
    <Card tint={goal.archived ? undefined : goal.color} style={styles.card}>
      <Touchable
        onPress={() => navigation.navigate('GoalEditor', { goalId: goal.id })}
        style={[LAYOUT.row, styles.name]}
      >
        <GoalDot color={goal.color} size={22} />
        <AppText
          variant="strong"
          color={goal.archived ? theme.quiet : theme.goals[goal.color].text}
          style={LAYOUT.fill}
        >
          {goal.name}
        </AppText>
      </Touchable>
      <IconButton
        icon="ellipsis-horizontal"
        size={19}
        color={theme.quiet}
        label={COMMON.optionsFor(goal.name)}
        onPress={() => onMenu(goal)}
      />
      {handle}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 3 },
  name: { flex: 1, gap: 12, minHeight: 52, paddingHorizontal: 11, borderRadius: RADIUS.card - 3 },
});

export default GoalRow;
