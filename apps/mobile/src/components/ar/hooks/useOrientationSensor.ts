import {
  getGeomagneticField,
  getTrueAttitude,
  isCompassReliable,
} from '@fellglow/core/ar/orientation/compass';
import type { LatLon } from '@fellglow/core/geo/place';
import { useEffect, useState } from 'react';
import { useServices } from '@/runtime/context';
import { useOverlay } from '../overlay/overlayContext';

const FIRST_READING_TIMEOUT_MS = 2000;

export type SensorStatus = 'pending' | 'unavailable' | 'reliable' | 'unreliable';

/** Feeds readings to the overlay driver while `isActive`. It renders only when the status changes. */
export function useOrientationSensor({ lat, lon }: LatLon, isActive: boolean): SensorStatus {
  const { orientation, clock } = useServices();
  const { driver } = useOverlay();
  const [status, setStatus] = useState<SensorStatus>('pending');

  useEffect(() => {
    if (!isActive) return;
    const field = getGeomagneticField({ lat, lon }, clock.nowMs());
    let wasReliable: boolean | undefined;

    const timeoutId = setTimeout(() => {
      driver.setSensorAttitude(null);
      setStatus('unavailable');
    }, FIRST_READING_TIMEOUT_MS);

    const unsubscribe = orientation.subscribe((reading) => {
      clearTimeout(timeoutId);
      driver.setSensorAttitude(getTrueAttitude(reading, field));
      const isReliable = isCompassReliable(reading, field, wasReliable ?? true);
      if (isReliable !== wasReliable) setStatus(isReliable ? 'reliable' : 'unreliable');
      wasReliable = isReliable;
    });

    return () => {
      clearTimeout(timeoutId);
      unsubscribe();
    };
  }, [orientation, clock, driver, lat, lon, isActive]);

  return status;
}
