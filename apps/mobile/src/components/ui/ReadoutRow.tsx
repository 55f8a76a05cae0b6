import { View } from 'react-native';
import { UNKNOWN_FIGURE } from '@/i18n/formatter';
import { useTheme } from '@/theme/ThemeProvider';
import type { AccentName } from '@/theme/tokens';
import { Text } from './Text';

export interface Readout {
  /** Null shows a dash. */
  value: string | null;
  caption: string;
  accent?: AccentName;
  testID?: string;
}

export function ReadoutRow({ readouts }: { readouts: Readout[] }) {
  const { colours } = useTheme();
  return (
    <View className="flex-row gap-2">
      {readouts.map(({ value, caption, accent, testID }, index) => (
        <View
          key={index}
          accessible
          testID={testID}
          className="flex-1 items-center justify-center rounded-[10px] border px-1 py-2"
          style={{
            backgroundColor: accent ? colours[accent].tint : colours.well,
            borderColor: accent ? colours[accent].line : colours.well,
          }}
        >
          <Text
            variant="rowTitle"
            mono
            tone={accent}
            maxFontSizeMultiplier={1.15}
            className="text-center"
          >
            {value ?? UNKNOWN_FIGURE}
          </Text>
          <Text variant="caption" tone="quiet" className="text-center">
            {caption}
          </Text>
        </View>
      ))}
    </View>
  );
}
