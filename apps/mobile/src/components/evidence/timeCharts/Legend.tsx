import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { Text } from '@/components/ui/Text';
import { TIME_CHART_COLOURS } from '@/theme/evidenceColours';
import { useTheme } from '@/theme/ThemeProvider';

export const STROKES = {
  solid: { strokeWidth: 2 },
  dashed: { strokeWidth: 1.75, strokeDasharray: '4 3' },
  dotted: { strokeWidth: 1.75, strokeDasharray: '1.5 2.5' },
  area: { strokeWidth: 8, strokeOpacity: 0.55 },
};

interface LegendItem {
  label: string;
  colour: string;
  stroke: keyof typeof STROKES;
}

export function Legend({ items }: { items: LegendItem[] }) {
  const { t } = useTranslation('detail');
  const { paint } = useTheme();
  return (
    <View aria-hidden className="flex-row flex-wrap justify-center gap-x-3.5 gap-y-1 px-3 pb-2.5">
      {items.map(({ label, colour, stroke }) => (
        <View key={label} className="flex-row items-center gap-1.5">
          <Svg width={22} height={12}>
            <Rect width={22} height={12} rx={4} fill={paint(TIME_CHART_COLOURS.legend)} />
            <Path d="M2 6H20" stroke={paint(colour)} {...STROKES[stroke]} />
          </Svg>
          <Text variant="caption" tone="quiet">
            {label}
          </Text>
        </View>
      ))}
      <View className="flex-row items-center gap-1.5">
        <View className="h-1 w-4 bg-green-fill" />
        <Text variant="caption" tone="quiet">
          {t('windowLegend')}
        </Text>
      </View>
    </View>
  );
}
