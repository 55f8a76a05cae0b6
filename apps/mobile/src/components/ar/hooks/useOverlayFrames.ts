import type { AimOffset } from '@fellglow/core/ar/orientation/aimOffset';
import type { OverlayFrame } from '@fellglow/core/ar/overlay/projectOverlay';
import type { Viewport } from '@fellglow/core/ar/overlay/viewport';
import type { Scene } from '@fellglow/core/ar/scene/scene';
import { roundTo } from '@fellglow/core/math/scalar';
import type { TFunction } from 'i18next';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';
import { joinFacts, type Formatter } from '@/i18n/formatter';
import { useOverlay, type DisplayFrame } from '../overlay/overlayContext';

const LABEL_MARGIN_PX = 6;

interface FrameInputs {
  scene: Scene;
  viewport: Viewport | null;
  correction: AimOffset;
  /** The heights of the controls over the top and the bottom of the viewport. */
  topInsetPx: number;
  bottomInsetPx: number;
}

function formatTexts({ pose, guides }: OverlayFrame, format: Formatter, t: TFunction<'ar'>) {
  const elevationDeg = roundTo(pose.elevationDeg, 1);
  const angle = format.degrees(Math.abs(elevationDeg), 1);
  const elevation = t(elevationDeg < 0 ? 'readout.down' : 'readout.up', { angle });
  const texts: DisplayFrame['texts'] = {
    readout: joinFacts(format.azimuth(pose.azimuthDeg), elevation),
  };
  for (const [targetId, { turnDeg }] of Object.entries(guides))
    texts[targetId] = format.degrees(turnDeg);
  return texts;
}

/** Connects the overlay driver to the shared frame that the animated views read. */
export function useOverlayFrames({
  scene,
  viewport,
  correction,
  topInsetPx,
  bottomInsetPx,
}: FrameInputs): void {
  const { driver, frame } = useOverlay();
  const { t } = useTranslation('ar');
  const format = useFormat();

  useEffect(() => {
    if (!viewport) return;
    driver.setConfig({
      scene,
      viewport,
      correction,
      labelBounds: {
        x: LABEL_MARGIN_PX,
        y: topInsetPx + LABEL_MARGIN_PX,
        width: viewport.width - 2 * LABEL_MARGIN_PX,
        height: viewport.height - topInsetPx - bottomInsetPx - 2 * LABEL_MARGIN_PX,
      },
      onFrame: (projected) => frame.set({ ...projected, texts: formatTexts(projected, format, t) }),
    });
    return () => driver.setConfig(null);
  }, [driver, frame, scene, viewport, correction, topInsetPx, bottomInsetPx, format, t]);
}
