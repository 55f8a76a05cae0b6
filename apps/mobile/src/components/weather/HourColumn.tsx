import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { joinFacts, UNKNOWN_FIGURE } from '@/i18n/formatter';
import { getCellColour, type CellAccent } from '@/theme/cellColours';
import { useTheme } from '@/theme/ThemeProvider';
import { isFieldUnavailable, type WeatherCell, type WeatherField } from './weatherFields';

export const COLUMN_WIDTH = 42;
export const HEADER_HEIGHT = 38;
export const ROW_HEIGHT = 38;
export const MAX_FONT_SCALE = 1.15;

function Cell({ cell, accent }: { cell: WeatherCell | null; accent: CellAccent }) {
  const backgroundColor = getCellColour(useTheme().name, accent, cell?.intensity ?? 0);
  const textProps = { variant: 'meta', mono: true, maxFontSizeMultiplier: MAX_FONT_SCALE } as const;
  return (
    <View
      className="m-px flex-row items-center justify-center gap-0.5 rounded-md"
      style={{ height: ROW_HEIGHT - 2, backgroundColor }}
    >
      {cell?.windFromDeg !== undefined && (
        <View style={{ transform: [{ rotate: `${cell.windFromDeg}deg` }] }}>
          <Text {...textProps} weight="semibold">
            ↓
          </Text>
        </View>
      )}
      <Text {...textProps} weight="medium" tone={cell?.intensity ? 'ink' : 'quiet'}>
        {cell?.text ?? UNKNOWN_FIGURE}
      </Text>
    </View>
  );
}

interface HourColumnProps {
  time: string;
  hourIndex: number;
  isHighlighted: boolean;
  groups: WeatherField[][];
}

/** One hour of the table. Screen readers get it as one element that names each value. */
export function HourColumn({ time, hourIndex, isHighlighted, groups }: HourColumnProps) {
  const { t } = useTranslation();
  const spokenValues = groups
    .flat()
    .map(({ label, cells }) => `${label}: ${cells[hourIndex]?.spokenText ?? t('unavailable')}`);
  return (
    <View
      accessible
      role="listitem"
      testID="weather-hour"
      aria-label={joinFacts(time, ...spokenValues)}
      style={{ width: COLUMN_WIDTH }}
    >
      <View style={{ height: HEADER_HEIGHT }}>
        <View className={`rounded-md py-0.5 ${isHighlighted ? 'bg-green-tint' : ''}`}>
          <Text
            variant="caption"
            weight="semibold"
            tone={isHighlighted ? 'green' : 'ink'}
            mono
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            className="text-center"
          >
            {time}
          </Text>
        </View>
      </View>
      {groups.map((fields) => (
        <View key={fields[0].key} className="border-t border-outline py-1">
          {fields.map((field) =>
            isFieldUnavailable(field) ? (
              <View key={field.key} style={{ height: ROW_HEIGHT }} />
            ) : (
              <Cell key={field.key} cell={field.cells[hourIndex]} accent={field.accent} />
            ),
          )}
        </View>
      ))}
    </View>
  );
}
