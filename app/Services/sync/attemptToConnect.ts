import { SYNC } from '@Constants/strings/sync';
import { CloudError } from '@Utils/cloudError';

import { attempt, showToast } from '../feedback';

/** Calls `connect` at once, while the tap still counts, and tells the user if it fails. */
export const attemptToConnect = (connect: () => Promise<void>): Promise<boolean> =>
  attempt(() =>
    connect().catch((error: unknown) => {
      if (!(error instanceof CloudError)) throw error;
      showToast({
        message: error.fault === 'needsClick' ? SYNC.tryAgain : SYNC.couldNotConnect,
        isProblem: true,
      });
    }),
  );
