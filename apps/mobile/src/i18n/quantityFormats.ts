import type { Quantity } from '@fellglow/core/conditions/codes';
import type { Formatter } from './formatter';
import { NO_BREAK_SPACE } from './numberFormats';
import type { Unit } from './units';

const QUANTITY_FORMATS: Record<Quantity, (format: Formatter, value: number) => string> = {
  percent: (format, value) => format.percent(value),
  temperature: (format, value) => format.temperature(value),
  temperatureChange: (format, value) => format.temperatureChange(value),
  speed: (format, value) => format.speed(value, Math.abs(value) < 3 ? 1 : 0),
  height: (format, value) => format.height(value),
  waveHeight: (format, value) => format.height(value, 1),
  distance: (format, value) => format.distance(value),
  rain: (format, value) => format.rain(value),
  snow: (format, value) => format.snow(value),
  degrees: (format, value) => format.degrees(value),
  hours: (format, value) => `${format.number(value)}${NO_BREAK_SPACE}h`,
  seconds: (format, value) => `${format.number(value)}${NO_BREAK_SPACE}s`,
  irradiance: (format, value) => `${format.number(value)}${NO_BREAK_SPACE}W/m²`,
  opticalDepth: (format, value) => `AOD${NO_BREAK_SPACE}${format.number(value, 2)}`,
  skyBrightness: (format, value) => `SQM${NO_BREAK_SPACE}${format.number(value, 1)}`,
  kp: (format, value) => `Kp${NO_BREAK_SPACE}${format.number(value, 1)}`,
  ratio: (format, value) => `${format.number(value, 1)}×`,
};

/** Formats a metric `value` from core in the user's language and units. */
export function formatQuantity(format: Formatter, quantity: Quantity, value: number): string {
  return QUANTITY_FORMATS[quantity](format, value);
}

/** A metric `value` from core as a bare number in the user's units, for chart axes. */
export function convertQuantity({ units }: Formatter, quantity: Quantity, value: number): number {
  const quantityUnits: Partial<Record<Quantity, Unit>> = { ...units, waveHeight: units.height };
  return quantityUnits[quantity]?.fromMetric(value) ?? value;
}

/** An estimated height, rounded to a multiple of `step` in the user's unit. */
export function formatRoundedHeight(format: Formatter, heightM: number, step: number): string {
  const { fromMetric, toMetric } = format.units.height;
  return format.height(toMetric(Math.round(fromMetric(heightM) / step) * step));
}
