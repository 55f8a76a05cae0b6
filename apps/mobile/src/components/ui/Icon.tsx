import type { ComponentType } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/theme/ThemeProvider';
import type { AccentName } from '@/theme/tokens';
import { toneColour, type Tone } from './Text';

export type Glyph = ComponentType<{ size?: number; color?: string; strokeWidth?: number }>;

interface IconProps {
  glyph: Glyph;
  size?: number;
  tone?: Tone;
  /** Overrides the tone. */
  colour?: string;
  strokeWidth?: number;
}

export function Icon({
  glyph: Shape,
  size = 16,
  tone = 'quiet',
  colour,
  strokeWidth = 2,
}: IconProps) {
  const { colours } = useTheme();
  return (
    <View aria-hidden>
      <Shape size={size} color={colour ?? toneColour(colours, tone)} strokeWidth={strokeWidth} />
    </View>
  );
}

interface IconTileProps {
  glyph: Glyph;
  accent?: AccentName;
  size?: number;
  round?: boolean;
}

export function IconTile({ glyph, accent = 'green', size = 40, round }: IconTileProps) {
  const { tint, soft } = useTheme().colours[accent];
  return (
    <View
      className="items-center justify-center border"
      style={{
        width: size,
        height: size,
        borderRadius: size / (round ? 2 : 4),
        backgroundColor: tint,
        borderColor: soft,
      }}
    >
      <Icon glyph={glyph} size={size / 2} tone={accent} strokeWidth={size > 48 ? 1.5 : 2} />
    </View>
  );
}
