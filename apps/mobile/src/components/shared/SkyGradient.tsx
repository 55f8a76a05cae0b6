import type { LatLon } from '@fellglow/core/geo/place';
import { mix } from '@fellglow/core/math/scalar';
import { createTrack } from '@fellglow/core/sky/track';
import type { TimeSpan } from '@fellglow/core/time/zoned';
import { memo } from 'react';
import { HorizontalGradient } from '@/components/ui/HorizontalGradient';
import { skyColourAt } from '@/theme/skyScale';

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
  const sun = createTrack('sun', { lat, lon });
  const colours = Array.from({ length: stopCount }, (_, index) =>
    skyColourAt(sun.at(mix(startMs, endMs, index / (stopCount - 1))).airlessDeg),
  );
  return <HorizontalGradient colours={colours} />;
});
