import { positionKey } from '@fellglow/core/geo/place';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useSetting } from '@/hooks/useSettings';
import type { CameraTarget, MapViewport } from '@/map/camera';
import { getPlaceTarget } from '@/map/placeTarget';
import type { MapViewHandle } from '../MapView';
import { SHEET_STOPS } from './MapSheet';

/** The Map tab's camera and sheet stop. They change together, since the sheet covers part of the map. */
export function useTabCamera() {
  const mapRef = useRef<MapViewHandle>(null);
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const [sheetStop, setSheetStop] = useState(SHEET_STOPS.middle);
  const [requestedTarget, setRequestedTarget] = useState<CameraTarget | null>(null);
  const isFocused = useIsFocused();
  const selectedPlace = useSetting('selectedPlace');
  const lastPosition = useSetting('lastPosition');
  const homePosition = selectedPlace ?? lastPosition;

  // Applied after rendering, when the map has the padding of the new sheet stop.
  useEffect(() => {
    if (requestedTarget) mapRef.current?.moveTo(requestedTarget);
  }, [requestedTarget]);

  // Follows a place selected on another screen, or the first position fix if none is selected.
  const followHome = useEffectEvent(() => {
    if (!homePosition || (isFocused && selectedPlace)) return;
    mapRef.current?.moveTo(getPlaceTarget(homePosition, viewport));
  });
  const selectedKey = selectedPlace && positionKey(selectedPlace);
  const hasPositionFix = lastPosition !== null;
  useEffect(() => followHome(), [selectedKey, hasPositionFix]);

  function showTarget(target: CameraTarget) {
    setSheetStop(SHEET_STOPS.middle);
    setRequestedTarget(target);
  }

  const initialTarget = getPlaceTarget(homePosition);
  return { mapRef, initialTarget, viewport, setViewport, sheetStop, setSheetStop, showTarget };
}
