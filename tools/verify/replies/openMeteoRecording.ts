const HOUR_S = 3600;
const HIGH_CLOUD_LEVELS_HPA = [300, 250, 200];

/** Conversions to the units that the server requests. */
const UNIT_CONVERSIONS: Partial<Record<string, (value: number) => number>> = {
  '°F': (value) => (value - 32) / 1.8,
  'km/h': (value) => value / 3.6,
  'mp/h': (value) => value * 0.447_04,
  kn: (value) => value * 0.514_444,
  inch: (value) => value * 25.4,
  ft: (value) => value * 0.3048,
};

type Values = (number | null)[];

interface RecordedLocation {
  latitude: number;
  longitude: number;
  elevation?: number;
  utc_offset_seconds: number;
  hourly_units?: Record<string, string>;
  hourly?: { time: (string | number)[] };
}

export interface ConvertedLocation {
  latitude: number;
  longitude: number;
  elevation?: number;
  timesS: number[];
  valuesByKey: Record<string, Values>;
}

/** For a recording that did not request `cloud_cover_high`: the maximum over the high levels. */
function deriveHighCloud(valuesByKey: Record<string, Values>): Record<string, Values> {
  const levels = HIGH_CLOUD_LEVELS_HPA.map((levelHpa) => valuesByKey[`cloud_cover_${levelHpa}hPa`]);
  if (!levels.every(Boolean)) return {};
  const maximaPct = levels[0].map((_, index) => {
    const coversPct = levels.flatMap((values) => values[index] ?? []);
    return coversPct.length > 0 ? Math.max(...coversPct) : null;
  });
  return { cloud_cover_high: maximaPct };
}

function convertLocation(location: RecordedLocation): ConvertedLocation {
  const { latitude, longitude, elevation, utc_offset_seconds: offsetS } = location;
  const { time, ...series } = location.hourly ?? { time: [] };
  const timesS = time
    .map((value) => (typeof value === 'number' ? value : Date.parse(`${value}Z`) / 1000 - offsetS))
    // In a zone with a fractional offset, Open-Meteo labels whole UTC hours with whole local ones.
    .map((timeS) => Math.floor(timeS / HOUR_S) * HOUR_S);

  const valuesByKey: Record<string, Values> = {};
  for (const [key, values] of Object.entries<Values>(series)) {
    const convert = UNIT_CONVERSIONS[location.hourly_units?.[key] ?? ''];
    valuesByKey[key] = values.map((value) => (value !== null && convert ? convert(value) : value));
  }
  return {
    latitude,
    longitude,
    elevation,
    timesS,
    valuesByKey: { ...deriveHighCloud(valuesByKey), ...valuesByKey },
  };
}

/**
 * Converts a recording to the request options that the server sends: Unix times and metric units.
 * Empty if the body is not valid JSON.
 */
export function convertRecording(body: Buffer): ConvertedLocation[] {
  try {
    return [JSON.parse(body.toString())].flat().map(convertLocation);
  } catch (error) {
    if (error instanceof SyntaxError) return [];
    throw error;
  }
}

export function serializeLocation({ timesS, valuesByKey, ...header }: ConvertedLocation): string {
  return JSON.stringify({ ...header, hourly: { time: timesS, ...valuesByKey } });
}
