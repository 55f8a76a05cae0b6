import type { Language, UnitSystem } from '@fellglow/core/api/ai';
import { numberFormats } from './numberFormats';
import { timeFormats } from './timeFormats';

/** Stands for a figure that is not known. */
export const UNKNOWN_FIGURE = '–';

export interface FormatterOptions {
  language: Language;
  units: UnitSystem;
  zone: string;
}

/** Turns core's metric numbers and UTC times into the user's words, units and the place's time. */
export function createFormatter({ language, units, zone }: FormatterOptions) {
  return { ...numberFormats(language, units), ...timeFormats(language, zone) };
}

export type Formatter = ReturnType<typeof createFormatter>;

/** Joins the facts that are present with middle dots. */
export function joinFacts(...facts: (string | null | undefined | false)[]): string {
  return facts.filter(Boolean).join(' · ');
}
