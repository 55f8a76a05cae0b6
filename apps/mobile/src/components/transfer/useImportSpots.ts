import { mix } from '@fellglow/core/math/scalar';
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
import { createDefaultNamer } from './defaultName';

/** The part of the progress that creating the rows takes. */
const PREPARATION_PROGRESS = 0.2;

/** Saves a preview's new spots in one transaction. It requests no forecast and no terrain. */
export function useImportSpots() {
  const { t } = useTranslation(['transfer', 'common']);
  const format = useFormat();
  const [progress, setProgress] = useState(0);
  const undo = useWrite(({ db }, ids: string[]) => deleteSpots(db, ids), SPOT_DELETION_KEYS);

  const mutation = useWrite(
    async (runtime, { added, existing, skipped }: ImportPreview) => {
      const rows = await runInSlices(
        createSpotRows(added, {
          nowMs: runtime.services.clock.nowMs(),
          createId: randomUUID,
          getDefaultName: await createDefaultNamer(runtime, added, format),
        }),
        { onProgress: (fraction) => setProgress(fraction * PREPARATION_PROGRESS) },
      );
      await insertSpots(runtime.db, rows, (fraction) =>
        setProgress(mix(PREPARATION_PROGRESS, 1, fraction)),
      );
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
