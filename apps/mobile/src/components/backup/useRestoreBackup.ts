import { useState } from 'react';
import { useWrite } from '@/hooks/useWrite';
import { i18n } from '@/i18n/i18n';
import type { Runtime } from '@/runtime/runtime';
import { showToast } from '@/store/toast';
import { readUserData, replaceUserData, type UserData } from '@/userData/userData';

async function restoreUserData(
  runtime: Runtime,
  userData: UserData,
  onProgress?: (progress: number) => void,
): Promise<void> {
  await replaceUserData(runtime, userData, onProgress);
  // The notifications name spots that the restore may have removed.
  await runtime.services.notifier.cancelAll();
}

/** Restores at once, and offers to undo it in a toast. */
export function useRestoreBackup() {
  const [progress, setProgress] = useState(0);
  const undo = useWrite(restoreUserData);
  const restore = useWrite(async (runtime, backup: UserData) => {
    const previousData = await readUserData(runtime.db);
    await restoreUserData(runtime, backup, setProgress);
    // The backup may have changed the language.
    const t = i18n.getFixedT(runtime.settings.getState().language, ['settings', 'common']);
    showToast({
      kind: 'success',
      message: t('restore.done'),
      action: { label: t('common:undo'), onPress: () => undo.mutate(previousData) },
    });
  });
  return { restore, progress };
}
