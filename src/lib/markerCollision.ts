import type { MapCluster, MapListings, MapPin } from '@/types/api';

import {
  createPointBoundingBox,
  measureScreenOffset,
  mergeBoundingBoxes,
  parseBoundingBox,
} from './mapGeometry';

/** About the size of a price pill. */
const MIN_MARKER_SPACING = { x: 68, y: 34 };

function convertToCluster(pin: MapPin): MapCluster {
  const { id, lat, lng } = pin;
  const bbox = [...createPointBoundingBox(pin)];
  return { id, lat, lng, bbox, listingCount: 1, isSinglePoint: true };
}

function isColliding(first: MapCluster, second: MapCluster, zoom: number): boolean {
  const { x, y } = measureScreenOffset(first, second, zoom);
  return Math.abs(x) < MIN_MARKER_SPACING.x && Math.abs(y) < MIN_MARKER_SPACING.y;
}

/** The result stays where `anchor` is, so that it cannot collide with another kept marker. */
function mergeClusters(anchor: MapCluster, other: MapCluster): MapCluster {
  const bbox = mergeBoundingBoxes([anchor.bbox, other.bbox].map(parseBoundingBox));
  return {
    ...anchor,
    id: `${anchor.id}+${other.id}`,
    bbox: [...bbox],
    listingCount: anchor.listingCount + other.listingCount,
    isSinglePoint: false,
  };
}

/** Merges markers that would overlap, as those on both sides of a line of the server's grid can. */
export function mergeCollidingMarkers({ clusters, pins }: MapListings, zoom: number): MapListings {
  const largestFirst = [...clusters, ...pins.map(convertToCluster)].sort(
    (first, second) => second.listingCount - first.listingCount || second.lat - first.lat,
  );
  const keptMarkers: MapCluster[] = [];

  for (const marker of largestFirst) {
    const index = keptMarkers.findIndex((keptMarker) => isColliding(keptMarker, marker, zoom));
    const anchor = keptMarkers[index];
    if (anchor) keptMarkers[index] = mergeClusters(anchor, marker);
    else keptMarkers.push(marker);
  }
  return {
    clusters: keptMarkers.filter(({ listingCount }) => listingCount > 1),
    pins: pins.filter((pin) => keptMarkers.some(({ id }) => id === pin.id)),
  };
}
