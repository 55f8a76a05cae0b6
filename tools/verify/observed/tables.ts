import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import Papa from 'papaparse';

export type Row = Record<string, string>;

/** Reads `name`.csv or `name`.csv.gz. A table that does not exist has no rows. */
export function readTable(directory: string, name: string): Row[] {
  const path = [`${name}.csv`, `${name}.csv.gz`]
    .map((file) => join(directory, file))
    .find(existsSync);
  if (!path) return [];
  const bytes = path.endsWith('.gz') ? gunzipSync(readFileSync(path)) : readFileSync(path);
  return Papa.parse<Row>(bytes.toString(), { header: true, skipEmptyLines: true }).data;
}

/** An empty cell is missing. */
export function parseNumber(cell: string | undefined): number | null {
  return cell ? Number(cell) : null;
}

export function parseFlag(cell: string | undefined): boolean | null {
  return cell ? Number(cell) === 1 : null;
}

export function groupRows(rows: Row[], column: string): Map<string, Row[]> {
  const groups = new Map<string, Row[]>();
  for (const row of rows) {
    const group = groups.get(row[column]) ?? [];
    group.push(row);
    groups.set(row[column], group);
  }
  return groups;
}
