import { useState } from 'react';

import type { Task } from '@Types/entities';

import { useView } from './useView';

interface OpenTask {
  /** As it was last seen. Null when it was never there, undefined while loading. */
  task: Task | null | undefined;
  /** It has been deleted while the screen was open. */
  hasGone: boolean;
}

/** The task that a screen is about, which the screen keeps even if it is deleted meanwhile. */
export const useOpenTask = (taskId: string | undefined): OpenTask => {
  const present = useView((views) => (taskId ? views.task(taskId) : null));
  const [seen, setSeen] = useState(present);
  if (present && present !== seen) setSeen(present);
  return !present && seen && seen.id === taskId
    ? { task: seen, hasGone: present === null }
    : { task: present, hasGone: false };
};
