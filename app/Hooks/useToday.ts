import type { Day } from '@Types/time';

import { usePlannerState } from './usePlannerState';

export const useToday = (): Day => usePlannerState((state) => state.today);
