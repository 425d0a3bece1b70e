import fc from 'fast-check';

import { calculateCamera, calculateRegion, MAX_ZOOM, mergeBoundingBoxes } from '../mapGeometry';

const SIZE = { width: 390, height: 780 };
const NO_INSETS = { top: 0, bottom: 0 };
const POINT_BBOX = [46.7, 24.7, 46.7, 24.7];

const createDegrees = (min, max) => fc.double({ min, max, noNaN: true });
const boundingBoxes = fc
  .tuple(createDegrees(35, 50), createDegrees(17, 28), createDegrees(0, 4), createDegrees(0, 4))
  .map(([west, south, width, height]) => [west, south, west + width, south + height]);

it('spans the Web Mercator world in 512 points at zoom 0', () => {
  const camera = { center: { lat: 0, lng: 0 }, zoom: 0 };

  const { bbox } = calculateRegion(camera, { width: 512, height: 512 });

  expect(bbox).toEqual([-180, expect.closeTo(-85.0511, 3), 180, expect.closeTo(85.0511, 3)]);
});

it('fits any bounding box inside the visible region', () => {
  const property = fc.property(boundingBoxes, fc.nat(350), (bbox, bottom) => {
    const camera = calculateCamera({ bbox, maxZoom: MAX_ZOOM }, SIZE, { top: 100, bottom });
    const region = calculateRegion(camera, SIZE);

    expect(mergeBoundingBoxes([region.bbox, bbox])).toEqual(region.bbox);
  });

  fc.assert(property, { seed: 1 });
});

it('limits the zoom for a single point', () => {
  expect(calculateCamera({ bbox: POINT_BBOX }, SIZE, NO_INSETS).zoom).toBe(14);
});

it('keeps the target above a bottom inset', () => {
  const { center } = calculateCamera({ bbox: POINT_BBOX }, SIZE, { top: 0, bottom: 300 });

  expect(center.lat).toBeLessThan(24.695);
});
