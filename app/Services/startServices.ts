import type { Planner } from '@Store/planner';
import type { Unsubscribe } from '@Types/subscription';

import { startReminders } from './reminders';
import { startSync } from './sync';
import { startWidget } from './widget';

/** Starts what follows the store. None of it is needed to show Today, so it is loaded after. */
export const startServices = (planner: Planner): Unsubscribe => {
  const stops = [startWidget, startReminders, startSync].map((start) => start(planner));
  return () => stops.forEach((stop) => stop());
};
