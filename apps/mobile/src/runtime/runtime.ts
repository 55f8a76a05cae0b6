import { SECOND_MS } from '@fellglow/core/time/durations';
import { QueryClient } from '@tanstack/react-query';
import type { Database } from '@/db/database';
import type { Services } from '@/services/services';
import { openSettings, type DeviceDefaults, type SettingsStore } from '@/store/settings';

/** The app without its screens: what the background task and React both work with. */
export interface Runtime {
  services: Services;
  db: Database;
  queryClient: QueryClient;
  settings: SettingsStore;
}

export async function createRuntime(
  services: Services,
  db: Database,
  defaults: DeviceDefaults,
): Promise<Runtime> {
  const queryClient = new QueryClient({
    defaultOptions: {
      // Most queries read the device, so they run offline and stay fresh until a write says
      // otherwise. A retry would stretch the 10 s limit on a server call.
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      // A mutation retains its input, which can be an API key or a whole backup.
      mutations: { networkMode: 'always', gcTime: SECOND_MS },
    },
  });
  return { services, db, queryClient, settings: await openSettings(db, defaults) };
}
