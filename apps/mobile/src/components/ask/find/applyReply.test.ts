import { expect, test } from 'vitest';
import { createDefaultValues } from '@/components/alignment/form/initialValues';
import { createFormatter } from '@/i18n/formatter';
import { i18n } from '@/i18n/i18n';
import { applyReply } from './applyReply';

const PLACE = { name: null, lat: 0, lon: 10, elevationM: 800, zone: 'UTC' };
const format = createFormatter({ language: 'en', units: 'imperial', zone: PLACE.zone });
const createValues = (place) => createDefaultValues(place, null, '2027-10-21', format);
const WITHOUT_SUBJECT = createValues(PLACE);
const WITH_SUBJECT = createValues({ ...PLACE, subject: { lat: 0, lon: 9.9, heightM: 60 } });

const applySettings = (values, settings) =>
  applyReply(values, JSON.stringify(settings), { t: i18n.getFixedT('en', 'alignment'), format });

test('marks exactly the fields that changed', () => {
  const settings = { body: 'moon', phaseMin: 0.95, dateFrom: '2028-03-01', dateTo: '2028-05-31' };
  expect(applySettings(WITH_SUBJECT, settings)).toMatchObject({
    outcome: 'filled',
    values: {
      phaseMinPct: 95,
      dateTo: '2028-05-31',
      reviewFields: ['dateFrom', 'dateTo', 'phaseMinPct'],
    },
  });
});

test('an elevation range keeps the azimuths of the subject and stops following it', () => {
  expect(applySettings(WITH_SUBJECT, { elMin: 2, elMax: 6 }).values).toMatchObject({
    followsSubject: false,
    azMin: '268.5',
    azMax: '271.5',
    elMin: '2',
    elMax: '6',
  });
});

test('a placement on a subject wins over angles', () => {
  const { values } = applySettings(WITH_SUBJECT, { placement: 'behind', azMin: 10, azMax: 20 });
  expect(values).toMatchObject({ followsSubject: true, reviewFields: ['placement'] });
});

test('converts a height to the unit of the form', () => {
  expect(applySettings(WITH_SUBJECT, { subjectHeightM: 30.48 }).values.subjectHeight).toBe('100');
});

test.each([{ placement: 'onTop' }, { mode: 'standing' }])(
  '%j asks for a missing subject',
  (settings) => {
    expect(applySettings(WITHOUT_SUBJECT, settings).outcome).toBe('needsSubject');
  },
);

test('reports a form that already matches', () => {
  expect(applySettings(WITHOUT_SUBJECT, { body: 'moon' }).outcome).toBe('unchanged');
});

test('tolerates an error that the form already had', () => {
  expect(applySettings({ ...WITHOUT_SUBJECT, azMin: 'abc' }, { body: 'sun' }).outcome).toBe(
    'filled',
  );
});

test.each([
  { azMin: 120, azMax: 400 },
  { elMin: 6, elMax: 2 },
  { phaseMin: 90, phaseMax: 100 },
  { dateFrom: '2028-01-01', dateTo: '2030-01-01' },
  { dateFrom: '2028-05-01', dateTo: '2028-03-01' },
])('%j leaves the whole form unchanged', (settings) => {
  expect(applySettings(WITHOUT_SUBJECT, { body: 'sun', ...settings })).toEqual({
    outcome: 'unusable',
    values: WITHOUT_SUBJECT,
  });
});
