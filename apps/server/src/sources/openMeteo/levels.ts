import type { ModelId } from '@fellglow/core/api/forecast';

/** The levels that each model has. Any other level is billed and returns nulls. */
export const COLUMN_LEVELS_HPA: Record<ModelId, number[]> = {
  ecmwf: [1000, 925, 850, 700, 600, 500, 400, 300, 250],
  gfs: [1000, 975, 950, 925, 900, 850, 800, 750, 700, 650, 600, 500, 400, 300, 250],
  icon: [1000, 975, 950, 925, 900, 850, 800, 700, 600, 500, 400, 300, 250],
};

/** The top of a cloud sea is known only to the spacing of the levels, and GFS has one every 25 hPa. */
const FINEST_LEVELS_HPA: Record<ModelId, number[]> = {
  ...COLUMN_LEVELS_HPA,
  gfs: Array.from({ length: 31 }, (_, index) => 1000 - 25 * index),
};

/** A level's true height differs by a few hundred metres from the standard one. */
const BELOW_FLOOR_M = 400;
const ABOVE_FLOOR_M = 3200;

/** In the International Standard Atmosphere. */
function getStandardHeightM(pressureHpa: number): number {
  return 44_331 * (1 - (pressureHpa / 1013.25) ** 0.190_26);
}

/** The levels that can hold a cloud deck over a valley floor, or the inversion above it. */
export function getValleyLevelsHpa(model: ModelId, floorM: number): number[] {
  return FINEST_LEVELS_HPA[model].filter((pressureHpa) => {
    const aboveFloorM = getStandardHeightM(pressureHpa) - floorM;
    return aboveFloorM >= -BELOW_FLOOR_M && aboveFloorM <= ABOVE_FLOOR_M;
  });
}
