import type {
  FactorCode,
  InputCode,
  NoteCode,
  Quantity,
  TargetCode,
  WarningCode,
} from '../../conditions/codes';
import type { ConditionId } from '../../conditions/ids';
import type { Absence, Prediction } from '../../conditions/prediction';

/**
 * The app's own wording, in the user's language and units. A model that quotes it agrees with the
 * other screens and has nothing to convert.
 */
export interface FactTexts {
  formatQuantity(quantity: Quantity, metricValue: number): string;
  formatBand(lowPct: number, highPct: number): string;
  formatCompassPoint(azimuthDeg: number): string;
  formatTime(timeMs: number): string;
  /** Relative where possible: "Today", "Tomorrow", "Sat 23". */
  formatDay(timeMs: number): string;
  formatDate(timeMs: number): string;
  formatDuration(durationMs: number): string;
  getConditionName(condition: ConditionId): string;
  getTip(condition: ConditionId): string;
  getDayLabel(prediction: Prediction): string;
  getSummary(prediction: Prediction): string;
  getFocalLength(prediction: Prediction): string;
  getAbsenceReason(absence: Absence): string;
  getFactorName(code: FactorCode): string;
  getLimitText(code: FactorCode): string;
  getInputName(code: InputCode): string;
  getTargetText(code: TargetCode): string;
  getNoteText(code: NoteCode): string;
  getWarningName(code: WarningCode): string;
  getWarningAdvice(code: WarningCode): string;
}
