import type { Place } from '@fellglow/core/geo/place';
import { mix } from '@fellglow/core/math/scalar';
import { createTrack } from '@fellglow/core/sky/track';
import { profileAt } from '@fellglow/core/terrain/profile';
import type { Relief } from '@fellglow/core/terrain/surroundings';
import { useTranslation } from 'react-i18next';
import {
  Circle,
  ClipPath,
  Defs,
  G,
  Line,
  LinearGradient,
  Polygon,
  Polyline,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';
import { Chart, ChartText, useSvgId } from '@/components/ui/Chart';
import { useFormat } from '@/hooks/useFormat';
import { SUN } from '@/theme/motifColours';
import { skyColourAt } from '@/theme/skyScale';
import { SUN_PATH_COLOURS } from '@/theme/sunPathColours';
import { useTheme } from '@/theme/ThemeProvider';
import type { HalfDay } from './dayLight';
import { layOutLabels } from './layOutLabels';
import { useSunPathMarkers } from './useSunPathMarkers';

const PLOT_HEIGHT = 92;
const PLOT_TOP_MARGIN = 20;
const LABEL_ROW_HEIGHT = 20;
const SAMPLE_COUNT = 49;
const SAMPLES_PER_GRADIENT_STOP = 4;

interface SunPathChartProps {
  place: Place;
  relief: Relief | null;
  halfDay: HalfDay;
}

/** The sun's elevation over time, against the skyline's elevation at the sun's azimuth. */
export function SunPathChart({ place, relief, halfDay }: SunPathChartProps) {
  const { t } = useTranslation('conditions');
  const { paint, colours } = useTheme();
  const format = useFormat(place.zone);
  const id = useSvgId();
  const markers = useSunPathMarkers(halfDay);

  const { startMs, endMs } = halfDay.span;
  const sun = createTrack('sun', place);
  const samples = Array.from({ length: SAMPLE_COUNT }, (_, index) => {
    const fraction = index / (SAMPLE_COUNT - 1);
    const { azimuthDeg, elevationDeg } = sun.at(mix(startMs, endMs, fraction));
    const skylineDeg = relief ? profileAt(relief.horizonDeg, azimuthDeg) : 0;
    return { fraction, sunDeg: elevationDeg, skylineDeg };
  });
  const elevationsDeg = samples.flatMap(({ sunDeg, skylineDeg }) => [sunDeg, skylineDeg]);
  const minDeg = Math.min(...elevationsDeg) - 0.5;
  const maxDeg = Math.max(...elevationsDeg) + 0.5;
  const getY = (elevationDeg: number) =>
    mix(PLOT_HEIGHT, PLOT_TOP_MARGIN, (elevationDeg - minDeg) / (maxDeg - minDeg));

  return (
    <Chart
      height={PLOT_HEIGHT + LABEL_ROW_HEIGHT}
      summary={t('day.chart', { range: format.timeRange(startMs, endMs) })}
    >
      {({ width }) => {
        const getPoints = (key: 'sunDeg' | 'skylineDeg') =>
          samples.map((sample) => `${sample.fraction * width},${getY(sample[key])}`).join(' ');
        const points = markers.map((marker) => ({
          ...marker,
          x: (width * (marker.timeMs - startMs)) / (endMs - startMs),
          y: getY(sun.at(marker.timeMs).elevationDeg),
        }));
        const sunPoint = points.find(({ kind }) => kind !== 'blueHour');
        return (
          <>
            <Defs>
              <ClipPath id={`${id}clip`}>
                <Rect width={width} height={PLOT_HEIGHT} rx={8} />
              </ClipPath>
              <LinearGradient id={`${id}sky`}>
                {samples
                  .filter((_, index) => index % SAMPLES_PER_GRADIENT_STOP === 0)
                  .map(({ fraction, sunDeg }) => (
                    <Stop key={fraction} offset={fraction} stopColor={paint(skyColourAt(sunDeg))} />
                  ))}
              </LinearGradient>
              <LinearGradient id={`${id}zenith`} x2={0} y2={1}>
                <Stop offset={0} stopColor={paint(SUN_PATH_COLOURS.zenith)} stopOpacity={0.75} />
                <Stop offset={0.55} stopColor={paint(SUN_PATH_COLOURS.zenith)} stopOpacity={0} />
              </LinearGradient>
              <LinearGradient id={`${id}ground`} x2={0} y2={1}>
                <Stop offset={0} stopColor={paint(SUN_PATH_COLOURS.ridge)} />
                <Stop offset={1} stopColor={paint(SUN_PATH_COLOURS.ground)} />
              </LinearGradient>
              <RadialGradient id={`${id}sun`}>
                <Stop offset={0.22} stopColor={paint(SUN.disc)} />
                <Stop offset={0.26} stopColor={paint(SUN.halo)} stopOpacity={0.7} />
                <Stop offset={1} stopColor={paint(SUN.halo)} stopOpacity={0} />
              </RadialGradient>
            </Defs>
            <G clipPath={`url(#${id}clip)`}>
              <Rect width={width} height={PLOT_HEIGHT} fill={`url(#${id}sky)`} />
              <Rect width={width} height={PLOT_HEIGHT} fill={`url(#${id}zenith)`} />
              {sunPoint && (
                <Circle cx={sunPoint.x} cy={sunPoint.y} r={36} fill={`url(#${id}sun)`} />
              )}
              <Polygon
                points={`0,${PLOT_HEIGHT} ${getPoints('skylineDeg')} ${width},${PLOT_HEIGHT}`}
                fill={`url(#${id}ground)`}
              />
              <Polyline
                points={getPoints('sunDeg')}
                fill="none"
                stroke={colours.art}
                strokeWidth={1.5}
                strokeDasharray="1.5 4.5"
                strokeLinecap="round"
              />
            </G>
            {points.map(({ kind, x, y }) => (
              <G key={kind}>
                <Line
                  x1={x}
                  x2={x}
                  y1={y}
                  y2={PLOT_HEIGHT + 3}
                  stroke={paint(SUN_PATH_COLOURS[kind])}
                />
                <Circle cx={x} cy={y} r={3} fill={paint(SUN_PATH_COLOURS[kind])} />
              </G>
            ))}
            {layOutLabels(points, width).map(({ kind, label, centreX }) => (
              <ChartText
                key={kind}
                x={centreX}
                y={PLOT_HEIGHT + 15}
                textAnchor="middle"
                tone={kind === 'skyline' ? 'amber' : 'quiet'}
                weight={kind === 'skyline' ? 'semibold' : 'regular'}
              >
                {label}
              </ChartText>
            ))}
          </>
        );
      }}
    </Chart>
  );
}
