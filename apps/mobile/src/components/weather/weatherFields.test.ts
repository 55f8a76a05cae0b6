import { HOUR_MS } from '@fellglow/core/time/durations';
import { expect, test } from 'vitest';
import { createFormatter } from '@/i18n/formatter';
import { i18n } from '@/i18n/i18n';
import { isFieldUnavailable, listFieldGroups } from './weatherFields';

function findField(label, merged, units = 'metric') {
  const forecast = { merged: { windsAloft: [], ...merged }, aerosolOpticalDepth: null };
  const format = createFormatter({ language: 'en', units, zone: 'UTC' });
  const t = i18n.getFixedT('en', ['weather', 'detail']);
  const fields = listFieldGroups(forecast, [0, HOUR_MS], format, t).flat();
  return fields.find((field) => field.label === label);
}

test('a missing hour stays missing, and 0 stays a value', () => {
  const { cells } = findField('Low cloud', { cloudLowPct: { startMs: 0, values: [null, 0] } });
  expect(cells).toMatchObject([null, { text: '0' }]);
});

test.each(['Aerosols', 'Winds aloft', 'Model agreement'])(
  '%s without data is unavailable',
  (label) => {
    expect(isFieldUnavailable(findField(label, {}))).toBe(true);
  },
);

test('a dew-point spread of 2 K is 3.6 °F', () => {
  const merged = { dewPointSpreadK: { startMs: 0, values: [2] } };
  expect(findField('Dew-point spread', merged, 'imperial').cells[0].text).toBe('3.6');
});
