import Crosshair from 'lucide-react-native/icons/crosshair';
import Eye from 'lucide-react-native/icons/eye';
import Moon from 'lucide-react-native/icons/moon';
import Mountain from 'lucide-react-native/icons/mountain';
import Sun from 'lucide-react-native/icons/sun';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { useFormat } from '@/hooks/useFormat';
import type { HorizonScene } from './useHorizonScene';

const MAX_PEAK_COUNT = 8;

interface TargetChipsProps {
  scene: HorizonScene;
  onSelect(azimuthDeg: number): void;
}

const FixedTargetChips = memo(function FixedTargetChips({
  place: { viewAzimuthDeg },
  panorama: { subject, peaks },
  onSelect,
}: Pick<HorizonScene, 'place' | 'panorama'> & Pick<TargetChipsProps, 'onSelect'>) {
  const { t } = useTranslation('terrain');
  const format = useFormat();
  return (
    <>
      {viewAzimuthDeg !== undefined && (
        <Chip
          glyph={Eye}
          label={t('target.view', { azimuth: format.azimuth(viewAzimuthDeg) })}
          onPress={() => onSelect(viewAzimuthDeg)}
        />
      )}
      {subject && (
        <Chip
          glyph={Crosshair}
          label={t('target.subject')}
          onPress={() => onSelect(subject.azimuthDeg)}
        />
      )}
      {peaks.slice(0, MAX_PEAK_COUNT).map(({ id, name, elevationM, azimuthDeg }) => (
        <Chip
          key={id}
          glyph={Mountain}
          label={`${name} ${format.height(elevationM)}`}
          onPress={() => onSelect(azimuthDeg)}
        />
      ))}
    </>
  );
});

/** Turns the view toward the sun, the moon, the spot's own directions or a peak. */
export const TargetChips = memo(function TargetChips({ scene, onSelect }: TargetChipsProps) {
  const { t } = useTranslation(['terrain', 'common']);
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={t('target.label')}
      showsHorizontalScrollIndicator={false}
      className="-mx-4 -my-2 grow-0"
      contentContainerClassName="gap-2 px-4"
    >
      <Chip glyph={Sun} label={t('common:sun')} onPress={() => onSelect(scene.sun.azimuthDeg)} />
      <Chip glyph={Moon} label={t('common:moon')} onPress={() => onSelect(scene.moon.azimuthDeg)} />
      <FixedTargetChips place={scene.place} panorama={scene.panorama} onSelect={onSelect} />
    </ScrollView>
  );
});
