import { expect, test } from 'vitest';
import { createEclipseSampler, findLocalEclipse } from '../sky/eclipses';
import { listContacts } from './eclipseContacts';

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
