import { searchAlignments } from '@fellglow/core/alignment/search';
import { getSite } from '@fellglow/core/alignment/shot';
import { destination } from '@fellglow/core/geo/geodesy';
import { placeAt } from '@fellglow/core/geo/zone';
import { runToEnd } from '@fellglow/core/work/steps';
import { describe, expect, test } from 'vitest';
import { createFormatter } from '@/i18n/formatter';
import { createDefaultValues, createMonthRange, createSearchValues } from './initialValues';
import { createAlignmentSchema } from './schema';
import { mergeForReview } from './values';

const METRIC = createFormatter({ language: 'en', units: 'metric', zone: 'UTC' });
const IMPERIAL = createFormatter({ language: 'en', units: 'imperial', zone: 'UTC' });
const VALLEY = placeAt({ lat: 47.1, lon: 11.2 }, { elevationM: 600 });
const TOWER = placeAt(destination(VALLEY, 100, 2000), { elevationM: 700 });
const DEFAULTS = createDefaultValues(VALLEY, null, '2027-01-01', METRIC);
const AIMED = { subject: TOWER, subjectHeight: '50', followsSubject: true };

function parseValues(changes, format = METRIC) {
  return createAlignmentSchema({ t: (key) => key, format }).safeParse({ ...DEFAULTS, ...changes });
}

const getSearch = (changes, format) => parseValues(changes, format).data.search;

describe('ranges', () => {
  test('follow the subject and the tolerances', () => {
    expect(
      getSearch({ ...AIMED, placement: 'behind', elevationTolerance: '1' }).query,
    ).toMatchObject({
      azMin: expect.closeTo(98.5, 3),
      azMax: expect.closeTo(101.5, 3),
      elMin: expect.closeTo(3.2324, 3),
      elMax: expect.closeTo(5.2324, 3),
    });
  });

  test('are one disc radius higher for "resting on top"', () => {
    const getElMin = (placement) => getSearch({ ...AIMED, placement }).query.elMin;
    expect(getElMin('onTop') - getElMin('behind')).toBeCloseTo(0.26);
  });

  test('keep the typed elevation while a ground height is unknown', () => {
    const search = getSearch({ ...AIMED, subject: { ...TOWER, elevationM: null } });
    expect(search).toMatchObject({
      placement: null,
      query: { azMin: expect.closeTo(98.5), elMin: 0, elMax: 12 },
    });
  });

  test('accept decimal commas, negative elevations and a range across north', () => {
    const { query } = getSearch({ azMin: '350,5', azMax: '0', elMin: '−0,5', elMax: '6°' });
    expect(query).toMatchObject({ azMin: 350.5, azMax: 0, elMin: -0.5, elMax: 6 });
  });

  test('drop a subject outside the typed azimuth range', () => {
    expect(getSearch({ subject: TOWER, azMin: '250', azMax: '260' }).subject).toBeNull();
  });
});

test('heights in feet are converted to metres', () => {
  const { subject } = getSearch(
    { ...AIMED, subjectGround: '10,000', subjectHeight: '100' },
    IMPERIAL,
  );
  expect(subject).toMatchObject({
    elevationM: expect.closeTo(3048),
    heightM: expect.closeTo(30.48),
  });
});

test.each([
  ['azMin', 'error.number', { azMin: '' }],
  ['azMax', 'error.number', { azMax: '361' }],
  ['azMax', 'error.emptyAzimuth', { azMin: '360', azMax: '0' }],
  ['elMax', 'error.elevationOrder', { elMin: '6', elMax: '2' }],
  ['subjectHeight', 'error.number', { ...AIMED, subjectHeight: 'tall' }],
  ['azimuthTolerance', 'error.number', { ...AIMED, azimuthTolerance: '0' }],
  ['dateTo', 'error.dateOrder', { dateTo: '2026-12-31' }],
  ['dateTo', 'error.tooManyDays', { dateTo: '2028-01-02' }],
  ['subject', 'error.samePlace', { ...AIMED, subject: VALLEY }],
  ['subject', 'error.tooFar', { ...AIMED, subject: { ...TOWER, lat: -47 } }],
  ['subject', 'error.noSubject', { mode: 'standing' }],
  [
    'subjectGround',
    'error.unknownGround',
    { mode: 'standing', subject: { ...TOWER, elevationM: null } },
  ],
])('%s reports %s', (name, message, changes) => {
  expect(parseValues(changes).error.issues).toMatchObject([{ path: [name], message }]);
});

test('a standing search ignores errors in the hidden range fields', () => {
  expect(parseValues({ ...AIMED, mode: 'standing', azimuthTolerance: 'x' }).success).toBe(true);
});

test('a search round-trips through the form values', () => {
  const search = getSearch({ ...AIMED, azimuthTolerance: '0,2', phaseMinPct: 55, light: 'night' });
  expect(getSearch(createSearchValues(search, METRIC))).toEqual(search);
});

test.each([
  ['a place without a direction', VALLEY],
  ['a view to the north', { ...VALLEY, viewAzimuthDeg: 0 }],
  ['a subject to the north', { ...VALLEY, subject: { lat: 47.2, lon: 11.2, heightM: null } }],
  ['the equator', placeAt({ lat: 0, lon: 37 })],
  ['the South Pole', placeAt({ lat: -90, lon: 0 })],
])('the defaults give results for %s', (_, place) => {
  const { query, photographer } = getSearch(createDefaultValues(place, null, '2027-01-01', METRIC));
  expect(runToEnd(searchAlignments(query, getSite(photographer))).passes).not.toEqual([]);
});

test('a one-year preset across a leap day has 366 days', () => {
  expect(createMonthRange('2027-10-21', 12).dateTo).toBe('2028-10-20');
});

test('mergeForReview marks only the fields that change', () => {
  expect(mergeForReview(DEFAULTS, { body: 'moon', phaseMinPct: 90 }).reviewFields).toEqual([
    'phaseMinPct',
  ]);
});
