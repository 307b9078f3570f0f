/** Where a row dragged this far would land. `steps` holds each row's height with the gap after it. */
export const landingOf = (from: number, distance: number, steps: readonly number[]): number => {
  'worklet';
  const direction = distance < 0 ? -1 : 1;
  let to = from;
  let left = Math.abs(distance);
  while (left > (steps[to + direction] ?? Infinity) / 2) {
    to += direction;
    left -= steps[to] ?? 0;
  }
  return to;
};
