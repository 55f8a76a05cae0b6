import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { measureAlignments } from '../sky/alignments';
import { measureEclipses } from '../sky/eclipses';
import { measureEvents } from '../sky/events';
import { countFailures, formatMeasurement } from '../sky/measurement';
import { measureMoon, measurePositions } from '../sky/positions';
import type { Suite } from '../suite';

const MEASURERS_BY_FILE = {
  'positions.json': measurePositions,
  'moon.json': measureMoon,
  'events.json': measureEvents,
  'eclipses.json': measureEclipses,
  'alignments.json': measureAlignments,
};

export const verify: Suite = async ({ path }) => {
  const measurements = Object.entries(MEASURERS_BY_FILE)
    .filter(([fileName]) => existsSync(join(path, fileName)))
    .flatMap(([fileName, measure]) =>
      measure(JSON.parse(readFileSync(join(path, fileName), 'utf8'))),
    )
    .filter(({ errors }) => errors.length > 0);
  for (const measurement of measurements) console.log(formatMeasurement(measurement));
  return {
    caseCount: measurements.reduce((count, { errors }) => count + errors.length, 0),
    misses: measurements.filter((item) => countFailures(item) > 0).map(formatMeasurement),
  };
};
