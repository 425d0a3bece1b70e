export interface Coordinates {
  lat: number;
  lng: number;
}

export type BoundingBox = readonly [west: number, south: number, east: number, north: number];

export interface MapCamera {
  center: Coordinates;
  zoom: number;
}

/** What a map should show: an exact camera, or an area to fit. */
export type MapTarget = MapCamera | { bbox: BoundingBox; minZoom?: number; maxZoom?: number };

export interface MapRegion {
  bbox: BoundingBox;
  zoom: number;
}
