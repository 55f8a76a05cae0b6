import type { LatLon } from '@fellglow/core/geo/place';
import { mix } from '@fellglow/core/math/scalar';
import { createTrack } from '@fellglow/core/sky/track';
import { MINUTE_MS } from '@fellglow/core/time/durations';
import type { TimeSpan } from '@fellglow/core/time/zoned';
import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Slider } from '@/components/ui/Slider';
import { useFormat } from '@/hooks/useFormat';
import { useLocalDay } from '@/hooks/useLocalDay';
import { skyColourAt } from '@/theme/skyScale';
import { useTheme } from '@/theme/ThemeProvider';

export const TIME_STEP_MS = 5 * MINUTE_MS;
const SKY_STOP_COUNT = 97;

const SkyTrack = memo(function SkyTrack({ lat, lon, startMs, endMs }: LatLon & TimeSpan) {
  const { paint } = useTheme();
  const sun = createTrack('sun', { lat, lon });
  const [first, second, ...rest] = Array.from({ length: SKY_STOP_COUNT }, (_, stop) =>
    paint(skyColourAt(sun.at(mix(startMs, endMs, stop / (SKY_STOP_COUNT - 1))).airlessDeg)),
  );
  return (
    <LinearGradient
      colors={[first, second, ...rest]}
      start={[0, 0]}
      end={[1, 0]}
      style={StyleSheet.absoluteFill}
    />
  );
});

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
      track={<SkyTrack lat={place.lat} lon={place.lon} startMs={startMs} endMs={endMs} />}
    />
  );
}
