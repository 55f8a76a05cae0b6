import { readdirSync, readFileSync, statSync } from 'node:fs';
import { STATUS_CODES } from 'node:http';
import { basename, join, sep } from 'node:path';

const SOURCE_DIRECTORIES = [
  'open-meteo',
  'metar',
  'swpc',
  'terrarium',
  'overpass',
  'light-pollution',
  'ai',
];

export interface Recording {
  /** The nearest of `SOURCE_DIRECTORIES` that contains the file. */
  source: string;
  name: string;
  /** From a file name such as `too-busy.504.html`. Defaults to 200. */
  status: number;
  body: Buffer;
}

export interface RecordingChecker {
  acceptsRecording(recording: Recording): boolean;
  /** Resolves to a summary of the adapter's output. Rejects if that output is wrong. */
  checkRecording(recording: Recording): Promise<string>;
}

function listFiles(path: string): string[] {
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path)
    .sort()
    .flatMap((name) => listFiles(join(path, name)));
}

export function readRecordings(path: string): Recording[] {
  return listFiles(path).flatMap((filePath) => {
    const name = basename(filePath);
    const source = filePath.split(sep).findLast((segment) => SOURCE_DIRECTORIES.includes(segment));
    if (!source || name.endsWith('.md')) return [];
    const status = Number(
      /[.-]([2-5]\d\d)(?:-[a-z-]+)?\.(?:json|html|txt)$/.exec(name)?.[1] ?? 200,
    );
    return {
      source,
      name,
      status: status in STATUS_CODES ? status : 200,
      body: readFileSync(filePath),
    };
  });
}
