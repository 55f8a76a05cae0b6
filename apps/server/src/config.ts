import type { Credit } from '@fellglow/core/api/forecast';
import { z } from 'zod';
import { RASTER_UNITS } from './sources/skyBrightness/units';

/** The message names the variable and omits its value, which may be a secret. */
export class ConfigError extends Error {}

const httpUrlSchema = z
  .url({ protocol: /^https?$/, error: 'must be an http or https URL', abort: true })
  .refine((url) => !new URL(url).username, 'must not contain a user name or password');

const headerValueSchema = z.string().regex(/^[ -~]+$/, 'must be printable ASCII');

const originsSchema = z
  .string()
  .transform((list) => list.split(',').map((origin) => origin.trim()))
  .refine(
    (origins) => origins.every((origin) => origin === '*' || URL.parse(origin)?.origin === origin),
    'must be * or a comma-separated list of origins such as https://app.example.com',
  );

function createIntegerSchema(min: number, max = 1e9) {
  const error = `must be an integer from ${min} to ${max}`;
  return z.coerce.number(error).int(error).min(min, error).max(max, error);
}

/** Documented in docs/server.md. A per-minute limit of 0 disables that limit. */
const variablesSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL')
    .optional(),
  HOST: z.string().optional(),
  PORT: createIntegerSchema(0, 65_535).default(8787),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  CORS_ORIGINS: originsSchema.default([]),
  TRUSTED_PROXY_HOPS: createIntegerSchema(0, 10).default(0),
  FORECASTS_PER_MINUTE: createIntegerSchema(0).default(300),
  TILES_PER_MINUTE: createIntegerSchema(0).default(6000),
  QUESTIONS_PER_MINUTE: createIntegerSchema(0).default(10),
  OPERATOR_CONTACT: headerValueSchema.optional(),

  WEATHER_URL: httpUrlSchema.optional(),
  AEROSOL_URL: httpUrlSchema.optional(),
  MARINE_URL: httpUrlSchema.optional(),
  OPEN_METEO_KEY: z.string().optional(),
  OPEN_METEO_CONCURRENCY: createIntegerSchema(1, 256).default(4),
  OPEN_METEO_CALLS_PER_MINUTE: createIntegerSchema(0).default(0),
  METAR_URL: httpUrlSchema.optional(),
  METAR_CALLS_PER_MINUTE: createIntegerSchema(0).default(90),
  KP_URL: httpUrlSchema.optional(),
  TERRAIN_URL: httpUrlSchema
    .refine(
      (url) => ['{z}', '{x}', '{y}'].every((placeholder) => url.includes(placeholder)),
      'must contain {z}, {x} and {y}',
    )
    .optional(),
  TERRAIN_CREDIT: z.string().optional(),
  TERRAIN_CREDIT_URL: httpUrlSchema.optional(),
  OVERPASS_URL: httpUrlSchema.optional(),
  OVERPASS_CONCURRENCY: createIntegerSchema(1, 256).default(1),
  SKY_RASTER_PATH: z.string().optional(),
  SKY_RASTER_UNIT: z.enum(RASTER_UNITS).optional(),
  SKY_RASTER_CREDIT: z.string().optional(),

  AI_URL: httpUrlSchema.optional(),
  AI_MODEL: z.string().optional(),
  AI_KEY: headerValueSchema.optional(),
  AI_TOKEN_LIMIT_FIELD: z.enum(['max_tokens', 'max_completion_tokens']).default('max_tokens'),
  AI_CONCURRENCY: createIntegerSchema(1, 256).default(4),
  AI_QUESTIONS_PER_DAY: createIntegerSchema(1).default(2000),
});
type Variables = z.infer<typeof variablesSchema>;

const DEPENDENT_VARIABLES: { name: keyof Variables; requiredBy: keyof Variables }[] = [
  { name: 'AI_MODEL', requiredBy: 'AI_URL' },
  { name: 'SKY_RASTER_UNIT', requiredBy: 'SKY_RASTER_PATH' },
];

/** Leaves 1 s to serialise the response within 8 s. The app's timeout is 10 s. */
const SOURCE_DEADLINE_MS = 7000;

function createCredits(name?: string, url?: string): Credit[] {
  return name ? [{ name, url: url ?? null }] : [];
}

function getSourceCredits(variables: Variables) {
  const openMeteo = createCredits('Open-Meteo.com', 'https://open-meteo.com/');
  return {
    weather: openMeteo,
    aerosols: [...openMeteo, ...createCredits('CAMS', 'https://atmosphere.copernicus.eu/')],
    sea: [...openMeteo, ...createCredits('DWD', 'https://www.dwd.de/')],
    metar: createCredits('NOAA Aviation Weather Center'),
    kp: createCredits('NOAA SWPC'),
    terrain: createCredits(variables.TERRAIN_CREDIT, variables.TERRAIN_CREDIT_URL),
    skyRaster: createCredits(variables.SKY_RASTER_CREDIT),
    towns: createCredits('GeoNames', 'https://www.geonames.org/'),
  };
}

export interface Config extends Variables {
  credits: ReturnType<typeof getSourceCredits>;
  /** How long a request waits for its sources before it responds with partial data. */
  sourceDeadlineMs: number;
}

/** A blank variable counts as unset. Throws a `ConfigError` that lists every invalid variable. */
export function readConfig(env: Record<string, string | undefined>): Config {
  const provided = Object.fromEntries(Object.entries(env).filter(([, value]) => value?.trim()));
  const { data: variables, error } = variablesSchema.safeParse(provided);
  const messages = (error?.issues ?? []).map(({ path, message }) => `${path.join()}: ${message}`);
  for (const { name, requiredBy } of DEPENDENT_VARIABLES) {
    if (provided[requiredBy] && !provided[name]) {
      messages.push(`${name}: is required when ${requiredBy} is set`);
    }
  }
  if (!variables || messages.length > 0) throw new ConfigError(messages.join('\n'));
  return {
    ...variables,
    credits: getSourceCredits(variables),
    sourceDeadlineMs: SOURCE_DEADLINE_MS,
  };
}
