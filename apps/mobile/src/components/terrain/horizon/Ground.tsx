import type { Panorama } from '@fellglow/core/terrain/panorama/panorama';
import { profileAt } from '@fellglow/core/terrain/profile';
import { useMemo } from 'react';
import { Path } from 'react-native-svg';
import { mixColours } from '@/theme/colour';
import { getPanoramaMarkColour } from '@/theme/terrainColours';
import { useTheme } from '@/theme/ThemeProvider';
import { getSilhouetteData } from './pathData';
import type { SkyProjection } from './projection';

function getGroundData({ bandsDeg, rooflines }: Panorama, projection: SkyProjection) {
  const getBandData = (bandDeg: Float32Array) =>
    getSilhouetteData(
      projection,
      projection.azimuthsDeg.map((azimuthDeg) => ({
        azimuthDeg,
        elevationDeg: profileAt(bandDeg, azimuthDeg),
      })),
    );
  const getBuildingsData = (heightIsGuess: boolean) =>
    rooflines
      .filter((roofline) => roofline.heightIsGuess === heightIsGuess)
      .map(({ points }) => getSilhouetteData(projection, points))
      .join('');
  return {
    bandsFarthestFirst: bandsDeg.map(getBandData).reverse(),
    mappedBuildings: getBuildingsData(false),
    guessedBuildings: getBuildingsData(true),
  };
}

interface GroundProps {
  panorama: Panorama;
  projection: SkyProjection;
  farColour: string;
  nearColour: string;
}

/** Ridges that pale with distance, and buildings, dashed where their height is a guess. */
export function Ground({ panorama, projection, farColour, nearColour }: GroundProps) {
  const theme = useTheme();
  const data = useMemo(() => getGroundData(panorama, projection), [panorama, projection]);
  const lastBand = data.bandsFarthestFirst.length - 1;
  const buildingStyle = {
    fill: getPanoramaMarkColour(theme, 'building'),
    stroke: getPanoramaMarkColour(theme, 'buildingEdge'),
    strokeWidth: 0.75,
    strokeOpacity: 0.8,
  };
  return (
    <>
      {data.bandsFarthestFirst.map((bandData, band) => (
        <Path
          key={band}
          d={bandData}
          fill={mixColours(farColour, nearColour, lastBand ? band / lastBand : 1)}
        />
      ))}
      <Path d={data.mappedBuildings} {...buildingStyle} />
      <Path d={data.guessedBuildings} {...buildingStyle} strokeDasharray="2.5 2.5" />
    </>
  );
}
