import { MAX_FOCAL_MM, MIN_FOCAL_MM } from '@fellglow/core/camera/lens';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@fellglow/core/time/durations';
import { instantOf, localDateOf } from '@fellglow/core/time/zoned';
import { z } from 'zod';
import type { PlanChanges } from '@/db/plans';
import type { Plan } from '@/db/schema/plans';
import type { Formatter } from '@/i18n/formatter';
import { i18n } from '@/i18n/i18n';
import { createNameField, createNumberField, optionalTextField } from '../formFields';

/** "20:19", "20.19.30", "20h19" or "2019". */
const CLOCK_TIME = /^([01]?\d|2[0-3])[:.h ]?([0-5]\d)(?:[:. ]([0-5]\d))?$/;
const FOCAL_RANGE_MM = { min: MIN_FOCAL_MM, max: MAX_FOCAL_MM };

/** `text` must match `CLOCK_TIME`. */
function parseClockMs(text: string): number {
  const [, hours, minutes, seconds = 0] = CLOCK_TIME.exec(text) ?? [];
  return Number(hours) * HOUR_MS + Number(minutes) * MINUTE_MS + Number(seconds) * SECOND_MS;
}

/** The default values and the schema for editing `plan`. `format` must be in the plan's zone. */
export function createPlanForm(plan: Plan, format: Formatter) {
  const focalLength = createNumberField(plan.focalMm, FOCAL_RANGE_MM, format);
  const defaultValues = {
    name: plan.name,
    date: localDateOf(plan.dateTime, plan.zone),
    time: format.timeWithSeconds(plan.dateTime),
    focalMm: focalLength.defaultText,
    note: plan.note ?? '',
  };

  const schema = z
    .object({
      name: createNameField(),
      date: z.string(),
      time: z.string().trim().regex(CLOCK_TIME, i18n.t('spots:invalid.time')),
      focalMm: focalLength.schema.pipe(z.number(focalLength.message)),
      note: optionalTextField,
    })
    .transform(({ date, time, ...fields }): PlanChanges => {
      // A clock time occurs twice when summer time ends, so an unchanged one keeps its instant.
      const isTimeUnchanged = date === defaultValues.date && time === defaultValues.time;
      const dateTime = isTimeUnchanged
        ? plan.dateTime
        : instantOf(date, parseClockMs(time), plan.zone);
      return { id: plan.id, dateTime, ...fields };
    });
  return { schema, defaultValues };
}
