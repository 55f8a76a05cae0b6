import type { ModelRayPath } from '@fellglow/core/conditions/evidence/evidence';
import { Path } from 'react-native-svg';
import { ChartText } from '@/components/ui/Chart';
import { useFormat } from '@/hooks/useFormat';
import { useTheme } from '@/theme/ThemeProvider';
import { hasPathData } from './findings';
import { SCENE_HEIGHT, type Projection } from './projection';

export const AXIS_HEIGHT = 25;
const LABEL_Y = SCENE_HEIGHT + 18;
const LABEL_SHARES = [0, 1 / 3, 2 / 3];

/** One tick for each sample of the path. A tick is red where low cloud blocks a ray. */
export function DistanceAxis({ path, projection }: { path: ModelRayPath; projection: Projection }) {
  const { colours } = useTheme();
  const format = useFormat();
  const { getX, spanKm, width } = projection;
  const getTicksPath = (distancesKm: number[], length: number) =>
    distancesKm
      .filter((distanceKm) => distanceKm <= spanKm)
      .map((distanceKm) => `M${getX(distanceKm)} ${SCENE_HEIGHT}v${length}`)
      .join('');
  const sampledKm = path.columns.map(({ distanceKm }) => distanceKm);
  const blockedKm = hasPathData(path) ? path.rays.flatMap(({ blockedAtKm }) => blockedAtKm) : [];

  return (
    <>
      <Path d={getTicksPath(sampledKm, 4)} stroke={colours.quiet} />
      <Path d={getTicksPath(blockedKm, 6)} stroke={colours.red.text} strokeWidth={2.5} />
      {LABEL_SHARES.map((share) => (
        <ChartText key={share} mono x={getX(share * spanKm)} y={LABEL_Y} textAnchor="middle">
          {format.number(format.units.distance.fromMetric(share * spanKm))}
        </ChartText>
      ))}
      <ChartText mono x={width - 9} y={LABEL_Y} textAnchor="end">
        {format.distance(spanKm)}
      </ChartText>
    </>
  );
}
