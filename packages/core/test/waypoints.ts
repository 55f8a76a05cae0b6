import { strToU8 } from 'fflate';
import { parseWaypoints } from '../src/waypoints/parseWaypoints';
import { runToEnd } from '../src/work/steps';

/** `file` is text or bytes. */
export function parseFile(file, axisOrder) {
  return runToEnd(parseWaypoints(typeof file === 'string' ? strToU8(file) : file, axisOrder));
}

export function listPoints(file, axisOrder) {
  return parseFile(file, axisOrder).waypoints.map(({ name, lat, lon }) => [name, lat, lon]);
}

export function listSkipReasons(file) {
  return parseFile(file).skipped.map(({ reason }) => reason);
}
