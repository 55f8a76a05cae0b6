import type { Place } from '@fellglow/core/geo/place';
import type { Direction } from '@fellglow/core/sky/direction';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/store/toast';
import { CameraExplainer } from './CameraExplainer';
import { useCameraPermission } from './hooks/useCameraPermission';
import { OverlayProvider } from './overlay/OverlayProvider';
import { SkyView } from './SkyView';

const INITIAL_ELEVATION_DEG = 10;

/** The spot's viewing direction, or else the side of the sky on which the sun culminates. */
function getInitialDirection({ viewAzimuthDeg, lat }: Place): Direction {
  return { azimuthDeg: viewAzimuthDeg ?? (lat < 0 ? 0 : 180), elevationDeg: INITIAL_ELEVATION_DEG };
}

export function ArScreen({ place }: { place: Place }) {
  const { t } = useTranslation('ar');
  const permission = useCameraPermission();
  const [isCameraEnabled, setIsCameraEnabled] = useState(true);

  const handleCameraError = useCallback(() => {
    setIsCameraEnabled(false);
    showToast({ kind: 'error', message: t('camera.failed') });
  }, [t]);

  if (isCameraEnabled && permission === 'denied') {
    return <CameraExplainer onContinue={() => setIsCameraEnabled(false)} />;
  }
  const isCameraOn = isCameraEnabled && permission === 'granted';
  return (
    <OverlayProvider initialDirection={getInitialDirection(place)}>
      <SkyView
        place={place}
        isCameraOn={isCameraOn}
        onToggleCamera={() => setIsCameraEnabled(!isCameraOn)}
        onCameraError={handleCameraError}
      />
    </OverlayProvider>
  );
}
