import { describe, expect, test } from 'vitest';
import { channelsOf, mixColours } from './colour';
import { ACCENT_NAMES, PALETTES } from './tokens';

function luminance(hex) {
  const [r, g, b] = channelsOf(hex)
    .map((value) => value / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function contrast(a, b) {
  const [darker, lighter] = [luminance(a), luminance(b)].sort((x, y) => x - y);
  return (lighter + 0.05) / (darker + 0.05);
}

describe.each(Object.entries(PALETTES))('WCAG contrast in the %s theme', (_name, palette) => {
  const surfaces = [palette.page, palette.card, palette.well, palette.field];

  test.each(['ink', 'quiet'])('%s text on every surface', (tone) => {
    for (const surface of surfaces) {
      expect(contrast(palette[tone], surface)).toBeGreaterThanOrEqual(4.5);
    }
  });

  test.each(ACCENT_NAMES)('%s text on every surface and its tint, and its label', (name) => {
    const { text, fill, on } = palette[name];
    for (const surface of [...surfaces, mixColours(palette.card, fill, 0.13)]) {
      expect(contrast(text, surface)).toBeGreaterThanOrEqual(4.5);
    }
    expect(contrast(on, fill)).toBeGreaterThanOrEqual(4.5);
  });
});
