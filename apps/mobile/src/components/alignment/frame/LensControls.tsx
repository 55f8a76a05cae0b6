import { FOCAL_STOPS_MM, ORIENTATIONS, SENSORS, type Camera } from '@fellglow/core/camera/lens';
import CameraGlyph from 'lucide-react-native/icons/camera';
import RectangleHorizontal from 'lucide-react-native/icons/rectangle-horizontal';
import RectangleVertical from 'lucide-react-native/icons/rectangle-vertical';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ChoiceChips, ChoiceTiles } from '@/components/ui/Choices';
import { Field } from '@/components/ui/Field';
import { FormSheet } from '@/components/ui/FormSheet';
import { Slider } from '@/components/ui/Slider';
import { useFormat } from '@/hooks/useFormat';

const ORIENTATION_GLYPHS = { landscape: RectangleHorizontal, portrait: RectangleVertical };

interface LensControlsProps {
  camera: Camera;
  onChange(changes: Partial<Camera>): void;
}

/** A focal-length slider, and a chip that opens the choice of sensor and orientation. */
export function LensControls({ camera, onChange }: LensControlsProps) {
  const { t } = useTranslation(['alignment', 'common']);
  const format = useFormat();
  const [isSheetOpen, setSheetOpen] = useState(false);
  const closeSheet = () => setSheetOpen(false);
  const thumb = {
    label: t('camera.focalLength'),
    value: FOCAL_STOPS_MM.findIndex((stopMm) => stopMm >= camera.focalMm),
    valueText: format.focalLength(camera.focalMm),
    onChange: (index: number) => onChange({ focalMm: FOCAL_STOPS_MM[index] }),
  };
  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1">
        <Slider thumbs={[thumb]} min={0} max={FOCAL_STOPS_MM.length - 1} step={1} accent="blue" />
      </View>
      <Chip
        glyph={CameraGlyph}
        label={t(`camera.${camera.sensor}`)}
        onPress={() => setSheetOpen(true)}
      />
      {isSheetOpen && (
        <FormSheet
          title={t('camera.title')}
          onClose={closeSheet}
          footer={<Button label={t('common:done')} onPress={closeSheet} />}
        >
          <Field label={t('camera.sensor')} hint={t('camera.hint')}>
            <ChoiceChips
              label={t('camera.sensor')}
              choices={SENSORS.map((value) => ({ value, label: t(`camera.${value}`) }))}
              value={camera.sensor}
              onChange={(sensor) => onChange({ sensor })}
            />
          </Field>
          <Field label={t('camera.orientation')}>
            <ChoiceTiles
              label={t('camera.orientation')}
              choices={ORIENTATIONS.map((value) => ({
                value,
                label: t(`camera.${value}`),
                glyph: ORIENTATION_GLYPHS[value],
              }))}
              value={camera.orientation}
              onChange={(orientation) => onChange({ orientation })}
            />
          </Field>
        </FormSheet>
      )}
    </View>
  );
}
