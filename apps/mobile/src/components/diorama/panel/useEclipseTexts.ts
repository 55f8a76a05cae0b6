import { MINUTE_MS, SECOND_MS } from '@fellglow/core/time/durations';
import type { TimeSpan } from '@fellglow/core/time/zoned';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';
import type { Formatter } from '@/i18n/formatter';
import type { VisibleEclipse } from '../hooks/useEclipses';

/** "6 min 21 s" */
function formatExactDuration(format: Formatter, { startMs, endMs }: TimeSpan): string {
  const durationMs = Math.max(1, Math.round((endMs - startMs) / SECOND_MS)) * SECOND_MS;
  const remainderMs = durationMs % MINUTE_MS;
  return [durationMs - remainderMs, remainderMs]
    .filter((partMs) => partMs > 0)
    .map(format.duration)
    .join(' ');
}

export function useEclipseTexts(zone: string) {
  const { t } = useTranslation('diorama');
  const format = useFormat(zone);
  const getKind = ({ visible }: VisibleEclipse) =>
    visible.kind === 'none' ? 'partial' : visible.kind;

  /** The length of the total or annular phase, or else the times of the partial one. */
  function getDuration(eclipse: VisibleEclipse): string {
    const { central, partial } = eclipse;
    return central && getKind(eclipse) !== 'partial'
      ? formatExactDuration(format, central)
      : format.timeRange(partial.startMs, partial.endMs);
  }

  function getCaveat({ visible, peak, isNearPathEdge }: VisibleEclipse): string | null {
    if (isNearPathEdge) return t('eclipse.nearEdge');
    if (visible.timeMs === peak.timeMs) return null;
    return t(visible.timeMs < peak.timeMs ? 'eclipse.atSunset' : 'eclipse.atSunrise');
  }

  return {
    getTitle: (eclipse: VisibleEclipse) => t(`eclipse.title.${getKind(eclipse)}`),
    getDate: (eclipse: VisibleEclipse) => format.date(eclipse.visible.timeMs, 'dayMonthYear'),
    getDuration,
    getCaveat,
  };
}
