/** One quantity's absolute error for each case. Every error must be at most `limit`. */
export interface Measurement {
  name: string;
  unit: string;
  limit: number;
  errors: number[];
}

/** For results that are either right or wrong. Each wrong one counts as an error of 1. */
export function measureMatches(name: string, matches: boolean[]): Measurement {
  return { name, unit: '', limit: 0, errors: matches.map((isMatch) => (isMatch ? 0 : 1)) };
}

/** Seconds from `expectedUtc` to the nearest of `timesMs`; infinite if `timesMs` is empty. */
export function getNearestErrorS(timesMs: number[], expectedUtc: string): number {
  return Math.min(...timesMs.map((timeMs) => Math.abs(timeMs - Date.parse(expectedUtc)))) / 1000;
}

/** NaN counts as a failure. */
export function countFailures({ errors, limit }: Measurement): number {
  return errors.filter((error) => !(error <= limit)).length;
}

export function formatMeasurement(measurement: Measurement): string {
  const { name, unit, limit, errors } = measurement;
  if (limit === 0) return `${name}: ${countFailures(measurement)} of ${errors.length}`;
  const formatError = (error: number) => `${Number(error.toPrecision(2))}${unit}`;
  const mean = formatError(errors.reduce((sum, error) => sum + error, 0) / errors.length);
  const max = formatError(Math.max(...errors));
  return `${name}: mean ${mean}, max ${max} (limit ${limit}${unit}, ${errors.length} cases)`;
}
