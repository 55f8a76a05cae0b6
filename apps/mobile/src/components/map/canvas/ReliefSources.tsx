import { MINUTE_MS } from '@fellglow/core/time/durations';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useOnline } from '@/hooks/useOnline';
import type { MapViewport } from '@/map/camera';
import { exportStoredTerrain, TERRAIN_FILE_TEMPLATE } from '@/map/exportTerrain';
import {
  createReliefLayers,
  createReliefSource,
  estimateTreeLineM,
  type ReliefKind,
} from '@/map/style/reliefLayers';
import type { Slot } from '@/map/style/slots';
import { terrainFiles } from '@/map/terrainFiles';
import { useRuntime, useServices } from '@/runtime/context';
import { useMapColours } from '../useMapColours';
import { EngineSource } from './engine';
import { assignSlot } from './engineTypes';

/** Exports the stored terrain in `viewport`, also when it is downloaded after the camera stops. */
function useTerrainFileCount({ bounds, zoom }: MapViewport, isOnline: boolean): number {
  const runtime = useRuntime();
  const { data: fileCount = 0 } = useQuery({
    queryKey: ['terrainFiles', bounds, zoom, isOnline],
    queryFn: ({ signal }) => exportStoredTerrain(runtime, terrainFiles, { bounds, zoom }, signal),
    placeholderData: keepPreviousData,
    refetchInterval: MINUTE_MS,
    gcTime: 0,
  });
  return fileCount;
}

interface ReliefSourceProps {
  id: string;
  url: string;
  kind: ReliefKind;
  slot: Slot;
  treeLineM: number;
}

function ReliefSource({ id, url, kind, slot, treeLineM }: ReliefSourceProps) {
  const colours = useMapColours();
  const source = useMemo(() => createReliefSource(kind, url), [kind, url]);
  const layers = useMemo(
    () => assignSlot(slot, createReliefLayers(id, kind, colours, treeLineM)),
    [slot, id, kind, colours, treeLineM],
  );
  return <EngineSource id={id} source={source} layers={layers} />;
}

interface ReliefSourcesProps {
  bundledUrl: string;
  viewport: MapViewport;
}

/** Three stacked elevation sources. Where one has no tile, the one beneath it shows. */
export function ReliefSources({ bundledUrl, viewport }: ReliefSourcesProps) {
  const { backend } = useServices();
  const isOnline = useOnline();
  const fileCount = useTerrainFileCount(viewport, isOnline);
  const treeLineM = estimateTreeLineM(viewport);
  // MapLibre does not request a missing tile twice. A new source id makes it start again.
  const connectivity = isOnline ? 'online' : 'offline';
  const storedId = `stored-terrain-${connectivity}-${fileCount}`;
  const serverId = `server-terrain-${connectivity}`;

  return (
    <>
      <ReliefSource
        id="bundled-relief"
        url={bundledUrl}
        kind="bundled"
        slot="bundled-relief-slot"
        treeLineM={treeLineM}
      />
      {fileCount > 0 && (
        <ReliefSource
          key={storedId}
          id={storedId}
          url={terrainFiles.baseUrl + TERRAIN_FILE_TEMPLATE}
          kind="terrain"
          slot={isOnline ? 'secondary-relief-slot' : 'primary-relief-slot'}
          treeLineM={treeLineM}
        />
      )}
      <ReliefSource
        key={serverId}
        id={serverId}
        url={`${backend.address()}/terrain/{z}/{x}/{y}.png`}
        kind="terrain"
        slot={isOnline ? 'primary-relief-slot' : 'secondary-relief-slot'}
        treeLineM={treeLineM}
      />
    </>
  );
}
