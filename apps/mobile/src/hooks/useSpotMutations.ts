import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';
import { ALERTS_KEY } from '@/alerts/queryKeys';
import type { Spot, SpotDraft } from '@/db/schema/spots';
import { deleteSpots, restoreSpots, upsertSpot, type SpotDeletion } from '@/db/spots';
import { showToast } from '@/store/toast';
import { getOfflineTerrainQuery } from './useOfflineTerrain';
import { SPOTS_KEY } from './useSpots';
import { useWrite } from './useWrite';

/** The queries on the tables that `deleteSpots` and `restoreSpots` change. */
export const SPOT_DELETION_KEYS = [SPOTS_KEY, ALERTS_KEY];

/** Updates a spot or inserts a draft, then stores its terrain in the background. */
export function useSaveSpot() {
  return useWrite(
    async (runtime, values: Spot | SpotDraft) => {
      const spot = { id: randomUUID(), createdAt: runtime.services.clock.nowMs(), ...values };
      await upsertSpot(runtime.db, spot);
      void runtime.queryClient.prefetchQuery(getOfflineTerrainQuery(runtime, spot));
      return spot;
    },
    [SPOTS_KEY],
  );
}

/** Deletes without a confirmation, and offers an undo in a toast. */
export function useDeleteSpot() {
  const { t } = useTranslation(['spots', 'common']);
  const restore = useWrite(
    ({ db }, deletion: SpotDeletion) => restoreSpots(db, deletion),
    SPOT_DELETION_KEYS,
  );
  return useWrite(async ({ db }, spot: Spot) => {
    const deletion = await deleteSpots(db, [spot.id]);
    showToast({
      kind: 'notice',
      message: t('deleted', { name: spot.name }),
      action: { label: t('common:undo'), onPress: () => restore.mutate(deletion) },
    });
  }, SPOT_DELETION_KEYS);
}
