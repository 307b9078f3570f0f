import { type FC, useState } from 'react';

import Loading from '@Components/basics/Loading';
import MissingScreen from '@Components/layout/MissingScreen';
import { useView } from '@Hooks/useView';
import type { ScreenProps } from '@Types/navigation';

import TaskForm from './Components/TaskForm';

const TaskEditor: FC<ScreenProps<'TaskEditor'>> = ({ route }) => {
  const { taskId, day, goalId } = route.params ?? {};
  const present = useView((views) => (taskId ? views.task(taskId) : null));
  // If the task is deleted elsewhere meanwhile, what the user has typed must not vanish with it.
  const [task, setTask] = useState(present);
  if (present && present !== task) setTask(present);

  if (!taskId) return <TaskForm day={day} goalId={goalId} />;
  if (task?.id === taskId) return <TaskForm key={taskId} task={task} />;
  return present === undefined ? <Loading /> : <MissingScreen />;
};

export default TaskEditor;
