import type { Planner } from '@Store/planner';
import { createNamer } from '@Sync/fileNames';
import { FOLDER_LIMITS, newHints, type PassSetup } from '@Sync/passContext';
import type { Cloud } from '@Types/cloud';
import { memoizeByObject } from '@Utils/memoize';

import { createStoreLedger } from './storeLedger';

// The count lives as long as the device id, so starting sync twice never repeats a name.
const namerOf = memoizeByObject((planner: Planner) => createNamer(planner.deviceId));

export const passSetupFor = (
  planner: Planner,
  { id, folder }: Pick<Cloud, 'id' | 'folder'>,
): PassSetup => ({
  folder,
  ledger: createStoreLedger(planner, id),
  limits: FOLDER_LIMITS,
  hints: newHints(),
  nextName: namerOf(planner),
  now: () => planner.device.clock.now(),
});
