import type { LocalDate } from '../time/zoned';
import type { DayPart } from './codes';
import { createContext } from './engine/context';
import { detectEvent } from './engine/detectEvent';
import type { Evidence, RayPathEvidence } from './evidence/evidence';
import { isExclusion, type EventRef, type PredictInputs } from './prediction';

export type ExplainInputs = Omit<PredictInputs, 'calibration' | 'nowMs'>;

/** The data for the picture of one event, from the same run of its detector. Null if it has none. */
export function explainEvent(inputs: ExplainInputs, ref: EventRef): Evidence | null {
  const detection = detectEvent(createContext(inputs), ref);
  return isExclusion(detection) ? null : detection.buildEvidence();
}

/** The ray path of any dawn or dusk. Null without twilight or without cloud layers for that time. */
export function explainTwilight(
  inputs: ExplainInputs,
  date: LocalDate,
  part: DayPart,
): RayPathEvidence | null {
  const condition = part === 'morning' ? 'colourfulDawn' : 'afterglow';
  const evidence = explainEvent(inputs, { condition, date, part: null });
  return evidence?.kind === 'rayPath' ? evidence : null;
}
