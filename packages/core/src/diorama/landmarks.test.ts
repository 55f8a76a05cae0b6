import { expect, test } from 'vitest';
import { ground, photographer, site } from '../../test/dioramaScene';
import { runToEnd } from '../work/steps';
import { listPeakLandmarks } from './landmarks';
import { getCut } from './orbit';

const HILL = { id: 'hill', name: 'Hill', ...site.getPosition(3000, 0) };
const KNOLL = { id: 'knoll', name: 'Knoll', ...site.getPosition(4500, 0) };

function listPeakIds(cut, subject = null) {
  return runToEnd(listPeakLandmarks({ ground, cut }, { photographer, subject }, [KNOLL, HILL])).map(
    ({ id }) => id,
  );
}

test('the lens view omits a peak behind another', () => {
  expect(listPeakIds(null)).toEqual(['hill']);
});

test('the model lists its peaks highest first', () => {
  expect(listPeakIds(getCut(10_000, null))).toEqual(['hill', 'knoll']);
});

test('the subject is not labelled again as a peak', () => {
  expect(listPeakIds(null, HILL)).toEqual([]);
});
