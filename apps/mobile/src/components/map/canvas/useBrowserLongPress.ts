import type { LatLon } from '@fellglow/core/geo/place';
import type { MapLayerMouseEvent, MapLayerTouchEvent } from '@vis.gl/react-maplibre';
import { useEffect, useRef } from 'react';

const LONG_PRESS_MS = 500;

/** MapLibre GL JS has no long-press event. Returns map props that tell a click from a long press. */
export function useBrowserLongPress(
  onClick: (event: MapLayerMouseEvent) => void,
  onLongPress: (position: LatLon) => void,
) {
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const hasFired = useRef(false);

  useEffect(() => () => clearTimeout(timer.current), []);

  function cancelTimer() {
    clearTimeout(timer.current);
  }

  function startTimer({ lngLat }: MapLayerMouseEvent | MapLayerTouchEvent) {
    cancelTimer();
    hasFired.current = false;
    timer.current = setTimeout(() => {
      hasFired.current = true;
      onLongPress({ lat: lngLat.lat, lon: lngLat.lng });
    }, LONG_PRESS_MS);
  }

  return {
    onMouseDown: startTimer,
    onTouchStart: startTimer,
    onMouseUp: cancelTimer,
    onTouchEnd: cancelTimer,
    onTouchCancel: cancelTimer,
    onMoveStart: cancelTimer,
    onClick(event: MapLayerMouseEvent) {
      if (!hasFired.current) onClick(event);
    },
  };
}
