import { REMINDERS } from '@Constants/strings/reminders';
import { usePlanner } from '@Contexts/PlannerProvider';
import { showToast } from '@Services/feedback';

/** Call it after saving a newly chosen reminder: the first one is when the system asks. */
export const useReminderPermission = (): (() => Promise<void>) => {
  const { notifier } = usePlanner().device;
  return async () => {
    const permission = await notifier.requestPermission().catch(() => 'denied');
    if (permission !== 'granted') showToast({ message: REMINDERS.off, isProblem: true });
  };
};
