import type { MultiLineString } from 'geojson';

const PROVINCE_CENTER = { lng: 45.5, lat: 23.5 };
const HALF_LENGTH_DEGREES = 4;
const SPACING_DEGREES = 0.004;
const ANGLE_RADIANS = 0.42;

function rotateAroundCenter(x: number, y: number): number[] {
  const [sine, cosine] = [Math.sin(ANGLE_RADIANS), Math.cos(ANGLE_RADIANS)];
  return [PROVINCE_CENTER.lng + x * cosine - y * sine, PROVINCE_CENTER.lat + x * sine + y * cosine];
}

const offsets = Array.from(
  { length: (2 * HALF_LENGTH_DEGREES) / SPACING_DEGREES },
  (_, index) => index * SPACING_DEGREES - HALF_LENGTH_DEGREES,
);

/** A schematic grid, not real streets. It gives scale and shows movement inside one district. */
export const STREET_GRID: MultiLineString = {
  type: 'MultiLineString',
  coordinates: offsets.flatMap((offset) => [
    [-HALF_LENGTH_DEGREES, HALF_LENGTH_DEGREES].map((x) => rotateAroundCenter(x, offset)),
    [-HALF_LENGTH_DEGREES, HALF_LENGTH_DEGREES].map((y) => rotateAroundCenter(offset, y)),
  ]),
};
