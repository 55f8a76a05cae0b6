import type { ScreenPoint } from '@fellglow/core/ar/overlay/screen';
import { clamp } from '@fellglow/core/math/scalar';
import type { Direction } from '@fellglow/core/sky/direction';
import { profileAt } from '@fellglow/core/terrain/profile';
import { getVisibility } from '@fellglow/core/terrain/skylineEvents';
import { Circle, Defs, Path, RadialGradient, Stop } from 'react-native-svg';
import { MoonShape } from '@/components/shared/MoonDisc';
import { useSvgId } from '@/components/ui/Chart';
import { getPanoramaMarkColour } from '@/theme/terrainColours';
import { useTheme } from '@/theme/ThemeProvider';
import { BodyPathLine, MIN_PATH_ELEVATION_DEG } from './BodyPathLine';
import { Ground } from './Ground';
import { getPolylineData } from './pathData';
import type { SkyProjection } from './projection';
import type { HorizonScene } from './useHorizonScene';

/** The discs are symbols, larger than life. */
export const DISC_RADIUS = 8;

function SunGlow({ x, y, radius, opacity }: ScreenPoint & { radius: number; opacity: number }) {
  const id = useSvgId();
  const colour = getPanoramaMarkColour(useTheme(), 'sunGlow');
  return (
    <>
      <Defs>
        <RadialGradient id={id}>
          <Stop offset={0} stopColor={colour} stopOpacity={1} />
          <Stop offset={0.3} stopColor={colour} stopOpacity={0.55} />
          <Stop offset={0.65} stopColor={colour} stopOpacity={0.15} />
          <Stop offset={1} stopColor={colour} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle cx={x} cy={y} r={radius} fill={`url(#${id})`} opacity={opacity} />
    </>
  );
}

interface SceneryProps {
  scene: HorizonScene;
  projection: SkyProjection;
  glowRadius: number;
  /** Of the most distant ridges. */
  farColour: string;
  /** How far the projection turns "up" at the moon's position, clockwise. */
  moonRotationDeg?: number;
}

/** The spot's viewing direction and subject. */
function SpotMarks({ scene, projection }: Pick<SceneryProps, 'scene' | 'projection'>) {
  const theme = useTheme();
  const colour = getPanoramaMarkColour(theme, 'marker');
  const { subject, horizonDeg } = scene.panorama;
  const { viewAzimuthDeg } = scene.place;
  const subjectPoint = subject && projection.project(subject);
  const getVerticalData = (azimuthDeg: number) =>
    getPolylineData(
      [profileAt(horizonDeg, azimuthDeg), 90].map((elevationDeg) =>
        projection.project({ azimuthDeg, elevationDeg }),
      ),
    );
  return (
    <>
      {viewAzimuthDeg !== undefined && (
        <Path
          d={getVerticalData(viewAzimuthDeg)}
          stroke={colour}
          strokeWidth={1.5}
          strokeDasharray="5 3"
        />
      )}
      {subjectPoint && (
        <Circle
          cx={subjectPoint.x}
          cy={subjectPoint.y}
          r={4}
          fill={colour}
          stroke={theme.colours.art}
          strokeWidth={1.5}
        />
      )}
    </>
  );
}

/** Everything in front of the sky, from back to front. */
export function Scenery({
  scene,
  projection,
  glowRadius,
  farColour,
  moonRotationDeg = 0,
}: SceneryProps) {
  const theme = useTheme();
  const { panorama, paths, sun, moon, moonLook, timeMs, colours } = scene;
  const sunPoint = projection.project(sun);
  const isSunVisible = getVisibility(paths.sun.skyline, timeMs).isVisible;
  const isMoonVisible = getVisibility(paths.moon.skyline, timeMs).isVisible;
  const sunDepthDeg = profileAt(panorama.horizonDeg, sun.azimuthDeg) - sun.elevationDeg;

  function renderHiddenDisc(direction: Direction, colourName: 'sunPath' | 'moonPath') {
    if (direction.elevationDeg < MIN_PATH_ELEVATION_DEG) return null;
    const { x, y } = projection.project(direction);
    const stroke = getPanoramaMarkColour(theme, colourName);
    return (
      <Circle cx={x} cy={y} r={5} fill={colours.nearRidge} stroke={stroke} strokeWidth={1.5} />
    );
  }

  return (
    <>
      <SunGlow
        {...sunPoint}
        radius={glowRadius}
        opacity={clamp(1 + sunDepthDeg / MIN_PATH_ELEVATION_DEG, 0, 1)}
      />
      <BodyPathLine path={paths.moon} projection={projection} layer="sky" />
      <BodyPathLine path={paths.sun} projection={projection} layer="sky" />
      {isMoonVisible && (
        <MoonShape
          {...projection.project(moon)}
          {...moonLook}
          brightLimbDeg={moonLook.brightLimbDeg + moonRotationDeg}
          radius={DISC_RADIUS}
          darkOpacity={0.9}
        />
      )}
      {isSunVisible && (
        <Circle
          cx={sunPoint.x}
          cy={sunPoint.y}
          r={DISC_RADIUS}
          fill={getPanoramaMarkColour(theme, 'sunDisc')}
          stroke={getPanoramaMarkColour(theme, 'sunPath')}
          strokeWidth={1.5}
        />
      )}
      <Ground
        panorama={panorama}
        projection={projection}
        farColour={farColour}
        nearColour={colours.nearRidge}
      />
      <BodyPathLine path={paths.moon} projection={projection} layer="ground" />
      <BodyPathLine path={paths.sun} projection={projection} layer="ground" />
      {!isMoonVisible && renderHiddenDisc(moon, 'moonPath')}
      {!isSunVisible && renderHiddenDisc(sun, 'sunPath')}
      <SpotMarks scene={scene} projection={projection} />
    </>
  );
}
