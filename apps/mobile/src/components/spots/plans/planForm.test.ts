import { expect, test } from 'vitest';
import { createFormatter } from '@/i18n/formatter';
import { createPlanForm } from './planForm';

const PLAN = {
  id: 'plan',
  name: 'Moonrise',
  // The second 02:30 of the night on which summer time ends.
  dateTime: Date.parse('2027-10-31T01:30:10.250Z'),
  zone: 'Europe/Vienna',
  focalMm: 600,
  note: null,
};

function submitForm(changes) {
  const format = createFormatter({ language: 'en', units: 'metric', zone: PLAN.zone });
  const { schema, defaultValues } = createPlanForm(PLAN, format);
  return schema.safeParse({ ...defaultValues, ...changes });
}

test('a rename keeps the exact instant', () => {
  expect(submitForm({ name: 'Tower' }).data).toMatchObject({
    name: 'Tower',
    dateTime: PLAN.dateTime,
  });
});

test.each([
  ['20:19', '2028-08-04T18:19:00Z'],
  ['2019', '2028-08-04T18:19:00Z'],
  ['5.07.30', '2028-08-04T03:07:30Z'],
])('the time "%s" is interpreted in the zone of the plan', (time, expected) => {
  expect(submitForm({ date: '2028-08-04', time }).data.dateTime).toBe(Date.parse(expected));
});

test.each([
  ['time', '24:00'],
  ['focalMm', ''],
  ['focalMm', '800'],
])('rejects %s "%s"', (field, text) => {
  expect(submitForm({ [field]: text }).error.issues).toMatchObject([{ path: [field] }]);
});
