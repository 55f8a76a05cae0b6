export const MAX_FILE_SIZE_MB = 20;
export const MAX_POINT_COUNT = 10_000;

/** Both ends are inclusive. */
export interface Range {
  min: number;
  max: number;
}

/** The valid values of a spot's numeric fields, whether typed or imported. */
export const SPOT_LIMITS = {
  /** From below the Dead Sea's shore to above Everest. */
  elevationM: { min: -500, max: 9000 },
  viewAzimuthDeg: { min: 0, max: 359 },
  subjectHeightM: { min: 0, max: 1000 },
  travelMinutes: { min: 0, max: 1440 },
} satisfies Record<string, Range>;

export function isInRange(value: number, { min, max }: Range): boolean {
  return value >= min && value <= max;
}
