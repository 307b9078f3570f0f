import type { Exclusively } from '@Types/device';

import { memoize } from './memoize';

type Queue = <Result>(work: () => Promise<Result>) => Promise<Result>;

/** Runs work one piece at a time, in the order given. A failure goes to its own caller only. */
export const createQueue = (): Queue => {
  let last: Promise<unknown> = Promise.resolve();
  return (work) => {
    const result = last.then(work, work);
    last = result;
    return result;
  };
};

/** Named locks for a device with a single JavaScript runtime. */
export const createLocks = (): Exclusively => {
  const queueFor = memoize<string, Queue>(createQueue);
  return (lock, work) => queueFor(lock)(work);
};
