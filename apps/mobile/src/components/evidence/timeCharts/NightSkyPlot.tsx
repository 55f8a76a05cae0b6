import type { NightSkyEvidence } from '@fellglow/core/conditions/evidence/evidence';
import { findMaxBy } from '@fellglow/core/math/arrays';
import { clamp } from '@fellglow/core/math/scalar';
import { moonPhaseAt } from '@fellglow/core/sky/moonPhase';
import { Circle, Path } from 'react-native-svg';
import { glow, soft, vertical, type Mark } from '@/components/art/paint/marks';
import { polyline, type Point } from '@/components/art/paint/shapes';
import { Painting } from '@/components/art/Painting';
import { MoonShape } from '@/components/shared/MoonDisc';
import { useFormat } from '@/hooks/useFormat';
import { NIGHT_COLOURS } from '@/theme/evidenceColours';
import { GALAXY } from '@/theme/motifColours';
import { useTheme } from '@/theme/ThemeProvider';
import { createScale } from '../scale';
import { STROKES } from './Legend';
import { NightBackdrop } from './NightBackdrop';
import { createLinePath } from './paths';
import type { Plot } from './TimeChart';
import { TimeMarker } from './TimeMarker';

export const SKY_HEIGHT = 160;
const MOON_RADIUS = 9;
const TOP_Y = 22;
const HORIZON_Y = SKY_HEIGHT - 6;
const FULL_NIGHT_SUN_DEG = -18;

type Sample = NightSkyEvidence['samples'][number];

interface NightSkyPlotProps {
  evidence: NightSkyEvidence;
  suggestedSample: Sample;
  plot: Plot;
}

/** The elevations of the galactic core and the moon through the night, over the skyline. */
export function NightSkyPlot({ evidence: { samples }, suggestedSample, plot }: NightSkyPlotProps) {
  const { paint } = useTheme();
  const format = useFormat();
  const { getX, width } = plot;
  const highestMoon = findMaxBy(samples, ({ moonElevationDeg }) => moonElevationDeg);
  const highestDeg = Math.max(
    highestMoon.moonElevationDeg,
    ...samples.map(({ coreElevationDeg }) => coreElevationDeg),
  );
  const maxDeg = 30 * Math.max(1, Math.ceil(highestDeg / 30));
  const scale = createScale([0, maxDeg], [HORIZON_Y, TOP_Y]);
  const getPoint = ({ timeMs }: Sample, elevationDeg: number): Point => [
    getX(timeMs),
    Math.min(scale(elevationDeg), SKY_HEIGHT + 8),
  ];

  const corePath = polyline(samples.map((sample) => getPoint(sample, sample.coreElevationDeg)));
  const [x, y] = getPoint(suggestedSample, suggestedSample.coreElevationDeg);
  const coreMarks: Mark[] = [
    { path: corePath, ink: GALAXY.halo, strokeWidth: 16, opacity: 0.14 },
    { path: corePath, ink: GALAXY.bulge, strokeWidth: 7, opacity: 0.2 },
    { path: corePath, ink: NIGHT_COLOURS.core, strokeWidth: 2 },
    glow(soft(GALAXY.halo), 0.6, { x, y, radiusX: 30, radiusY: 84, turnDeg: 34 }),
    glow(soft(GALAXY.bulge), 0.8, { x, y, radiusX: 16, radiusY: 44, turnDeg: 34 }),
  ];
  const skyline = samples.map((sample) => getPoint(sample, sample.skylineDeg));
  const ground: Mark = {
    path: `${polyline([[0, skyline[0][1]], ...skyline])}H${width}V${SKY_HEIGHT + 1}H0z`,
    ink: vertical(TOP_Y, HORIZON_Y, [0, GALAXY.dust], [1, NIGHT_COLOURS.ground]),
  };
  const [moonX, moonY] = getPoint(highestMoon, highestMoon.moonElevationDeg);

  return (
    <>
      <NightBackdrop
        plot={plot}
        height={SKY_HEIGHT}
        samples={samples.map(({ timeMs, sunElevationDeg }) => ({
          timeMs,
          darkness: clamp(sunElevationDeg / FULL_NIGHT_SUN_DEG, 0, 1),
        }))}
        gridLines={[1, 2, 3].map((third) => ({
          y: scale((third * maxDeg) / 3),
          label: format.degrees((third * maxDeg) / 3),
        }))}
      />
      <Path
        d={createLinePath(samples.map((sample) => getPoint(sample, sample.moonElevationDeg)))}
        fill="none"
        stroke={paint(NIGHT_COLOURS.moon)}
        {...STROKES.dashed}
      />
      <Painting marks={[...coreMarks, ground]} />
      {highestMoon.moonElevationDeg > 0 && (
        <>
          <Circle
            cx={moonX}
            cy={moonY}
            r={MOON_RADIUS + 1}
            fill={paint(NIGHT_COLOURS.moon)}
            fillOpacity={0.6}
          />
          <MoonShape
            x={moonX}
            y={moonY}
            radius={MOON_RADIUS}
            darkOpacity={1}
            {...moonPhaseAt(highestMoon.timeMs)}
          />
        </>
      )}
      <TimeMarker x={x} y={y} bottomY={SKY_HEIGHT} />
    </>
  );
}
