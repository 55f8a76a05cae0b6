import type { MoonPhase } from '@fellglow/core/sky/moonPhase';
import { View } from 'react-native';
import Svg, {
  Circle,
  ClipPath,
  Defs,
  Ellipse,
  G,
  Path,
  RadialGradient,
  Stop,
} from 'react-native-svg';
import { useSvgId } from '@/components/ui/Chart';
import { MOON_COLOURS } from '@/theme/discs';
import { useTheme } from '@/theme/ThemeProvider';

/** The disc is drawn with this radius, then scaled. */
const GRID = 100;
const MIN_RADIUS_WITH_SEAS = 11;
/** The larger maria, lunar north up: centre and half-axes. */
export const MOON_SEAS = [
  [-27, -52, 33, 27],
  [-68, -20, 27, 46],
  [-42, -4, 27, 28],
  [27, -43, 23, 22],
  [47, -13, 27, 25],
  [80, -29, 13, 17],
  [75, 14, 16, 25],
  [53, 27, 13, 14],
  [-24, 36, 25, 21],
  [-57, 40, 15, 15],
  [5, -20, 16, 13],
];

export interface MoonLook extends Pick<MoonPhase, 'litFraction' | 'isWaxing'> {
  /** Where the lit side faces, clockwise from up. Without it, as calendars draw the phases. */
  brightLimbDeg?: number;
  /** How solid the unlit part is. By day it cannot be seen. */
  darkOpacity?: number;
}

/** Lit from the right: half the limb, then back along the terminator, which is half an ellipse. */
function createLitPath(litFraction: number): string {
  const bulge = GRID * (2 * litFraction - 1);
  const terminator = `A${Math.abs(bulge)} ${GRID} 0 0 ${bulge > 0 ? 1 : 0} 0 ${-GRID}`;
  return `M0 ${-GRID}A${GRID} ${GRID} 0 0 1 0 ${GRID}${terminator}Z`;
}

function Seas({ lit, isWaxing }: { lit: string; isWaxing: boolean }) {
  const id = useSvgId();
  const colour = useTheme().paint(MOON_COLOURS.seas);
  return (
    <>
      <Defs>
        <ClipPath id={`${id}lit`}>
          <Path d={lit} />
        </ClipPath>
        <RadialGradient id={`${id}sea`}>
          <Stop offset={0.2} stopColor={colour} stopOpacity={0.4} />
          <Stop offset={1} stopColor={colour} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <G clipPath={`url(#${id}lit)`}>
        <G transform={`rotate(${isWaxing ? 0 : 180})`}>
          {MOON_SEAS.map(([cx, cy, rx, ry]) => (
            <Ellipse key={cx} {...{ cx, cy, rx, ry }} fill={`url(#${id}sea)`} />
          ))}
        </G>
      </G>
    </>
  );
}

/** The moon in its phase, for use inside an SVG. */
export function MoonShape({
  x,
  y,
  radius,
  litFraction,
  isWaxing,
  brightLimbDeg = isWaxing ? 90 : 270,
  darkOpacity = 0.45,
}: MoonLook & { x: number; y: number; radius: number }) {
  const { paint } = useTheme();
  const lit = createLitPath(litFraction);
  return (
    <G transform={`translate(${x} ${y}) rotate(${brightLimbDeg - 90}) scale(${radius / GRID})`}>
      <Circle r={GRID - 1} fill={paint(MOON_COLOURS.dark)} opacity={darkOpacity} />
      <Path d={lit} fill={paint(MOON_COLOURS.lit)} />
      {radius >= MIN_RADIUS_WITH_SEAS && <Seas lit={lit} isWaxing={isWaxing} />}
    </G>
  );
}

interface MoonDiscProps extends MoonLook {
  size: number;
  /** An outline, for a disc on a pale surface. */
  rimColour?: string;
}

/** A picture only: say the phase in words beside it. */
export function MoonDisc({ size, rimColour, ...look }: MoonDiscProps) {
  const centre = size / 2;
  const radius = centre - 0.5;
  return (
    <View aria-hidden>
      <Svg width={size} height={size}>
        <MoonShape x={centre} y={centre} radius={radius} {...look} />
        {rimColour && <Circle cx={centre} cy={centre} r={radius} fill="none" stroke={rimColour} />}
      </Svg>
    </View>
  );
}
