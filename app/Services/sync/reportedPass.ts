import { type PassReport, runPass } from '@Sync/pass';
import type { PassSetup } from '@Sync/passContext';
import { CloudError } from '@Utils/cloudError';

import { PassCalledOff } from './guardedFolder';
import type { SharedStatus, StatusNote } from './sharedStatus';

/** Runs a pass and keeps the status in step with it. Undefined when the pass did not finish. */
export const runReportedPass = async (
  setup: PassSetup,
  status: SharedStatus,
  agreed: boolean,
): Promise<PassReport | undefined> => {
  const onProgress = (done: number, total: number): Promise<void> =>
    status.share({ progress: total > 1 ? { done, total } : null });

  let report: PassReport | undefined;
  let outcome: Partial<StatusNote> = {};
  const { passes } = status.note();
  await status.share({ running: true, progress: null, passes: passes + 1 });
  try {
    report = await runPass({ ...setup, onProgress }, agreed);
    await status.shown().cloud.checkUploads?.();
    const { strangerFolder, awaitedFiles, skippedRecords, needsUpdate } = report;
    outcome = { awaitedFiles, skippedRecords, needsUpdate, hindrance: null };
    if (!strangerFolder) outcome.lastSyncAt = setup.now();
    // A file on its way may yet show whose folder it is.
    else if (awaitedFiles === 0) outcome.hindrance = 'strangerFolder';
  } catch (error) {
    // A pass that was called off does not count, so whoever asked for one still gets it.
    if (error instanceof PassCalledOff) outcome = { passes };
    else outcome = { hindrance: error instanceof CloudError ? error.fault : 'deviceStorage' };
  }
  const waiting = await setup.ledger.countWaiting();
  await status.share({ ...outcome, waiting, running: false, progress: null });
  return report;
};
