import { useEffect } from 'react';

import { usePlanner } from '@Contexts/PlannerProvider';

/** Keeps a browser from closing or updating the app over unsaved or unfinished work. */
export const useHoldOpen = (hasWork: boolean): void => {
  const { desk } = usePlanner().device;
  useEffect(() => (hasWork ? desk?.holdOpen() : undefined), [desk, hasWork]);
};
