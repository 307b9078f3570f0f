import type { Settings } from '@Types/settings';

import type { Planner } from '../planner';
import { readSettings } from '../settings';

export const changeSettings = (planner: Planner, changes: Partial<Settings>): Promise<void> =>
  planner.repository.updateNote('settings', (stored) => ({ ...readSettings(stored), ...changes }));
