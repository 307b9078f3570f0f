export const compare = <Value extends string | number>(a: Value, b: Value): number =>
  Number(a > b) - Number(a < b);

export const chunksOf = <Item>(items: readonly Item[], size: number): Item[][] =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );

export const sumOf = <Item>(items: readonly Item[], amountOf: (item: Item) => number): number => {
  let sum = 0;
  for (const item of items) sum += amountOf(item);
  return sum;
};
