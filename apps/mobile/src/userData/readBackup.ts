import type { Steps } from '@fellglow/core/work/steps';
import { z } from 'zod';
import type { PickedFile } from '@/utils/pickFile';
import { runInSlices } from '@/utils/runInSlices';
import {
  assertBackupSize,
  BACKUP_FORMAT,
  BACKUP_VERSION,
  BackupError,
  computeChecksum,
  type Backup,
  type BackupFailure,
} from './backupFormat';
import { backupSettingsSchema } from './settingsSchema';
import { USER_TABLES } from './tables';
import type { Row } from './userData';

const FILE_PREFIX = `{"format":"${BACKUP_FORMAT}"`;
const FIRST_FIELD_PATTERN = new RegExp(`^\\{\\s*"format":\\s*"${BACKUP_FORMAT}"`);
const LAST_FIELD_PATTERN = /"checksum":\s*-?\d+\s*\}/;
const MAX_CREATED_AT_MS = Date.UTC(9999, 0);

const formatSchema = z.object({ format: z.literal(BACKUP_FORMAT) });
const versionSchema = z.object({ version: z.int().positive() });
const untypedRowSchema = z.record(z.string(), z.unknown());
const envelopeSchema = z.object({
  createdAt: z.number().min(0).max(MAX_CREATED_AT_MS),
  settings: untypedRowSchema,
  // Rows are validated separately, in slices.
  tables: z.record(z.string(), z.custom<Row[]>(Array.isArray)),
  checksum: z.number(),
});

function classifyInvalidJson(text: string): BackupFailure {
  if (FILE_PREFIX.startsWith(text)) return 'truncated';
  if (!FIRST_FIELD_PATTERN.test(text)) return 'notBackup';
  return LAST_FIELD_PATTERN.test(text) ? 'corrupt' : 'truncated';
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new BackupError(classifyInvalidJson(text), 'The text is not valid JSON.');
  }
}

function parseValue<Value>(schema: z.ZodType<Value>, value: unknown): Value {
  const result = schema.safeParse(value);
  if (!result.success) throw new BackupError('corrupt', z.prettifyError(result.error));
  return result.data;
}

function parseEnvelope(json: unknown) {
  if (!formatSchema.safeParse(json).success) {
    throw new BackupError('notBackup', `format is not "${BACKUP_FORMAT}".`);
  }
  // Checked before the other fields, which a newer version may have changed.
  const { version } = parseValue(versionSchema, json);
  if (version > BACKUP_VERSION) {
    throw new BackupError('newerVersion', `version is ${version}, above ${BACKUP_VERSION}.`);
  }
  return parseValue(envelopeSchema, json);
}

function* parseRows(rowSchema: z.ZodObject, rows: Row[]): Steps<Row[]> {
  const parsedRows: Row[] = [];
  for (const row of rows) {
    parsedRows.push(parseValue(rowSchema, row));
    yield parsedRows.length / rows.length;
  }
  return parsedRows;
}

/** A table that is absent from `tables`, as in a backup that predates it, is restored empty. */
async function parseTables(tables: Backup['tables']): Promise<Backup['tables']> {
  const knownNames = USER_TABLES.map(({ name }) => name);
  const unknownName = Object.keys(tables).find((name) => !knownNames.includes(name));
  if (unknownName !== undefined) {
    throw new BackupError('corrupt', `Table "${unknownName}" is not in USER_TABLES.`);
  }
  const parsedTables: Backup['tables'] = {};
  for (const { name, rowSchema } of USER_TABLES) {
    parsedTables[name] = await runInSlices(parseRows(rowSchema, tables[name] ?? []));
  }
  return parsedTables;
}

/** Reads and validates all of `file` without touching the database. Rejects with a `BackupError`. */
export async function readBackup(
  file: Pick<PickedFile, 'sizeBytes' | 'readText'>,
): Promise<Backup> {
  assertBackupSize(file.sizeBytes);
  const text = await file.readText().catch((error: unknown) => {
    throw new BackupError('unreadable', String(error));
  });
  // `trim` also removes a byte order mark.
  const envelope = parseEnvelope(parseJson(text.trim()));
  const checksum = await runInSlices(computeChecksum(envelope));
  if (checksum !== envelope.checksum) {
    throw new BackupError('corrupt', `checksum is ${checksum}, expected ${envelope.checksum}.`);
  }
  return {
    createdAt: envelope.createdAt,
    settings: parseValue(backupSettingsSchema, envelope.settings),
    tables: await parseTables(envelope.tables),
  };
}
