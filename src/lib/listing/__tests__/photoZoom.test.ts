import { clampZoom, NO_ZOOM, scaleZoom } from '../photoZoom';

const FRAME = { width: 400, height: 800 };

it('keeps the focal point in position', () => {
  expect(scaleZoom(NO_ZOOM, 2, { x: 300, y: 350 }, FRAME)).toEqual({ x: -100, y: 50, scale: 2 });
});

it.each([
  [0.5, 1],
  [10, 4],
])('limits a factor of %d to a scale of %d', (factor, expectedScale) => {
  expect(scaleZoom(NO_ZOOM, factor, { x: 0, y: 0 }, FRAME).scale).toBe(expectedScale);
});

it('stops at the edge on an overflowing axis, and centres the other', () => {
  expect(clampZoom({ x: 900, y: 900, scale: 2 }, 4 / 3, FRAME)).toEqual({ x: 200, y: 0, scale: 2 });
});
