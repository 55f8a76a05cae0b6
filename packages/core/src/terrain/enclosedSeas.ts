import type { LatLon } from '../geo/place';

type Box = [west: number, south: number, east: number, north: number];

/** Seas that ocean swell does not enter. Each box is drawn to leave out the ocean coasts near it. */
const ENCLOSED_SEAS: Record<string, Box[]> = {
  mediterranean: [
    [-5.6, 34, 0, 40.5],
    [0, 30, 36.5, 46],
  ],
  blackAndCaspian: [[26, 36, 55, 47.5]],
  baltic: [
    [9.4, 53.5, 31, 56.9],
    [10.3, 56.9, 31, 57.7],
    [16, 57.7, 31, 66],
  ],
  red: [[32, 12.6, 43.5, 30]],
  persianGulf: [[47.5, 23.5, 56.2, 30.6]],
  hudsonBay: [[-95, 51, -76, 64]],
  bohai: [[117.5, 37, 122.3, 41]],
  white: [[32, 63.7, 41, 67.2]],
};

export function isOnEnclosedSea({ lat, lon }: LatLon): boolean {
  return Object.values(ENCLOSED_SEAS)
    .flat()
    .some(
      ([west, south, east, north]) => lon >= west && lon <= east && lat >= south && lat <= north,
    );
}
