import { expect, it } from 'vitest';
import { readBuildingHeight, readDirectionDeg, readElevationM } from './tags';

it.each([
  ['4', 4],
  ['12.13 m', 12.1],
  ['4m', 4],
  ['0,8', 0.8],
  ['30 ft', 9.1],
  [`7'4"`, 2.2],
  ['10;12', 10],
])('reads height=%s as %d m', (height, heightM) => {
  expect(readBuildingHeight({ height })).toEqual({ heightM, heightIsGuess: false });
});

it.each([
  [{ 'building:levels': '2.5' }, 9.5],
  [{ 'building:levels': '3;4' }, 11],
  [{ building: 'shed' }, 5],
  [{ height: 'tall' }, 8],
  [{ height: '-5' }, 8],
])('estimates the height of %j as %d m', (tags, heightM) => {
  expect(readBuildingHeight(tags)).toEqual({ heightM, heightIsGuess: true });
});

it.each([
  ['868m', 868],
  ['1,867', 1867],
  ['14,345 ft', 4372],
  ['-28', -28],
  ['14345', null],
  [undefined, null],
])('reads ele=%s as %s', (ele, expectedM) => {
  expect(readElevationM({ ele })).toBe(expectedM);
});

it.each([
  ['0', 0],
  ['360', 0],
  ['WNW', 292.5],
  ['north', 0],
  ['southwest', 225],
  ['350-30', 10],
  ['0-360', undefined],
  ['-45', undefined],
  ['forward', undefined],
  [undefined, undefined],
])('reads direction=%s as %s', (direction, expectedDeg) => {
  expect(readDirectionDeg({ direction })).toBe(expectedDeg);
});
