import { View } from 'react-native';
import Svg from 'react-native-svg';
import { glow, soft } from '@/components/art/paint/marks';
import { PaintedSky } from '@/components/art/PaintedSky';
import { Painting } from '@/components/art/Painting';
import { useSize, type Size } from '@/hooks/useSize';
import { CIRRUS } from '@/theme/motifColours';
import { shadowStyle } from '@/theme/shadows';
import { useTheme } from '@/theme/ThemeProvider';

/** From the back to the front. `slot` counts from the middle. */
const PRINTS = [
  { scene: 'aurora', slot: -2 },
  { scene: 'reflectingWater', slot: 2 },
  { scene: 'cloudInversion', slot: -1 },
  { scene: 'milkyWay', slot: 1 },
  { scene: 'afterglow', slot: 0 },
] as const;

const PRINT_ASPECT = 0.72;
const HALO = [glow(soft(CIRRUS.dusk[0]), 0.35, { x: 50, y: 50, radiusX: 50 })];

function Prints({ width, height }: Size) {
  const { colours } = useTheme();
  const tallest = Math.min(height, width * 0.54);
  return PRINTS.map(({ scene, slot }) => {
    const printHeight = Math.round(tallest * (1 - 0.12 * Math.abs(slot)));
    const transform = [
      { translateX: slot * tallest * 0.3 },
      { translateY: (slot ** 2 + Math.abs(slot)) * tallest * 0.018 },
      { rotate: `${slot * 8}deg` },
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
            width={Math.round(printHeight * PRINT_ASPECT)}
            height={printHeight}
          />
          <View className="absolute inset-0 rounded-2xl border border-edge" />
        </View>
      </View>
    );
  });
}

/** A hand of prints. It takes the height that the screen can spare. */
export function SkyFan() {
  const [size, onLayout] = useSize();
  return (
    <View
      aria-hidden
      onLayout={onLayout}
      className="pointer-events-none max-h-60 min-h-20 grow items-center justify-center"
    >
      <View className="absolute -inset-x-4 -inset-y-16">
        <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
          <Painting marks={HALO} />
        </Svg>
      </View>
      {size && <Prints {...size} />}
    </View>
  );
}
