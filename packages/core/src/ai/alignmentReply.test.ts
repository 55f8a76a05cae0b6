import { expect, test } from 'vitest';
import { parseAlignmentReply } from './alignmentReply';

test('reads an object inside a code fence', () => {
  expect(parseAlignmentReply('Here:\n```json\n{"body":"sun"}\n```')).toEqual({ body: 'sun' });
});

test('drops null values and unknown keys, and keeps zero', () => {
  expect(parseAlignmentReply('{"elMin":0,"elMax":null,"search":true}')).toStrictEqual({ elMin: 0 });
});

test.each([
  'I cannot help with that.',
  '{}',
  '{"body":"moon"',
  '{"body":"mars"}',
  '{"azMin":"east"}',
  '{"dateFrom":"2027-02-30"}',
  '{"phaseMin":0.9,"phaseMax":0.1}',
])('rejects %j', (reply) => expect(parseAlignmentReply(reply)).toBeNull());
