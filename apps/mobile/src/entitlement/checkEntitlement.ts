import { entitlement as lastAnswer } from '@/db/schema/entitlement';
import type { Runtime } from '@/runtime/runtime';
import type { Entitlement } from '@/services/entitlements';

async function remember({ db }: Runtime, entitlement: Entitlement): Promise<void> {
  await db
    .insert(lastAnswer)
    .values({ id: 1, ...entitlement })
    .onConflictDoUpdate({ target: lastAnswer.id, set: entitlement });
}

/** If the service can't answer, its last answer holds until that runs out. */
export async function checkEntitlement(runtime: Runtime): Promise<Entitlement | null> {
  const { db, services } = runtime;
  try {
    const entitlement = await services.entitlements.status();
    // A full disk is no reason to lock anyone out.
    if (entitlement) await remember(runtime, entitlement).catch(() => undefined);
    return entitlement;
  } catch (error) {
    const last = await db.select().from(lastAnswer).get();
    if (!last) throw error;
    const { status, trialStart, expiresAt } = last;
    const hasRunOut = expiresAt !== null && expiresAt <= services.clock.nowMs();
    return { status: hasRunOut ? 'expired' : status, trialStart, expiresAt };
  }
}

/** For work that runs without a screen, such as alerts. */
export async function hasAccess(runtime: Runtime): Promise<boolean> {
  const entitlement = await checkEntitlement(runtime);
  return entitlement !== null && entitlement.status !== 'expired';
}
