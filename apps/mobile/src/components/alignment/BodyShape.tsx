import { Circle, Defs, G, RadialGradient, Stop } from 'react-native-svg';
import { MoonShape, type MoonLook } from '@/components/shared/MoonDisc';
import { useSvgId } from '@/components/ui/Chart';
import { SUN } from '@/theme/motifColours';
import { useTheme } from '@/theme/ThemeProvider';

interface BodyShapeProps {
  x: number;
  y: number;
  radius: number;
  /** Null draws the sun. */
  moon: MoonLook | null;
  haloColour: string;
  /** Height divided by width. Refraction flattens a low disc. */
  aspect?: number;
}

/** The sun or moon with its halo, for use inside an SVG. */
export function BodyShape({ x, y, radius, moon, haloColour, aspect = 1 }: BodyShapeProps) {
  const { paint } = useTheme();
  const haloId = useSvgId();
  const haloOpacity = moon ? 0.5 * moon.litFraction ** 2 : 0.9;
  return (
    <G transform={`translate(${x} ${y}) scale(1 ${aspect})`}>
      <Defs>
        <RadialGradient id={haloId}>
          <Stop offset={0.2} stopColor={paint(haloColour)} stopOpacity={haloOpacity} />
          <Stop offset={0.55} stopColor={paint(haloColour)} stopOpacity={haloOpacity * 0.3} />
          <Stop offset={1} stopColor={paint(haloColour)} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle r={radius * 2.6 + 8} fill={`url(#${haloId})`} />
      {moon ? (
        <MoonShape x={0} y={0} radius={radius} {...moon} />
      ) : (
        <Circle r={radius} fill={paint(SUN.disc)} />
      )}
    </G>
  );
}
