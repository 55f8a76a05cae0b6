import { expect, it } from 'vitest';
import { createNameIndex } from './nameIndex';

const findByName = createNameIndex([
  { name: 'Großer Ahornboden' },
  { name: 'Goðafoss' },
  { name: 'Pike’s Stockade' },
]);

it.each([
  ['GROSSER', 'Großer Ahornboden'],
  ['ahorn', 'Großer Ahornboden'],
  ['godaf', 'Goðafoss'],
  ["pike's sto", 'Pike’s Stockade'],
])('matches "%s" to %s', (text, expectedName) => {
  expect(findByName(text)).toEqual([{ name: expectedName }]);
});

it('does not match inside a word', () => {
  expect(findByName('horn')).toEqual([]);
});

it('matches nothing for punctuation alone', () => {
  expect(findByName(' - ')).toEqual([]);
});
