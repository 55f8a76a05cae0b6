import { seededRandom } from '@fellglow/core/math/random';
import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '@/theme/ThemeProvider';

const CORNER_ARCS = [16, 30, 44, 58]
  .map((reach) => `M0 ${reach}Q${reach * 0.8} ${reach * 0.8} ${reach} 0`)
  .join('');

export const CornerContours = memo(function CornerContours() {
  const { colours } = useTheme();
  return (
    <View aria-hidden className="pointer-events-none absolute left-0 top-0">
      <Svg width={60} height={60}>
        <Path
          d={CORNER_ARCS}
          fill="none"
          stroke={colours.contour}
          strokeOpacity={0.11}
          strokeWidth={1.6}
        />
      </Svg>
    </View>
  );
});

const WAVE_SPACING = 84;
const WAVE_WIDTH = 400;

function wavesPath(count: number, seed: string): string {
  const random = seededRandom(seed);
  return Array.from({ length: count }, (_, index) => {
    const halfWave = 112 + random() * 63;
    const start = `M${-random() * 2 * halfWave} ${(index + 0.5) * WAVE_SPACING}`;
    return `${start}q${halfWave / 2} ${8 + random() * 10} ${halfWave} 0${`t${halfWave} 0`.repeat(5)}`;
  }).join('');
}

/** Survey-sheet lines across the whole of the parent. */
export const WaveContours = memo(function WaveContours({
  count = 10,
  seed = 'page',
}: {
  count?: number;
  seed?: string;
}) {
  const { colours, isDark } = useTheme();
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0 overflow-hidden">
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${WAVE_WIDTH} ${count * WAVE_SPACING}`}
        preserveAspectRatio="none"
      >
        <Path
          d={wavesPath(count, seed)}
          fill="none"
          stroke={colours.contour}
          strokeOpacity={isDark ? 0.06 : 0.08}
          strokeWidth={1.25}
        />
      </Svg>
    </View>
  );
});
