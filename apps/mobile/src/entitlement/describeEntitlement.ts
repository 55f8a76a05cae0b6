import { DAY_MS } from '@fellglow/core/time/durations';
import type { TFunction } from 'i18next';
import type { Formatter } from '@/i18n/formatter';
import { TRIAL_DAYS, TRIAL_DURATION_MS, type Entitlement } from '@/services/entitlements';

interface DescriptionContext {
  t: TFunction<'paywall'>;
  format: Formatter;
  nowMs: number;
}

/** One sentence that says how long the access lasts, or what has ended. */
export function describeEntitlement(
  entitlement: Entitlement | null,
  { t, format, nowMs }: DescriptionContext,
): string {
  if (entitlement === null) return t('summary.unstarted');
  const { status, trialStart, expiresAt } = entitlement;
  if (expiresAt === null) return t(`summary.${status}`);

  if (status === 'active') {
    return t('summary.paidUntil', { date: format.date(expiresAt, 'dayMonthYear') });
  }
  if (status === 'expired') {
    const wasSubscribed = expiresAt > trialStart + TRIAL_DURATION_MS;
    return wasSubscribed
      ? t('summary.subscriptionEnded')
      : t('summary.trialEnded', { days: TRIAL_DAYS });
  }
  const remainingDays = (expiresAt - nowMs) / DAY_MS;
  return remainingDays < 1
    ? t('summary.endsAt', { time: format.time(expiresAt) })
    : t('summary.daysLeft', { count: Math.round(remainingDays) });
}
