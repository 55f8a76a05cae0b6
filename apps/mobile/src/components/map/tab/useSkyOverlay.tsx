import { courseBetween, destination } from '@fellglow/core/geo/geodesy';
import type { Place } from '@fellglow/core/geo/place';
import type { LocalDate } from '@fellglow/core/time/zoned';
import Moon from 'lucide-react-native/icons/moon';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { joinFacts } from '@/i18n/formatter';
import type { MapViewport } from '@/map/camera';
import type { MapLine, MapMarker } from '@/map/content';
import {
  getLabelDistancePt,
  getLabelShiftsPt,
  listSkyDirections,
  traceRay,
  type SkyDirection,
} from '@/map/skyDirections';
import { useMapColours } from '../useMapColours';

const RAY_LENGTH_M = 300_000;
const VIEW_DIRECTION_LENGTH_M = 4000;
/** Below this zoom, the labels would lie beyond the ends of their rays. */
const MIN_OVERLAY_ZOOM = 5;
const GLYPHS = { sun: { rise: Sunrise, set: Sunset }, moon: { rise: MoonStar, set: Moon } };

function DirectionLabel({ direction, zone }: { direction: SkyDirection; zone: string }) {
  const { t } = useTranslation('map');
  const format = useFormat(zone);
  const colours = useMapColours();
  const { body, event, timeMs, azimuthDeg } = direction;
  return (
    <View
      accessible
      role="img"
      aria-label={joinFacts(
        t(`directions.${body}.${event}`),
        format.time(timeMs),
        format.bearing(azimuthDeg),
      )}
      className="flex-row items-center gap-1 rounded-full px-2 py-[3px]"
      style={{ backgroundColor: colours[body] }}
    >
      <Icon glyph={GLYPHS[body][event]} size={13} colour={colours.pinText} />
      <Text
        variant="meta"
        mono
        weight="semibold"
        maxFontSizeMultiplier={1.2}
        style={{ color: colours.pinText }}
      >
        {format.time(timeMs)}
      </Text>
    </View>
  );
}

/** To the place's subject, or a short way along its viewing direction. */
function createSightLines(place: Place, colour: string): MapLine[] {
  const course = place.subject
    ? courseBetween(place, place.subject)
    : { azimuthDeg: place.viewAzimuthDeg, distanceM: VIEW_DIRECTION_LENGTH_M };
  if (course.azimuthDeg === undefined) return [];
  return [
    {
      id: 'sight',
      points: traceRay(place, course.azimuthDeg, course.distanceM),
      colour,
      dashed: true,
    },
  ];
}

/** The sun and moon lines of `place` on `date`, solid for a rise and dashed for a set, with their times. */
export function useSkyOverlay(
  selectedPlace: Place | null,
  date: LocalDate,
  viewport: MapViewport | null,
) {
  const colours = useMapColours();
  const labelDistancePt = getLabelDistancePt(useWindowDimensions().width);
  const place = viewport && viewport.zoom >= MIN_OVERLAY_ZOOM ? selectedPlace : null;
  const directions = useMemo(() => (place ? listSkyDirections(place, date) : []), [place, date]);

  const lines = useMemo((): MapLine[] => {
    if (!place) return [];
    const rays = directions.map(({ body, event, timeMs, azimuthDeg }) => ({
      id: `${body}-${timeMs}`,
      points: traceRay(place, azimuthDeg, RAY_LENGTH_M),
      colour: colours[body],
      dashed: event === 'set',
    }));
    return [...rays, ...createSightLines(place, colours.point)];
  }, [place, directions, colours]);

  const markers = useMemo((): MapMarker[] => {
    if (!place || !viewport) return [];
    const shiftsPt = getLabelShiftsPt(
      directions.map(({ azimuthDeg }) => azimuthDeg - viewport.bearingDeg),
      labelDistancePt,
    );
    return directions.map((direction, index) => ({
      id: `${direction.body}-${direction.timeMs}`,
      position: destination(place, direction.azimuthDeg, labelDistancePt * viewport.metresPerPoint),
      offset: [0, shiftsPt[index]],
      view: <DirectionLabel direction={direction} zone={place.zone} />,
    }));
  }, [place, directions, viewport, labelDistancePt]);

  return { lines, markers };
}
