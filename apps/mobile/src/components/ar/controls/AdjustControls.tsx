import type { AimOffset } from '@fellglow/core/ar/orientation/aimOffset';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { SectionHeader } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { joinFacts } from '@/i18n/formatter';
import type { Calibration } from '../hooks/useCalibration';
import { useOverlay } from '../overlay/overlayContext';

const LOOK_STEP_DEG = 10;
/** Negative, because the overlay moves against the camera's direction. */
const CALIBRATION_STEP_DEG = -0.5;
const FOCAL_STEP_FACTOR = 1.02;

const ARROWS = [
  { name: 'left', glyph: ArrowLeft, azimuthSign: -1, elevationSign: 0 },
  { name: 'right', glyph: ArrowRight, azimuthSign: 1, elevationSign: 0 },
  { name: 'up', glyph: ArrowUp, azimuthSign: 0, elevationSign: 1 },
  { name: 'down', glyph: ArrowDown, azimuthSign: 0, elevationSign: -1 },
] as const;

interface ArrowButtonsProps {
  mode: 'calibration' | 'lookAround';
  stepDeg: number;
  onStep(offset: AimOffset): void;
}

function ArrowButtons({ mode, stepDeg, onStep }: ArrowButtonsProps) {
  const { t } = useTranslation('ar');
  return ARROWS.map(({ name, glyph, azimuthSign, elevationSign }) => (
    <IconButton
      key={name}
      glyph={glyph}
      label={t(`${mode}.${name}`)}
      className="grow"
      onPress={() =>
        onStep({ azimuthDeg: azimuthSign * stepDeg, elevationDeg: elevationSign * stepDeg })
      }
    />
  ));
}

/** The buttons that stand for dragging where there is no motion sensor. */
export function LookAroundControls({ onDone }: { onDone(): void }) {
  const { t } = useTranslation(['ar', 'common']);
  const { driver } = useOverlay();
  return (
    <View className="grow justify-between gap-2 pt-2.5">
      <SectionHeader title={t('lookAround.title')} />
      <Text variant="meta">{t('lookAround.text')}</Text>
      <View className="flex-row gap-1.5">
        <ArrowButtons
          mode="lookAround"
          stepDeg={LOOK_STEP_DEG}
          onStep={driver.offsetManualDirection}
        />
      </View>
      <Button label={t('common:done')} onPress={onDone} />
    </View>
  );
}

export function CalibrationControls({
  calibration,
  onDone,
}: {
  calibration: Calibration;
  onDone(): void;
}) {
  const { t } = useTranslation(['ar', 'common']);
  const format = useFormat();
  const { correction, phoneFocalMm } = calibration;

  function stepFocalLength(scale: number) {
    calibration.scaleFocalLength(scale);
    calibration.saveFocalLength();
  }

  const values = (
    <Text variant="meta" weight="medium" mono>
      {joinFacts(
        format.degrees(correction.azimuthDeg, 1),
        format.degrees(correction.elevationDeg, 1),
        format.focalLength(phoneFocalMm),
      )}
    </Text>
  );
  return (
    <View className="grow justify-between gap-2 pt-2.5">
      <SectionHeader title={t('calibration.title')} aside={values} />
      <Text variant="meta">{t('calibration.text')}</Text>
      <View className="flex-row gap-1.5">
        <ArrowButtons
          mode="calibration"
          stepDeg={CALIBRATION_STEP_DEG}
          onStep={calibration.offsetAim}
        />
        <IconButton
          glyph={ZoomOut}
          label={t('calibration.shrink')}
          className="grow"
          onPress={() => stepFocalLength(1 / FOCAL_STEP_FACTOR)}
        />
        <IconButton
          glyph={ZoomIn}
          label={t('calibration.enlarge')}
          className="grow"
          onPress={() => stepFocalLength(FOCAL_STEP_FACTOR)}
        />
      </View>
      <View className="flex-row gap-1.5">
        <Button
          kind="outlined"
          label={t('calibration.reset')}
          className="flex-1"
          onPress={calibration.reset}
        />
        <Button label={t('common:done')} className="flex-1" onPress={onDone} />
      </View>
    </View>
  );
}
