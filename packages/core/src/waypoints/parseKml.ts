import { Parser } from 'htmlparser2';
import type { Steps } from '../work/steps';
import type { WaypointCollector } from './collector';
import { createPropertyMapper, type RawPoint } from './columns';
import { findChild, getChildText, listDescendants, streamElements, type XmlElement } from './xml';

function convertHtmlToText(html?: string): string | undefined {
  if (!html || !/[<&]/.test(html)) return html;
  let text = '';
  let isInCode = false;
  new Parser({
    onopentagname(tag) {
      isInCode = tag === 'script' || tag === 'style';
      if (/^(br|p|div|li|tr)$/.test(tag)) text += '\n';
    },
    ontext(chunk) {
      if (!isInCode) text += chunk;
    },
    onclosetag(tag) {
      isInCode = false;
      if (tag === 'td' || tag === 'th') text += ' ';
    },
  }).end(html);
  return text.replace(/\n{3,}/g, '\n\n').trim();
}

function getPointFields(point: XmlElement): RawPoint {
  const coordinates = getChildText(point, 'coordinates') ?? '';
  const [lon, lat, altitude, extraValue] = coordinates.split(/[\s,]+/);
  // With decimal commas, "10,7,47,5", the values cannot be told apart: no axis will parse.
  if (extraValue) return { lat: coordinates, lon: coordinates };
  // Altitude 0 means "on the ground", and a relative altitude is not above sea level.
  const isRelative = getChildText(point, 'altitudemode')?.startsWith('relative');
  return Number(altitude) && !isRelative ? { lat, lon, elevationM: altitude } : { lat, lon };
}

export function parseKml(xml: string, collector: WaypointCollector): Steps<void> {
  const mapProperties = createPropertyMapper();

  function addPlacemark(placemark: XmlElement) {
    const descendants = listDescendants(placemark);
    const findAll = (...names: string[]) => descendants.filter(({ name }) => names.includes(name));
    const dataElements = findAll('data', 'simpledata');
    const raw = mapProperties(
      dataElements.map(({ attributes }) => attributes.name ?? ''),
      dataElements.map((element) => getChildText(element, 'value') ?? element.text.trim()),
    );
    raw.name = getChildText(placemark, 'name') ?? raw.name;
    raw.note = convertHtmlToText(getChildText(placemark, 'description')) ?? raw.note;

    const points = findAll('point');
    if (points.length > 0) {
      for (const point of points) collector.addPoint({ ...raw, ...getPointFields(point) });
    } else if (findAll('polygon').length > 0) {
      collector.skipEntry('area', raw.name);
    } else if (findAll('linestring', 'linearring', 'track').length > 0) {
      collector.skipEntry('line', raw.name);
    } else {
      collector.addPoint(raw);
    }
  }

  function skipNetworkLink(networkLink: XmlElement) {
    const link = findChild(networkLink, 'link') ?? findChild(networkLink, 'url');
    const rawValue = getChildText(link, 'href');
    collector.skipEntry('link', getChildText(networkLink, 'name'), { rawValue });
  }

  function skipOverlay(overlay: XmlElement) {
    collector.skipEntry('overlay', getChildText(overlay, 'name'));
  }

  return streamElements(
    xml,
    new Map([
      ['placemark', addPlacemark],
      ['photooverlay', addPlacemark],
      ['groundoverlay', skipOverlay],
      ['screenoverlay', skipOverlay],
      ['networklink', skipNetworkLink],
    ]),
  );
}
