import { isInRange, type Range } from '@fellglow/core/waypoints/limits';
import { z } from 'zod';
import type { Formatter } from '@/i18n/formatter';
import { i18n } from '@/i18n/i18n';
import { readTypedLength } from '@/i18n/typedNumber';
import type { Unit } from '@/i18n/units';

const NO_UNIT: Unit = { symbol: '', fromMetric: (value) => value, toMetric: (value) => value };

export function createNameField() {
  return z.string().trim().min(1, i18n.t('spots:invalid.name'));
}

export const optionalTextField = z.string().transform((text) => text.trim() || null);

/**
 * An optional number typed in `unit`. `storedValue`, `range` and the schema's output are metric.
 * Unchanged text gives `storedValue` back, so rounding for display never alters stored data.
 */
export function createNumberField(
  storedValue: number | null,
  range: Range,
  format: Formatter,
  unit = NO_UNIT,
) {
  const defaultText = storedValue === null ? '' : format.typed(unit.fromMetric(storedValue), 1);
  const message = i18n.t('spots:invalid.range', {
    min: format.number(Math.ceil(unit.fromMetric(range.min))),
    max: format.number(Math.floor(unit.fromMetric(range.max))),
  });
  const schema = z.string().transform((text, context) => {
    if (text === defaultText) return storedValue;
    const typedValue = readTypedLength(text);
    if (typedValue === null) return null;
    const value = unit.toMetric(typedValue);
    if (!isInRange(value, range)) context.addIssue({ code: 'custom', message });
    return value;
  });
  return { defaultText, schema, message };
}
