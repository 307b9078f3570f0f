export interface RingShape {
  x: number;
  y: number;
  radius: number;
  stroke: number;
}

/** Two half circles: one SVG arc can't end where it starts. */
export const circlePath = ({ x, y, radius }: Omit<RingShape, 'stroke'>): string =>
  `M${x} ${y - radius}a${radius} ${radius} 0 1 1 0 ${2 * radius}a${radius} ${radius} 0 1 1 0 ${-2 * radius}`;

/** The share of the circle to draw. Round ends overhang, so an open ring stops early enough to show a gap. */
export const sweepOf = (fraction: number, { radius, stroke }: RingShape): number => {
  if (fraction >= 1) return 1;
  const gap = stroke + Math.max(1.5, stroke * 0.6);
  return Math.min(fraction, Math.max(0.5, 1 - gap / (2 * Math.PI * radius)));
};

/** Clockwise from twelve o'clock. */
export const arcPath = (fraction: number, shape: RingShape): string => {
  if (fraction <= 0) return '';
  if (fraction >= 1) return circlePath(shape);
  const { x, y, radius } = shape;
  const sweep = sweepOf(fraction, shape);
  const endX = (x + radius * Math.sin(2 * Math.PI * sweep)).toFixed(2);
  const endY = (y - radius * Math.cos(2 * Math.PI * sweep)).toFixed(2);
  return `M${x} ${y - radius}A${radius} ${radius} 0 ${sweep > 0.5 ? 1 : 0} 1 ${endX} ${endY}`;
};
