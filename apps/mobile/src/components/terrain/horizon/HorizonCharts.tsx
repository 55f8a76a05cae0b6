import type { Place } from '@fellglow/core/geo/place';
import type { Panorama } from '@fellglow/core/terrain/panorama/panorama';
import { useCallback, useState } from 'react';
import { Card } from '@/components/ui/Card';
import type { SharedTime } from '@/hooks/useSharedTime';
import { RingCard } from './RingCard';
import { DEFAULT_FIELD_DEG, SkylineStrip } from './SkylineStrip';
import { SkylineTimes } from './SkylineTimes';
import { findNearestSunEvent } from './sunEvent';
import { TargetChips } from './TargetChips';
import { useHeading } from './useHeading';
import { useHorizonScene, type HorizonScene } from './useHorizonScene';

function getInitialHeadingDeg({ place, panorama, paths, timeMs, sun }: HorizonScene): number {
  return (
    place.viewAzimuthDeg ??
    (panorama.subject ?? findNearestSunEvent(paths.sun, timeMs) ?? sun).azimuthDeg
  );
}

interface HorizonChartsProps {
  place: Place;
  panorama: Panorama;
  time: SharedTime;
}

/** The ring and the strip, which share one heading and one field of view. */
export function HorizonCharts({ place, panorama, time: { timeMs, setTime } }: HorizonChartsProps) {
  const scene = useHorizonScene(place, panorama, timeMs);
  const heading = useHeading(getInitialHeadingDeg(scene));
  const [fieldDeg, setFieldDeg] = useState(DEFAULT_FIELD_DEG);
  const { turnTo } = heading;

  const showEvent = useCallback(
    (eventMs: number, azimuthDeg: number) => {
      setTime(eventMs);
      turnTo(azimuthDeg);
    },
    [setTime, turnTo],
  );

  return (
    <>
      <RingCard scene={scene} heading={heading} fieldDeg={fieldDeg} />
      <Card contours="none" className="">
        <SkylineStrip
          scene={scene}
          heading={heading}
          fieldDeg={fieldDeg}
          setFieldDeg={setFieldDeg}
        />
        <SkylineTimes scene={scene} onSelect={showEvent} />
      </Card>
      <TargetChips scene={scene} onSelect={turnTo} />
    </>
  );
}
