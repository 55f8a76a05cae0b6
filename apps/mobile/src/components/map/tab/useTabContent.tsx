import { destination } from '@fellglow/core/geo/geodesy';
import type { LatLon, Place } from '@fellglow/core/geo/place';
import { isInBounds } from '@fellglow/core/search/proximity';
import type { LocalDate } from '@fellglow/core/time/zoned';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePins } from '@/components/places/usePins';
import { useSetting } from '@/hooks/useSettings';
import type { MapViewport } from '@/map/camera';
import { createPlacePin, type MapLine, type MapMarker } from '@/map/content';
import { getRadiusM, type PoiFilter } from '@/places/poiFilter';
import { withAlpha } from '@/theme/colour';
import { useMapColours } from '../useMapColours';
import { useSkyOverlay } from './useSkyOverlay';

const CIRCLE_SEGMENT_COUNT = 90;

function UserPositionDot() {
  const { t } = useTranslation();
  const { label, pinRim } = useMapColours();
  return (
    <View
      accessible
      role="img"
      aria-label={t('position.mine')}
      className="h-7 w-7 items-center justify-center rounded-full"
      style={{ backgroundColor: withAlpha(label, 0.18) }}
    >
      <View
        className="h-3 w-3 rounded-full border-2"
        style={{ backgroundColor: label, borderColor: pinRim }}
      />
    </View>
  );
}

function SubjectMark() {
  const { point, pinRim } = useMapColours();
  return (
    <View
      className="h-3 w-3 rounded-full border-[3px]"
      style={{ backgroundColor: pinRim, borderColor: point }}
    />
  );
}

function createRadiusLine(centre: LatLon, radiusM: number, colour: string): MapLine {
  const points = Array.from({ length: CIRCLE_SEGMENT_COUNT + 1 }, (_, index) =>
    destination(centre, (360 * index) / CIRCLE_SEGMENT_COUNT, radiusM),
  );
  return { id: 'radius', points, colour, width: 1.5 };
}

interface TabContentInputs {
  place: Place | null;
  date: LocalDate;
  viewport: MapViewport | null;
  filter: PoiFilter;
  userPosition: LatLon | null;
}

/** Everything that the Map tab draws on the base map, and the origin of its distances. */
export function useTabContent({ place, date, viewport, filter, userPosition }: TabContentInputs) {
  const colours = useMapColours();
  const radiusM = getRadiusM(filter.radiusId, useSetting('units'));
  const isOriginUser =
    userPosition !== null && viewport !== null && isInBounds(userPosition, viewport.bounds);
  const origin = isOriginUser ? userPosition : (viewport?.centre ?? null);
  const { pins, status, retry } = usePins(viewport, filter, origin);
  const sky = useSkyOverlay(place, date, viewport);

  const selectedPin = useMemo(() => place && createPlacePin(place, pins), [place, pins]);
  const lines = useMemo(
    () =>
      origin && radiusM < Infinity
        ? [...sky.lines, createRadiusLine(origin, radiusM, colours.point)]
        : sky.lines,
    [sky.lines, origin, radiusM, colours],
  );
  const markers: MapMarker[] = [];
  if (place?.subject)
    markers.push({ id: 'subject', position: place.subject, view: <SubjectMark /> });
  if (userPosition) markers.push({ id: 'user', position: userPosition, view: <UserPositionDot /> });
  markers.push(...sky.markers);

  return { content: { pins, selectedPin, lines, markers }, origin, isOriginUser, status, retry };
}
