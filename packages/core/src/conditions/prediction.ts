import type { Forecast, ModelId } from '../api/forecast';
import type { Place } from '../geo/place';
import type { Surroundings } from '../terrain/surroundings';
import type { LocalDate, TimeSpan } from '../time/zoned';
import type {
  DayPart,
  FactorCode,
  GateCode,
  InputCode,
  NoteCode,
  Quantity,
  TargetCode,
  WarningCode,
} from './codes';
import type { ConditionId } from './ids';

export const PREDICTED_HOURS = 72;
export const BADGE_MIN_CONF_HIGH = 20;

/** One shift in log-odds per condition, learnt from the user's judgements. */
export type Calibration = Partial<Record<ConditionId, number>>;

export interface PredictInputs {
  place: Place;
  forecast: Forecast;
  surroundings: Surroundings;
  calibration: Calibration;
  /** Only selects which events are still to come. It changes no event's time or band. */
  nowMs: number;
}

/** Names an event at a place, across refreshes. */
export interface EventRef {
  condition: ConditionId;
  /** In the place's zone. A night is dated by its evening. */
  date: LocalDate;
  /** Set only for conditions that come twice a day. */
  part: DayPart | null;
}

export interface Factor {
  code: FactorCode;
  /** Null when it could not be measured. */
  value: number | null;
  quantity: Quantity;
  /** From 0, which rules the event out, to 1, which costs nothing. */
  score: number;
}

export interface Direction {
  azimuthDeg: number;
  /** Negative looks down. */
  elevationDeg: number;
  target: TargetCode;
  /** The summit's, ridge's or water's name, where the map has one. */
  name: string | null;
}

export interface ModelAnswer {
  model: ModelId;
  /** 0 to 100, before calibration. Null when the model lacked a field and sat out. */
  chance: number | null;
  limitingFactor: FactorCode | null;
}

export interface MissingInput {
  input: InputCode;
  /** How far it widens the band downward. */
  severity: 'minor' | 'major';
}

export interface Prediction extends EventRef {
  /** UTC ms, a whole minute inside the window. */
  suggestedTime: number;
  window: TimeSpan;
  direction: Direction;
  /** Whole per cent, after calibration: confLow ≤ central ≤ confHigh. */
  confLow: number;
  central: number;
  confHigh: number;
  /** 0 to 1, before calibration. */
  pRaw: number;
  /** Whether the user's judgements moved the band. */
  isCalibrated: boolean;
  detectorVersion: number;
  /** Changes when anything that this event was scored on changes. */
  inputsHash: string;
  /** As read by `factorsModel`, the model nearest the central estimate. Most telling first. */
  factors: Factor[];
  factorsModel: ModelId;
  /** The lowest-scoring factor. Null when none holds the event back. */
  limitingFactor: FactorCode | null;
  models: ModelAnswer[];
  /** 0 to 100. Null when only one model answered. */
  agreement: number | null;
  missing: MissingInput[];
  warnings: WarningCode[];
  notes: NoteCode[];
}

/** The place or the season rules the event out, whatever the weather. */
export interface Impossible {
  reason: 'impossible';
  gate: GateCode;
}

/** An input without which the event cannot be scored is missing. */
export interface Unavailable {
  reason: 'unavailable';
  input: InputCode;
}

/** Why an event has no prediction at all. */
export type Exclusion = Impossible | Unavailable;

/** Why a condition has no badge. */
export type Absence = { condition: ConditionId } & (
  { reason: 'unlikely'; limitingFactor: FactorCode; best: Prediction } | Exclusion
);

export interface Reach {
  /** `partial`: the forecast ends within the 72 h. `ended`: it has run out, or holds no weather. */
  state: 'full' | 'partial' | 'ended';
  /** The forecast's last hour. Null when it holds no weather. */
  untilMs: number | null;
}

/** Plain data that survives JSON. Each condition has badges or one absence, never both. */
export interface Predictions {
  /** Events that have not ended and begin within 72 h, by suggested time. */
  badges: Prediction[];
  absences: Absence[];
  reach: Reach;
}

/** What a list of places needs of `Predictions`. */
export interface BadgeSummary extends Omit<Predictions, 'absences'> {
  /** The conditions of which no event could be scored, because an input is missing. */
  unavailableConditions: ConditionId[];
}

export function isBadge(prediction: Pick<Prediction, 'confHigh'>): boolean {
  return prediction.confHigh >= BADGE_MIN_CONF_HIGH;
}

export function isExclusion(result: object): result is Exclusion {
  return 'reason' in result;
}

/** Unique among one place's events. */
export function eventRefKey({ condition, date, part }: EventRef): string {
  return part ? `${condition}/${date}/${part}` : `${condition}/${date}`;
}
