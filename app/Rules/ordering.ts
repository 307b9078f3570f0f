/**
 * Deals the items' own order values out again in their new sequence, and returns the items whose
 * value changes. Those that did not move are not written.
 */
export const reordered = <Item extends { order: number }>(
  sequence: readonly Item[],
): [item: Item, order: number][] => {
  const values = sequence.map(({ order }) => order).sort((a, b) => a - b);
  let previous = -Infinity;
  return sequence.flatMap((item, index): [Item, number][] => {
    previous = Math.max(values[index] ?? 0, previous + 1);
    return previous === item.order ? [] : [[item, previous]];
  });
};

export const withItemMoved = <Item>(items: readonly Item[], from: number, to: number): Item[] => {
  const moved = [...items];
  moved.splice(to, 0, ...moved.splice(from, 1));
  return moved;
};
