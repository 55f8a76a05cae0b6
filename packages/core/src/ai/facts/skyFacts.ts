import type { Crossings } from '../../sky/crossings';
import type { DayEvents } from '../../sky/dayEvents';
import { moonPhaseAt } from '../../sky/moonPhase';
import type { Summit } from '../../terrain/surroundings';
import type { TimeSpan } from '../../time/zoned';
import { formatLine, formatSection, formatSpan } from './factLines';
import type { FactTexts } from './factTexts';

const MAX_SUMMIT_COUNT = 3;
const MAX_NAME_CHARS = 40;

export interface SkyDay extends DayEvents {
  /** The sun against the terrain. Null while the terrain is unknown. */
  skyline: Crossings | null;
}

function formatSkyDay(day: SkyDay, texts: FactTexts): string {
  const { sun, moon, astronomical, skyline, solarNoonMs } = day;
  const formatTimes = (timesMs: number[]) => timesMs.map(texts.formatTime).join(', ');
  const formatSpans = (spans: TimeSpan[]) =>
    spans.map((span) => formatSpan(span, texts)).join(', ');
  return formatLine(texts.formatDay(day.span.startMs), {
    sun: sun.always && `${sun.always} all day`,
    sunrise: formatTimes(sun.risesMs),
    sunset: formatTimes(sun.setsMs),
    terrain: skyline?.always === 'down' && 'hides the sun all day',
    'clears terrain': skyline && formatTimes(skyline.risesMs.slice(0, 1)),
    'behind terrain': skyline && formatTimes(skyline.setsMs.slice(-1)),
    'blue hour': formatSpans(day.blueHours),
    'golden hour': formatSpans(day.goldenHours),
    'dark until': formatTimes(astronomical.risesMs),
    'dark from': astronomical.always === 'up' ? 'never' : formatTimes(astronomical.setsMs),
    moon: moon.always && `${moon.always} all day`,
    moonrise: formatTimes(moon.risesMs),
    moonset: formatTimes(moon.setsMs),
    'moon lit': texts.formatQuantity('percent', 100 * moonPhaseAt(solarNoonMs).litFraction),
  });
}

export function formatSkySection(days: SkyDay[], texts: FactTexts): string[] {
  const lines = days.map((day) => formatSkyDay(day, texts));
  return formatSection('Sky', lines);
}

/** Whole kilometres and compass points, since exact bearings would locate the photographer. */
export function formatSummitSection(summits: Summit[], texts: FactTexts): string[] {
  const lines = summits.flatMap(({ name, elevationM, distanceKm, azimuthDeg }) =>
    name === null
      ? []
      : formatLine(name.slice(0, MAX_NAME_CHARS), {
          height: texts.formatQuantity('height', elevationM),
          distance: texts.formatQuantity('distance', Math.max(1, Math.round(distanceKm))),
          direction: texts.formatCompassPoint(azimuthDeg),
        }),
  );
  return formatSection('Summits in sight', lines.slice(0, MAX_SUMMIT_COUNT));
}
