declare module 'magvar' {
  /** `declination` is in degrees; the horizontal (`h`) and total (`f`) intensities are in nT. */
  export function magneticField(
    latitude: number,
    longitude: number,
    altitudeKm: number,
    when: Date,
  ): { declination: number; h: number; f: number };
}
