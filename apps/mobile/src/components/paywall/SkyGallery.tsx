import { View } from 'react-native';
import Svg from 'react-native-svg';
import { glow, soft } from '@/components/art/paint/marks';
import { PaintedSky } from '@/components/art/PaintedSky';
import { Painting } from '@/components/art/Painting';
import { useSize, type Size } from '@/hooks/useSize';
import { CIRRUS } from '@/theme/motifColours';
import { shadowStyle } from '@/theme/shadows';
import { useTheme } from '@/theme/ThemeProvider';

/** In drawing order. `offset` is the card's position relative to the centre card. */
const CARDS = [
  { scene: 'aurora', offset: -2 },
  { scene: 'reflectingWater', offset: 2 },
  { scene: 'cloudInversion', offset: -1 },
  { scene: 'milkyWay', offset: 1 },
  { scene: 'afterglow', offset: 0 },
] as const;

const CARD_ASPECT_RATIO = 0.72;
const BACKGROUND_MARKS = [glow(soft(CIRRUS.dusk[0]), 0.3, { x: 50, y: 50, radiusX: 50 })];

function SkyCards({ width, height }: Size) {
  const { colours } = useTheme();
  const centreHeight = Math.min(height, width * 0.52);
  return CARDS.map(({ scene, offset }) => {
    const cardHeight = Math.round(centreHeight * (1 - 0.12 * Math.abs(offset)));
    const transform = [
      { translateX: offset * centreHeight * 0.3 },
      { translateY: (offset ** 2 + Math.abs(offset)) * centreHeight * 0.018 },
      { rotate: `${offset * 8}deg` },
    ];
    return (
      <View
        key={scene}
        className="absolute rounded-2xl"
        style={[{ transform }, shadowStyle('lead', colours.shadow)]}
      >
        <View className="overflow-hidden rounded-2xl">
          <PaintedSky
            scene={scene}
            width={Math.round(cardHeight * CARD_ASPECT_RATIO)}
            height={cardHeight}
          />
          <View className="absolute inset-0 rounded-2xl border border-edge" />
        </View>
      </View>
    );
  });
}

/** Five overlapping sky pictures, sized to the height that the rest of the screen leaves free. */
export function SkyGallery() {
  const [size, onLayout] = useSize();
  return (
    <View
      aria-hidden
      onLayout={onLayout}
      className="pointer-events-none max-h-60 min-h-20 grow items-center justify-center"
    >
      <View className="absolute -inset-x-4 -inset-y-16">
        <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
          <Painting marks={BACKGROUND_MARKS} />
        </Svg>
      </View>
      {size && <SkyCards {...size} />}
    </View>
  );
}
