import { useSyncExternalStore } from 'react';

import { usePlanner } from '@Contexts/PlannerProvider';
import { isPaused, secondsAt } from '@Rules/timer';
import type { TimerSession } from '@Types/entities';
import type { Subscribe } from '@Types/subscription';

/** Several looks a second, so that no second is skipped. Only a new second renders. */
const LOOK_EVERY_MS = 200;

const often: Subscribe = (look) => {
  const timer = setInterval(look, LOOK_EVERY_MS);
  return () => clearInterval(timer);
};

const never: Subscribe = () => () => undefined;

/** Renders its component every second, so keep that component to the digits. */
export const useElapsedSeconds = (session: TimerSession | null): number => {
  const { clock } = usePlanner().device;
  return useSyncExternalStore(session && !isPaused(session) ? often : never, () =>
    session ? secondsAt(session, clock.now()) : 0,
  );
};
