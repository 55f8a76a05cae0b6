import { MAX_ALERT_SPOT_COUNT } from '@fellglow/core/alerts/rules';
import { CONDITION_IDS, type ConditionId } from '@fellglow/core/conditions/ids';
import { z } from 'zod';
import { ALERT_COLUMN_SCHEMAS } from '@/alerts/columnSchemas';
import type { Alert, AlertDraft } from '@/db/schema/alerts';
import type { Spot } from '@/db/schema/spots';
import { i18n } from '@/i18n/i18n';

const DEFAULT_CONDITIONS: ConditionId[] = ['colourfulDawn', 'afterglow'];
const DEFAULT_MIN_CONFIDENCE = 60;
/** With more saved spots than this, a new alert starts with none selected. */
const MAX_PRESELECTED_SPOT_COUNT = 12;
const MAX_NAMED_CONDITION_COUNT = 2;

export interface AlertEditParams {
  id?: string;
  spot?: string;
  condition?: string;
}

/** "Afterglow, Aurora", with "+3" appended for further conditions. */
export function getDefaultAlertName(conditions: ConditionId[]): string {
  const names = conditions
    .slice(0, MAX_NAMED_CONDITION_COUNT)
    .map((condition) => i18n.t(`conditionName.${condition}`));
  const omittedCount = conditions.length - names.length;
  return names.join(', ') + (omittedCount > 0 ? ` +${omittedCount}` : '');
}

/** A route parameter that names no saved spot or no condition is ignored. */
export function createNewAlertValues(params: AlertEditParams, spots: Spot[]): AlertDraft {
  const linkedSpots = spots.filter(({ id }) => id === params.spot);
  const defaultSpots = spots.length <= MAX_PRESELECTED_SPOT_COUNT ? spots : [];
  const linkedConditions = CONDITION_IDS.filter((condition) => condition === params.condition);
  return {
    name: '',
    spotIds: (linkedSpots.length > 0 ? linkedSpots : defaultSpots).map(({ id }) => id),
    conditions: linkedConditions.length > 0 ? linkedConditions : DEFAULT_CONDITIONS,
    minConfidence: DEFAULT_MIN_CONFIDENCE,
    radiusKm: null,
  };
}

/** A default name becomes an empty field, so that it keeps following the conditions. */
export function getAlertValues({
  name,
  spotIds,
  conditions,
  minConfidence,
  radiusKm,
}: Alert): AlertDraft {
  const isDefaultName = name === getDefaultAlertName(conditions);
  return { name: isDefaultName ? '' : name, spotIds, conditions, minConfidence, radiusKm };
}

export function createAlertSchema(hasOrigin: boolean) {
  const { spotIds, conditions, minConfidence, radiusKm } = ALERT_COLUMN_SCHEMAS;
  return z
    .object({
      name: z.string().trim(),
      spotIds: spotIds
        .min(1, i18n.t('alerts:invalid.spots'))
        .max(
          MAX_ALERT_SPOT_COUNT,
          i18n.t('alerts:invalid.tooManySpots', { max: MAX_ALERT_SPOT_COUNT }),
        ),
      conditions: conditions.min(1, i18n.t('alerts:invalid.conditions')),
      minConfidence,
      radiusKm: radiusKm
        .nullable()
        .refine((value) => value === null || hasOrigin, i18n.t('outlook:origin.missing')),
    })
    .transform((draft): AlertDraft => ({
      ...draft,
      name: draft.name || getDefaultAlertName(draft.conditions),
    }));
}
