import { entitlement as entitlementCache } from '@/db/schema/entitlement';
import type { Runtime } from '@/runtime/runtime';
import type { Entitlement } from '@/services/entitlements';

async function writeCachedEntitlement({ db }: Runtime, entitlement: Entitlement): Promise<void> {
  await db
    .insert(entitlementCache)
    .values({ id: 1, ...entitlement })
    .onConflictDoUpdate({ target: entitlementCache.id, set: entitlement });
}

async function readCachedEntitlement({ db, services }: Runtime): Promise<Entitlement | null> {
  const row = await db.select().from(entitlementCache).get();
  if (!row) return null;
  const { status, trialStart, expiresAt } = row;
  const hasExpired = expiresAt !== null && expiresAt <= services.clock.nowMs();
  return { status: hasExpired ? 'expired' : status, trialStart, expiresAt };
}

/** If `Entitlements.status` rejects, its last result applies until that result's `expiresAt`. */
export async function checkEntitlement(runtime: Runtime): Promise<Entitlement | null> {
  try {
    const entitlement = await runtime.services.entitlements.status();
    // A failed cache write, as on a full disk, must not deny access.
    if (entitlement) await writeCachedEntitlement(runtime, entitlement).catch(() => undefined);
    return entitlement;
  } catch (error) {
    const cachedEntitlement = await readCachedEntitlement(runtime);
    if (!cachedEntitlement) throw error;
    return cachedEntitlement;
  }
}

/** For background work such as alerts, which does not pass through the router's gate. */
export async function hasAccess(runtime: Runtime): Promise<boolean> {
  const entitlement = await checkEntitlement(runtime);
  return entitlement !== null && entitlement.status !== 'expired';
}
