import { breathe } from './pacing';

const LONGEST_STRETCH_MS = 12;

/** Breathes by the clock, for work whose cost per item varies too much to pick a slice size. */
export const forEachPaced = async <Item>(
  items: Iterable<Item>,
  work: (item: Item) => unknown,
  beforeBreath?: () => void,
): Promise<void> => {
  let since = performance.now();
  for (const item of items) {
    work(item);
    if (performance.now() - since < LONGEST_STRETCH_MS) continue;
    beforeBreath?.();
    await breathe();
    since = performance.now();
  }
};
