import type { AuroraEvidence } from '@fellglow/core/conditions/evidence/evidence';
import { seededRandom } from '@fellglow/core/math/random';
import { mix } from '@fellglow/core/math/scalar';
import { Path } from 'react-native-svg';
import { vertical, type Mark } from '@/components/art/paint/marks';
import { box, type Point } from '@/components/art/paint/shapes';
import { Painting } from '@/components/art/Painting';
import { NIGHT_COLOURS } from '@/theme/evidenceColours';
import { AURORA } from '@/theme/motifColours';
import { useTheme } from '@/theme/ThemeProvider';
import { createScale } from '../scale';
import { STROKES } from './Legend';
import { NightBackdrop } from './NightBackdrop';
import { createAreaPath, createLinePath } from './paths';
import type { Plot } from './TimeChart';
import { TimeMarker } from './TimeMarker';

export const SKY_HEIGHT = 176;
const BASE_Y = SKY_HEIGHT - 8;
const GRID_KP = [0, 3, 6, 9];
const getY = createScale([0, 9], [BASE_Y, 18]);

type Sample = AuroraEvidence['samples'][number];

/** Draws the area under the forecast Kp as an auroral curtain. */
function paintForecast(points: (Point | null)[]): Mark[] {
  const knownPoints = points.filter((point) => point !== null);
  const topY = Math.min(BASE_Y - 1, ...knownPoints.map(([, y]) => y));
  const ink = vertical(
    topY,
    BASE_Y,
    [0, AURORA.body, 0.7],
    [0.55, AURORA.body, 0.2],
    [1, AURORA.upper, 0.12],
  );
  const random = seededRandom('aurora');
  const streaks = knownPoints
    .map(([x, y]) => box(x - 1, y, mix(0.4, 2, random()), (BASE_Y - y) * random() ** 2))
    .join('');
  const area = points.map((point) => point && { x: point[0], topY: point[1], bottomY: BASE_Y });
  return [
    { path: createAreaPath(area), ink, opacity: 0.8 },
    { path: streaks, ink, opacity: 0.5 },
    { path: createLinePath(points), ink: AURORA.hem, strokeWidth: 2 },
  ];
}

interface AuroraPlotProps {
  samples: Sample[];
  suggestedSample: Sample;
  plot: Plot;
}

export function AuroraPlot({ samples, suggestedSample, plot }: AuroraPlotProps) {
  const { paint } = useTheme();
  const listPoints = (field: 'kpForecast' | 'kpNeeded' | 'kpOverhead') =>
    samples.map(({ timeMs, [field]: kp }): Point | null =>
      kp === null ? null : [plot.getX(timeMs), getY(kp)],
    );
  const { timeMs, kpForecast } = suggestedSample;
  return (
    <>
      <NightBackdrop
        plot={plot}
        height={SKY_HEIGHT}
        samples={samples}
        gridLines={GRID_KP.map((kp) => ({ y: getY(kp), label: `Kp ${kp}` }))}
      />
      <Painting marks={paintForecast(listPoints('kpForecast'))} />
      <Path
        d={createLinePath(listPoints('kpOverhead'))}
        fill="none"
        stroke={paint(NIGHT_COLOURS.kpOverhead)}
        {...STROKES.dotted}
      />
      <Path
        d={createLinePath(listPoints('kpNeeded'))}
        fill="none"
        stroke={paint(NIGHT_COLOURS.kpNeeded)}
        {...STROKES.dashed}
      />
      {kpForecast !== null && (
        <TimeMarker x={plot.getX(timeMs)} y={getY(kpForecast)} bottomY={SKY_HEIGHT} />
      )}
    </>
  );
}
