import type { LatLon } from '@fellglow/core/geo/place';
import { roundTo } from '@fellglow/core/math/scalar';
import { MINUTE_MS, SECOND_MS } from '@fellglow/core/time/durations';
import { getBoxCentre, parseBox, isInBox } from '../features/box';
import { sampleLand } from '../land/landTile';
import { WATER_MAX_ZOOM } from '../land/waterBodies';
import { computeSituation } from '../weather/situation';
import { computeSurfaceWeather, type SurfaceWeather } from '../weather/surface';
import type { SourceContext } from './sourceContext';

const KNOTS_PER_MPS = 1.944;
const KM_PER_MILE = 1.609;
const REPORT_INTERVAL_MS = 30 * MINUTE_MS;
const WEATHER_GROUPS = { fog: 'FG', rain: '-RA', snow: 'SN', showers: '-SHRA' };
const COVER_BY_OKTAS = [null, 'FEW', 'FEW', 'SCT', 'SCT', 'BKN', 'BKN', 'BKN', 'OVC'];

interface Station extends LatLon {
  icaoId: string;
  name: string;
  elev: number;
}

const DEMO_STATIONS: Station[] = [
  { icaoId: 'KALS', name: 'Alamosa, CO, US', lat: 37.439, lon: -105.862, elev: 2297 },
  { icaoId: 'KVTP', name: 'La Veta Pass, CO, US', lat: 37.501, lon: -105.167, elev: 3114 },
  { icaoId: 'KTAD', name: 'Trinidad, CO, US', lat: 37.262, lon: -104.338, elev: 1750 },
];

const formatDigits = (value: number, count: number) =>
  String(Math.round(value)).padStart(count, '0');
const formatTemperature = (valueC: number) =>
  (valueC < 0 ? 'M' : '') + formatDigits(Math.abs(valueC), 2);

function getCloudGroups({ lowPct, midPct, present }: SurfaceWeather) {
  return [
    { pct: lowPct, base: present === 'fog' ? 200 : 3000 },
    { pct: midPct, base: 9000 },
  ].flatMap(({ pct, base }) => {
    const cover = COVER_BY_OKTAS[Math.round((8 * pct) / 100)];
    return cover ? { cover, base } : [];
  });
}

function createReport(station: Station, { scenario, nowMs }: SourceContext) {
  const timeMs = Math.floor(nowMs / REPORT_INTERVAL_MS) * REPORT_INTERVAL_MS;
  const seen = computeSurfaceWeather(
    computeSituation({ ...station, scenario, groundM: station.elev, errorSeed: 0 }, timeMs),
  );
  const wspd = Math.round(seen.windMps * KNOTS_PER_MPS);
  const wdir = wspd && Math.round(seen.windFromDeg / 10) * 10;
  const wxString = seen.present ? WEATHER_GROUPS[seen.present] : undefined;
  const clouds = getCloudGroups(seen);
  const miles = seen.visibilityKm / KM_PER_MILE;
  const groups = [
    `METAR ${station.icaoId} ${new Date(timeMs).toISOString().slice(8, 16).replace(/\D/g, '')}Z`,
    `${formatDigits(wdir, 3)}${formatDigits(wspd, 2)}KT`,
    formatDigits(Math.min(9999, roundTo(seen.visibilityKm, 1) * 1000), 4),
    wxString,
    clouds.map(({ cover, base }) => cover + formatDigits(base / 100, 3)).join(' ') || 'CLR',
    `${formatTemperature(seen.temperatureC)}/${formatTemperature(seen.dewPointC)}`,
  ];
  return {
    ...station,
    obsTime: timeMs / SECOND_MS,
    temp: roundTo(seen.temperatureC, 1),
    dewp: roundTo(seen.dewPointC, 1),
    wdir,
    wspd,
    visib: miles >= 10 ? '10+' : roundTo(miles, 2),
    wxString,
    clouds,
    rawOb: groups.filter(Boolean).join(' '),
  };
}

/** The demo region's real airports. Elsewhere there is one airfield, unless it would be at sea. */
export async function createMetarReply(
  { searchParams }: URL,
  moment: SourceContext,
): Promise<Response> {
  const box = parseBox(searchParams.get('bbox') ?? '');
  const airports = DEMO_STATIONS.filter((station) => isInBox(station, box));
  if (airports.length > 0) return Response.json(airports.map((each) => createReport(each, moment)));

  const centre = getBoxCentre(box);
  const { heightM } = await sampleLand(centre, WATER_MAX_ZOOM);
  if (heightM < 0) return new Response(null, { status: 204 });
  const airfield = {
    ...centre,
    icaoId: 'ZZZZ',
    name: 'Sample airfield',
    elev: Math.round(heightM),
  };
  return Response.json([createReport(airfield, moment)]);
}
