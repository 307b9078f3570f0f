import { useRef, useState } from 'react';

import { useHoldOpen } from './useHoldOpen';

type Run = (work: () => Promise<unknown>) => Promise<void>;

/** Runs one piece of work at a time: a second tap while it runs does nothing. */
export const useBusy = (): [isBusy: boolean, run: Run] => {
  const [isBusy, setIsBusy] = useState(false);
  const running = useRef(false);
  useHoldOpen(isBusy);
  const run: Run = async (work) => {
    if (running.current) return;
    running.current = true;
    setIsBusy(true);
    try {
      await work();
    } finally {
      running.current = false;
      setIsBusy(false);
    }
  };
  return [isBusy, run];
};
