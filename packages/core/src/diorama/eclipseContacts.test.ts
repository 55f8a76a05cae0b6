import { expect, test } from 'vitest';
import { createEclipseSampler, findLocalEclipse } from '../sky/eclipses';
import { getMaximumMs, listContacts } from './eclipseContacts';
import { isEclipseInSky } from './skyMoment';

const GREATEST_MS = Date.parse('2027-08-02T10:07:00Z');

test('each contact of a total eclipse lies inside the phase that it bounds', () => {
  const luxor = { lat: 25.6872, lon: 32.6396 };
  const sampleEclipse = createEclipseSampler(luxor);
  const kinds = listContacts(findLocalEclipse(luxor, GREATEST_MS)).map(
    ({ timeMs }) => sampleEclipse(timeMs).kind,
  );
  expect(kinds).toEqual(['partial', 'total', 'total', 'total', 'partial']);
});

test('a partial eclipse has no second or third contact', () => {
  const contacts = listContacts(findLocalEclipse({ lat: 48.14, lon: 11.58 }, GREATEST_MS));
  expect(contacts.map(({ id }) => id)).toEqual(['first', 'maximum', 'fourth']);
});

test.each([
  ['sunset', '2028-01-26T15:08:00Z', 48, [9, 10, 11, 12, 13]],
  ['sunrise', '2030-06-01T06:28:00Z', 20, [-3, -2, -1, 0, 1]],
])(
  'the sun is up at the maximum of an eclipse that %s cuts short',
  (_, greatestTime, lat, lons) => {
    for (const lon of lons) {
      const eclipse = findLocalEclipse({ lat, lon }, Date.parse(greatestTime));
      expect(eclipse.visible.timeMs).not.toBe(eclipse.peak.timeMs);
      expect(isEclipseInSky(createEclipseSampler({ lat, lon })(getMaximumMs(eclipse)))).toBe(true);
    }
  },
);
