import type { CloudTop } from '@fellglow/core/conditions/evidence/evidence';
import { createCloudTopReader } from '@fellglow/core/diorama/cloudLayer';
import type { Place } from '@fellglow/core/geo/place';
import { useMemo } from 'react';
import { useForecast } from '@/hooks/useForecast';
import { useSurroundings } from '@/hooks/useSurroundings';

/** The forecast top of the cloud in the valley below `place`. Null if none is forecast. */
export function useCloudTop(place: Place, timeMs: number): CloudTop | null {
  const { forecast } = useForecast(place);
  const { surroundings } = useSurroundings(place);
  const readCloudTop = useMemo(
    () => forecast && createCloudTopReader({ place, forecast, surroundings }),
    [place, forecast, surroundings],
  );
  return useMemo(() => readCloudTop?.(timeMs) ?? null, [readCloudTop, timeMs]);
}
