import { parseAlignmentReply, type AlignmentSettings } from '@fellglow/core/ai/alignmentReply';
import type { TFunction } from 'i18next';
import { createMonthRange, formatTypedHeight } from '@/components/alignment/form/initialValues';
import { createAlignmentSchema } from '@/components/alignment/form/schema';
import {
  getRangeTexts,
  mergeForReview,
  RANGE_FIELDS,
  type AlignmentFormValues,
} from '@/components/alignment/form/values';
import type { Formatter } from '@/i18n/formatter';

type Changes = Partial<AlignmentFormValues>;

export interface AppliedReply {
  outcome: 'filled' | 'needsSubject' | 'unchanged' | 'unusable';
  values: AlignmentFormValues;
}

/** A placement on a chosen subject wins over angles, which a model can only guess. */
function getAimChanges(
  values: AlignmentFormValues,
  settings: AlignmentSettings,
  format: Formatter,
): Changes {
  if (settings.placement && values.subject) return { followsSubject: true };
  if (RANGE_FIELDS.every((name) => settings[name] === undefined)) return {};
  const ranges = getRangeTexts(values, format);
  for (const name of RANGE_FIELDS) {
    const limitDeg = settings[name];
    if (limitDeg !== undefined) ranges[name] = format.typed(limitDeg);
  }
  return { ...ranges, followsSubject: false, mode: 'alignments' };
}

function getChanges(
  values: AlignmentFormValues,
  settings: AlignmentSettings,
  format: Formatter,
): Changes {
  const { azMin, azMax, elMin, elMax, phaseMin, phaseMax, subjectHeightM, ...sameNamedFields } =
    settings;
  const hasPhase = phaseMin !== undefined || phaseMax !== undefined;
  return {
    ...(hasPhase && {
      body: 'moon',
      phaseMinPct: Math.round(100 * (phaseMin ?? 0)),
      phaseMaxPct: Math.round(100 * (phaseMax ?? 1)),
    }),
    ...(settings.dateFrom && createMonthRange(settings.dateFrom, 12)),
    ...(subjectHeightM !== undefined && {
      subjectHeight: formatTypedHeight(subjectHeightM, format),
    }),
    ...sameNamedFields,
    ...getAimChanges(values, settings, format),
  };
}

/** All or nothing: a reply that would put a new error into the form changes no field. */
export function applyReply(
  values: AlignmentFormValues,
  reply: string,
  messages: { t: TFunction<'alignment'>; format: Formatter },
): AppliedReply {
  const settings = parseAlignmentReply(reply);
  if (!settings) return { outcome: 'unusable', values };

  const merged = mergeForReview(values, getChanges(values, settings, messages.format));
  const schema = createAlignmentSchema(messages);
  const listInvalidFields = (candidate: AlignmentFormValues) =>
    schema.safeParse(candidate).error?.issues.map(({ path }) => String(path[0])) ?? [];
  const invalidFieldsBefore = listInvalidFields(values);
  const hasNewError = listInvalidFields(merged)
    // These two are the user's to supply: no reply can set them.
    .filter((name) => name !== 'subject' && name !== 'subjectGround')
    .some((name) => merged.reviewFields.includes(name) || !invalidFieldsBefore.includes(name));
  if (hasNewError) return { outcome: 'unusable', values };

  const aimsAtSubject = settings.placement !== undefined || merged.mode === 'standing';
  if (aimsAtSubject && !values.subject) return { outcome: 'needsSubject', values: merged };
  return merged.reviewFields.length > 0
    ? { outcome: 'filled', values: merged }
    : { outcome: 'unchanged', values };
}
