import { readConfig, type Config } from '@fellglow/server/config';
import type { Fetch } from '@fellglow/server/dependencies';
import type { ServerSwitches } from '../../shared/serverSwitches';
import { createAirQualityReply } from './airQuality';
import { createChatReply } from './chat';
import { createForecastReply } from './forecast';
import { createKpReply } from './kp';
import { createMarineReply } from './marine';
import { createMetarReply } from './metar';
import type { SourceContext } from './sourceContext';
import { createOverpassReply } from './overpass';
import { createTerrariumReply } from './terrarium';

/** Never dialled. Cache keys hold the address, so sample rows cannot answer a release server. */
const ORIGIN = 'http://sample.invalid';
const SAMPLE_CREDIT = [{ name: 'Sample data', url: null }];

type Source = (url: URL, moment: SourceContext, request: Request) => Response | Promise<Response>;

const SOURCES: Record<string, Source> = {
  forecast: createForecastReply,
  'air-quality': createAirQualityReply,
  marine: createMarineReply,
  metar: createMetarReply,
  kp: (_url, moment) => createKpReply(moment),
  terrain: createTerrariumReply,
  overpass: (_url, _moment, request) => createOverpassReply(request),
  ai: (_url, _moment, request) => createChatReply(request),
};

function createSampleConfig({ scenario, clockOffsetMs }: ServerSwitches): Config {
  // Each scenario and clock has its own addresses, and so its own rows. The land is shared.
  const getSourceUrl = (source: string) => `${ORIGIN}/${source}/${scenario}/${clockOffsetMs}`;
  const config = readConfig({
    WEATHER_URL: getSourceUrl('forecast'),
    AEROSOL_URL: getSourceUrl('air-quality'),
    MARINE_URL: getSourceUrl('marine'),
    METAR_URL: getSourceUrl('metar'),
    METAR_CALLS_PER_MINUTE: '0',
    KP_URL: getSourceUrl('kp'),
    TERRAIN_URL: `${ORIGIN}/terrain/{z}/{x}/{y}.png`,
    OVERPASS_URL: `${ORIGIN}/overpass`,
    OVERPASS_CONCURRENCY: '8',
    AI_URL: `${ORIGIN}/ai`,
    AI_MODEL: 'sample',
    AI_CONCURRENCY: '256',
    AI_QUESTIONS_PER_DAY: '1000000',
    CORS_ORIGINS: '*',
    FORECASTS_PER_MINUTE: '0',
    TILES_PER_MINUTE: '0',
    QUESTIONS_PER_MINUTE: '0',
  });
  for (const source of Object.keys(config.credits) as (keyof Config['credits'])[]) {
    // Sky brightness is estimated from real towns.
    if (source !== 'towns') config.credits[source] = SAMPLE_CREDIT;
  }
  return config;
}

/** What the release server is handed in place of the internet and the clock. */
export function createSampleSources(switches: ServerSwitches) {
  const getNowMs = () => Date.now() + switches.clockOffsetMs;
  const fetch: Fetch = async (address, init) => {
    const url = new URL(address);
    const source = SOURCES[url.pathname.split('/')[1]];
    return source(url, { scenario: switches.scenario, nowMs: getNowMs() }, new Request(url, init));
  };
  return { config: createSampleConfig(switches), getNowMs, fetch };
}
