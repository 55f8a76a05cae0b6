import { describe, expect, test } from 'vitest';
import { createFormatter } from './formatter';
import { CATALOGUES } from './i18n';
import { readTypedLength, readTypedNumber } from './typedNumber';

function placeholdersByKey(catalogue, prefix = '') {
  return Object.entries(catalogue).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [
          [
            prefix + key,
            value.trim() === '' ? 'empty' : [...new Set(value.match(/{{.*?}}/g))].sort(),
          ],
        ]
      : placeholdersByKey(value, `${prefix}${key}.`),
  );
}

test.each(['de', 'fr', 'es', 'it'])('%s has the keys and placeholders of English', (language) => {
  expect(Object.fromEntries(placeholdersByKey(CATALOGUES[language]))).toEqual(
    Object.fromEntries(placeholdersByKey(CATALOGUES.en)),
  );
});

describe('the formatter', () => {
  const formatter = (options) =>
    createFormatter({ language: 'en', units: 'metric', zone: 'Europe/Berlin', ...options });
  const plain = (text) => text.replace(/\s/g, ' ');

  test('converts a difference without the offset of a temperature', () => {
    const format = formatter({ units: 'imperial' });
    expect(plain(format.temperatureChange(2))).toBe('3.6 °F');
    expect(plain(format.temperature(2))).toBe('36 °F');
    expect(plain(format.height(3410))).toBe('11,188 ft');
  });

  test("shows a time on the place's day, not the phone's, and names the zone", () => {
    const moonriseMs = Date.parse('2027-01-29T00:03:00Z');
    expect(formatter().time(moonriseMs)).toBe('01:03');
    expect(formatter().date(moonriseMs)).toBe('Fri 29 Jan');
    expect(formatter().zoneNote(moonriseMs)).toBe('UTC+1');
    expect(formatter({ zone: 'Asia/Kathmandu' }).zoneNote(moonriseMs)).toBe('UTC+5:45');
    expect(formatter({ zone: 'America/New_York' }).zoneNote(moonriseMs)).toBeNull();
  });

  test('writes numbers and compass points in the language', () => {
    const format = formatter({ language: 'de' });
    expect(plain(format.distance(23.84))).toBe('23,8 km');
    expect(plain(format.bearing(95))).toBe('95° O');
  });

  test('never prints 360° or minus zero', () => {
    expect(plain(formatter().bearing(359.7))).toBe('0° N');
    expect(plain(formatter().temperature(-0.2))).toBe('0 °C');
  });
});

test.each([
  ['47,5', 47.5],
  [' −2.5° ', -2.5],
  ["3'410", 3410],
  ['', null],
  ['1e3', NaN],
  ['1,2,3', NaN],
])('the typed number %j is %s', (text, value) => expect(readTypedNumber(text)).toBe(value));

test.each([
  ['3,410', 3410],
  ['3.410', 3410],
  ['3.410,5', 3410.5],
  ['1,75', 1.75],
  ['0.125', 0.125],
])('the typed length %j is %s', (text, value) => expect(readTypedLength(text)).toBe(value));
