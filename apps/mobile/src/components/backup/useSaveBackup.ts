import { localDateOf } from '@fellglow/core/time/zoned';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { deviceZone } from '@/i18n/deviceDefaults';
import { useRuntime } from '@/runtime/context';
import type { Runtime } from '@/runtime/runtime';
import { showToast } from '@/store/toast';
import { BackupError, MAX_BACKUP_MEGABYTES } from '@/userData/backupFormat';
import { serializeBackup } from '@/userData/serializeBackup';
import { readUserData } from '@/userData/userData';
import { shareFile } from '@/utils/shareFile';

async function shareBackup({ db, services }: Runtime): Promise<void> {
  const createdAt = services.clock.nowMs();
  const text = await serializeBackup({ createdAt, ...(await readUserData(db)) });
  const name = `fellglow-backup-${localDateOf(createdAt, deviceZone())}.json`;
  await shareFile({ name, mimeType: 'application/json', text });
}

export function useSaveBackup() {
  const runtime = useRuntime();
  const { t } = useTranslation('settings');
  return useMutation({
    mutationFn: () => shareBackup(runtime),
    onError(error) {
      const message =
        error instanceof BackupError
          ? t('backup.tooLarge', { megabytes: MAX_BACKUP_MEGABYTES })
          : t('backup.failed');
      showToast({ kind: 'error', message });
    },
  });
}
