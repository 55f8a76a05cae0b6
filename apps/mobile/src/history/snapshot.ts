import type { Evidence } from '@fellglow/core/conditions/evidence/evidence';
import { explainEvent, type ExplainInputs } from '@fellglow/core/conditions/explain';
import { eventRefKey, type EventRef, type Prediction } from '@fellglow/core/conditions/prediction';
import { positionKey, type LatLon, type Place } from '@fellglow/core/geo/place';
import type { PredictionRow } from '@/db/schema/predictions';

/** All that Condition Detail shows of one event. It needs no forecast to be shown again. */
export interface Snapshot {
  place: Place;
  prediction: Prediction;
  evidence: Evidence | null;
  forecastFetchedAt: number;
}

type SnapshotColumns = Omit<PredictionRow, 'id' | 'computedAt' | 'alertedAt'>;
type PlaceColumns = Pick<PredictionRow, 'placeName' | 'lat' | 'lon' | 'elevationM' | 'zone'>;

export function getEventKey(position: LatLon, ref: EventRef): string {
  return `${positionKey(position)}/${eventRefKey(ref)}`;
}

/** Only the ray path of `factorsModel` is drawn, and the others would triple the row's size. */
function dropUnusedModels(evidence: Evidence | null, { factorsModel }: Prediction) {
  if (evidence?.kind !== 'rayPath') return evidence;
  return { ...evidence, models: evidence.models.filter(({ model }) => model === factorsModel) };
}

export function createSnapshot(inputs: ExplainInputs, prediction: Prediction): Snapshot {
  return {
    place: inputs.place,
    prediction,
    evidence: dropUnusedModels(explainEvent(inputs, prediction), prediction),
    forecastFetchedAt: inputs.forecast.fetchedAtMs,
  };
}

export function toSnapshotColumns(snapshot: Snapshot): SnapshotColumns {
  const { place, prediction, evidence, forecastFetchedAt } = snapshot;
  const {
    condition,
    date,
    part,
    suggestedTime,
    window,
    confLow,
    confHigh,
    pRaw,
    detectorVersion,
    inputsHash,
    ...details
  } = prediction;
  return {
    eventKey: getEventKey(place, prediction),
    spotId: place.spotId ?? null,
    placeName: place.name,
    lat: place.lat,
    lon: place.lon,
    elevationM: place.elevationM,
    zone: place.zone,
    condition,
    date,
    part,
    suggestedTime,
    windowStart: window.startMs,
    windowEnd: window.endMs,
    confLow,
    confHigh,
    pRaw,
    detectorVersion,
    inputsHash,
    details,
    evidence,
    forecastFetchedAt,
  };
}

/** Has no `spotId`, so that it still names the recorded position after the spot has been moved. */
export function getRowPlace({ placeName, lat, lon, elevationM, zone }: PlaceColumns): Place {
  return { name: placeName, lat, lon, elevationM, zone };
}

export function getRowSnapshot(row: PredictionRow): Snapshot {
  return {
    place: getRowPlace(row),
    prediction: {
      ...row.details,
      condition: row.condition,
      date: row.date,
      part: row.part,
      suggestedTime: row.suggestedTime,
      window: { startMs: row.windowStart, endMs: row.windowEnd },
      confLow: row.confLow,
      confHigh: row.confHigh,
      pRaw: row.pRaw,
      detectorVersion: row.detectorVersion,
      inputsHash: row.inputsHash,
    },
    evidence: row.evidence,
    forecastFetchedAt: row.forecastFetchedAt,
  };
}
