import { expect, test } from 'vitest';
import { placeModelLabels } from './modelLabels';

const listLabelsX = (markersX) =>
  placeModelLabels(
    markersX.map((x) => ({ x })),
    300,
  ).map(({ labelX }) => labelX);

test('labels with room stay on their markers', () => {
  expect(listLabelsX([250, 50, 150])).toEqual([50, 150, 250]);
});

test('the two labels below equal markers move apart', () => {
  expect(listLabelsX([150, 150, 150])).toEqual([118, 150, 182]);
});

test('labels at the start of the track stay inside it', () => {
  expect(listLabelsX([0, 0, 0])).toEqual([32, 32, 96]);
});
