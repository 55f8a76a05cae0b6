import { aiContextSchema } from '@fellglow/core/api/ai';
import { orbitSchema } from '@fellglow/core/diorama/orbit';
import { citationSchema } from '@/ai/citation';
import { ALERT_COLUMN_SCHEMAS } from '@/alerts/columnSchemas';
import { alertChecks } from '@/db/schema/alertChecks';
import { alertEvents } from '@/db/schema/alertEvents';
import { alerts } from '@/db/schema/alerts';
import { chatMessages } from '@/db/schema/chatMessages';
import { entitlement } from '@/db/schema/entitlement';
import { forecastCache } from '@/db/schema/forecastCache';
import { judgements } from '@/db/schema/judgements';
import { plans } from '@/db/schema/plans';
import { pois } from '@/db/schema/pois';
import { poiTiles } from '@/db/schema/poiTiles';
import { predictions } from '@/db/schema/predictions';
import { settings } from '@/db/schema/settings';
import { spots } from '@/db/schema/spots';
import { surroundings } from '@/db/schema/surroundings';
import { tiles } from '@/db/schema/tiles';
import { PREDICTION_COLUMN_SCHEMAS } from '@/history/predictionColumnSchemas';
import { placeSchema } from './columnSchemas';
import { defineUserTable } from './userTable';

/** What the user made. A backup holds these tables and the settings row. */
export const USER_TABLES = [
  defineUserTable(spots, { labelKey: 'spots' }),
  defineUserTable(plans, { labelKey: 'plans', columnSchemas: { orbit: orbitSchema } }),
  defineUserTable(alerts, { labelKey: 'alerts', columnSchemas: ALERT_COLUMN_SCHEMAS }),
  defineUserTable(predictions, { columnSchemas: PREDICTION_COLUMN_SCHEMAS }),
  defineUserTable(judgements, { labelKey: 'judgements' }),
  defineUserTable(chatMessages, {
    labelKey: 'chatMessages',
    columnSchemas: { contextJson: aiContextSchema, place: placeSchema, citation: citationSchema },
  }),
];

/** What can be fetched or computed again, and is therefore in no backup. */
export const CACHE_TABLES = [
  alertChecks,
  alertEvents,
  entitlement,
  forecastCache,
  pois,
  poiTiles,
  surroundings,
  tiles,
];

export const ALL_TABLES = [settings, ...USER_TABLES.map(({ table }) => table), ...CACHE_TABLES];
