import { DAY_MS, MINUTE_MS } from '@fellglow/core/time/durations';
import type { Dataset } from '../../cache/dataset';
import type { Dependencies } from '../../dependencies';
import { createUpstream } from '../upstream';
import { parseKp, type KpSlots } from './parse';

/** The Kp index is global, so the dataset has one key and takes no query. */
export function createKpDataset(dependencies: Dependencies): Dataset<null, KpSlots> {
  const upstream = createUpstream(dependencies, {
    name: 'kp',
    baseUrl: dependencies.config.KP_URL,
    concurrency: 1,
  });
  return {
    name: 'kp.v1',
    upstream,
    ttlMs: 30 * MINUTE_MS,
    retentionMs: 2 * DAY_MS,
    getKey: () => 'global',
    fetchValue: () => upstream.sendRequest({ parseResponse: parseKp }),
  };
}
