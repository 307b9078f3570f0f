import { memo } from 'react';
import { View } from 'react-native';

import AppText from '@Components/basics/AppText';
import Card from '@Components/basics/Card';
import IconButton from '@Components/basics/IconButton';
import { SwipeRow } from '@Components/gestures/deferredGestures';
import { openTaskMenu } from '@Components/tasks/TaskMenuHost';
import TaskRow from '@Components/tasks/TaskRow';
import { COMMON } from '@Constants/strings/common';
import { TASK_MENU, TASKS } from '@Constants/strings/tasks';
import { usePlanner } from '@Contexts/PlannerProvider';
import { useTheme } from '@Contexts/ThemeProvider';
import { useGoal } from '@Hooks/useGoals';
import { attemptWithUndo } from '@Services/feedback';
import { deleteTask } from '@Store/actions/tasks';
import type { Task } from '@Types/entities';

import { useInboxStyles } from '../styles';

interface InboxRowProps {
  task: Task;
}

const InboxRow = memo(function InboxRow({ task }: InboxRowProps) {
  const styles = useInboxStyles();
  const planner = usePlanner();
  const theme = useTheme();
  const goal = useGoal(task.goalId);
  const remove = (): void => void attemptWithUndo(TASKS.deleted, () => deleteTask(planner, task));
  return (
    <SwipeRow
      leading={{
        label: TASK_MENU.setDate,
        icon: 'calendar-outline',
        onSwipe: () => openTaskMenu(task, 'date'),
      }}
      trailing={{ label: COMMON.delete, icon: 'trash-outline', onSwipe: remove }}
    >
      <View style={styles.backing}>
        <Card tint={goal.color} style={styles.card}>
          <TaskRow
            task={task}
            caption={
              <AppText variant="caption" color={theme.goals[goal.color].text}>
                {goal.name}
              </AppText>
            }
            action={
              <IconButton
                icon="ellipsis-horizontal"
                size={19}
                color={theme.quiet}
                label={COMMON.optionsFor(task.title)}
                onPress={() => openTaskMenu(task)}
              />
            }
          />
        </Card>
      </View>
    </SwipeRow>
  );
});

export default InboxRow;
