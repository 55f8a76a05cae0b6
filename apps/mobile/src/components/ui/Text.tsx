import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useTheme } from '@/theme/ThemeProvider';
import type { AccentName, Palette } from '@/theme/tokens';
import { FONTS, TEXT_VARIANTS, type TextVariant, type Weight } from '@/theme/type';

export type Tone = 'ink' | 'quiet' | 'art' | AccentName;

export function toneColour(colours: Palette, tone: Tone): string {
  const colour = colours[tone];
  return typeof colour === 'string' ? colour : colour.text;
}

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
  weight?: Weight;
  /** For instrument readings: times, degrees, percentages and focal lengths. */
  mono?: boolean;
}

/** Size, weight and colour are props; `className` is for layout and alignment only. */
export function Text({ variant = 'body', tone = 'ink', weight, mono, style, ...rest }: TextProps) {
  const { colours } = useTheme();
  const preset = TEXT_VARIANTS[variant];
  const face = {
    color: toneColour(colours, tone),
    fontFamily: FONTS[mono ? 'mono' : 'serif'][weight ?? preset.weight],
    ...(mono && { letterSpacing: -0.03 * preset.style.fontSize }),
  };
  return <NativeText maxFontSizeMultiplier={1.6} style={[preset.style, face, style]} {...rest} />;
}
