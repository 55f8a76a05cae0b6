import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { Icon } from '@/components/ui/Icon';
import type { Spot } from '@/db/schema/spots';
import { useTheme } from '@/theme/ThemeProvider';
import { SPOT_GLYPHS } from '../spotGlyphs';

const SIZE = 52;
const NORTH_POINTER = 'M0 -26L5 -19H-5Z';

/** The spot's type on a disc, with a pointer in its viewing direction. */
export function SpotIcon({ type, viewAzimuthDeg }: Pick<Spot, 'type' | 'viewAzimuthDeg'>) {
  const { colours } = useTheme();
  return (
    <View aria-hidden className="items-center justify-center">
      <Svg width={SIZE} height={SIZE} viewBox={`${-SIZE / 2} ${-SIZE / 2} ${SIZE} ${SIZE}`}>
        <Circle r={22} fill="none" stroke={colours.blue.line} />
        {viewAzimuthDeg !== null && (
          <Path
            d={NORTH_POINTER}
            fill={colours.blue.text}
            transform={`rotate(${viewAzimuthDeg})`}
          />
        )}
        <Circle r={17} fill={colours.blue.text} />
        <Circle
          r={14.5}
          fill="none"
          stroke={colours.page}
          strokeOpacity={0.55}
          strokeDasharray="3 2.2"
        />
      </Svg>
      <View className="absolute">
        <Icon glyph={SPOT_GLYPHS[type]} size={16} colour={colours.page} />
      </View>
    </View>
  );
}
