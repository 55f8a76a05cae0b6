import { expect, test } from 'vitest';
import { splitAtNulls } from './paths';

test('missing values split a curve into runs', () => {
  expect(splitAtNulls([null, 0, 1, null, null, 2])).toEqual([[0, 1], [2]]);
});
