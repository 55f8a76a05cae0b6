import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '@/theme/ThemeProvider';
import { PALETTES } from '@/theme/tokens';
import { EMBLEM } from './emblemShapes';

interface EmblemProps {
  size?: number;
  /** On a painted sky, which is dark in every theme. */
  onArt?: boolean;
}

export function Emblem({ size = 32, onArt }: EmblemProps) {
  const { colours, isDark } = useTheme();
  const sun = onArt && !isDark ? PALETTES.dark.brand : colours.brand;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${EMBLEM.grid} ${EMBLEM.grid}`}>
        <Path d={EMBLEM.sun} fill={sun} />
        <Path
          d={EMBLEM.ridge}
          fill="none"
          stroke={onArt || isDark ? colours.art : sun}
          strokeWidth={EMBLEM.ridgeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
