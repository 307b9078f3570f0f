import type { FC } from 'react';
import { create } from 'zustand';

import type { Task } from '@Types/entities';

import { deferred } from '../basics/deferred';
import { listPart } from './deferredListParts';
import type { TaskMenuStep } from './TaskMenu';

export const TaskMenu = deferred(listPart('TaskMenu'));

const useOpenMenu = create<{ task?: Task; firstStep: TaskMenuStep }>(() => ({ firstStep: 'all' }));

export const openTaskMenu = (task: Task, firstStep: TaskMenuStep = 'all'): void =>
  useOpenMenu.setState({ task, firstStep });

const close = (): void => useOpenMenu.setState({ task: undefined });

/** One menu serves every row, and outlives the row that it moves away. */
const TaskMenuHost: FC = () => {
  const { task, firstStep } = useOpenMenu();
  return task && <TaskMenu task={task} firstStep={firstStep} onClose={close} />;
};

export default TaskMenuHost;
