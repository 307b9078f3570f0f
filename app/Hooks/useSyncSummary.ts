import { useEffect, useReducer } from 'react';

import { usePlanner } from '@Contexts/PlannerProvider';
import { summarizeSync, type SyncSummary } from '@Utils/syncNames';

import { usePlannerState } from './usePlannerState';

/** The status of one cloud or of all, kept current as the minutes pass. */
export const useSyncSummary = (cloudId?: string): SyncSummary => {
  const { clock } = usePlanner().device;
  const clouds = usePlannerState((state) => state.clouds);
  const [, refresh] = useReducer((minutes: number) => minutes + 1, 0);
  useEffect(() => clock.onMinute(refresh), [clock]);
  return summarizeSync(
    clouds.filter(({ cloud }) => !cloudId || cloud.id === cloudId),
    clock.now(),
  );
};
