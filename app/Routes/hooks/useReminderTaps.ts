import { useEffect } from 'react';

import { usePlanner } from '@Contexts/PlannerProvider';

export const useReminderTaps = (openTask: (taskId: string) => void): void => {
  const { notifier } = usePlanner().device;
  useEffect(() => notifier.onTap(openTask), [notifier, openTask]);
};
