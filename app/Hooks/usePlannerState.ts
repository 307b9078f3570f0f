import { useStore } from 'zustand';

import { usePlanner } from '@Contexts/PlannerProvider';
import type { PlannerState } from '@Store/state';

/** The selector must give the same value for the same state. */
export const usePlannerState = <Value>(select: (state: PlannerState) => Value): Value =>
  useStore(usePlanner().store, select);
