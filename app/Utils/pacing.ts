import { chunksOf } from './lists';

export type ReportProgress = (done: number, total: number) => void;

const LONGEST_STRETCH_MS = 12;

const { scheduler } = globalThis as {
  scheduler?: { postTask(task: () => void, options: object): unknown };
};

export const sleep = (milliseconds: number): Promise<void> =>
  new Promise((resolve) => setTimeout(resolve, milliseconds));

/** Lets taps and frames through in the middle of long work. A hidden tab would throttle a timer. */
export const breathe = (): Promise<void> =>
  new Promise((resolve) =>
    scheduler ? scheduler.postTask(resolve, { priority: 'background' }) : setTimeout(resolve, 0),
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

/** Begins a stretch of work, and gives a function that tells when it is time to breathe. */
export const startStretch = (milliseconds: number): (() => boolean) => {
  const end = performance.now() + milliseconds;
  return () => performance.now() >= end;
};

/** Breathes by the clock, for work whose cost per item varies too much to pick a slice size. */
export const forEachPaced = async <Item>(
  items: Iterable<Item>,
  work: (item: Item) => unknown,
  beforeBreath?: () => void,
): Promise<void> => {
  let isStretchOver = startStretch(LONGEST_STRETCH_MS);
  for (const item of items) {
    work(item);
    if (!isStretchOver()) continue;
    beforeBreath?.();
    await breathe();
    isStretchOver = startStretch(LONGEST_STRETCH_MS);
  }
};

/** Reports one stage of a job that has two, as a percentage of the whole. */
export const inHalf =
  (half: 'first' | 'second', onProgress?: ReportProgress): ReportProgress =>
  (done, total) =>
    onProgress?.((half === 'first' ? 0 : 50) + Math.floor((50 * done) / (total || 1)), 100);
