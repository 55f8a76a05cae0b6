import { getSkyState, type SearchSky } from '@fellglow/core/alignment/passes';
import type { Shot } from '@fellglow/core/alignment/shot';
import type { Projection } from '@fellglow/core/camera/projection';
import { seededRandom } from '@fellglow/core/math/random';
import { clamp } from '@fellglow/core/math/scalar';
import { brightLimbDegAt } from '@fellglow/core/sky/moonPhase';
import { apparentElevationDeg } from '@fellglow/core/sky/refraction';
import type { SkyPosition } from '@fellglow/core/sky/track';
import { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { box, merged, polyline, speck } from '@/components/art/paint/shapes';
import { useSvgId } from '@/components/ui/Chart';
import type { Size } from '@/hooks/useSize';
import type { Formatter } from '@/i18n/formatter';
import { getFrameColours } from '@/theme/frameColours';
import { useTheme } from '@/theme/ThemeProvider';
import { BodyShape } from '../BodyShape';
import { GradientPath } from '../GradientPath';
import { FrameLand } from './FrameLand';
import { FrameTrack } from './FrameTrack';
import { createLevelHorizon, type Ridge } from './useFrameSkyline';

const STAR_COUNT = 46;
const CORNER_INSET = 10;
const CORNER_LENGTH = 12;
/** A ring marks a disc that is too small to find at a wide angle. */
const LOCATOR_RADIUS = 9;
const SCRIM_HEIGHT = 70;

function getDiscAspect({ airlessDeg, diameterDeg }: SkyPosition, airDensity: number): number {
  const upperDeg = apparentElevationDeg(airlessDeg + diameterDeg / 2, airDensity);
  const lowerDeg = apparentElevationDeg(airlessDeg - diameterDeg / 2, airDensity);
  return (upperDeg - lowerDeg) / diameterDeg;
}

/** Decoration only: these are not real stars. */
function createStarsPath({ width, height }: Size): string {
  const random = seededRandom('frame');
  return merged(STAR_COUNT, () => speck(random() * width, random() * height));
}

/** The rule of thirds, corner marks, and a scrim under the bottom captions. */
function Viewfinder({ width, height, scrimColour }: Size & { scrimColour: string }) {
  const { colours, paint } = useTheme();
  const scrimId = useSvgId();
  const thirds = [1 / 3, 2 / 3].map(
    (fraction) => `M${width * fraction} 0V${height}M0 ${height * fraction}H${width}`,
  );
  const corners = [1, -1].flatMap((xSign) =>
    [1, -1].map((ySign) => {
      const x = xSign > 0 ? CORNER_INSET : width - CORNER_INSET;
      const y = ySign > 0 ? CORNER_INSET : height - CORNER_INSET;
      return polyline([
        [x + xSign * CORNER_LENGTH, y],
        [x, y],
        [x, y + ySign * CORNER_LENGTH],
      ]);
    }),
  );
  return (
    <>
      <Defs>
        <LinearGradient id={scrimId} x1={0} x2={0} y1={0} y2={1}>
          <Stop offset={0} stopColor={paint(scrimColour)} stopOpacity={0} />
          <Stop offset={0.75} stopColor={paint(scrimColour)} stopOpacity={0.6} />
        </LinearGradient>
      </Defs>
      <Rect
        y={height - SCRIM_HEIGHT}
        width={width}
        height={SCRIM_HEIGHT}
        fill={`url(#${scrimId})`}
      />
      <Path d={thirds.join('')} stroke={colours.art} strokeOpacity={0.14} />
      <Path d={corners.join('')} fill="none" stroke={colours.art} strokeWidth={1.5} />
    </>
  );
}

interface FrameSceneProps {
  shot: Shot;
  sky: SearchSky;
  ridges: Ridge[] | null;
  projection: Projection;
  format: Formatter;
}

export function FrameScene({ shot, sky, ridges, projection, format }: FrameSceneProps) {
  const { art } = useTheme().colours;
  const { width, height, unitsPerDeg } = projection;
  const { position, moon, sunElevationDeg } = getSkyState(sky, shot.timeMs);
  const colours = getFrameColours(sky.body, sunElevationDeg);
  const darkness = clamp(-sunElevationDeg / 18, 0, 1);
  const centre = projection.project(position);
  const disc = centre && { ...centre, radius: (position.diameterDeg / 2) * unitsPerDeg };
  const skyline = ridges ?? [createLevelHorizon(shot)];
  const moonLook = moon && {
    ...moon,
    brightLimbDeg: brightLimbDegAt(shot.timeMs, shot.photographer),
    darkOpacity: 0.1 + 0.8 * darkness,
  };
  return (
    <>
      <GradientPath
        path={box(0, 0, width, height)}
        colours={colours.sky}
        topY={0}
        bottomY={height * 0.8}
      />
      {darkness > 0.5 && (
        <Path
          d={createStarsPath(projection)}
          stroke={art}
          strokeOpacity={darkness - 0.4}
          strokeWidth={1.2}
          strokeLinecap="round"
        />
      )}
      {disc && (
        <>
          <FrameTrack
            track={sky.track}
            timeMs={shot.timeMs}
            {...{ projection, disc, skyline, format }}
          />
          <BodyShape
            {...disc}
            moon={moonLook}
            haloColour={colours.halo}
            aspect={getDiscAspect(position, sky.track.airDensity)}
          />
        </>
      )}
      <FrameLand {...{ shot, projection, colours }} ridges={skyline} hasTerrain={ridges !== null} />
      {disc && disc.radius < LOCATOR_RADIUS / 3 && (
        <Circle
          cx={disc.x}
          cy={disc.y}
          r={LOCATOR_RADIUS}
          fill="none"
          stroke={art}
          strokeOpacity={0.7}
        />
      )}
      <Viewfinder width={width} height={height} scrimColour={colours.near} />
    </>
  );
}
