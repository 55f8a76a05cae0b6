import { useTranslation } from 'react-i18next';
import { describeEntitlement } from '@/entitlement/describeEntitlement';
import type { Entitlement } from '@/services/entitlements';
import { useEntitlement } from './useEntitlement';
import { useFormat } from './useFormat';
import { useNowMs } from './useNow';

interface EntitlementSummary {
  status: Entitlement['status'] | 'unstarted';
  description: string;
}

/** Null while the entitlement is loading or cannot be read. */
export function useEntitlementSummary(): EntitlementSummary | null {
  const { t } = useTranslation('paywall');
  const format = useFormat();
  const nowMs = useNowMs();
  const { data: entitlement } = useEntitlement();
  if (entitlement === undefined) return null;
  return {
    status: entitlement?.status ?? 'unstarted',
    description: describeEntitlement(entitlement, { t, format, nowMs }),
  };
}
