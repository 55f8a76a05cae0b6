import { azimuthGapDeg, DEG_PER_RAD } from '@fellglow/core/math/angles';
import type { VisiblePeak } from '@fellglow/core/terrain/panorama/visiblePeaks';
import { memo } from 'react';
import { Defs, G, Line, Path, TextPath } from 'react-native-svg';
import { ChartText, useSvgId } from '@/components/ui/Chart';
import { useTheme } from '@/theme/ThemeProvider';
import type { RingProjection } from './projection';
import { estimateLabelWidth } from './SkyLabels';

const BASELINE_OFFSET = 11;
const MAX_NAME_ARC_DEG = 90;

/** The highest-ranked peaks whose names fit side by side on a circle of `radius`. */
function selectPeaks(peaks: VisiblePeak[], radius: number): VisiblePeak[] {
  const getArcDeg = ({ name }: VisiblePeak) => (estimateLabelWidth(name) / radius) * DEG_PER_RAD;
  const selected: VisiblePeak[] = [];
  for (const peak of peaks) {
    const overlaps = (other: VisiblePeak) =>
      azimuthGapDeg(peak.azimuthDeg, other.azimuthDeg) < (getArcDeg(peak) + getArcDeg(other)) / 2;
    if (getArcDeg(peak) <= MAX_NAME_ARC_DEG && !selected.some(overlaps)) selected.push(peak);
  }
  return selected;
}

interface RingPeakNamesProps {
  peaks: VisiblePeak[];
  projection: RingProjection;
}

/** Names around the rim, as on a summit's orientation table, each with a line to its peak. */
export const RingPeakNames = memo(function RingPeakNames({
  peaks,
  projection,
}: RingPeakNamesProps) {
  const id = useSvgId();
  const { colours } = useTheme();
  const { rimRadius, getRadius } = projection;
  const radius = rimRadius + BASELINE_OFFSET;
  return (
    <>
      <Defs>
        <Path id={id} d={`M${-radius} 0A${radius} ${radius} 0 0 1 ${radius} 0`} />
      </Defs>
      {selectPeaks(peaks, radius).map((peak) => (
        <G key={peak.id} transform={`rotate(${peak.azimuthDeg})`}>
          <Line
            y1={-getRadius(peak.elevationDeg)}
            y2={-rimRadius}
            stroke={colours.art}
            strokeWidth={0.75}
            opacity={0.4}
          />
          <Path d={`M0 ${-rimRadius - 8}l4 7h-8z`} fill={colours.quiet} />
          <ChartText textAnchor="middle" tone="ink">
            <TextPath href={`#${id}`} startOffset="50%">
              {peak.name}
            </TextPath>
          </ChartText>
        </G>
      ))}
    </>
  );
});
