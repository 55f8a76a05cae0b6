import type { ScenarioId } from '../../shared/scenarios';

/** The world in which a source is asked. */
export interface SourceContext {
  scenario: ScenarioId;
  nowMs: number;
}
