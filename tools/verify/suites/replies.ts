import { chatChecker } from '../replies/chat';
import { kpChecker } from '../replies/kp';
import { metarChecker } from '../replies/metar';
import { openMeteoChecker } from '../replies/openMeteo';
import { overpassChecker } from '../replies/overpass';
import { ownKeyAiChecker } from '../replies/ownKeyAi';
import { rasterChecker } from '../replies/raster';
import { readRecordings, type RecordingChecker } from '../replies/recording';
import { terrariumChecker } from '../replies/terrarium';
import type { Suite } from '../suite';

/** A recording goes through every checker that accepts it. */
const CHECKERS: RecordingChecker[] = [
  openMeteoChecker,
  metarChecker,
  kpChecker,
  terrariumChecker,
  overpassChecker,
  rasterChecker,
  chatChecker,
  ownKeyAiChecker,
];

/** Serves recorded responses over loopback HTTP to the release adapters. */
export const verify: Suite = async ({ path }) => {
  const misses: string[] = [];
  let caseCount = 0;
  for (const recording of readRecordings(path)) {
    const label = `${recording.source}/${recording.name}`;
    const checkers = CHECKERS.filter((checker) => checker.acceptsRecording(recording));
    if (checkers.length === 0) console.log(`${label}: skipped, no checker accepts it`);
    for (const checker of checkers) {
      caseCount += 1;
      try {
        console.log(`${label}: ${await checker.checkRecording(recording)}`);
      } catch (error) {
        misses.push(`${label}: ${error instanceof Error ? error.message : error}`);
      }
    }
  }
  console.log(`${caseCount - misses.length} of ${caseCount} checks passed.`);
  return { caseCount, misses };
};
