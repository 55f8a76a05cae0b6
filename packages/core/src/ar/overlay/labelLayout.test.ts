import { expect, test } from 'vitest';
import { createLabelLayout } from './labelLayout';

const BOUNDS = { x: 0, y: 0, width: 400, height: 600 };
const SIZE = { width: 80, height: 20 };
const createLayout = () => createLabelLayout(BOUNDS, { first: SIZE, second: SIZE, third: SIZE }, 0);
const matchPoint = (x, y) => ({ x: expect.closeTo(x, 1), y: expect.closeTo(y, 1) });

function layOutLabels(labelIds, point) {
  const layout = createLayout();
  for (const id of labelIds)
    layout.addBesidePoint({ id, sides: ['right', 'left'], gapPx: 10 }, point);
  return layout.positions;
}

test('a label takes its preferred side', () => {
  expect(layOutLabels(['first'], { x: 200, y: 300 }).first).toEqual(matchPoint(210, 290));
});

test('a label changes sides at the edge of the bounds', () => {
  expect(layOutLabels(['first'], { x: 390, y: 300 }).first).toEqual(matchPoint(300, 290));
});

test('a label with no free side is omitted', () => {
  const positions = layOutLabels(['first', 'second', 'third'], { x: 200, y: 300 });
  expect(Object.keys(positions)).toEqual(['first', 'second']);
});

test('edge labels for the same direction are stacked', () => {
  const layout = createLayout();
  layout.addAtEdge('first', 90);
  layout.addAtEdge('second', 90);
  expect(layout.positions).toEqual({ first: matchPoint(320, 290), second: matchPoint(320, 266) });
});
