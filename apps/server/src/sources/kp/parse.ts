import type { Forecast } from '@fellglow/core/api/forecast';
import { z } from 'zod';
import { SourceError } from '../sourceError';
import { parseJsonBody, parseValidItems, type SourceResponse } from '../response';

export type KpSlots = Forecast['kp'];

/** The times are UTC but do not say so, and JavaScript would read them as local. */
const timeTagSchema = z
  .string()
  .regex(/^\d{4}-\d\d-\d\d[T ]\d\d:\d\d:\d\d(\.\d+)?Z?$/)
  .transform((tag) => Date.parse(`${tag.slice(0, 10)}T${tag.slice(11, 19)}Z`))
  .pipe(z.number());

const slotSchema = z
  .object({
    time_tag: timeTagSchema,
    kp: z.union([z.number(), z.string().transform(parseFloat)]).pipe(z.number().min(0).max(9)),
  })
  .transform((row) => ({ startMs: row.time_tag, kp: row.kp }));

const tableSchema = z.tuple([z.array(z.string())], z.array(z.unknown()));

/** Until March 2026 the feed was a table under a header row; mirrors may still serve that. */
function toRecords(json: unknown): unknown {
  const table = tableSchema.safeParse(json).data;
  if (!table) return json;
  const [header, ...rows] = table;
  return rows.map((row) => Object.fromEntries(header.map((name, column) => [name, row[column]])));
}

export function parseKp(response: SourceResponse): KpSlots {
  const slots = parseValidItems(slotSchema, toRecords(parseJsonBody(response)));
  if (slots.length === 0) throw new SourceError('empty');
  return slots.sort((a, b) => a.startMs - b.startMs);
}
