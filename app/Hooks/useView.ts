import { usePlanner } from '@Contexts/PlannerProvider';
import type { Views } from '@Store/planner';

import { usePlannerState } from './usePlannerState';

/**
 * Follows a view, and renders again only when its answer changes. Undefined means still loading.
 * Return the view's own answer or a primitive; to build an array, wrap the selector in `useShallow`.
 */
export const useView = <Value>(select: (views: Views) => Value): Value => {
  const { views } = usePlanner();
  return usePlannerState(() => select(views));
};
