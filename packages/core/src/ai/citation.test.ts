import { expect, test } from 'vitest';
import { extractCitation } from './citation';

const ITEMS = ['fog', 'aurora'];

test('resolves a marker and removes it from the text', () => {
  expect(extractCitation('Go out. [P2]', ITEMS)).toEqual({ text: 'Go out.', citedItem: 'aurora' });
});

test('skips a marker that refers to no item', () => {
  expect(extractCitation('Go [P0] [P9] [P1].', ITEMS)).toEqual({ text: 'Go.', citedItem: 'fog' });
});

test('takes the first of a list of markers', () => {
  expect(extractCitation('Both [P2, P1]', ITEMS)).toEqual({ text: 'Both', citedItem: 'aurora' });
});

test('cites nothing without a marker', () => {
  expect(extractCitation('Sleep in.', ITEMS).citedItem).toBeNull();
});
