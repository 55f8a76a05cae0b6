import { expect, it } from 'vitest';
import { toLabelText } from './text';

it.each(['Vík í Mýrdal', 'Эльбрус', 'Hạ Long', '富士山'])('keeps %s', (name) => {
  expect(toLabelText(name)).toBe(name);
});

it('removes characters that have no glyph file', () => {
  expect(toLabelText('🌄 High ★ Dune')).toBe('High Dune');
});
