import type { Planner } from '@Store/planner';
import type { Unsubscribe } from '@Types/subscription';
import { stopAll } from '@Utils/signal';

import { startReminders } from './reminders/reconcile';
import { startSync } from './sync/startSync';
import { refreshWidget, startWidget } from './widget';

/** Starts what follows the store. None of it is needed to show Today, so it is loaded after. */
export const startServices = async (planner: Planner): Promise<Unsubscribe> => {
  const stopWidget = startWidget(planner);
  // Check-offs come first, or a reminder that the widget cancelled would be scheduled again.
  await refreshWidget(planner);
  const stops = [stopWidget, startReminders(planner), startSync(planner)];
  return () => stopAll(stops);
};
