import type { Viewport } from '@fellglow/core/ar/overlay/viewport';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '@/hooks/useFormat';
import type { SkyModel } from '../hooks/useSkyModel';
import { CameraPreview } from './CameraPreview';
import { Markers } from './Markers';
import { MilkyWay } from './MilkyWay';
import { PaintedLandscape } from './PaintedLandscape';
import { SkyLabels } from './SkyLabels';
import { SkyLines } from './SkyLines';
import { TargetLabels } from './TargetLabels';
import { Viewfinder } from './Viewfinder';

interface SkyOverlayProps {
  sky: SkyModel;
  viewport: Viewport;
  zone: string;
  hasSensor: boolean;
  showsCamera: boolean;
  onCameraError(): void;
}

export function SkyOverlay({
  sky,
  viewport,
  zone,
  hasSensor,
  showsCamera,
  onCameraError,
}: SkyOverlayProps) {
  const { t } = useTranslation('ar');
  const format = useFormat(zone);
  const { scene, pathLabels, moonLook, sunElevationDeg, darkness } = sky;
  const { width, height, preview } = viewport;
  const isCoveredByCamera =
    showsCamera && Math.ceil(preview.width) >= width && Math.ceil(preview.height) >= height;
  const events = pathLabels
    .filter((label) => 'threshold' in label)
    .sort((a, b) => a.timeMs - b.timeMs)
    .map(
      ({ threshold, motion, timeMs }) =>
        `${t(`event.${threshold}.${motion}`)} ${format.time(timeMs)}`,
    );

  return (
    <>
      <View
        accessible
        role="img"
        aria-label={t('summary', { events: events.join(', ') })}
        className="pointer-events-none absolute inset-0"
      >
        {!isCoveredByCamera && (
          <PaintedLandscape
            viewport={viewport}
            sunElevationDeg={sunElevationDeg}
            darkness={darkness}
          >
            {!showsCamera && <MilkyWay darkness={darkness} />}
          </PaintedLandscape>
        )}
        {showsCamera && (
          <>
            <CameraPreview {...preview} onError={onCameraError} />
            <MilkyWay darkness={darkness} />
          </>
        )}
        <Viewfinder viewport={viewport} />
        <SkyLines width={width} height={height} darkness={darkness} />
        <Markers targets={scene.targets} moonLook={moonLook} />
        <SkyLabels pathLabels={pathLabels} zone={zone} />
      </View>
      <TargetLabels targets={scene.targets} hasSensor={hasSensor} />
    </>
  );
}
