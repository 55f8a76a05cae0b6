import { useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { FIRST_DATE, LAST_DATE } from '@/components/ui/datePickerProps';
import { setSharedTime, sharedTime } from '@/store/sharedTime';
import { numberParam } from '@/utils/placeParams';
import { useNowMs } from './useNow';

export interface SharedTime {
  timeMs: number;
  isNow: boolean;
  /** Null goes back to following the clock. */
  setTime(timeMs: number | null): void;
}

function parseTimeParam(text: unknown): number | null {
  const timeMs = numberParam(text) ?? NaN;
  return timeMs >= Date.parse(FIRST_DATE) && timeMs <= Date.parse(LAST_DATE) ? timeMs : null;
}

/** Call once per screen: on opening, `initialMs` or the route's `time` becomes the shared time. */
export function useSharedTime(initialMs?: number): SharedTime {
  const routeMs = parseTimeParam(useLocalSearchParams().time);
  const linkedMs = initialMs ?? routeMs;
  const nowMs = useNowMs();
  const [chosenMs, setChosenMs] = useState(linkedMs ?? sharedTime.getState().chosenMs);

  useEffect(() => {
    if (linkedMs !== null) setSharedTime(linkedMs);
  }, [linkedMs]);

  // Only the screen in front listens, so that those behind it do not redraw at every step.
  useFocusEffect(
    useCallback(() => {
      setChosenMs(sharedTime.getState().chosenMs);
      return sharedTime.subscribe((state) => setChosenMs(state.chosenMs));
    }, []),
  );

  return { timeMs: chosenMs ?? nowMs, isNow: chosenMs === null, setTime: setSharedTime };
}
