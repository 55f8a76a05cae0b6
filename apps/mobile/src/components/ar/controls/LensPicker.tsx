import { FOCAL_STOPS_MM, type Camera } from '@fellglow/core/camera/lens';
import RectangleHorizontal from 'lucide-react-native/icons/rectangle-horizontal';
import RectangleVertical from 'lucide-react-native/icons/rectangle-vertical';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { useFormat } from '@/hooks/useFormat';

interface LensPickerProps {
  /** Null is the phone's own view, with no frame. */
  lens: Camera | null;
  onChange(lens: Camera | null): void;
}

export const LensPicker = memo(function LensPicker({ lens, onChange }: LensPickerProps) {
  const { t } = useTranslation('ar');
  const format = useFormat();
  const orientation = lens?.orientation ?? 'landscape';
  const otherOrientation = orientation === 'landscape' ? 'portrait' : 'landscape';
  return (
    <View className="flex-row gap-1.5">
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label={t('lens.label')}
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-1.5"
      >
        <Chip
          single
          label={t('lens.phone')}
          selected={lens === null}
          onPress={() => onChange(null)}
        />
        {FOCAL_STOPS_MM.map((focalMm) => (
          <Chip
            key={focalMm}
            single
            mono
            label={lens?.focalMm === focalMm ? format.focalLength(focalMm) : format.number(focalMm)}
            accessibilityLabel={format.focalLength(focalMm)}
            selected={lens?.focalMm === focalMm}
            onPress={() => onChange({ focalMm, sensor: 'fullFrame', orientation })}
          />
        ))}
      </ScrollView>
      <IconButton
        glyph={otherOrientation === 'portrait' ? RectangleVertical : RectangleHorizontal}
        label={t(`lens.${otherOrientation}`)}
        disabled={lens === null}
        onPress={() => onChange(lens && { ...lens, orientation: otherOrientation })}
      />
    </View>
  );
});
