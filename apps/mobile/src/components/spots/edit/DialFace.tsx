import { mix } from '@fellglow/core/math/scalar';
import { profileAt } from '@fellglow/core/terrain/profile';
import type { HorizonProfile } from '@fellglow/core/terrain/surroundings';
import { memo } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { ChartText } from '@/components/ui/Chart';
import { useFormat } from '@/hooks/useFormat';
import { useTheme } from '@/theme/ThemeProvider';
import {
  DIAL_CENTRE,
  DIAL_SIZE,
  formatDialPoint,
  getDialPoint,
  HUB_RADIUS,
  RING_RADIUS,
} from './dialGeometry';

const CARDINAL_AZIMUTHS_DEG = [0, 90, 180, 270];
const LABEL_RADIUS = RING_RADIUS + 13;
const MIN_SKYLINE_RADIUS = HUB_RADIUS + 5;
const MAX_SKYLINE_RADIUS = HUB_RADIUS + 32;
/** A skyline that varies by less than this is not stretched to the full radius. */
const MIN_SKYLINE_RANGE_DEG = 3;

function listAzimuthsDeg(stepDeg: number): number[] {
  return Array.from({ length: 360 / stepDeg }, (_, index) => index * stepDeg);
}

function createTickPath(stepDeg: number, length: number): string {
  return listAzimuthsDeg(stepDeg)
    .map((azimuthDeg) => {
      const start = formatDialPoint(azimuthDeg, RING_RADIUS);
      return `M${start}L${formatDialPoint(azimuthDeg, RING_RADIUS - length)}`;
    })
    .join('');
}

const MINOR_TICKS = createTickPath(5, 5);
const MAJOR_TICKS = createTickPath(45, 10);

function createSkylinePath(horizonDeg: HorizonProfile): string {
  const minDeg = Math.min(...horizonDeg);
  const rangeDeg = Math.max(Math.max(...horizonDeg) - minDeg, MIN_SKYLINE_RANGE_DEG);
  const points = listAzimuthsDeg(1).map((azimuthDeg) => {
    const fraction = (profileAt(horizonDeg, azimuthDeg) - minDeg) / rangeDeg;
    return formatDialPoint(azimuthDeg, mix(MIN_SKYLINE_RADIUS, MAX_SKYLINE_RADIUS, fraction));
  });
  return `M${points.join('L')}Z`;
}

/** The dial's static part: the scale, and the place's skyline around the hub. */
export const DialFace = memo(function DialFace({ horizonDeg }: { horizonDeg?: HorizonProfile }) {
  const { colours } = useTheme();
  const format = useFormat();
  return (
    <Svg width={DIAL_SIZE} height={DIAL_SIZE}>
      <Circle
        cx={DIAL_CENTRE}
        cy={DIAL_CENTRE}
        r={RING_RADIUS}
        fill={colours.page}
        stroke={colours.inactive}
        strokeWidth={2}
      />
      <Path d={MINOR_TICKS} stroke={colours.inactive} />
      <Path d={MAJOR_TICKS} stroke={colours.quiet} strokeWidth={1.5} />
      {horizonDeg && (
        <Path
          d={createSkylinePath(horizonDeg)}
          fill={colours.contour}
          fillOpacity={0.22}
          stroke={colours.contour}
          strokeOpacity={0.6}
          strokeLinejoin="round"
        />
      )}
      {CARDINAL_AZIMUTHS_DEG.map((azimuthDeg) => {
        const { x, y } = getDialPoint(azimuthDeg, LABEL_RADIUS);
        return (
          <ChartText
            key={azimuthDeg}
            x={x}
            y={y + 4}
            fontSize={12}
            textAnchor="middle"
            weight="bold"
            tone={azimuthDeg === 0 ? 'red' : 'quiet'}
          >
            {format.compassPoint(azimuthDeg)}
          </ChartText>
        );
      })}
    </Svg>
  );
});
