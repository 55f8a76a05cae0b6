import { describe, expect, it } from 'vitest';
import { createResponse } from '../../../test/fixture';
import { parseKp } from './parse';

describe('parseKp', () => {
  it.each([
    ['objects', [{ time_tag: '2026-07-25T03:00:00', kp: 4.67 }]],
    [
      'rows under a header',
      [
        ['time_tag', 'kp'],
        ['2026-07-25 03:00:00', '4.67'],
      ],
    ],
  ])('reads %s with times in UTC', (_name, body) => {
    expect(parseKp(createResponse(body))).toEqual([
      { startMs: Date.UTC(2026, 6, 25, 3), kp: 4.67 },
    ]);
  });

  it.each([
    ['an empty list', []],
    ['a Kp above 9', [{ time_tag: '2026-07-25T03:00:00', kp: 12 }]],
    ['trailing bytes', '[{"time_tag":"2026-07-25T03:00:00","kp":2}]null}]'],
  ])('rejects %s', (_name, body) => {
    expect(() => parseKp(createResponse(body))).toThrow();
  });
});
