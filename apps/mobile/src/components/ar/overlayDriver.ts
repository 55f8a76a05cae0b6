import {
  applyCorrection,
  offsetDirection,
  type AimOffset,
} from '@fellglow/core/ar/orientation/aimOffset';
import {
  createAttitude,
  smoothAttitude,
  type Attitude,
} from '@fellglow/core/ar/orientation/attitude';
import { getRotationDistanceDeg } from '@fellglow/core/ar/orientation/quaternion';
import {
  projectOverlay,
  type OverlayFrame,
  type OverlayLayout,
} from '@fellglow/core/ar/overlay/projectOverlay';
import type { ScreenSize } from '@fellglow/core/ar/overlay/screen';
import type { Scene } from '@fellglow/core/ar/scene/scene';
import type { Direction } from '@fellglow/core/sky/direction';

/** A fraction of a pixel. Within it the filter has converged, and no frame is drawn. */
const CONVERGED_DEG = 0.02;

export interface OverlayConfig extends Omit<OverlayLayout, 'labelSizes'> {
  scene: Scene;
  correction: AimOffset;
  onFrame(frame: OverlayFrame): void;
}

/** Projects the overlay outside React: at most once per display frame, and only after a change. */
export function createOverlayDriver(initialDirection: Direction) {
  const labelSizes: Record<string, ScreenSize> = {};
  let config: OverlayConfig | null = null;
  let sensor: { latest: Attitude; smoothed: Attitude } | null = null;
  let manualDirection = initialDirection;
  let frameRequestId: number | null = null;
  let previousFrameMs: number | null = null;

  function isConverging(): boolean {
    return (
      sensor !== null && getRotationDistanceDeg(sensor.smoothed, sensor.latest) > CONVERGED_DEG
    );
  }

  function getAttitude(): Attitude {
    return sensor && config
      ? applyCorrection(sensor.smoothed, config.correction)
      : createAttitude({ ...manualDirection, rollDeg: 0 });
  }

  function drawFrame(frameMs: number) {
    frameRequestId = null;
    if (!config) return;
    if (sensor) {
      const elapsedMs = frameMs - (previousFrameMs ?? frameMs);
      sensor.smoothed = smoothAttitude(sensor.smoothed, sensor.latest, elapsedMs);
    }
    const { scene, viewport, labelBounds, onFrame } = config;
    onFrame(projectOverlay(scene, getAttitude(), { viewport, labelBounds, labelSizes }));

    const needsNextFrame = isConverging();
    previousFrameMs = needsNextFrame ? frameMs : null;
    if (needsNextFrame) requestFrame();
  }

  function requestFrame() {
    frameRequestId ??= requestAnimationFrame(drawFrame);
  }

  /** Takes effect only while there is no sensor attitude. */
  function setManualDirection(direction: Direction) {
    manualDirection = direction;
    requestFrame();
  }

  return {
    getAttitude,
    setManualDirection,

    offsetManualDirection(offset: AimOffset) {
      setManualDirection(offsetDirection(manualDirection, offset));
    },

    /** Null stops drawing. */
    setConfig(nextConfig: OverlayConfig | null) {
      config = nextConfig;
      requestFrame();
    },

    /** `attitude` is referenced to true north. Null switches to the manual direction. */
    setSensorAttitude(attitude: Attitude | null) {
      const isModeChange = !sensor || !attitude;
      sensor = attitude && { latest: attitude, smoothed: sensor?.smoothed ?? attitude };
      if (isModeChange || isConverging()) requestFrame();
    },

    setLabelSize(labelId: string, size: ScreenSize) {
      labelSizes[labelId] = size;
      requestFrame();
    },
  };
}

export type OverlayDriver = ReturnType<typeof createOverlayDriver>;
