import type { LatLon } from '@fellglow/core/geo/place';
import { MINUTE_MS } from '@fellglow/core/time/durations';
import type { TimeSpan } from '@fellglow/core/time/zoned';
import { useTranslation } from 'react-i18next';
import { SkyGradient } from '@/components/shared/SkyGradient';
import { Slider } from '@/components/ui/Slider';
import { useFormat } from '@/hooks/useFormat';
import { useLocalDay } from '@/hooks/useLocalDay';

export const TIME_STEP_MS = 5 * MINUTE_MS;

interface TimeSliderProps {
  place: LatLon & { zone: string };
  timeMs: number;
  onChange(timeMs: number): void;
  stepMs?: number;
  /** In place of the day around `timeMs`, such as an eclipse. Its end is exclusive. */
  span?: TimeSpan;
}

/** Moves through one day of 23, 24 or 25 hours, on a track painted with that day's sky. */
export function TimeSlider({
  place,
  timeMs,
  onChange,
  stepMs = TIME_STEP_MS,
  span,
}: TimeSliderProps) {
  const { t } = useTranslation('terrain');
  const format = useFormat(place.zone);
  const day = useLocalDay(timeMs, place.zone);
  const { startMs, endMs } = span ?? day;
  const valueText = stepMs < MINUTE_MS ? format.timeWithSeconds(timeMs) : format.time(timeMs);
  return (
    <Slider
      thumbs={[{ label: t('time.label'), value: timeMs, valueText, onChange }]}
      min={startMs}
      max={endMs - stepMs}
      step={stepMs}
      track={<SkyGradient lat={place.lat} lon={place.lon} startMs={startMs} endMs={endMs} />}
    />
  );
}
