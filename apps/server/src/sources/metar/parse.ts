import type { Metar } from '@fellglow/core/api/forecast';
import { positionSchema } from '@fellglow/core/api/position';
import { roundTo } from '@fellglow/core/math/scalar';
import { SECOND_MS } from '@fellglow/core/time/durations';
import { z } from 'zod';
import { parseJsonBody, parseValidItems, type SourceResponse } from '../response';
import { KM_PER_MILE, METRES_PER_FOOT, MPS_PER_KNOT } from '../units';

/** "6+" stands for a report of 9999 or CAVOK, which mean 10 km or more. */
const MAX_METRIC_VISIBILITY = { text: '6+', km: 10 };

/** The midpoint of each okta range. OVX is a sky hidden by fog or snow. */
const COVER_PCT = new Map([
  ['FEW', 19],
  ['SCT', 44],
  ['BKN', 75],
  ['OVC', 100],
  ['OVX', 100],
]);

/** An absent, mistyped or out-of-range value becomes null. */
const allowMissing = <Value>(schema: z.ZodType<Value>) => schema.nullable().catch(null);
const allowRange = (min: number, max: number) => allowMissing(z.number().min(min).max(max));

const reportSchema = positionSchema.extend({
  icaoId: z.string(),
  // `reportTime` is often rounded up to the hour.
  obsTime: z
    .number()
    .min(0)
    .max(2 ** 33),
  name: allowMissing(z.string()),
  elev: allowRange(-500, 6000),
  temp: allowRange(-95, 65),
  dewp: allowRange(-100, 45),
  wdir: allowRange(0, 360),
  wspd: allowRange(0, 250),
  visib: allowMissing(
    z.union([z.number().min(0).max(300), z.string().regex(/^\d{1,2}(\.\d+)?\+?$/)]),
  ),
  wxString: allowMissing(z.string()),
  clouds: allowMissing(z.array(z.object({ cover: z.string(), base: allowRange(0, 60_000) }))),
  rawOb: allowMissing(z.string()),
});
type Report = z.infer<typeof reportSchema>;

function convertUnit(value: number | null, factor: number, decimals: number): number | null {
  return value === null ? null : roundTo(value * factor, decimals);
}

function readVisibilityKm({ visib }: Report): number | null {
  if (visib === MAX_METRIC_VISIBILITY.text) return MAX_METRIC_VISIBILITY.km;
  return convertUnit(typeof visib === 'string' ? parseFloat(visib) : visib, KM_PER_MILE, 2);
}

function readClouds({ clouds }: Report): Metar['clouds'] {
  if (!clouds) return null;
  return clouds.flatMap(({ cover, base }) => {
    const coverPct = COVER_PCT.get(cover);
    return coverPct ? { coverPct, baseM: convertUnit(base, METRES_PER_FOOT, 0) } : [];
  });
}

function toMetar(report: Report): Metar {
  return {
    stationId: report.icaoId,
    name: report.name,
    lat: report.lat,
    lon: report.lon,
    elevationM: report.elev,
    observedAtMs: report.obsTime * SECOND_MS,
    temperatureC: report.temp,
    dewPointC: report.dewp,
    windMps: convertUnit(report.wspd, MPS_PER_KNOT, 1),
    // North is reported as 360; 0 is calm.
    windFromDeg: report.wdir ? report.wdir % 360 : null,
    visibilityKm: readVisibilityKm(report),
    visibilityIsAtLeast: String(report.visib).endsWith('+'),
    weather: report.wxString?.match(/\S+/g) ?? [],
    clouds: readClouds(report),
    raw: report.rawOb,
  };
}

/** The newest report of each station. */
export function parseMetars(response: SourceResponse): Metar[] {
  if (response.status === 204) return [];
  const oldestFirst = parseValidItems(reportSchema, parseJsonBody(response)).sort(
    (a, b) => a.obsTime - b.obsTime,
  );
  return [...new Map(oldestFirst.map((report) => [report.icaoId, report])).values()].map(toMetar);
}
