import { expect, test } from 'vitest';
import { createPlanDraft, getPlanShot } from '@/db/planShot';
import {
  getAlignmentResultsLink,
  getDioramaLink,
  getStandingLinesLink,
  parseAlignmentSearch,
  parseShot,
  parseStandingSearch,
} from './shotParams';

const zone = 'America/Denver';
const photographer = {
  name: 'Lakes & dunes?',
  lat: 37.6729,
  lon: -105.7275,
  elevationM: null,
  heightM: 1.2,
  zone,
};
const subject = { name: null, lat: 37.5775, lon: -105.4856, elevationM: 0, heightM: 12, zone };
const PASS_QUERY = {
  body: 'moon',
  dateFrom: '2027-10-21',
  dateTo: '2028-10-20',
  phaseMin: 0,
  phaseMax: 0.4,
  trend: 'waxing',
  light: 'twilight',
};
const SEARCH = {
  photographer,
  subject,
  placement: 'behind',
  query: {
    ...PASS_QUERY,
    azMin: 350,
    azMax: 0,
    elMin: -1,
    elMax: 6,
    pageStartMs: 1_830_000_000_000,
  },
};
const SHOT = {
  photographer,
  subject,
  timeMs: 1_849_054_742_000,
  body: 'moon',
  camera: { focalMm: 400, sensor: 'apsC', orientation: 'portrait' },
  aim: { azimuthDeg: 0, elevationDeg: -0.5 },
};

const getParams = (link) => Object.fromEntries(new URL(link, 'fellglow://app').searchParams);

test('a shot round-trips through a Diorama link', () => {
  expect(parseShot(getParams(getDioramaLink(SHOT)))).toEqual(SHOT);
});

test('a shot without subject or body round-trips through a Diorama link', () => {
  const shot = { ...SHOT, subject: null, body: null };
  expect(parseShot(getParams(getDioramaLink(shot)))).toEqual(shot);
});

test('a shot round-trips through a plan', () => {
  expect(getPlanShot(createPlanDraft(SHOT, { name: 'Moonrise', note: null }))).toEqual(SHOT);
});

test('a Diorama link carries its search', () => {
  expect(parseAlignmentSearch(getParams(getDioramaLink(SHOT, SEARCH)))).toEqual(SEARCH);
});

test('a standing search round-trips through its link', () => {
  const search = {
    subject,
    eyeHeightM: 0,
    maxDistanceM: 3000,
    placement: 'onTop',
    query: PASS_QUERY,
  };
  expect(parseStandingSearch(getParams(getStandingLinesLink(search)))).toEqual(search);
});

test.each([
  { lat: '91' },
  { azMin: '' },
  { elMax: 'NaN' },
  { body: 'mars' },
  { dateFrom: '2028-02-30' },
  { dateTo: '2030-01-01' },
])('a results link with %j is rejected', (invalidParams) => {
  const params = { ...getParams(getAlignmentResultsLink(SEARCH)), ...invalidParams };
  expect(parseAlignmentSearch(params)).toBeNull();
});
