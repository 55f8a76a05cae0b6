import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Star from 'lucide-react-native/icons/star';
import Target from 'lucide-react-native/icons/target';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { HitRate } from '@/history/hitRates';
import { useFormat } from '@/hooks/useFormat';
import { useTheme } from '@/theme/ThemeProvider';

export function TotalTiles({ hitRate }: { hitRate: HitRate }) {
  const { t } = useTranslation('history');
  const { colours } = useTheme();
  const format = useFormat();
  const { ratePct, judgedCount, outcomeCounts } = hitRate;
  const tiles = [
    { id: 'hitRate', value: format.percent(ratePct), glyph: Target, accent: 'green' },
    { id: 'judged', value: format.number(judgedCount), glyph: NotebookPen, accent: 'earth' },
    { id: 'happened', value: format.number(outcomeCounts.yes), glyph: Star, accent: 'gold' },
  ] as const;

  return (
    <View className="flex-row gap-2.5">
      {tiles.map(({ id, value, glyph, accent }) => (
        <Card
          key={id}
          accessible
          testID={`total-${id}`}
          frameClassName="flex-1"
          className="px-2.5 pb-3 pt-2.5"
        >
          <View className="flex-row items-center justify-between">
            <Text
              variant={value.length > 4 ? 'title' : 'screenTitle'}
              tone={accent}
              maxFontSizeMultiplier={1.1}
            >
              {value}
            </Text>
            <Icon glyph={glyph} size={18} tone={accent} />
          </View>
          <Text variant="overline" tone="quiet" maxFontSizeMultiplier={1.1}>
            {t(`total.${id}`)}
          </Text>
          <View
            className="absolute inset-x-0 bottom-0 h-[3px] opacity-70"
            style={{ backgroundColor: colours[accent].fill }}
          />
        </Card>
      ))}
    </View>
  );
}
