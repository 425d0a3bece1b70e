import type { BoundingBox, Coordinates, MapCamera, MapRegion, MapTarget } from '@/types/geo';

export const MIN_ZOOM = 4;
export const MAX_ZOOM = 19;

const DEFAULT_MAX_FIT_ZOOM = 14;
const FIT_MARGIN = { horizontal: 56, vertical: 32 };
const MIN_FIT_LENGTH = 48;
const WORLD_SIZE_AT_ZOOM_ZERO = 512;

export interface MapSize {
  width: number;
  height: number;
}

/** The heights that controls cover at the top and the bottom of a map. */
export interface MapInsets {
  top: number;
  bottom: number;
}

function getWorldSize(zoom: number): number {
  return WORLD_SIZE_AT_ZOOM_ZERO * 2 ** zoom;
}

/** Web Mercator, scaled to a unit square whose origin is the north-west corner. */
function projectCoordinates({ lat, lng }: Coordinates): { x: number; y: number } {
  const mercatorY = Math.asinh(Math.tan((lat * Math.PI) / 180));
  return { x: 0.5 + lng / 360, y: 0.5 - mercatorY / (2 * Math.PI) };
}

function unprojectPoint(x: number, y: number): Coordinates {
  const mercatorY = (0.5 - y) * 2 * Math.PI;
  return { lat: (Math.atan(Math.sinh(mercatorY)) * 180) / Math.PI, lng: (x - 0.5) * 360 };
}

export function calculateCamera(target: MapTarget, size: MapSize, insets: MapInsets): MapCamera {
  if ('center' in target) return target;

  const { bbox, minZoom = MIN_ZOOM, maxZoom = DEFAULT_MAX_FIT_ZOOM } = target;
  const [west, south, east, north] = bbox;
  const topLeft = projectCoordinates({ lat: north, lng: west });
  const bottomRight = projectCoordinates({ lat: south, lng: east });
  const width = size.width - 2 * FIT_MARGIN.horizontal;
  const height = size.height - insets.top - insets.bottom - 2 * FIT_MARGIN.vertical;
  const fittingWorldSize = Math.min(
    Math.max(width, MIN_FIT_LENGTH) / (bottomRight.x - topLeft.x),
    Math.max(height, MIN_FIT_LENGTH) / (bottomRight.y - topLeft.y),
  );
  const fittingZoom = Math.log2(fittingWorldSize / WORLD_SIZE_AT_ZOOM_ZERO);
  const zoom = Math.min(Math.max(fittingZoom, minZoom), maxZoom);
  const offsetY = (insets.bottom - insets.top) / 2 / getWorldSize(zoom);
  const centerX = (topLeft.x + bottomRight.x) / 2;
  const centerY = (topLeft.y + bottomRight.y) / 2;
  return { center: unprojectPoint(centerX, centerY + offsetY), zoom };
}

export function calculateRegion({ center, zoom }: MapCamera, size: MapSize): MapRegion {
  const { x, y } = projectCoordinates(center);
  const worldSize = getWorldSize(zoom);
  const halfWidth = size.width / 2 / worldSize;
  const halfHeight = size.height / 2 / worldSize;
  const southWest = unprojectPoint(x - halfWidth, y + halfHeight);
  const northEast = unprojectPoint(x + halfWidth, y - halfHeight);
  return { bbox: [southWest.lng, southWest.lat, northEast.lng, northEast.lat], zoom };
}

/** Compares within rounding error: about a metre, and a hundredth of a zoom level. */
export function isSameCamera(first: MapCamera, second: MapCamera): boolean {
  const { center } = first;
  const distanceDegrees = Math.hypot(
    center.lat - second.center.lat,
    center.lng - second.center.lng,
  );
  return distanceDegrees < 1e-5 && Math.abs(first.zoom - second.zoom) < 0.01;
}

/** The API's schema types a bounding box as an array of any length. */
export function parseBoundingBox(values: readonly number[]): BoundingBox {
  if (values.length !== 4) throw new Error(`bbox has ${values.length} values, expected 4`);
  return values as BoundingBox;
}

export function createPointBoundingBox({ lat, lng }: Coordinates): BoundingBox {
  return [lng, lat, lng, lat];
}

/** The smallest box that contains all of `boxes`, of which there must be at least one. */
export function mergeBoundingBoxes(boxes: BoundingBox[]): BoundingBox {
  return boxes.reduce((first, second) => [
    Math.min(first[0], second[0]),
    Math.min(first[1], second[1]),
    Math.max(first[2], second[2]),
    Math.max(first[3], second[3]),
  ]);
}
