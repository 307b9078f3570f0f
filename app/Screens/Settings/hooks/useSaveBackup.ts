import { BACKUP } from '@Constants/strings/transfer';
import { usePlanner } from '@Contexts/PlannerProvider';
import { type Progress, useLongWork } from '@Hooks/useLongWork';
import { makeBackup } from '@Services/backup/makeBackup';
import { showToast } from '@Services/feedback';

export const useSaveBackup = (): [progress: Progress | null, save: () => Promise<void>] => {
  const planner = usePlanner();
  const [progress, run] = useLongWork();
  const save = (): Promise<void> =>
    run(BACKUP.saving, async (report) => {
      for (const file of await makeBackup(planner, report))
        await planner.device.files.handOver(file);
    }).catch(() => showToast({ message: BACKUP.saveFailed, isProblem: true }));
  return [progress, save];
};
