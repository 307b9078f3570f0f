import { useNavigation } from '@react-navigation/native';
import { type KeyboardEvent, memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COMMON } from '@Constants/strings/common';
import { RADIUS, SIZE } from '@Constants/theme';
import { ToneProvider } from '@Contexts/ToneProvider';
import { useGoal } from '@Hooks/useGoals';
import type { Task } from '@Types/entities';

import Touchable from '../basics/Touchable';
import { useListParts } from './deferredListParts';
import TaskCheckBox from './TaskCheckBox';
import TaskFacts from './TaskFacts';
import type { TaskMenuStep } from './TaskMenu';
import { openTaskMenu } from './TaskMenuHost';
import TaskTitle from './TaskTitle';
import TimerTotal from './TimerTotal';

interface TaskRowProps {
  task: Task;
  /** The title with parts of it marked, as search shows it. */
  markedTitle?: ReactNode;
  /** A line under the title, such as the task's goal or date. */
  caption?: ReactNode;
  /** A button at the end of the row. */
  action?: ReactNode;
  menu?: TaskMenuStep;
}

const TaskRow = memo(function TaskRow({ task, markedTitle, caption, action, menu }: TaskRowProps) {
  const navigation = useNavigation();
  const open = (): void => navigation.navigate('TaskDetail', { taskId: task.id });
  // The arrow keys stop on checkboxes, where Enter would otherwise tick as Space does.
  const onKeyDownCapture = (event: KeyboardEvent): void => {
    if (event.key !== 'Enter' || !(event.target as Element).matches('[role=checkbox]')) return;
    event.stopPropagation();
    open();
  };
  const openMenu = (event: { preventDefault(): void }): void => {
    event.preventDefault();
    if (!useListParts.getState().parts?.liftHeldRow()) openTaskMenu(task, menu);
  };
  return (
    <ToneProvider color={useGoal(task.goalId).color}>
      <View {...{ onKeyDownCapture }} style={styles.row}>
        <TaskCheckBox task={task} />
        <Touchable
          onPress={open}
          onLongPress={openMenu}
          {...{ onContextMenu: openMenu }}
          accessibilityActions={[{ name: 'menu', label: COMMON.optionsFor(task.title) }]}
          onAccessibilityAction={() => openTaskMenu(task, menu)}
          style={styles.body}
        >
          <View style={styles.words}>
            <TaskTitle task={task}>{markedTitle}</TaskTitle>
            {caption}
          </View>
          <TaskFacts task={task} />
          <TimerTotal taskId={task.id} />
        </Touchable>
        {action}
      </View>
    </ToneProvider>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: SIZE.gap,
    minHeight: SIZE.target,
    paddingLeft: 2,
    paddingRight: 10,
    paddingVertical: 5,
    borderRadius: RADIUS.field,
  },
  words: { flexGrow: 1, flexShrink: 1 },
});

export default TaskRow;
