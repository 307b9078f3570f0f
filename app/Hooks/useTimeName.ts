import { usePlanner } from '@Contexts/PlannerProvider';
import type { TimeOfDay } from '@Types/time';
import { timeName } from '@Utils/dayNames';

/** Writes times as the device's 12 or 24-hour setting has them. */
export const useTimeName = (): ((time: TimeOfDay) => string) => {
  const { shell } = usePlanner().device;
  return (time) => timeName(time, shell.uses24HourClock());
};
