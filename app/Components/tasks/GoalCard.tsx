import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { TASKS } from '@Constants/strings/tasks';
import { SIZE } from '@Constants/theme';
import { useTheme } from '@Contexts/ThemeProvider';
import { NO_GOAL } from '@Rules/goals';
import type { GoalTasks } from '@Rules/rings';
import type { Day } from '@Types/time';

import AppText from '../basics/AppText';
import Card from '../basics/Card';
import IconButton from '../basics/IconButton';
import { LAYOUT } from '../basics/layoutStyles';
import GoalRing from '../rings/GoalRing';
import TaskRow from './TaskRow';

interface GoalCardProps {
  day: Day;
  ring: GoalTasks;
}

const GoalCard = memo(function GoalCard({ day, ring }: GoalCardProps) {
  const navigation = useNavigation();
  const { goal, tasks, done, total } = ring;
  const { text } = useTheme().goals[goal.color];
  return (
    <Card tint={goal.color} style={styles.card}>
      <View style={styles.header}>
        <GoalRing ring={ring} />
        <AppText variant="strong" headingLevel={2} color={text} style={LAYOUT.shrink}>
          {goal.name}
        </AppText>
        <AppText aria-hidden variant="caption" quiet style={styles.count}>
          {`${done}/${total}`}
        </AppText>
        {goal !== NO_GOAL && !goal.archived && (
          <IconButton
            icon="add"
            color={text}
            label={TASKS.addTo(goal.name)}
            onPress={() => navigation.navigate('TaskEditor', { day, goalId: goal.id })}
          />
        )}
      </View>
      {tasks.map((task) => (
        <TaskRow key={task.id} task={task} />
      ))}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 0, padding: 2 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 11,
    minHeight: SIZE.target,
    paddingLeft: 10,
  },
  count: { flexGrow: 1 },
});

export default GoalCard;
