import { expect, it } from 'vitest';
import { getLabelDistancePt, getLabelShiftsPt, listSkyDirections } from './skyDirections';

function listBodyDirections(body, place, date) {
  return listSkyDirections(place, date).filter((direction) => direction.body === body);
}

it('points due east and west on the equator at the equinox', () => {
  const directions = listBodyDirections('sun', { lat: 0, lon: 0, zone: 'UTC' }, '2027-03-20');
  expect(directions.map(({ azimuthDeg }) => Math.round(azimuthDeg))).toEqual([90, 270]);
});

it('has no sun lines in polar day', () => {
  expect(
    listBodyDirections('sun', { lat: 67.93, lon: 13.09, zone: 'Europe/Oslo' }, '2027-06-21'),
  ).toEqual([]);
});

it('has only a moonset on a day without a moonrise', () => {
  const munich = { lat: 48.14, lon: 11.58, zone: 'Europe/Berlin' };
  expect(listBodyDirections('moon', munich, '2027-01-28').map(({ event }) => event)).toEqual([
    'set',
  ]);
});

it('separates the labels of a full moon rising where the sun rose', () => {
  expect(getLabelShiftsPt([90, 270, 90], 98)).toEqual([-13, 0, 13]);
});

it('moves the labels closer to the place on a narrow map', () => {
  expect([360, 430, 1280].map(getLabelDistancePt)).toEqual([78, 98, 98]);
});
