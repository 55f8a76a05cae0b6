import { describe, expect, it } from 'vitest';
import { readChatCompletion } from './chatCompletion';

describe('readChatCompletion', () => {
  it.each([
    ['\n\nAt dawn.', 'At dawn.'],
    ['<think>Fog clears.</think>At dawn.', 'At dawn.'],
    ['Fog clears.</think>At dawn.', 'At dawn.'],
    ['<think>Fog clea', null],
    ['', null],
    [null, null],
  ])('reads the content %j as %j', (content, expected) => {
    expect(readChatCompletion({ choices: [{ message: { content } }] })).toBe(expected);
  });

  it('returns null without choices', () => {
    expect(readChatCompletion({ choices: [] })).toBeNull();
  });
});
