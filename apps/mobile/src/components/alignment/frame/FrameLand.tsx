import { getSubjectSight, type Shot } from '@fellglow/core/alignment/shot';
import type { Projection } from '@fellglow/core/camera/projection';
import { DEG_PER_RAD } from '@fellglow/core/math/angles';
import { Circle, Path } from 'react-native-svg';
import { polygon } from '@/components/art/paint/shapes';
import { colourOnScale, mixColours, type ColourScale } from '@/theme/colour';
import { SUBJECT_COLOUR, type FrameColours } from '@/theme/frameColours';
import { useTheme } from '@/theme/ThemeProvider';
import { GradientPath } from '../GradientPath';
import { projectPoints } from './projectPoints';
import type { Ridge } from './useFrameSkyline';

/** A generic tower, as fractions of its height from its tip. Only the height is to scale. */
const TOWER_OUTLINE = [
  [0, 0],
  [0.08, 0.24],
  [0.065, 0.24],
  [0.09, 1.2],
  [-0.09, 1.2],
  [-0.065, 0.24],
  [-0.08, 0.24],
];

interface FrameLandProps {
  shot: Shot;
  projection: Projection;
  colours: FrameColours;
  ridges: Ridge[];
  hasTerrain: boolean;
}

/** A schematic hill under the subject's base, for when its real shape is unknown. */
function createHillPath(x: number, y: number, hillHeight: number): string {
  return polygon([
    [x, y],
    [x + 3 * hillHeight, y + hillHeight],
    [x - 3 * hillHeight, y + hillHeight],
  ]);
}

/** The ridges, with the subject drawn at its distance among them. */
export function FrameLand({
  shot,
  projection,
  colours: { sky, far, near },
  ridges,
  hasTerrain,
}: FrameLandProps) {
  const { colours, paint } = useTheme();
  const { width, height, unitsPerDeg } = projection;
  const sight = getSubjectSight(shot);
  const top = sight && projection.project(sight);
  const subjectHeight = sight
    ? ((shot.subject?.heightM ?? 0) / sight.distanceM) * DEG_PER_RAD * unitsPerDeg
    : 0;
  const behindCount = ridges.filter(
    ({ maxDistanceM }) => maxDistanceM > (sight?.distanceM ?? 0),
  ).length;

  const hazeScale: ColourScale = [
    [0, mixColours(far, sky[2], 0.5)],
    [0.3, far],
    [0.9, near],
  ];

  const ridgeShapes = ridges.map(({ crest }, index) => {
    const points = projectPoints(projection, crest);
    const topY = Math.min(...points.map(([, y]) => y));
    if (topY >= height) return null;
    const crestColour = colourOnScale(hazeScale, (index + 0.5) / ridges.length);
    return (
      <GradientPath
        key={index}
        path={polygon([...points, [width, height], [0, height]])}
        colours={[crestColour, mixColours(crestColour, near, 0.3)]}
        topY={topY}
        bottomY={height}
      />
    );
  });

  return (
    <>
      {top && !hasTerrain && (
        <Path d={createHillPath(top.x, top.y + subjectHeight, height)} fill={paint(far)} />
      )}
      {ridgeShapes.slice(0, behindCount)}
      {top && subjectHeight > 0 && (
        <Path
          d={polygon(
            TOWER_OUTLINE.map(([x, y]) => [top.x + x * subjectHeight, top.y + y * subjectHeight]),
          )}
          fill={paint(near)}
        />
      )}
      {ridgeShapes.slice(behindCount)}
      {top && (
        <Circle cx={top.x} cy={top.y} r={2.5} fill={paint(SUBJECT_COLOUR)} stroke={colours.art} />
      )}
    </>
  );
}
