import type { BodyPath } from '@fellglow/core/terrain/panorama/bodyPath';
import { memo } from 'react';
import { Path } from 'react-native-svg';
import { disc } from '@/components/art/paint/shapes';
import { getPanoramaMarkColour } from '@/theme/terrainColours';
import { useTheme } from '@/theme/ThemeProvider';
import { getLineData } from './pathData';
import type { SkyProjection } from './projection';

/** Paths end with civil twilight. */
export const MIN_PATH_ELEVATION_DEG = -6;
const LINE_WIDTHS = { sun: 2.25, moon: 1.5 };

interface BodyPathLineProps {
  path: BodyPath;
  projection: SkyProjection;
  /** `sky` is the solid line behind the ground, `ground` the dotted line in front of it. */
  layer: 'sky' | 'ground';
}

export const BodyPathLine = memo(function BodyPathLine({
  path,
  projection,
  layer,
}: BodyPathLineProps) {
  const theme = useTheme();
  const colour = getPanoramaMarkColour(theme, `${path.body}Path`);
  const casing = getPanoramaMarkColour(theme, `${path.body}Casing`);
  const width = LINE_WIDTHS[path.body];
  const lineData = getLineData(
    projection,
    path.points,
    ({ elevationDeg, isHidden }) =>
      elevationDeg > MIN_PATH_ELEVATION_DEG && (layer === 'sky' || isHidden),
  );
  if (layer === 'ground') {
    return (
      <Path d={lineData} fill="none" stroke={colour} strokeWidth={1.25} strokeDasharray="2 3" />
    );
  }

  const marksData = path.hourMarks
    .filter(({ azimuthDeg }) => projection.includesAzimuth(azimuthDeg))
    .map(projection.project)
    .map(({ x, y }) => disc(x, y, width + 0.75))
    .join('');
  return (
    <>
      <Path d={lineData} fill="none" stroke={casing} strokeWidth={width + 1.5} opacity={0.45} />
      <Path d={lineData} fill="none" stroke={colour} strokeWidth={width} />
      <Path d={marksData} fill={colour} stroke={casing} strokeWidth={0.9} />
    </>
  );
});
