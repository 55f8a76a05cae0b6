import { queryOptions } from '@tanstack/react-query';
import type { Runtime } from '@/runtime/runtime';
import { OWN_PROVIDER_IDS, type KeyCheck, type OwnProviderId } from '@/services/ai';
import { runWithConsent } from './consent';

const QUERY_KEY = ['aiProvidersWithKey'];

/** The ids of the providers that have a saved key. The keys themselves never enter the cache. */
export function getProvidersWithKeyQuery({ services }: Runtime) {
  return queryOptions({
    queryKey: QUERY_KEY,
    async queryFn() {
      const keys = await Promise.all(OWN_PROVIDER_IDS.map((id) => services.aiKeyStore.getKey(id)));
      return OWN_PROVIDER_IDS.filter((_, index) => keys[index] !== null);
    },
  });
}

/** Saves an accepted key and selects its provider. A rejected one selects the built-in model. */
export async function checkAndSaveKey(
  runtime: Runtime,
  providerId: OwnProviderId,
  key: string,
): Promise<KeyCheck> {
  const { services, settings, queryClient } = runtime;
  const keyCheck = await runWithConsent(runtime, providerId, (signal) =>
    services.aiProviders[providerId].validate(key, signal),
  ).catch((): KeyCheck => 'unchecked');

  if (keyCheck === 'rejected') await settings.update({ aiProvider: 'builtin' });
  if (keyCheck === 'accepted') {
    await services.aiKeyStore.setKey(providerId, key);
    await queryClient.invalidateQueries({ queryKey: QUERY_KEY });
    await settings.update({ aiProvider: providerId });
  }
  return keyCheck;
}

/** Selects the built-in model if the key's provider was selected. */
export async function deleteKey(runtime: Runtime, providerId: OwnProviderId): Promise<void> {
  const { services, settings, queryClient } = runtime;
  await services.aiKeyStore.deleteKey(providerId);
  await queryClient.invalidateQueries({ queryKey: QUERY_KEY });
  if (settings.getState().aiProvider === providerId)
    await settings.update({ aiProvider: 'builtin' });
}

/** Writes nothing to the database, so it also works on a full disk. */
export async function deleteAllKeys({ services, queryClient }: Runtime): Promise<void> {
  await Promise.all(OWN_PROVIDER_IDS.map((id) => services.aiKeyStore.deleteKey(id)));
  await queryClient.invalidateQueries({ queryKey: QUERY_KEY });
}
