import { expect, test } from 'vitest';
import { roundBoundingBoxOutward } from './distance.ts';

test('each edge of a bounding box is rounded away from its center', () => {
  const box = { west: -0.1231, south: 51.5009, east: -0.1009, north: 51.5201 };

  expect(roundBoundingBoxOutward(box)).toEqual({ west: -0.124, south: 51.5, east: -0.1, north: 51.521 });
});
