import type { Peak } from '@fellglow/core/api/features';
import { containsPosition } from '../bounds';
import { getElementId, getElementPosition, type OsmElement } from './elements';
import type { OverpassLayer } from './layer';
import { readElevationM } from './tags';

const PEAK_TYPES = ['peak', 'volcano'];

function readPeak(element: OsmElement): Peak | null {
  const { tags } = element;
  const position = getElementPosition(element);
  if (!position || !tags.name || !PEAK_TYPES.includes(tags.natural)) return null;
  return {
    id: getElementId(element),
    name: tags.name,
    ...position,
    elevationM: readElevationM(tags),
  };
}

export const peakLayer: OverpassLayer<{ peaks: Peak[] }> = {
  buildStatements: (bbox) => `node[natural~"^(${PEAK_TYPES.join('|')})$"][name](${bbox}); out;`,
  readElements: (elements, bounds) => ({
    peaks: elements
      .flatMap((element) => readPeak(element) ?? [])
      .filter((peak) => containsPosition(bounds, peak)),
  }),
};
