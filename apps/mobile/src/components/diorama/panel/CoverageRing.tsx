import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import type { Formatter } from '@/i18n/formatter';
import { useTheme } from '@/theme/ThemeProvider';

const SIZE = 52;
const CIRCLE = { cx: SIZE / 2, cy: SIZE / 2, r: SIZE / 2 - 2, fill: 'none', strokeWidth: 4 };
const CIRCUMFERENCE = 2 * Math.PI * CIRCLE.r;

/** Only totality reads 100 %, because the last sliver of the sun still harms the eye. */
export function formatCoverage(format: Formatter, coverage: number): string {
  return format.percent(coverage < 1 ? Math.min(99, 100 * coverage) : 100);
}

export function CoverageRing({ coverage }: { coverage: number }) {
  const { t } = useTranslation('diorama');
  const { colours } = useTheme();
  const percent = formatCoverage(useFormat(), coverage);
  return (
    <View accessible role="img" aria-label={t('eclipse.coverage', { percent })}>
      <Svg width={SIZE} height={SIZE}>
        <Circle {...CIRCLE} stroke={colours.track} />
        <Circle
          {...CIRCLE}
          stroke={colours.gold.fill}
          strokeLinecap="round"
          strokeDasharray={[coverage * CIRCUMFERENCE, CIRCUMFERENCE]}
          transform={`rotate(-90 ${CIRCLE.cx} ${CIRCLE.cy})`}
        />
      </Svg>
      <View className="absolute inset-0 items-center justify-center">
        <Text variant="label" tone="gold" mono maxFontSizeMultiplier={1.2}>
          {percent}
        </Text>
      </View>
    </View>
  );
}
