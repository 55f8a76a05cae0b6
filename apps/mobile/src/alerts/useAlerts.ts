import { useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';
import { readLastCheckedAt } from '@/db/alertChecks';
import { listAnnouncedEvents } from '@/db/alertEvents';
import { deleteAlert, insertAlert, listAlerts, updateAlert } from '@/db/alerts';
import type { Alert, AlertDraft } from '@/db/schema/alerts';
import { useWrite } from '@/hooks/useWrite';
import { useRuntime } from '@/runtime/context';
import { showToast } from '@/store/toast';
import { ALERTS_KEY } from './queryKeys';

export function useAlerts() {
  const { db } = useRuntime();
  return useQuery({ queryKey: ALERTS_KEY, queryFn: () => listAlerts(db) });
}

export function useAnnouncedEvents() {
  const { db, services } = useRuntime();
  return useQuery({
    queryKey: [...ALERTS_KEY, 'announced'],
    queryFn: () => listAnnouncedEvents(db, services.clock.nowMs()),
  });
}

export function useLastCheckedAt() {
  const { db } = useRuntime();
  return useQuery({
    queryKey: [...ALERTS_KEY, 'lastCheckedAt'],
    queryFn: () => readLastCheckedAt(db),
  });
}

/** Updates the alert with `id` or, without one, inserts an enabled alert. */
export function useSaveAlert(id: string | undefined) {
  return useWrite(
    ({ db, services }, draft: AlertDraft) => {
      if (id !== undefined) return updateAlert(db, id, draft);
      const createdAt = services.clock.nowMs();
      return insertAlert(db, {
        ...draft,
        id: randomUUID(),
        enabled: true,
        lastFiredEventKey: null,
        createdAt,
      });
    },
    [ALERTS_KEY],
  );
}

export function useSetAlertEnabled(id: string) {
  return useWrite(({ db }, enabled: boolean) => updateAlert(db, id, { enabled }), [ALERTS_KEY]);
}

/** Deletes without a confirmation, and offers an undo in a toast. */
export function useDeleteAlert() {
  const { t } = useTranslation(['alerts', 'common']);
  const restore = useWrite(({ db }, alert: Alert) => insertAlert(db, alert), [ALERTS_KEY]);
  return useWrite(
    async ({ db }, alert: Alert) => {
      await deleteAlert(db, alert.id);
      showToast({
        kind: 'notice',
        message: t('deleted', { name: alert.name }),
        action: { label: t('common:undo'), onPress: () => restore.mutate(alert) },
      });
    },
    [ALERTS_KEY],
  );
}
