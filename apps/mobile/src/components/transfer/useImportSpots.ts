import type { ImportPreview } from '@fellglow/core/waypoints/previewImport';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteSpots, insertSpots } from '@/db/spots';
import { useFormat } from '@/hooks/useFormat';
import { SPOT_DELETION_KEYS } from '@/hooks/useSpotMutations';
import { SPOTS_KEY } from '@/hooks/useSpots';
import { useWrite } from '@/hooks/useWrite';
import { showToast } from '@/store/toast';
import { runInSlices } from '@/utils/runInSlices';
import { createSpotRows } from './createSpotRows';

/** Saves a preview's new spots in one transaction. It requests no forecast and no terrain. */
export function useImportSpots() {
  const { t } = useTranslation(['transfer', 'common']);
  const format = useFormat();
  const [progress, setProgress] = useState(0);
  const undo = useWrite(({ db }, ids: string[]) => deleteSpots(db, ids), SPOT_DELETION_KEYS);

  const mutation = useWrite(
    async ({ db, services }, { added, existing, skipped }: ImportPreview) => {
      const rows = await runInSlices(
        createSpotRows(added, {
          nowMs: services.clock.nowMs(),
          createId: randomUUID,
          getDefaultName: format.position,
        }),
      );
      await insertSpots(db, rows, setProgress);
      showToast({
        kind: 'success',
        message: t('import.result', {
          added: format.number(added.length),
          existing: format.number(existing.length),
          skipped: format.number(skipped.length),
        }),
        action: { label: t('common:undo'), onPress: () => undo.mutate(rows.map(({ id }) => id)) },
      });
    },
    [SPOTS_KEY],
  );
  return { mutation, progress };
}
