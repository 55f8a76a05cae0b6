import { skipToken, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useWrite } from '@/hooks/useWrite';
import { useRuntime } from '@/runtime/context';
import { showToast } from '@/store/toast';
import { CALIBRATION_KEY } from './calibration';
import { deleteEventRecord, judgePrediction, judgeSnapshot, restoreEventRecord } from './mutations';
import {
  findEventRecord,
  HISTORY_KEY,
  listFrozenPredictions,
  listJudgedEntries,
  listUnjudgedPredictions,
} from './queries';

const JUDGEMENT_KEYS = [HISTORY_KEY, CALIBRATION_KEY];

/** Its data is null for an event that was never recorded. */
export function useEventRecord(eventKey: string | null) {
  const { db } = useRuntime();
  return useQuery({
    queryKey: [...HISTORY_KEY, 'event', eventKey],
    queryFn: eventKey === null ? skipToken : () => findEventRecord(db, eventKey),
  });
}

/** Grouped by `positionKey`. Undefined while loading. */
export function useFrozenPredictions() {
  const { db, services } = useRuntime();
  return useQuery({
    queryKey: [...HISTORY_KEY, 'frozen'],
    queryFn: () => listFrozenPredictions(db, services.clock.nowMs()),
  }).data;
}

export function useHistoryLists() {
  const { db, services } = useRuntime();
  return useQuery({
    queryKey: [...HISTORY_KEY, 'lists'],
    queryFn: async () => ({
      unjudged: await listUnjudgedPredictions(db, services.clock.nowMs()),
      judged: await listJudgedEntries(db),
    }),
    // Unjudged predictions expire with time, without any write.
    staleTime: 0,
    // A failed read must not look like an empty history.
    throwOnError: true,
  });
}

export function useJudgeSnapshot() {
  return useWrite(judgeSnapshot, JUDGEMENT_KEYS);
}

export function useJudgePrediction() {
  return useWrite(judgePrediction, JUDGEMENT_KEYS);
}

/** Deletes at once, and offers to undo it in a toast. */
export function useDeleteEventRecord() {
  const { t } = useTranslation(['history', 'common']);
  const restore = useWrite(restoreEventRecord, JUDGEMENT_KEYS);
  return useWrite(async (runtime, eventKey: string) => {
    const record = await deleteEventRecord(runtime, eventKey);
    if (!record) return;
    const action = { label: t('common:undo'), onPress: () => restore.mutate(record) };
    showToast({ kind: 'notice', message: t('deleted'), action });
  }, JUDGEMENT_KEYS);
}
