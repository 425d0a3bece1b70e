import type { MapCluster, MapListings, MapPin } from '@/types/api';

import {
  calculateRegion,
  createPointBoundingBox,
  mergeBoundingBoxes,
  parseBoundingBox,
} from './mapGeometry';

/** Twice a price pill: two markers overlap if one lies in this box around the other. */
const COLLISION_BOX_SIZE = { width: 136, height: 68 };

function convertToCluster(pin: MapPin): MapCluster {
  const { id, lat, lng } = pin;
  const bbox = [...createPointBoundingBox(pin)];
  return { id, lat, lng, bbox, listingCount: 1, isSinglePoint: true };
}

function findCollisionIndex(markers: MapCluster[], center: MapCluster, zoom: number): number {
  const [west, south, east, north] = calculateRegion({ center, zoom }, COLLISION_BOX_SIZE).bbox;
  return markers.findIndex(
    ({ lat, lng }) => west < lng && lng < east && south < lat && lat < north,
  );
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
    const index = findCollisionIndex(keptMarkers, marker, zoom);
    const anchor = keptMarkers[index];
    if (anchor) keptMarkers[index] = mergeClusters(anchor, marker);
    else keptMarkers.push(marker);
  }
  return {
    clusters: keptMarkers.filter(({ listingCount }) => listingCount > 1),
    pins: pins.filter((pin) => keptMarkers.some(({ id }) => id === pin.id)),
  };
}
