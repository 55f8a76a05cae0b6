import {
  getGeomagneticField,
  getTrueAttitude,
  isCompassReliable,
  type OrientationReading,
} from '@fellglow/core/ar/orientation/compass';
import type { LatLon } from '@fellglow/core/geo/place';
import { DAY_MS } from '@fellglow/core/time/durations';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useNowMs } from '@/hooks/useNow';
import { useServices } from '@/runtime/context';
import { useOverlay } from '../overlay/overlayContext';

const FIRST_READING_TIMEOUT_MS = 2000;

export type SensorStatus = 'pending' | 'unavailable' | 'reliable' | 'unreliable';

/** Feeds readings to the overlay driver while `isActive`. It renders only when the status changes. */
export function useOrientationSensor({ lat, lon }: LatLon, isActive: boolean): SensorStatus {
  const { orientation } = useServices();
  const { driver } = useOverlay();
  const [status, setStatus] = useState<SensorStatus>('pending');
  const todayMs = useNowMs(DAY_MS);
  const field = useMemo(() => getGeomagneticField({ lat, lon }, todayMs), [lat, lon, todayMs]);

  // An effect event, so that a new position fix does not restart the sensors.
  const handleReading = useEffectEvent((reading: OrientationReading) => {
    driver.setSensorAttitude(getTrueAttitude(reading, field));
    const isReliable = isCompassReliable(reading, field, status !== 'unreliable');
    const nextStatus = isReliable ? 'reliable' : 'unreliable';
    if (nextStatus !== status) setStatus(nextStatus);
  });

  useEffect(() => {
    if (!isActive) return;
    const timeoutId = setTimeout(() => {
      driver.setSensorAttitude(null);
      setStatus('unavailable');
    }, FIRST_READING_TIMEOUT_MS);
    const unsubscribe = orientation.subscribe((reading) => {
      clearTimeout(timeoutId);
      handleReading(reading);
    });
    return () => {
      clearTimeout(timeoutId);
      unsubscribe();
    };
  }, [orientation, driver, isActive]);

  return status;
}
