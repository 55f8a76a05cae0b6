import { useId, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Text as SvgText, type TextProps as SvgTextProps } from 'react-native-svg';
import { useSize, type Size } from '@/hooks/useSize';
import { useTheme } from '@/theme/ThemeProvider';
import { FONTS, type Weight } from '@/theme/type';
import { toneColour, type Tone } from './Text';

interface ChartProps {
  /** What the picture shows, in words, for screen readers. */
  summary: string;
  height: number;
  testID?: string;
  children(size: Size): ReactNode;
}

/** An SVG as wide as its parent, drawn in points once it is measured. */
export function Chart({ summary, height, testID, children }: ChartProps) {
  const [size, onLayout] = useSize();
  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      testID={testID}
      onLayout={onLayout}
      style={{ height }}
    >
      {size && (
        <View className="absolute inset-0">
          <Svg width={size.width} height={height}>
            {children({ width: size.width, height })}
          </Svg>
        </View>
      )}
    </View>
  );
}

interface ChartTextProps extends SvgTextProps {
  tone?: Tone;
  weight?: Weight;
  mono?: boolean;
}

export function ChartText({ tone = 'quiet', weight = 'medium', mono, ...rest }: ChartTextProps) {
  const { colours } = useTheme();
  return (
    <SvgText
      fontSize={11}
      fontFamily={FONTS[mono ? 'mono' : 'serif'][weight]}
      fill={toneColour(colours, tone)}
      {...rest}
    />
  );
}

/** In a browser all SVGs share one set of ids, hidden screens included, so each needs its own. */
export function useSvgId(): string {
  return useId().replace(/\W/g, '');
}
