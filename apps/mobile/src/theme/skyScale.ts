import { colourOnScale, type ColourScale } from './colour';

const SKY_BY_SUN_ELEVATION: ColourScale = [
  [-18, '#141833'],
  [-12, '#1F2A58'],
  [-6, '#3A4E94'],
  [-4, '#7A62A0'],
  [-1, '#E5786A'],
  [2, '#F7A95A'],
  [6, '#F8D596'],
  [12, '#CFE0E2'],
  [30, '#9CC4E4'],
];

export function skyColourAt(sunElevationDeg: number): string {
  return colourOnScale(SKY_BY_SUN_ELEVATION, sunElevationDeg);
}
