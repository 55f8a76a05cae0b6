import type { Place } from '@fellglow/core/geo/place';
import type { Body } from '@fellglow/core/sky/bodies';
import { brightLimbDegAt, moonPhaseAt } from '@fellglow/core/sky/moonPhase';
import type { SkyPosition } from '@fellglow/core/sky/track';
import { traceBodyPath, type BodyPath } from '@fellglow/core/terrain/panorama/bodyPath';
import type { Panorama } from '@fellglow/core/terrain/panorama/panorama';
import { useMemo } from 'react';
import type { MoonLook } from '@/components/shared/MoonDisc';
import { useLocalDay } from '@/hooks/useLocalDay';
import { getPanoramaColours, type PanoramaColours } from '@/theme/terrainColours';
import { useTheme } from '@/theme/ThemeProvider';

/** What the ring and the strip show at one moment. */
export interface HorizonScene {
  place: Place;
  timeMs: number;
  panorama: Panorama;
  /** The same object for a whole day. */
  paths: Record<Body, BodyPath>;
  sun: SkyPosition;
  moon: SkyPosition;
  moonLook: MoonLook & { brightLimbDeg: number };
  colours: PanoramaColours;
}

export function useHorizonScene(place: Place, panorama: Panorama, timeMs: number): HorizonScene {
  const theme = useTheme();
  const day = useLocalDay(timeMs, place.zone);
  const paths = useMemo(
    () => ({
      sun: traceBodyPath('sun', panorama, day, place.zone),
      moon: traceBodyPath('moon', panorama, day, place.zone),
    }),
    [panorama, day, place.zone],
  );

  return useMemo(() => {
    const sun = paths.sun.track.at(timeMs);
    return {
      place,
      timeMs,
      panorama,
      paths,
      sun,
      moon: paths.moon.track.at(timeMs),
      moonLook: { ...moonPhaseAt(timeMs), brightLimbDeg: brightLimbDegAt(timeMs, place) },
      colours: getPanoramaColours(theme, sun.elevationDeg),
    };
  }, [place, timeMs, panorama, paths, theme]);
}
