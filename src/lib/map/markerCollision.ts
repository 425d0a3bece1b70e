import type { MapCluster, MapListings, MapPin } from '@/types/api';

import {
  calculateRegion,
  createPointBoundingBox,
  mergeBoundingBoxes,
  parseBoundingBox,
} from './mapGeometry';

const MARKER_HEIGHT = 34;
/** Typical widths with an Arabic label, which is the longer one. */
const MARKER_WIDTHS = { cluster: 44, pin: 76, monthlyPin: 104 };

interface Marker extends MapCluster {
  width: number;
}

function createClusterMarker(cluster: MapCluster): Marker {
  return { ...cluster, width: MARKER_WIDTHS.cluster };
}

function createPinMarker(pin: MapPin): Marker {
  const { id, lat, lng, rentPeriod } = pin;
  const bbox = [...createPointBoundingBox(pin)];
  const width = rentPeriod === 'monthly' ? MARKER_WIDTHS.monthlyPin : MARKER_WIDTHS.pin;
  return { id, lat, lng, bbox, width, listingCount: 1, isSinglePoint: true };
}

function findCollisionIndex(markers: Marker[], center: Marker, zoom: number): number {
  const [west, south, east, north] = calculateRegion(
    { center, zoom },
    { width: 1, height: 1 },
  ).bbox;
  return markers.findIndex(({ lat, lng, width }) => {
    const distanceX = Math.abs(lng - center.lng) / (east - west);
    const distanceY = Math.abs(lat - center.lat) / (north - south);
    return distanceX < (width + center.width) / 2 && distanceY < MARKER_HEIGHT;
  });
}

/** The result stays where `anchor` is, so that it cannot collide with another kept marker. */
function mergeMarkers(anchor: Marker, other: Marker): Marker {
  const bbox = mergeBoundingBoxes([anchor.bbox, other.bbox].map(parseBoundingBox));
  return createClusterMarker({
    ...anchor,
    id: `${anchor.id}+${other.id}`,
    bbox: [...bbox],
    listingCount: anchor.listingCount + other.listingCount,
    isSinglePoint: false,
  });
}

/** Merges markers that would overlap, as those on both sides of a line of the server's grid can. */
export function mergeCollidingMarkers({ clusters, pins }: MapListings, zoom: number): MapListings {
  const largestFirst = [...clusters.map(createClusterMarker), ...pins.map(createPinMarker)].sort(
    (first, second) => second.listingCount - first.listingCount || second.lat - first.lat,
  );
  const keptMarkers: Marker[] = [];

  for (const marker of largestFirst) {
    const index = findCollisionIndex(keptMarkers, marker, zoom);
    const anchor = keptMarkers[index];
    if (anchor) keptMarkers[index] = mergeMarkers(anchor, marker);
    else keptMarkers.push(marker);
  }
  return {
    clusters: keptMarkers.filter(({ listingCount }) => listingCount > 1),
    pins: pins.filter((pin) => keptMarkers.some(({ id }) => id === pin.id)),
  };
}
