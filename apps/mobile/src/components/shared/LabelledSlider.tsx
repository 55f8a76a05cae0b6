import { View } from 'react-native';
import { Slider, type SliderThumb } from '@/components/ui/Slider';
import { Text } from '@/components/ui/Text';
import type { AccentName } from '@/theme/tokens';

interface LabelledSliderProps extends SliderThumb {
  min: number;
  max: number;
  step: number;
  accent: AccentName;
}

export function LabelledSlider({ min, max, step, accent, ...thumb }: LabelledSliderProps) {
  return (
    <View>
      <View aria-hidden className="flex-row items-baseline justify-between gap-3">
        <Text variant="label" weight="medium" tone="quiet" className="shrink">
          {thumb.label}
        </Text>
        <Text variant="rowTitle" mono>
          {thumb.valueText}
        </Text>
      </View>
      <Slider thumbs={[thumb]} min={min} max={max} step={step} accent={accent} />
    </View>
  );
}
