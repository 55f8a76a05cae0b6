import { sampleRange } from '@fellglow/core/ar/scene/shapes';
import { memo } from 'react';
import { Circle, ClipPath, Defs, G, Path, RadialGradient, Stop } from 'react-native-svg';
import { useSvgId } from '@/components/ui/Chart';
import { useTheme } from '@/theme/ThemeProvider';
import { getPolylineData } from './pathData';
import { getPolarPoint, type RingProjection } from './projection';
import { RingPeakNames } from './RingPeakNames';
import { Scenery } from './Scenery';
import type { HorizonScene } from './useHorizonScene';

export const GRID_ELEVATIONS_DEG = [10, 30, 60];

function getTicksData(rimRadius: number, stepDeg: number, length: number): string {
  return sampleRange(stepDeg, 360, stepDeg)
    .map((azimuthDeg) =>
      [3, 3 + length].map((offset) => getPolarPoint(azimuthDeg, rimRadius + offset)),
    )
    .map(getPolylineData)
    .join('');
}

interface RingDialProps {
  scene: HorizonScene;
  projection: RingProjection;
}

/** The part of the ring that turns as one piece, drawn north up around the origin. */
export const RingDial = memo(function RingDial({ scene, projection }: RingDialProps) {
  const id = useSvgId();
  const { colours } = useTheme();
  const { rimRadius, getRadius } = projection;
  const { horizon, lowerSky, upperSky, zenith } = scene.colours;
  const { viewAzimuthDeg } = scene.place;
  return (
    <>
      <Defs>
        <RadialGradient id={`${id}sky`}>
          <Stop offset={0.5} stopColor={horizon} />
          <Stop offset={0.67} stopColor={lowerSky} />
          <Stop offset={0.82} stopColor={upperSky} />
          <Stop offset={1} stopColor={zenith} />
        </RadialGradient>
        <ClipPath id={`${id}rim`}>
          <Circle r={rimRadius} />
        </ClipPath>
      </Defs>
      <Path d={getTicksData(rimRadius, 5, 3)} stroke={colours.inactive} />
      <Path d={getTicksData(rimRadius, 30, 6)} stroke={colours.quiet} />
      <Circle r={rimRadius} fill={`url(#${id}sky)`} />
      {GRID_ELEVATIONS_DEG.map((elevationDeg) => (
        <Circle
          key={elevationDeg}
          r={getRadius(elevationDeg)}
          fill="none"
          stroke={colours.art}
          strokeOpacity={0.3}
          strokeDasharray="2 4"
        />
      ))}
      <RingPeakNames peaks={scene.panorama.peaks} projection={projection} />
      <G clipPath={`url(#${id}rim)`}>
        <Scenery
          scene={scene}
          projection={projection}
          glowRadius={34}
          farColour={scene.colours.midRidge}
          moonRotationDeg={scene.moon.azimuthDeg}
        />
      </G>
      {viewAzimuthDeg !== undefined && (
        <Path
          d={`M0 ${5 - rimRadius}l-6.5 -12h13z`}
          transform={`rotate(${viewAzimuthDeg})`}
          fill={colours.blue.fill}
          stroke={colours.art}
          strokeLinejoin="round"
        />
      )}
    </>
  );
});
