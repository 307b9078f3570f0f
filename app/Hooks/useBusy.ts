import { useRef, useState } from 'react';

import { usePlanner } from '@Contexts/PlannerProvider';

type Run = (work: () => Promise<unknown>) => Promise<void>;

/** Runs one piece of work at a time: a second tap while it runs does nothing. */
export const useBusy = (): [isBusy: boolean, run: Run] => {
  const { desk } = usePlanner().device;
  const [isBusy, setIsBusy] = useState(false);
  const running = useRef(false);
  const run: Run = async (work) => {
    if (running.current) return;
    running.current = true;
    setIsBusy(true);
    // The work goes on after its screen is left, so the hold can't belong to the screen.
    const release = desk?.holdOpen();
    try {
      await work();
    } finally {
      release?.();
      running.current = false;
      setIsBusy(false);
    }
  };
  return [isBusy, run];
};
