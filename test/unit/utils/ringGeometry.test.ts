import { arcPath, circlePath, sweepOf } from '@Utils/ringGeometry';

it.each([
  { radius: 20, stroke: 3 },
  { radius: 10, stroke: 4 },
  { radius: 3.5, stroke: 2 },
])('leaves a visible gap in a ring of 19 out of 20 at radius $radius', (size) => {
  const shape = { x: 0, y: 0, ...size };
  const gap = (1 - sweepOf(19 / 20, shape)) * 2 * Math.PI * size.radius - size.stroke;
  expect(gap).toBeGreaterThan(1.4);
  expect(sweepOf(0.5, shape)).toBe(0.5);
  expect(arcPath(1, shape)).toBe(circlePath(shape));
});
