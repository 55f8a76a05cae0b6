import type { Shot } from '@fellglow/core/alignment/shot';
import { fieldOfView } from '@fellglow/core/camera/lens';
import { courseBetween } from '@fellglow/core/geo/geodesy';
import type { Direction } from '@fellglow/core/sky/direction';
import { HORIZON_REACH_M } from '@fellglow/core/terrain/blocks';
import { eyeAt, NEAREST_GROUND_M, traceSector } from '@fellglow/core/terrain/skyline';
import type { Terrain } from '@fellglow/core/terrain/terrain';
import type { Steps } from '@fellglow/core/work/steps';
import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import type { LiveTerrain } from '@/hooks/useTerrain';
import { runInSlices } from '@/utils/runInSlices';
import { getTerrainKey } from '../terrainKey';

const RAY_COUNT = 180;
/** A tilted frame spans more azimuth than its field of view. */
const SECTOR_MARGIN = 1.3;
const BAND_EDGES_M = [2500, 7000, 17_000, 40_000, HORIZON_REACH_M];
/** Extra band edges, as fractions of the subject's distance, that separate its foothills. */
const SUBJECT_BAND_FRACTIONS = [0.8, 0.9, 1.03];

export interface Ridge {
  /** Left to right. */
  crest: Direction[];
  /** The far edge of the distance band that it represents. */
  maxDistanceM: number;
}

function listBandEdgesM({ photographer, subject }: Shot): number[] {
  if (!subject) return BAND_EDGES_M;
  const { distanceM } = courseBetween(photographer, subject);
  return SUBJECT_BAND_FRACTIONS.map((fraction) => fraction * distanceM)
    .filter((edgeM) => edgeM > NEAREST_GROUND_M && edgeM < HORIZON_REACH_M)
    .concat(BAND_EDGES_M)
    .sort((a, b) => a - b);
}

function listRayAzimuthsDeg({ aim, camera }: Shot): number[] {
  const widthDeg = fieldOfView(camera).widthDeg * SECTOR_MARGIN;
  return Array.from(
    { length: RAY_COUNT },
    (_, ray) => aim.azimuthDeg + widthDeg * (ray / (RAY_COUNT - 1) - 0.5),
  );
}

export function createLevelHorizon(shot: Shot): Ridge {
  const crest = listRayAzimuthsDeg(shot).map((azimuthDeg) => ({ azimuthDeg, elevationDeg: 0 }));
  return { crest, maxDistanceM: Infinity };
}

function* traceRidges(terrain: Terrain, shot: Shot): Steps<Ridge[] | null> {
  const eye = eyeAt(terrain, shot.photographer, shot.photographer.heightM);
  if (!eye) return null;
  const { azimuthDeg } = shot.aim;
  const widthDeg = fieldOfView(shot.camera).widthDeg * SECTOR_MARGIN;
  const bandEdgesM = listBandEdgesM(shot);
  const { bandsDeg } = yield* traceSector(terrain, eye, {
    azimuthDeg,
    widthDeg,
    bandEdgesM,
    rayCount: RAY_COUNT,
  });

  const isBandVisible = (bandIndex: number) =>
    bandsDeg[bandIndex].some((elevationDeg, ray) =>
      bandsDeg.slice(0, bandIndex).every((nearerDeg) => nearerDeg[ray] < elevationDeg),
    );
  return bandsDeg
    .map((bandDeg, bandIndex) => ({
      maxDistanceM: bandEdgesM[bandIndex],
      crest: listRayAzimuthsDeg(shot).map((rayDeg, ray) => ({
        azimuthDeg: rayDeg,
        elevationDeg: bandDeg[ray],
      })),
    }))
    .filter((_, bandIndex) => isBandVisible(bandIndex))
    .reverse();
}

/** The ridges visible in the frame of `shot`, furthest first. Null without terrain. */
export function useFrameSkyline(shot: Shot, liveTerrain: LiveTerrain): Ridge[] | null {
  const { terrain } = liveTerrain;
  const { data } = useQuery({
    queryKey: ['frameSkyline', shot, getTerrainKey(liveTerrain)],
    queryFn: terrain
      ? ({ signal }) => runInSlices(traceRidges(terrain, shot), { signal })
      : skipToken,
    placeholderData: keepPreviousData,
    structuralSharing: false,
    gcTime: 0,
  });
  return data ?? null;
}
