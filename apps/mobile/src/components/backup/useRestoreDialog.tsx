import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import type { Database } from '@/db/database';
import { useRuntime } from '@/runtime/context';
import { BackupError } from '@/userData/backupFormat';
import { readBackup } from '@/userData/readBackup';
import { countStoredRows } from '@/userData/userData';
import { pickFile } from '@/utils/pickFile';
import { RestoreDialog, type BackupSelection } from './RestoreDialog';

/** Null when the user cancels the file picker. */
async function selectBackup(db: Database): Promise<BackupSelection | null> {
  try {
    const file = await pickFile();
    if (!file) return null;
    return { backup: await readBackup(file), storedRowCounts: await countStoredRows(db) };
  } catch (error) {
    return { failure: error instanceof BackupError ? error.failure : 'unreadable' };
  }
}

/** `startRestore` opens the file picker. Render `restoreDialog` to show the result. */
export function useRestoreDialog() {
  const { db } = useRuntime();
  const [selection, setSelection] = useState<BackupSelection | null>(null);
  const { mutate, isPending } = useMutation({
    mutationFn: () => selectBackup(db),
    onSuccess: (result) => setSelection(result),
  });
  const startRestore = () => mutate();
  const restoreDialog = selection && (
    <RestoreDialog
      selection={selection}
      isReading={isPending}
      onChooseAnother={startRestore}
      onClose={() => setSelection(null)}
    />
  );
  return { startRestore, isReading: isPending, restoreDialog };
}
