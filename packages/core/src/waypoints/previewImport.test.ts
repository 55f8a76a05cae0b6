import { strToU8 } from 'fflate';
import { expect, test } from 'vitest';
import { runToEnd } from '../work/steps';
import { previewImport } from './previewImport';

const FIVE_ROWS = ['A,1,1', 'B,2,2', 'C,3,3', 'D,-4,-4', 'E,78.2,15.6'];
const SUMMIT = { name: 'Peñalara', lat: 40.849924, lon: -3.955423 };

function previewRows(rows, savedSpots = []) {
  return runToEnd(previewImport(strToU8(`name,lat,lon\n${rows.join('\n')}`), savedSpots));
}

test('a second import of five points adds 0 and finds 5 existing', () => {
  const savedSpots = previewRows(FIVE_ROWS).added;
  expect(previewRows(FIVE_ROWS, savedSpots)).toMatchObject({ added: [], existing: { length: 5 } });
});

test('a renamed spot still matches its point', () => {
  const savedSpots = [{ name: 'Renamed', lat: 1, lon: 1 }];
  expect(previewRows(['A,1,1'], savedSpots).existing).toHaveLength(1);
});

test('a rounded position with the same name matches, ignoring case and accents', () => {
  expect(previewRows(['PENALARA,40.8499,-3.9554'], [SUMMIT]).existing).toHaveLength(1);
});

test('another name a few metres from a saved spot is added', () => {
  expect(previewRows(['Hut,40.8499,-3.9554'], [SUMMIT]).added).toHaveLength(1);
});

test('a point repeated within the file is skipped', () => {
  const { skipped } = previewRows(['Palace,1,1', 'Palace,1.00001,0.99999']);
  expect(skipped).toEqual([{ reason: 'duplicate', name: 'Palace' }]);
});

test('points that share only a name or only a position are all added', () => {
  expect(previewRows(['Palace,1,1', 'Palace,2,2', 'Garden,1,1']).added).toHaveLength(3);
});
