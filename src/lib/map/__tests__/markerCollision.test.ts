import fc from 'fast-check';

import { buildCluster } from '@/testing/geoBuilders';

import { mergeCollidingMarkers } from '../markerCollision';

const ADJACENT_PINS = [
  { id: 'west', lat: 24.7, lng: 46.7 },
  { id: 'east', lat: 24.7, lng: 46.702 },
];

it('merges overlapping pins into a cluster that spans them', () => {
  expect(mergeCollidingMarkers({ clusters: [], pins: ADJACENT_PINS }, 12)).toMatchObject({
    clusters: [{ listingCount: 2, bbox: [46.7, 24.7, 46.702, 24.7] }],
    pins: [],
  });
});

it('keeps the same pins apart at a higher zoom', () => {
  const listings = { clusters: [], pins: ADJACENT_PINS };

  expect(mergeCollidingMarkers(listings, 15)).toEqual(listings);
});

it.each([
  ['yearly', 2],
  ['monthly', 0],
])('allows for the label width of a %s rent', (rentPeriod, expectedPinCount) => {
  const pins = ADJACENT_PINS.map((pin) => ({ ...pin, rentPeriod }));

  expect(mergeCollidingMarkers({ clusters: [], pins }, 15).pins).toHaveLength(expectedPinCount);
});

it('preserves the total listing count', () => {
  const offsets = fc.array(fc.tuple(fc.nat(100), fc.nat(100)), { maxLength: 60, size: 'max' });
  const property = fc.property(offsets, fc.integer({ min: 8, max: 14 }), (pinOffsets, zoom) => {
    const pins = pinOffsets.map(([x, y], index) => ({
      id: `pin-${index}`,
      lat: 24.65 + y / 1000,
      lng: 46.62 + x / 1000,
    }));

    const merged = mergeCollidingMarkers(
      { clusters: [buildCluster({ listingCount: 12 })], pins },
      zoom,
    );

    const clusteredCount = merged.clusters.reduce((sum, { listingCount }) => sum + listingCount, 0);
    expect(clusteredCount + merged.pins.length).toBe(12 + pins.length);
  });

  fc.assert(property, { seed: 1 });
});
