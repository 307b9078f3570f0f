import { memo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { QUICK_ADD } from '@Constants/strings/quickAdd';
import { TASKS } from '@Constants/strings/tasks';
import { SIZE } from '@Constants/theme';
import { useTheme } from '@Contexts/ThemeProvider';
import { ToneProvider } from '@Contexts/ToneProvider';
import { NO_GOAL } from '@Rules/goals';
import type { GoalTasks } from '@Rules/rings';
import type { Day } from '@Types/time';

import AppText from '../basics/AppText';
import Card from '../basics/Card';
import IconButton from '../basics/IconButton';
import { LAYOUT } from '../basics/layoutStyles';
import GoalRing from '../rings/GoalRing';
import MovableRows from './arranging/MovableRows';
import { QuickAddLine } from './deferredListParts';

interface GoalCardProps {
  day: Day;
  ring: GoalTasks;
  /** How many of its tasks to draw so far. */
  rows: number;
  isAdding: boolean;
  /** Opens a goal's quick add line, or closes it when given none. */
  onAddTo(goalId?: string): void;
}

const GoalCard = memo(function GoalCard({ day, ring, rows, isAdding, onAddTo }: GoalCardProps) {
  const plus = useRef<View>(null);
  const { goal, tasks, done, total } = ring;
  const { text } = useTheme().goals[goal.color];
  const canAdd = goal !== NO_GOAL && !goal.archived;
  const close = (): void => {
    onAddTo(undefined);
    plus.current?.focus();
  };
  return (
    <Card tint={goal.color} style={styles.card}>
      <View style={styles.header}>
        <GoalRing ring={ring} />
        <AppText variant="strong" headingLevel={2} color={text} style={LAYOUT.shrink}>
          {goal.name}
        </AppText>
        <AppText aria-hidden variant="caption" quiet style={styles.count}>
          {total > 0 && `${done}/${total}`}
        </AppText>
        {canAdd && (
          <IconButton
            ref={plus}
            icon={isAdding ? 'close' : 'add'}
            color={text}
            label={(isAdding ? QUICK_ADD.stop : TASKS.addTo)(goal.name)}
            onPress={() => onAddTo(isAdding ? undefined : goal.id)}
          />
        )}
      </View>
      <ToneProvider color={goal.color}>
        <MovableRows tasks={tasks.slice(0, rows)} />
        {canAdd && isAdding && <QuickAddLine goal={goal} day={day} onClose={close} />}
      </ToneProvider>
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
  count: { flexGrow: 1, flexShrink: 0 },
});

export default GoalCard;
