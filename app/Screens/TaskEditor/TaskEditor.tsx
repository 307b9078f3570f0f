import type { FC } from 'react';

import Loading from '@Components/basics/Loading';
import MissingScreen from '@Components/layout/MissingScreen';
import { useOpenTask } from '@Hooks/useOpenTask';
import type { ScreenProps } from '@Types/navigation';

import TaskForm from './Components/TaskForm';

const TaskEditor: FC<ScreenProps<'TaskEditor'>> = ({ route }) => {
  const { taskId, day, goalId, focus } = route.params ?? {};
  const { task } = useOpenTask(taskId);

  if (!taskId) return <TaskForm day={day} goalId={goalId} />;
  if (task) return <TaskForm key={taskId} task={task} startsInMemo={focus === 'memo'} />;
  return task === undefined ? <Loading /> : <MissingScreen />;
};

export default TaskEditor;
