import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ENTITLEMENT_KEY } from '@/hooks/useEntitlement';
import { useRuntime } from '@/runtime/context';
import type { PurchaseOutcome, RestoreOutcome } from '@/services/entitlements';
import { showToast } from '@/store/toast';

type CheckoutAction = 'purchase' | 'restore';
export type CheckoutFailure = Exclude<PurchaseOutcome | RestoreOutcome, 'purchased' | 'restored'>;

/** Purchases or restores. Success shows as a toast, because the Paywall has unmounted by then. */
export function useCheckout() {
  const { services, queryClient } = useRuntime();
  const { t } = useTranslation('paywall');

  async function runAction(action: CheckoutAction): Promise<CheckoutFailure | null> {
    const outcome = await services.entitlements[action]().catch(() => 'failed' as const);
    if (outcome !== 'purchased' && outcome !== 'restored') return outcome;
    await queryClient.invalidateQueries({ queryKey: ENTITLEMENT_KEY });
    showToast({ kind: 'success', message: t(outcome) });
    return null;
  }

  const { mutate, isPending, variables, data } = useMutation({ mutationFn: runAction });
  return {
    startAction: mutate,
    pendingAction: isPending ? variables : null,
    failure: data ?? null,
  };
}
