import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { BILLING_KEY, ENTITLEMENT_KEY } from '@/hooks/useEntitlement';
import { useSetting } from '@/hooks/useSettings';
import { useRuntime, useServices } from '@/runtime/context';
import type { PurchaseOutcome, RestoreOutcome } from '@/services/entitlements';
import { showToast } from '@/store/toast';

type StoreAction = 'purchase' | 'restore';
export type Setback = Exclude<PurchaseOutcome | RestoreOutcome, 'purchased' | 'restored'>;

export function useOffer() {
  const { entitlements } = useServices();
  const language = useSetting('language');
  return useQuery({
    queryKey: [...BILLING_KEY, 'offer', language],
    queryFn: () => entitlements.offer(language),
    staleTime: 0,
    refetchOnReconnect: true,
  });
}

/** Buys or restores. Success is told by a toast, since the Paywall is gone by then. */
export function useCheckout() {
  const { services, queryClient } = useRuntime();
  const { t } = useTranslation('paywall');

  async function run(action: StoreAction): Promise<Setback | null> {
    const outcome = await services.entitlements[action]().catch(() => 'failed' as const);
    if (outcome !== 'purchased' && outcome !== 'restored') return outcome;
    await queryClient.invalidateQueries({ queryKey: ENTITLEMENT_KEY });
    showToast({ kind: 'success', message: t(outcome) });
    return null;
  }

  const { mutate, isPending, variables, data } = useMutation({ mutationFn: run });
  return { start: mutate, running: isPending ? variables : null, setback: data ?? null };
}
