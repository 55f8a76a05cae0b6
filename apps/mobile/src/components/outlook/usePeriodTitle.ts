import type { Period } from '@fellglow/core/outlook/periods';
import { daysBetween, localDateOf } from '@fellglow/core/time/zoned';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';
import { useNowMs } from '@/hooks/useNow';
import { joinFacts } from '@/i18n/formatter';

/** Returns a function that formats a period as "Tomorrow's dawn · Fri 22". */
export function usePeriodTitle(zone: string): (period: Period) => string {
  const { t } = useTranslation('outlook');
  const format = useFormat(zone);
  const nowMs = useNowMs();

  return ({ date, kind }) => {
    const dayOffset = daysBetween(localDateOf(nowMs, zone), date);
    const group = (['today', 'tomorrow'] as const)[dayOffset] ?? 'period';
    return joinFacts(t(`${group}.${kind}`), format.date(date, 'weekdayDay'));
  };
}
