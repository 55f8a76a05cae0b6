import { View } from 'react-native';
import { useTheme } from '@/theme/ThemeProvider';
import type { AccentName } from '@/theme/tokens';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';

interface PillProps {
  label: string;
  /** Without one the pill is a quiet outline. */
  accent?: AccentName;
  glyph?: Glyph;
}

export function Pill({ label, accent, glyph }: PillProps) {
  const { colours } = useTheme();
  return (
    <View
      className="flex-row items-center gap-1 rounded-full border px-2.5 py-[3px]"
      style={
        accent
          ? { backgroundColor: colours[accent].tint, borderColor: colours[accent].line }
          : { borderColor: colours.inactive }
      }
    >
      {glyph && <Icon glyph={glyph} size={12} tone={accent} strokeWidth={2.5} />}
      <Text variant="overline" weight="bold" tone={accent ?? 'quiet'} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}
