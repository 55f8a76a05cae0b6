import type { LatLon, Place } from '@fellglow/core/geo/place';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlaceName } from '@/hooks/usePlaceName';
import type { MapContent, MapPin, MapPressHandlers } from '@/map/content';

const PLACE_PIN_ID = 'place';

/** Pins for the place, its subject and the tapped point. The ringed one is described in the card. */
export function useShadowPins(
  { lat, lon, subject, ...place }: Place,
  point: LatLon | null,
  onPointChange: (point: LatLon | null) => void,
): Pick<MapContent & MapPressHandlers, 'pins' | 'selectedPin' | 'onPinPress'> {
  const { t } = useTranslation('terrain');
  const placeName = usePlaceName({ lat, lon, name: place.name });
  const subjectName = t('target.subject');

  const content = useMemo(() => {
    const placePin: MapPin = { id: PLACE_PIN_ID, kind: 'spot', name: placeName, lat, lon };
    const pins = [placePin];
    if (subject) pins.push({ ...subject, id: 'subject', kind: 'spot', name: subjectName });
    const selectedPin: MapPin = point
      ? { ...point, id: 'point', kind: 'point', name: null }
      : placePin;
    return { pins, selectedPin };
  }, [lat, lon, subject, point, placeName, subjectName]);

  return { ...content, onPinPress: (pin) => onPointChange(pin.id === PLACE_PIN_ID ? null : pin) };
}
