import { describe, expect, test } from 'vitest';
import { findBestResult, isRecordPreferred, parseEventRef } from './eventSelection';

describe('parseEventRef', () => {
  test.each([undefined, '', 'tomorrow', '2027-02-30', ['2027-10-21']])(
    'rejects the date %j',
    (date) => {
      expect(parseEventRef('afterglow', { date })).toBeNull();
    },
  );

  test('drops the part of a condition that comes once a day', () => {
    expect(parseEventRef('afterglow', { date: '2027-10-21', part: 'evening' }).part).toBeNull();
  });

  test('defaults to the morning for a condition that comes twice a day', () => {
    expect(parseEventRef('goldenLight', { date: '2027-10-21' }).part).toBe('morning');
  });
});

describe('findBestResult', () => {
  test('returns the badge with the highest central estimate', () => {
    const badges = [40, 70, 55].map((central) => ({ condition: 'afterglow', central }));
    expect(findBestResult({ badges, absences: [] }, 'afterglow')).toBe(badges[1]);
  });

  test('returns the best prediction of an unlikely condition', () => {
    const absence = { condition: 'rainbow', reason: 'unlikely', best: { central: 4 } };
    expect(findBestResult({ badges: [], absences: [absence] }, 'rainbow')).toBe(absence.best);
  });
});

describe('isRecordPreferred', () => {
  const [PAST_MS, NOW_MS, FUTURE_MS] = [100, 200, 300];
  const createRecord = (windowEnd, judgement = null) => ({ prediction: { windowEnd }, judgement });
  const createLive = (endMs) => ({ window: { endMs } });
  const exclusion = { reason: 'unavailable', input: 'upperAir' };

  test.each([
    ['a judged event', createRecord(FUTURE_MS, { outcome: 'yes' }), createLive(FUTURE_MS), true],
    ['an upcoming event', createRecord(FUTURE_MS), createLive(FUTURE_MS), false],
    ['an upcoming event without a forecast', createRecord(FUTURE_MS), null, true],
    ['an upcoming event that is now excluded', createRecord(FUTURE_MS), exclusion, false],
    ['a past event', createRecord(PAST_MS), createLive(PAST_MS), true],
    ['a past event outside the forecast', createRecord(PAST_MS), exclusion, true],
    ['an event that a refresh moved later', createRecord(PAST_MS), createLive(FUTURE_MS), false],
  ])('%s', (_title, record, liveResult, expected) => {
    expect(isRecordPreferred(record, liveResult, NOW_MS)).toBe(expected);
  });
});
