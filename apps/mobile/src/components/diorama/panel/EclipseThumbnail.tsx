import { getMoonSilhouette } from '@fellglow/core/diorama/skyMoment';
import type { EclipseMoment } from '@fellglow/core/sky/eclipses';
import { View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';
import { useSvgId } from '@/components/ui/Chart';
import { ECLIPSE_THUMBNAIL_COLOURS } from '@/theme/dioramaColours';
import { useTheme } from '@/theme/ThemeProvider';

const SIZE = 48;

/** The sun as it looks at `moment`. The drawing's unit is the solar radius. */
export function EclipseThumbnail({ moment }: { moment: EclipseMoment }) {
  const { paint } = useTheme();
  const gradientId = useSvgId();
  const { sky, sun, corona } = ECLIPSE_THUMBNAIL_COLOURS;
  const moon = getMoonSilhouette(moment);
  return (
    <View
      aria-hidden
      className="overflow-hidden rounded-[10px]"
      style={{ backgroundColor: paint(sky) }}
    >
      <Svg width={SIZE} height={SIZE} viewBox="-1.9 -1.9 3.8 3.8">
        <Defs>
          <RadialGradient id={gradientId}>
            <Stop offset={0.58} stopColor={paint(corona)} />
            <Stop offset={0.7} stopColor={paint(corona)} stopOpacity={0.3} />
            <Stop offset={1} stopColor={paint(corona)} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        {moment.kind === 'total' && <Circle r={1.9} fill={`url(#${gradientId})`} />}
        <Circle r={1} fill={paint(sun)} />
        <Circle cx={moon.right} cy={-moon.up} r={moon.radius} fill={paint(sky)} />
      </Svg>
    </View>
  );
}
