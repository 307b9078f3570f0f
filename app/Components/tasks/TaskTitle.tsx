import type { FC } from 'react';
import { StyleSheet } from 'react-native';

import type { Task } from '@Types/entities';

import AppText, { type AppTextProps } from '../basics/AppText';

interface TaskTitleProps extends AppTextProps {
  task: Task;
}

const TaskTitle: FC<TaskTitleProps> = ({ task, style, children, ...props }) => (
  <AppText {...props} quiet={task.done} style={[task.done && styles.done, style]}>
    {children ?? task.title}
  </AppText>
);

const styles = StyleSheet.create({ done: { textDecorationLine: 'line-through' } });

export default TaskTitle;
