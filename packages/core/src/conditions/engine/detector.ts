import type { TimeSpan } from '../../time/zoned';
import type { DayPart, NoteCode, WarningCode } from '../codes';
import type { Evidence } from '../evidence/evidence';
import type { Direction, Exclusion, MissingInput } from '../prediction';
import type { Context } from './context';
import type { ModelScore } from './modelScores';
import type { SolarDay } from './solarDay';

/** One event as a detector finds it, before the band and the calibration. */
export interface Detection {
  timeMs: number;
  window: TimeSpan;
  /** Of the models that answered; at least one. */
  scores: ModelScore[];
  direction: Direction;
  /** In addition to those that the factors name. */
  missing?: MissingInput[];
  warnings?: WarningCode[];
  notes?: NoteCode[];
  /** Called only for the detail screen. */
  buildEvidence(): Evidence;
}

export interface Detector {
  /** Raise it when the scores change: calibration then ignores the earlier judgements. */
  version: number;
  /** A nightly event belongs to the day of its evening. */
  schedule: 'daily' | 'twiceDaily' | 'nightly';
  /** `part` matters only on the `twiceDaily` schedule. */
  detect(context: Context, day: SolarDay, part: DayPart): Detection | Exclusion;
}
