import type { Exclusively } from '@Types/device';

import { memoize } from './memoize';

export type ReportProgress = (done: number, total: number) => void;

export type Queue = <Result>(work: () => Promise<Result>) => Promise<Result>;

const { scheduler } = globalThis as { scheduler?: { postTask(task: () => void): unknown } };

/** Lets taps and frames through in the middle of long work. A hidden tab would throttle a timer. */
export const breathe = (): Promise<void> =>
  new Promise((resolve) => (scheduler ? scheduler.postTask(resolve) : setTimeout(resolve, 0)));

export const chunksOf = <Item>(items: readonly Item[], size: number): Item[][] =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );

/** Works through the items a slice at a time, breathing between slices. */
export const inSlices = async <Item>(
  items: readonly Item[],
  size: number,
  work: (slice: Item[]) => unknown,
  onProgress?: ReportProgress,
): Promise<void> => {
  let done = 0;
  for (const slice of chunksOf(items, size)) {
    if (done > 0) await breathe();
    await work(slice);
    done += slice.length;
    onProgress?.(done, items.length);
  }
};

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
