import { createApp } from '@fellglow/server/app';
import type { CacheStore } from '@fellglow/server/cache/store';
import { createLogger } from '@fellglow/server/logger';
import { createMemoryStore } from '@fellglow/server/test/memoryStore';
import cors from 'cors';
import express, { type Express } from 'express';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import { SCENARIO_IDS } from '../shared/scenarios';
import { DEFAULT_SERVER_SWITCHES, FAULTS, type ServerSwitches } from '../shared/serverSwitches';
import { FAULT_HANDLERS } from './faults';
import { createSampleSources } from './sources/sampleSources';

const MAX_SWITCHED_APP_COUNT = 12;
const TIME_INDEPENDENT_ROUTES = /^\/(terrain|features|pois)\b/;

const switchesSchema = z.object({
  scenario: z.enum(SCENARIO_IDS),
  fault: z.enum(FAULTS),
  clockOffsetMs: z.coerce.number(),
});

export const logger = createLogger('warn');

/** The release app on sample sources: one copy for each scenario and clock in use, over one store. */
export function createDevServer(store: CacheStore = createMemoryStore()): Express {
  const createSwitchedApp = (switches: ServerSwitches) =>
    createApp({ ...createSampleSources(switches), store, logger });
  const defaultApp = createSwitchedApp(DEFAULT_SERVER_SWITCHES);
  const switchedApps = new LRUCache<string, Express, ServerSwitches>({
    max: MAX_SWITCHED_APP_COUNT,
    memoMethod: (_key, _stale, { context }) => createSwitchedApp(context),
  });

  return express()
    .use('/with/:scenario/:fault/:clockOffsetMs', cors(), (request, response, next) => {
      const { data: switches, error } = switchesSchema.safeParse(request.params);
      if (!switches) {
        response
          .status(400)
          .json({ error: { code: 'bad_switch', message: z.prettifyError(error) } });
        return;
      }
      const app = TIME_INDEPENDENT_ROUTES.test(request.path)
        ? defaultApp
        : switchedApps.memo(`${switches.scenario}/${switches.clockOffsetMs}`, {
            context: switches,
          });
      FAULT_HANDLERS[switches.fault](request, response, () => app(request, response, next));
    })
    .use(defaultApp);
}
