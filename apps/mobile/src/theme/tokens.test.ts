import { describe, expect, test } from 'vitest';
import { getCellColour } from './cellColours';
import { channelsOf, mixColours } from './colour';
import { ACCENT_NAMES, PALETTES } from './tokens';

function getLuminance(hex) {
  const [r, g, b] = channelsOf(hex)
    .map((value) => value / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function getContrast(a, b) {
  const [darker, lighter] = [getLuminance(a), getLuminance(b)].sort((x, y) => x - y);
  return (lighter + 0.05) / (darker + 0.05);
}

describe.each(Object.entries(PALETTES))('WCAG contrast in the %s theme', (themeName, palette) => {
  const surfaces = [palette.page, palette.card, palette.well, palette.field];

  test.each(['ink', 'quiet'])('%s text on every surface', (tone) => {
    for (const surface of surfaces) {
      expect(getContrast(palette[tone], surface)).toBeGreaterThanOrEqual(4.5);
    }
  });

  test.each(['blue', 'amber', 'green'])('text on a fully shaded %s table cell', (accent) => {
    expect(getContrast(palette.ink, getCellColour(themeName, accent, 1))).toBeGreaterThanOrEqual(
      4.5,
    );
  });

  test.each(ACCENT_NAMES)('%s text on every surface and its tint, and its label', (name) => {
    const { text, fill, on } = palette[name];
    for (const surface of [...surfaces, mixColours(palette.card, fill, 0.13)]) {
      expect(getContrast(text, surface)).toBeGreaterThanOrEqual(4.5);
    }
    expect(getContrast(on, fill)).toBeGreaterThanOrEqual(4.5);
  });
});
