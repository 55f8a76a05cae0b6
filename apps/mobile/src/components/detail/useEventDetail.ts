import type { WarningCode } from '@fellglow/core/conditions/codes';
import type { ConditionId } from '@fellglow/core/conditions/ids';
import { predictEvent } from '@fellglow/core/conditions/predict';
import { isExclusion, type EventRef, type Exclusion } from '@fellglow/core/conditions/prediction';
import type { Place } from '@fellglow/core/geo/place';
import { useIsFocused } from 'expo-router';
import { useEffect, useMemo } from 'react';
import { recordSnapshot } from '@/history/mutations';
import type { JudgedEntry } from '@/history/queries';
import { createSnapshot, getEventKey, getRowSnapshot, type Snapshot } from '@/history/snapshot';
import { useEventRecord } from '@/history/useHistory';
import type { LiveConditions } from '@/hooks/useConditions';
import { useNowMs } from '@/hooks/useNow';
import { useRuntime } from '@/runtime/context';
import { findBestResult, isRecordPreferred } from './eventSelection';

export interface ShownEvent {
  status: 'live' | 'stored';
  snapshot: Snapshot;
  judgedEntry: JudgedEntry | null;
  /** From the current forecast while the event has not ended, even if `snapshot` is frozen. */
  liveWarnings?: WarningCode[];
}

export type EventDetail =
  ShownEvent | { status: 'excluded'; exclusion: Exclusion } | { status: 'loading' | 'noForecast' };

function useRecordAsOpened(snapshot: Snapshot | null): void {
  const runtime = useRuntime();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!snapshot || !isFocused) return;
    // The user did not ask for this write, so its failure is not reported. Judging writes again.
    recordSnapshot(runtime, snapshot, 'opened').catch(() => undefined);
  }, [runtime, snapshot, isFocused]);
}

/** The event that `linkedRef` names, or else the best one of `condition`. */
export function useEventDetail(
  {
    place,
    condition,
    linkedRef,
  }: { place: Place; condition: ConditionId; linkedRef: EventRef | null },
  { inputs, predictions, isLoading, isRefreshing }: LiveConditions,
): EventDetail {
  const nowMs = useNowMs();
  const liveResult = useMemo(() => {
    if (!inputs || !predictions) return null;
    return linkedRef ? predictEvent(inputs, linkedRef) : findBestResult(predictions, condition);
  }, [inputs, predictions, condition, linkedRef]);
  const liveSnapshot = useMemo(
    () =>
      inputs && liveResult && !isExclusion(liveResult) ? createSnapshot(inputs, liveResult) : null,
    [inputs, liveResult],
  );

  const eventRef = linkedRef ?? liveSnapshot?.prediction;
  const recordQuery = useEventRecord(eventRef ? getEventKey(place, eventRef) : null);
  const record = recordQuery.data;
  const row = record && isRecordPreferred(record, liveResult, nowMs) ? record.prediction : null;
  const storedSnapshot = useMemo(() => row && getRowSnapshot(row), [row]);

  const hasEnded = (liveSnapshot?.prediction.window.endMs ?? 0) < nowMs;
  useRecordAsOpened(hasEnded ? null : liveSnapshot);

  if (recordQuery.isLoading) return { status: 'loading' };
  const judgedEntry = record?.judgement ? { ...record, judgement: record.judgement } : null;
  if (storedSnapshot) {
    const liveWarnings = hasEnded ? undefined : liveSnapshot?.prediction.warnings;
    return { status: 'stored', snapshot: storedSnapshot, judgedEntry, liveWarnings };
  }
  if (liveSnapshot) return { status: 'live', snapshot: liveSnapshot, judgedEntry };
  if (!liveResult || !isExclusion(liveResult)) {
    return { status: isLoading ? 'loading' : 'noForecast' };
  }
  const isInputPending = isRefreshing && liveResult.reason === 'unavailable';
  return isInputPending ? { status: 'loading' } : { status: 'excluded', exclusion: liveResult };
}
