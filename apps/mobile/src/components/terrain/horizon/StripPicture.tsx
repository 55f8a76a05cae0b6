import { createCentredRect } from '@fellglow/core/ar/overlay/screen';
import { sampleRange } from '@fellglow/core/ar/scene/shapes';
import { BODIES } from '@fellglow/core/sky/bodies';
import { Defs, G, Line, LinearGradient, Rect, Stop } from 'react-native-svg';
import { ChartText, useSvgId } from '@/components/ui/Chart';
import { useFormat } from '@/hooks/useFormat';
import type { Size } from '@/hooks/useSize';
import { getPanoramaMarkColour } from '@/theme/terrainColours';
import { useTheme } from '@/theme/ThemeProvider';
import { createStripProjection, type SkyProjection, type StripView } from './projection';
import { DISC_RADIUS, Scenery } from './Scenery';
import { SkyLabels, type SkyLabel } from './SkyLabels';
import type { HorizonScene } from './useHorizonScene';

const TICK_STEPS_DEG = [2, 5, 15, 45];
const MAX_TICK_COUNT = 6;
const MAX_PEAK_COUNT = 20;
/** Above this sun elevation the sky is pale enough for dark labels. */
const PALE_SKY_ELEVATION_DEG = -2;

interface StripPictureProps {
  scene: HorizonScene;
  view: StripView;
  size: Size;
}

function AzimuthScale({
  view,
  size,
  projection,
}: Omit<StripPictureProps, 'scene'> & { projection: SkyProjection }) {
  const { colours } = useTheme();
  const format = useFormat();
  const stepDeg = TICK_STEPS_DEG.find((step) => view.fieldDeg / step <= MAX_TICK_COUNT) ?? 90;
  return sampleRange(stepDeg, 360, stepDeg)
    .map(Math.round)
    .filter(projection.includesAzimuth)
    .map((azimuthDeg) => {
      const { x } = projection.project({ azimuthDeg, elevationDeg: 0 });
      return (
        <G key={azimuthDeg}>
          <Line x1={x} x2={x} y1={size.height - 4} y2={size.height} stroke={colours.art} />
          <ChartText x={x} y={size.height - 8} tone="art" textAnchor="middle" mono>
            {azimuthDeg % 45 === 0 ? format.compassPoint(azimuthDeg) : format.azimuth(azimuthDeg)}
          </ChartText>
        </G>
      );
    });
}

export function StripPicture({ scene, view, size }: StripPictureProps) {
  const id = useSvgId();
  const theme = useTheme();
  const format = useFormat(scene.place.zone);
  const { panorama, paths, colours } = scene;
  const projection = createStripProjection(size, view, panorama.horizonDeg);

  const peakLabels = panorama.peaks
    .filter((peak) => projection.includesAzimuth(peak.azimuthDeg))
    .slice(0, MAX_PEAK_COUNT)
    .map((peak): SkyLabel => ({
      id: peak.id,
      text: peak.name,
      point: projection.project(peak),
      sides: ['above'],
      gapPx: 16,
      hasLeader: true,
    }));
  const hourLabels = BODIES.flatMap((body) =>
    paths[body].hourMarks.map((mark): SkyLabel => ({
      id: `${body}${mark.timeMs}`,
      text: format.time(mark.timeMs),
      point: projection.project(mark),
      sides: ['right', 'left'],
      gapPx: 6,
      mono: true,
    })),
  );
  const discSize = { width: 2 * DISC_RADIUS, height: 2 * DISC_RADIUS };
  const darkColour = getPanoramaMarkColour(theme, 'labelHalo');
  const hasDarkLabels = theme.name !== 'red' && scene.sun.elevationDeg > PALE_SKY_ELEVATION_DEG;

  return (
    <>
      <Defs>
        <LinearGradient id={`${id}sky`} x2={0} y2={1}>
          <Stop offset={0} stopColor={colours.midSky} />
          <Stop offset={0.3} stopColor={colours.lowerSky} />
          <Stop offset={0.62} stopColor={colours.horizon} />
        </LinearGradient>
        <LinearGradient id={`${id}foot`} x2={0} y2={1}>
          <Stop offset={0.74} stopColor={colours.nearRidge} stopOpacity={0} />
          <Stop offset={1} stopColor={colours.nearRidge} stopOpacity={0.9} />
        </LinearGradient>
      </Defs>
      <Rect {...size} fill={`url(#${id}sky)`} />
      <Scenery scene={scene} projection={projection} glowRadius={90} farColour={colours.farRidge} />
      <Rect {...size} fill={`url(#${id}foot)`} />
      <AzimuthScale view={view} size={size} projection={projection} />
      <SkyLabels
        labels={[...peakLabels, ...hourLabels]}
        bounds={{ x: 4, y: 4, width: size.width - 8, height: size.height - 8 }}
        reservedRects={BODIES.map((body) =>
          createCentredRect(projection.project(scene[body]), discSize),
        )}
        colour={hasDarkLabels ? darkColour : theme.colours.art}
        haloColour={hasDarkLabels ? colours.horizon : darkColour}
      />
    </>
  );
}
