import type { LatLon } from '@fellglow/core/geo/place';
import { mix } from '@fellglow/core/math/scalar';
import { createTrack } from '@fellglow/core/sky/track';
import type { TimeSpan } from '@fellglow/core/time/zoned';
import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { skyColourAt } from '@/theme/skyScale';
import { useTheme } from '@/theme/ThemeProvider';

interface SkyGradientProps extends LatLon, TimeSpan {
  /** The default gives one stop every 15 minutes of a day. */
  stopCount?: number;
}

/** Fills its parent with the sky's colour at each time of the span, from left to right. */
export const SkyGradient = memo(function SkyGradient({
  lat,
  lon,
  startMs,
  endMs,
  stopCount = 97,
}: SkyGradientProps) {
  const { paint } = useTheme();
  const sun = createTrack('sun', { lat, lon });
  const [first, second, ...rest] = Array.from({ length: stopCount }, (_, index) =>
    paint(skyColourAt(sun.at(mix(startMs, endMs, index / (stopCount - 1))).airlessDeg)),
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
