import assert from 'node:assert/strict';
import type { Forecast } from '@fellglow/core/api/forecast';
import { predict } from '@fellglow/core/conditions/predict';
import type { Absence, Prediction } from '@fellglow/core/conditions/prediction';
import { placeAt } from '@fellglow/core/geo/zone';
import { UNKNOWN_SURROUNDINGS } from '@fellglow/core/terrain/surroundings';

/** The Swedish locale writes ISO dates. */
function formatTime(timeMs: number, timeZone: string): string {
  return new Date(timeMs).toLocaleString('sv', {
    timeZone,
    dateStyle: 'short',
    timeStyle: 'short',
  });
}

function describeBadge({ suggestedTime, confLow, confHigh }: Prediction, zone: string): string {
  return `${formatTime(suggestedTime, zone)}  ${confLow}–${confHigh} %`;
}

function describeAbsence(absence: Absence): string {
  if (absence.reason === 'unlikely') return `unlikely: ${absence.limitingFactor}`;
  return absence.reason === 'impossible'
    ? `impossible: ${absence.gate}`
    : `unavailable: ${absence.input}`;
}

/** One line per condition. A recording has no terrain or map data, so the surroundings are unknown. */
export function describePredictions(forecast: Forecast, nowMs: number): string {
  const place = placeAt(forecast, { elevationM: forecast.models[0].groundM });
  const { badges, absences } = predict({
    place,
    forecast,
    surroundings: UNKNOWN_SURROUNDINGS,
    calibration: {},
    nowMs,
  });

  const scored = [
    ...badges,
    ...absences.flatMap((absence) => ('best' in absence ? absence.best : [])),
  ];
  assert(scored.length > 0, 'No condition could be scored');
  for (const { condition, confLow, confHigh } of scored) {
    assert(
      confLow >= 0 && confLow <= confHigh && confHigh <= 100,
      `${condition} has the band ${confLow}–${confHigh}`,
    );
  }

  return [
    `predicted from ${formatTime(nowMs, place.zone)} (${place.zone}):`,
    ...badges.map((badge) => badge.condition.padEnd(18) + describeBadge(badge, place.zone)),
    ...absences.map((absence) => absence.condition.padEnd(18) + describeAbsence(absence)),
  ].join('\n    ');
}
