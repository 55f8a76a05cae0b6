import { createStore, type StoreApi } from 'zustand';
import type { Database } from '@/db/database';
import { settings, type Settings } from '@/db/schema/settings';

export type DeviceDefaults = Pick<Settings, 'language' | 'units'>;

export interface SettingsStore extends Omit<StoreApi<Settings>, 'setState'> {
  /** Rejects, and changes nothing, when the write fails. */
  update(changes: Partial<Settings>): Promise<void>;
  /** Reads the table again after it was restored or emptied. */
  reload(): Promise<void>;
}

export async function openSettings(db: Database, defaults: DeviceDefaults): Promise<SettingsStore> {
  const read = async (): Promise<Settings> =>
    (await db.select().from(settings).get()) ??
    db
      .insert(settings)
      .values({ id: 1, ...defaults })
      .returning()
      .get();

  const stored = await read();
  const { setState, ...store } = createStore(() => stored);
  return {
    ...store,
    async update(changes) {
      await db.update(settings).set(changes);
      setState(changes);
    },
    reload: async () => setState(await read()),
  };
}
