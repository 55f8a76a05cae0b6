import { createViewport } from '@fellglow/core/ar/overlay/viewport';
import type { Camera } from '@fellglow/core/camera/lens';
import type { Place } from '@fellglow/core/geo/place';
import { StatusBar } from 'expo-status-bar';
import CameraOn from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { useNowMs } from '@/hooks/useNow';
import { useSharedTime } from '@/hooks/useSharedTime';
import { useSize } from '@/hooks/useSize';
import { CalibrationControls, LookAroundControls } from './controls/AdjustControls';
import { BottomPanel, PANEL_OVERLAP_PX } from './controls/BottomPanel';
import { LensPicker } from './controls/LensPicker';
import { SkyGestures } from './controls/SkyGestures';
import { SkyNotices } from './controls/SkyNotices';
import { TimeControls } from './controls/TimeControls';
import { TopBar } from './controls/TopBar';
import { useCalibration } from './hooks/useCalibration';
import { useIsScreenActive } from './hooks/useIsScreenActive';
import { useOrientationSensor } from './hooks/useOrientationSensor';
import { useOverlayFrames } from './hooks/useOverlayFrames';
import { usePhonePosition } from './hooks/usePhonePosition';
import { useSkyModel } from './hooks/useSkyModel';
import { useOverlay } from './overlay/overlayContext';
import { SkyOverlay } from './overlay/SkyOverlay';

interface SkyViewProps {
  place: Place;
  isCameraOn: boolean;
  onToggleCamera(): void;
  onCameraError(): void;
}

export function SkyView({ place, isCameraOn, onToggleCamera, onCameraError }: SkyViewProps) {
  const { t } = useTranslation('ar');
  const { driver } = useOverlay();
  const isActive = useIsScreenActive();
  const phonePosition = usePhonePosition(isActive);
  const sensorStatus = useOrientationSensor(phonePosition ?? place, isActive);
  const hasSensor = sensorStatus === 'reliable' || sensorStatus === 'unreliable';

  const calibration = useCalibration();
  const { correction, phoneFocalMm } = calibration;
  const [isAdjusting, setIsAdjusting] = useState(false);
  const isCalibrating = isAdjusting && hasSensor;
  const toggleAdjusting = () => setIsAdjusting(!isAdjusting);

  // Calibration compares the overlay with the real sky, so it shows the present at full size.
  const time = useSharedTime();
  const nowMs = useNowMs();
  const sky = useSkyModel(place, isCalibrating ? nowMs : time.timeMs);
  const [lens, setLens] = useState<Camera | null>(null);
  const [size, onLayout] = useSize();
  const viewport = useMemo(
    () => size && createViewport(size, phoneFocalMm, isCalibrating ? null : lens),
    [size, phoneFocalMm, isCalibrating, lens],
  );

  const [topBarSize, onTopBarLayout] = useSize();
  const [noticesSize, onNoticesLayout] = useSize();
  useOverlayFrames({
    scene: sky.scene,
    viewport,
    correction,
    topInsetPx: topBarSize?.height ?? 0,
    bottomInsetPx: noticesSize?.height ?? 0,
  });

  return (
    <View className="flex-1 bg-page">
      {isActive && <StatusBar style="light" />}
      <View testID="ar-viewport" onLayout={onLayout} className="flex-1 overflow-hidden">
        {viewport && (
          <SkyGestures
            focalPx={viewport.focalPx}
            canDrag={isCalibrating || !hasSensor}
            canPinch={isCalibrating}
            onDrag={isCalibrating ? calibration.offsetAim : driver.offsetManualDirection}
            onPinch={calibration.scaleFocalLength}
            onPinchEnd={calibration.saveFocalLength}
          >
            <SkyOverlay
              sky={sky}
              viewport={viewport}
              zone={place.zone}
              hasSensor={hasSensor}
              showsCamera={isCameraOn && isActive}
              onCameraError={onCameraError}
            />
          </SkyGestures>
        )}
        <View onLayout={onTopBarLayout} className="absolute inset-x-0 top-0">
          <TopBar
            hasSensor={hasSensor}
            isAdjusting={isAdjusting}
            onToggleAdjusting={toggleAdjusting}
          />
        </View>
        <View
          onLayout={onNoticesLayout}
          className="absolute inset-x-2 bottom-0"
          style={{ paddingBottom: PANEL_OVERLAP_PX }}
        >
          <SkyNotices
            place={place}
            phonePosition={phonePosition}
            isSkylineMissing={sky.isSkylineMissing}
            isSensorMissing={sensorStatus === 'unavailable'}
            needsCalibration={
              sensorStatus === 'unreliable' && !isCalibrating && !calibration.isAimCorrected
            }
            onCalibrate={toggleAdjusting}
          />
        </View>
      </View>

      <BottomPanel>
        {isCalibrating && (
          <CalibrationControls calibration={calibration} onDone={toggleAdjusting} />
        )}
        {isAdjusting && !hasSensor && <LookAroundControls onDone={toggleAdjusting} />}
        {!isAdjusting && (
          <>
            <TimeControls place={place} time={time}>
              <IconButton
                role="switch"
                aria-checked={isCameraOn}
                glyph={isCameraOn ? CameraOn : CameraOff}
                label={t('camera.label')}
                onPress={onToggleCamera}
              />
            </TimeControls>
            <LensPicker lens={lens} onChange={setLens} />
          </>
        )}
      </BottomPanel>
    </View>
  );
}
