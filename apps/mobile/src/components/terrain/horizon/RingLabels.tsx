import { createCentredRect } from '@fellglow/core/ar/overlay/screen';
import type { Body } from '@fellglow/core/sky/bodies';
import type { Direction } from '@fellglow/core/sky/direction';
import { HOUR_MS } from '@fellglow/core/time/durations';
import { clockMsOf } from '@fellglow/core/time/zoned';
import { G } from 'react-native-svg';
import { useFormat } from '@/hooks/useFormat';
import { getPanoramaMarkColour } from '@/theme/terrainColours';
import { useTheme } from '@/theme/ThemeProvider';
import { getPolarPoint, type RingProjection } from './projection';
import { GRID_ELEVATIONS_DEG } from './RingDial';
import { DISC_RADIUS } from './Scenery';
import { LABEL_HEIGHT, SkyLabels, type SkyLabel } from './SkyLabels';
import type { HorizonScene } from './useHorizonScene';

const CARDINAL_AZIMUTHS_DEG = [0, 90, 180, 270];
const COMPASS_LETTER_INSET = 11;
/** A label that is centred on its point. */
const CENTRED = { sides: ['above'], gapPx: -LABEL_HEIGHT / 2 } as const;
const LABELLED_HOUR_INTERVALS = { sun: 2, moon: 3 };

interface RingLabelsProps {
  scene: HorizonScene;
  projection: RingProjection;
  headingDeg: number;
}

/** Laid out upright for `headingDeg`, then rotated back into the dial's north-up frame. */
export function RingLabels({ scene, projection, headingDeg }: RingLabelsProps) {
  const theme = useTheme();
  const { place, paths } = scene;
  const format = useFormat(place.zone);
  const { rimRadius, hubRadius } = projection;
  const getPoint = ({ azimuthDeg, elevationDeg }: Direction) =>
    projection.project({ azimuthDeg: azimuthDeg - headingDeg, elevationDeg });
  const createSquare = (side: number, centre = { x: 0, y: 0 }) =>
    createCentredRect(centre, { width: side, height: side });

  const getHourLabels = (body: Body) =>
    paths[body].hourMarks.flatMap((mark): SkyLabel[] => {
      const hour = clockMsOf(mark.timeMs, place.zone) / HOUR_MS;
      if (hour % LABELLED_HOUR_INTERVALS[body] !== 0) return [];
      const point = getPoint(mark);
      const outwardSides = [
        point.x < 0 ? 'left' : 'right',
        point.y < 0 ? 'above' : 'below',
      ] as const;
      const sides =
        Math.abs(point.x) > Math.abs(point.y) ? outwardSides : [...outwardSides].reverse();
      const colour = getPanoramaMarkColour(theme, body === 'sun' ? 'sunDisc' : 'moonPath');
      return [
        {
          id: `${body}${mark.timeMs}`,
          text: String(hour),
          point,
          sides,
          gapPx: 3,
          mono: true,
          colour,
        },
      ];
    });
  const compassLabels = CARDINAL_AZIMUTHS_DEG.map((azimuthDeg): SkyLabel => ({
    id: `compass${azimuthDeg}`,
    text: format.compassPoint(azimuthDeg),
    point: getPolarPoint(azimuthDeg - headingDeg, rimRadius - COMPASS_LETTER_INSET),
    fontSize: 14,
    ...CENTRED,
  }));
  // The poleward side is free of sun and moon paths.
  const gridAzimuthDeg = place.lat < 0 ? 165 : 345;
  const gridLabels = GRID_ELEVATIONS_DEG.slice(1).map((elevationDeg): SkyLabel => ({
    id: `grid${elevationDeg}`,
    text: format.degrees(elevationDeg),
    point: getPoint({ azimuthDeg: gridAzimuthDeg, elevationDeg }),
    ...CENTRED,
    mono: true,
  }));

  return (
    <G transform={`rotate(${headingDeg})`}>
      <SkyLabels
        labels={[
          ...compassLabels,
          ...getHourLabels('sun'),
          ...gridLabels,
          ...getHourLabels('moon'),
        ]}
        bounds={createSquare(2 * rimRadius)}
        reservedRects={[
          createSquare(2 * hubRadius),
          createSquare(2 * DISC_RADIUS, getPoint(scene.sun)),
          createSquare(2 * DISC_RADIUS, getPoint(scene.moon)),
        ]}
        colour={theme.colours.art}
        haloColour={getPanoramaMarkColour(theme, 'labelHalo')}
      />
    </G>
  );
}
