import type { Endpoints } from '@fellglow/core/alignment/shot';
import { listEndpointLandmarks, listPeakLandmarks } from '@fellglow/core/diorama/landmarks';
import type { Surface } from '@fellglow/core/diorama/surface';
import { useMemo } from 'react';
import { usePeaks } from '@/hooks/useFeatures';
import { useSlicedResult } from '@/hooks/useSlicedResult';

/** In descending priority. Peaks join once they have been checked against the terrain. */
export function useLandmarks(endpoints: Endpoints, surface: Surface | null) {
  const peaks = usePeaks(endpoints.photographer);
  const { result: peakLandmarks } = useSlicedResult(
    useMemo(
      () => surface && (() => listPeakLandmarks(surface, endpoints, peaks)),
      [surface, endpoints, peaks],
    ),
  );
  return useMemo(
    () => (surface ? [...listEndpointLandmarks(surface, endpoints), ...(peakLandmarks ?? [])] : []),
    [surface, endpoints, peakLandmarks],
  );
}
