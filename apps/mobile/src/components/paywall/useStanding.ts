import { DAY_MS } from '@fellglow/core/time/durations';
import { useTranslation } from 'react-i18next';
import { useEntitlement } from '@/hooks/useEntitlement';
import { useFormat } from '@/hooks/useFormat';
import { useNowMs } from '@/hooks/useNow';
import type { Entitlement } from '@/services/entitlements';

export interface Standing {
  status: Entitlement['status'] | 'unstarted';
  /** One sentence on how long the access lasts. */
  summary: string;
}

/** Where the user stands with the trial or subscription; null while that is not known. */
export function useStanding(): Standing | null {
  const { t } = useTranslation('paywall');
  const format = useFormat();
  const nowMs = useNowMs();
  const { data: entitlement } = useEntitlement();

  function summarise({ status, expiresAt }: Entitlement): string {
    if (status === 'expired' || expiresAt === null) return t(`standing.${status}`);
    if (status === 'active')
      return t('standing.paidUntil', { date: format.date(expiresAt, 'dayMonthYear') });
    const daysLeft = (expiresAt - nowMs) / DAY_MS;
    return daysLeft < 1
      ? t('standing.endsAt', { time: format.time(expiresAt) })
      : t('standing.daysLeft', { count: Math.round(daysLeft) });
  }

  if (entitlement === undefined) return null;
  if (entitlement === null) return { status: 'unstarted', summary: t('standing.unstarted') };
  return { status: entitlement.status, summary: summarise(entitlement) };
}
