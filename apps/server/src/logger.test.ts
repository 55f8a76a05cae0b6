import { expect, it } from 'vitest';
import { createLogger } from './logger';

it('logs the type and code of an error and its cause, without their messages', () => {
  const lines = [];
  const cause = Object.assign(new RangeError('key 47.42,11.02'), { code: '57P01' });
  const error = new Error('Failed query\nparams: 47.42,11.02', { cause });

  createLogger('info', { write: (line) => lines.push(line) }).error({ error }, 'failed');

  expect(JSON.parse(lines[0]).error.cause).toMatchObject({ type: 'RangeError', code: '57P01' });
  expect(lines[0]).not.toContain('47.42');
});
