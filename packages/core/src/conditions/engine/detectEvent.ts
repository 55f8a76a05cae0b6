import { DETECTORS } from '../detectors/registry';
import type { EventRef, Exclusion } from '../prediction';
import type { Context } from './context';
import type { Detection } from './detector';

export function detectEvent(context: Context, ref: EventRef): Detection | Exclusion {
  return DETECTORS[ref.condition].detect(context, context.getDay(ref.date), ref.part ?? 'morning');
}
