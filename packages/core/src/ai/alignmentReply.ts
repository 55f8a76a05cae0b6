import { z } from 'zod';
import { PLACEMENTS } from '../alignment/placement';
import { LIGHT_FILTERS, MOON_TRENDS } from '../alignment/query';
import { BODIES } from '../sky/bodies';

/** Only the types. The alignment form's own schema checks the values. */
const settingsSchema = z
  .object({
    body: z.enum(BODIES),
    mode: z.enum(['alignments', 'standing']),
    placement: z.enum(PLACEMENTS),
    subjectHeightM: z.number(),
    azMin: z.number(),
    azMax: z.number(),
    elMin: z.number(),
    elMax: z.number(),
    dateFrom: z.iso.date(),
    dateTo: z.iso.date(),
    phaseMin: z.number(),
    phaseMax: z.number(),
    trend: z.enum(MOON_TRENDS),
    light: z.enum(LIGHT_FILTERS),
  })
  .partial()
  .refine((settings) => Object.keys(settings).length > 0)
  .refine(({ phaseMin = 0, phaseMax = 1 }) => phaseMin <= phaseMax);

export type AlignmentSettings = z.infer<typeof settingsSchema>;

/** Null if `reply` holds no settings or a malformed one. Text around the JSON object is ignored. */
export function parseAlignmentReply(reply: string): AlignmentSettings | null {
  const json = reply.slice(reply.indexOf('{'), reply.lastIndexOf('}') + 1);
  try {
    // Models often write null for a key that they were told to leave out.
    return settingsSchema.parse(JSON.parse(json, (_key, value) => value ?? undefined));
  } catch {
    return null;
  }
}
