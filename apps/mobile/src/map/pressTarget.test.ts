import { expect, it } from 'vitest';
import { findPressTarget } from './pressTarget';

const pressed = { lat: 0, lon: 0 };
const line = { geometry: { type: 'LineString' }, properties: { lineId: 'ray' } };

function createPoint(lon, properties) {
  return { geometry: { type: 'Point', coordinates: [lon, 0] }, properties };
}

it('chooses the nearest of overlapping pins', () => {
  const features = [createPoint(2, { pinId: 'far' }), createPoint(1, { pinId: 'near' })];
  expect(findPressTarget(features, pressed)).toEqual({ kind: 'pin', id: 'near' });
});

it('prefers a cluster to a line', () => {
  expect(findPressTarget([line, createPoint(1, { point_count: 3 })], pressed).kind).toBe('cluster');
});

it('chooses a line when there is no pin', () => {
  expect(findPressTarget([line], pressed)).toEqual({ kind: 'line', id: 'ray' });
});
