import notifee, { type Event, EventType } from '@notifee/react-native';

import { attempt } from '@Services/feedback';
import { reconcileReminders } from '@Services/reminders/reconcile';
import { refreshWidget } from '@Services/widget';
import { setTaskDone } from '@Store/actions/tasks';
import type { Planner } from '@Store/planner';

import { ACTION, reportTap } from './taps';

/** The notification goes only once the tick is stored. */
const tick = async (planner: Planner, taskId: string): Promise<void> => {
  const isSaved = await attempt(async () => {
    const task = await planner.read((views) => views.task(taskId));
    if (task) await setTaskDone(planner, task, true);
  });
  if (!isSaved) return;
  await refreshWidget(planner);
  await Promise.allSettled([planner.device.notifier.cancel(taskId), reconcileReminders(planner)]);
};

export const registerReminderEvents = (planner: Planner): void => {
  const answer = async ({ type, detail }: Event): Promise<void> => {
    const taskId = detail.notification?.id;
    if (!taskId) return;
    if (type === EventType.PRESS) reportTap(taskId);
    // Each one that rings makes room for the next, also if the app is never opened.
    if (type === EventType.DELIVERED) await reconcileReminders(planner);
    if (type === EventType.ACTION_PRESS && detail.pressAction?.id === ACTION.done) {
      await tick(planner, taskId);
    }
  };
  notifee.onBackgroundEvent(answer);
  notifee.onForegroundEvent((event) => void answer(event));
};
