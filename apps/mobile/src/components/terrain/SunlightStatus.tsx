import { SUNRISE_AIRLESS_DEG } from '@fellglow/core/sky/light';
import type { SkyPosition } from '@fellglow/core/sky/track';
import { getVisibility, type SkylineEvents } from '@fellglow/core/terrain/skylineEvents';
import { MINUTE_MS } from '@fellglow/core/time/durations';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';

interface SunlightStatusProps {
  /** Null while the skyline is being traced. */
  events: SkylineEvents | null;
  sun: SkyPosition;
  timeMs: number;
}

/** Clock times are shown truncated to the minute, so a countdown to one must be too. */
function truncateToMinutes(durationMs: number): number {
  return durationMs < MINUTE_MS ? durationMs : durationMs - (durationMs % MINUTE_MS);
}

/** One line, such as "In shade. Sun in 32 min." */
export function SunlightStatus({ events, sun, timeMs }: SunlightStatusProps) {
  const { t } = useTranslation('terrain');
  const format = useFormat();
  if (!events) return <Text tone="quiet">{t('tracing')}</Text>;

  const { isVisible, nextChangeMs } = getVisibility(events, timeMs);
  const hiddenState = sun.airlessDeg < SUNRISE_AIRLESS_DEG ? 'sunDown' : 'inShade';
  return (
    <Text testID="sunlight-status">
      {t(`status.${isVisible ? 'inSun' : hiddenState}`)}{' '}
      {nextChangeMs !== null && (
        <Text weight="bold">
          {t(isVisible ? 'status.shadeIn' : 'status.sunIn', {
            duration: format.duration(truncateToMinutes(nextChangeMs - timeMs)),
          })}
        </Text>
      )}
    </Text>
  );
}
