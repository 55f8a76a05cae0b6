import { useIsFetching } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useGroundHeight } from '@/hooks/useGroundHeight';
import { useAlignmentForm } from './useAlignmentForm';
import type { EndpointRole } from './values';

/** Fills in an unknown `elevationM` of the place in `role` from the terrain. */
export function useGroundLookup(role: EndpointRole): void {
  const { values, updateText } = useAlignmentForm();
  const place = values[role];
  const terrainHeightM = useGroundHeight(place?.elevationM === null ? place : null);
  const storeHeight = useEffectEvent((elevationM: number) =>
    updateText({ [role]: { ...place, elevationM } }),
  );
  useEffect(() => {
    if (terrainHeightM !== null) storeHeight(terrainHeightM);
  }, [terrainHeightM]);
}

export function useIsGroundPending(): boolean {
  return useIsFetching({ queryKey: ['groundHeight'] }) > 0;
}
