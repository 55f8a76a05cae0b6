import type { Steps } from '@fellglow/core/work/steps';
import { str as computeCrc32 } from 'crc-32';
import migrations from '@/db/migrations/statements.json';
import { getTotalRowCount, type UserData } from './userData';

export const BACKUP_FORMAT = 'fellglow-backup';
/** The database's schema version, so that each migration raises it. */
export const BACKUP_VERSION = migrations.length;
export const MAX_BACKUP_MEGABYTES = 50;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1_000_000;

export interface Backup extends UserData {
  createdAt: number;
}

export type BackupFailure =
  'unreadable' | 'tooLarge' | 'notBackup' | 'truncated' | 'corrupt' | 'newerVersion';

export class BackupError extends Error {
  readonly failure: BackupFailure;

  constructor(failure: BackupFailure, detail: string) {
    super(`Invalid backup (${failure}): ${detail}`);
    this.failure = failure;
  }
}

export function assertBackupSize(sizeBytes: number): void {
  if (sizeBytes > MAX_BACKUP_BYTES) {
    throw new BackupError('tooLarge', `sizeBytes is ${sizeBytes}, above ${MAX_BACKUP_BYTES}.`);
  }
}

/** The CRC-32 of the data, not of the file's text, so that reformatting the JSON keeps it valid. */
export function* computeChecksum(userData: UserData): Steps<number> {
  const totalRowCount = getTotalRowCount(userData);
  let processedRowCount = 0;
  let checksum = computeCrc32(JSON.stringify(userData.settings));
  for (const [name, rows] of Object.entries(userData.tables)) {
    checksum = computeCrc32(name, checksum);
    for (const row of rows) {
      checksum = computeCrc32(JSON.stringify(row), checksum);
      yield ++processedRowCount / totalRowCount;
    }
  }
  return checksum;
}
