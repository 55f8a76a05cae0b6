import { roughDistanceM } from '@fellglow/core/geo/geodesy';
import { useMemo, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import {
  getCameraForTarget,
  getViewport,
  type Camera,
  type CameraTarget,
  type MapLayout,
} from '@/map/camera';
import type { CameraRequest } from './canvas/engineTypes';

const DEFAULT_CAMERA = { zoom: 11, bearingDeg: 0 };
const MOVE_DURATION_MS = 450;
/** A longer move is not animated, since it would load every tile on its way. */
const MAX_ANIMATED_DISTANCE_PT = 1500;

/** Holds the camera outside the engine, so that it can be read and moved while the engine loads. */
export function useMapCamera(initialTarget: CameraTarget, layout: MapLayout) {
  const reducedMotion = useReducedMotion();
  const [cameraRequest, setCameraRequest] = useState<CameraRequest>(() => ({
    ...getCameraForTarget(initialTarget, layout, DEFAULT_CAMERA),
    durationMs: 0,
  }));
  const [camera, setCamera] = useState<Camera>(cameraRequest);
  const viewport = useMemo(() => getViewport(camera, layout), [camera, layout]);

  function moveTo(target: CameraTarget) {
    const next = getCameraForTarget(target, layout, camera);
    const distancePt = roughDistanceM(camera.centre, next.centre) / viewport.metresPerPoint;
    const isAnimated = !reducedMotion && distancePt <= MAX_ANIMATED_DISTANCE_PT;
    setCameraRequest({ ...next, durationMs: isAnimated ? MOVE_DURATION_MS : 0 });
    setCamera(next);
  }

  return { cameraRequest, viewport, moveTo, onCameraIdle: setCamera };
}
