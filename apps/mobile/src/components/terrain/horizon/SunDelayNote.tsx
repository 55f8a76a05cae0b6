import type { BodyPath } from '@fellglow/core/terrain/panorama/bodyPath';
import { MINUTE_MS } from '@fellglow/core/time/durations';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';

const MIN_DELAY_MINUTES = 2;

/** How much later or earlier than the almanac's sunrise the sun clears the skyline. */
export function SunDelayNote({ path: { skyline, almanac } }: { path: BodyPath }) {
  const { t } = useTranslation('terrain');
  const format = useFormat();
  const sunriseMs = almanac.riseMs;
  if (skyline.clearsMs === null || sunriseMs === null) return null;
  // Counted in clock minutes, so that it equals the difference of the two times shown.
  const delayMinutes = Math.floor(skyline.clearsMs / MINUTE_MS) - Math.floor(sunriseMs / MINUTE_MS);
  if (Math.abs(delayMinutes) < MIN_DELAY_MINUTES) return null;
  return (
    <Text variant="label" tone="amber" className="pb-1">
      {t(delayMinutes > 0 ? 'times.sunLate' : 'times.sunEarly', {
        duration: format.duration(Math.abs(delayMinutes) * MINUTE_MS),
      })}
    </Text>
  );
}
