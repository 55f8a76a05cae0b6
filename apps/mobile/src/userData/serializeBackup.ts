import { runInSlices } from '@/utils/runInSlices';
import {
  assertBackupSize,
  BACKUP_FORMAT,
  BACKUP_VERSION,
  computeChecksum,
  type Backup,
} from './backupFormat';

/** Returns the file's text. Rejects with `tooLarge` if `readBackup` would refuse the file. */
export async function serializeBackup(backup: Backup): Promise<string> {
  const { createdAt, settings, tables } = backup;
  const checksum = await runInSlices(computeChecksum(backup));
  // `format` is first and `checksum` last: `readBackup` detects truncation by them.
  const text = JSON.stringify({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    createdAt,
    settings,
    tables,
    checksum,
  });
  assertBackupSize(new TextEncoder().encode(text).length);
  return text;
}
