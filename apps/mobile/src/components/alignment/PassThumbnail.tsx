import type { SkyState } from '@fellglow/core/alignment/passes';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { box } from '@/components/art/paint/shapes';
import { getFrameColours } from '@/theme/frameColours';
import { BodyShape } from './BodyShape';
import { GradientPath } from './GradientPath';

const SIZE = 40;

/** The disc in its phase, on the sky of that moment. */
export function PassThumbnail({ state: { moon, sunElevationDeg } }: { state: SkyState }) {
  const { sky, halo } = getFrameColours(moon ? 'moon' : 'sun', sunElevationDeg);
  return (
    <View aria-hidden className="overflow-hidden rounded-[10px]">
      <Svg width={SIZE} height={SIZE}>
        <GradientPath path={box(0, 0, SIZE, SIZE)} colours={sky} topY={-10} bottomY={SIZE + 16} />
        <BodyShape x={SIZE / 2} y={SIZE / 2} radius={10.5} moon={moon} haloColour={halo} />
      </Svg>
    </View>
  );
}
