import type { MapColours } from '@/theme/mapColours';

export const FONT_STACK = 'Fraunces';

/** Everything but the bundled glyph ranges, and the kana, Han and Hangul that MapLibre rasterises. */
const UNSUPPORTED_CHARACTERS =
  /[^\u0020-\u04ff\u1e00-\u1eff\u2000-\u20ff\u3041-\u30ff\u4e00-\u9fff\uac00-\ud7a3]/g;

/**
 * Removes the characters that have no glyph file. In native MapLibre, one failed glyph request
 * leaves the whole tile undrawn, including its pins.
 */
export function toLabelText(name: string | null | undefined): string {
  return (name ?? '').replace(UNSUPPORTED_CHARACTERS, ' ').replace(/ +/g, ' ').trim();
}

export function createTextPaint(colours: MapColours, textColour = colours.label) {
  return { 'text-color': textColour, 'text-halo-color': colours.halo, 'text-halo-width': 1.5 };
}
