import type { Steps } from '../work/steps';
import type { WaypointCollector } from './collector';
import type { RawPoint } from './columns';
import { GPX_EXTENSION_FIELDS } from './waypoint';
import { findChild, getChildText, streamElements, type XmlElement } from './xml';

/** Joins `desc` and `cmt`, without the copies of the name that many programs write into them. */
function getNote(wpt: XmlElement): string {
  const notes = new Set([getChildText(wpt, 'desc'), getChildText(wpt, 'cmt')]);
  const name = getChildText(wpt, 'name');
  return [...notes].filter((note) => note && note !== name).join('\n');
}

function toRawPoint(wpt: XmlElement): RawPoint {
  const extension = findChild(findChild(wpt, 'extensions'), 'spot');
  const raw: RawPoint = {
    name: getChildText(wpt, 'name'),
    lat: wpt.attributes.lat?.trim(),
    lon: wpt.attributes.lon?.trim(),
    elevationM: getChildText(wpt, 'ele'),
    type: getChildText(wpt, 'type') ?? getChildText(wpt, 'sym'),
    note: extension ? getChildText(wpt, 'desc') : getNote(wpt),
  };
  if (extension) {
    for (const field of GPX_EXTENSION_FIELDS) {
      raw[field] = getChildText(extension, field.toLowerCase());
    }
  }
  return raw;
}

export function parseGpx(xml: string, collector: WaypointCollector): Steps<void> {
  const skipLine = (line: XmlElement) => collector.skipEntry('line', getChildText(line, 'name'));
  return streamElements(
    xml,
    new Map([
      ['wpt', (wpt) => collector.addPoint(toRawPoint(wpt))],
      ['rte', skipLine],
      ['trk', skipLine],
    ]),
  );
}
