import { expect, test } from 'vitest';
import { parseAnswerBlocks } from './answerBlocks';

const listSpans = (answer) => parseAnswerBlocks(answer).flatMap(({ spans }) => spans);
const listTexts = (spans) => spans.map(({ text }) => text);

test('tells headings, paragraphs and list items apart', () => {
  expect(
    parseAnswerBlocks('**Go.**\n\nIt is calm.\n---\n## Kit\n- Tripod\n2. Gloves'),
  ).toMatchObject([
    { kind: 'heading' },
    { kind: 'paragraph' },
    { kind: 'heading' },
    { kind: 'listItem', bullet: '•' },
    { kind: 'listItem', bullet: '2.' },
  ]);
});

test('marks bold runs inside a line', () => {
  const boldSpans = listSpans('**Fog** first, then **sun**').filter(({ isBold }) => isBold);
  expect(listTexts(boldSpans)).toEqual(['Fog', 'sun']);
});

test('marks times, bands and angles as readings, but not temperatures', () => {
  const spans = listSpans('06:40–09:10, 54–78 %, at 2.5° and 3°C');
  expect(listTexts(spans.filter(({ isReading }) => isReading))).toEqual([
    '06:40–09:10',
    '54–78\u00A0%',
    '2.5°',
  ]);
});

test('joins a number to its unit with a no-break space', () => {
  expect(listTexts(listSpans('200 m in 5 minutes'))).toEqual(['200\u00A0m in 5 minutes']);
});

test('drops italic and code delimiters', () => {
  expect(listTexts(listSpans('Use *one* `stop`'))).toEqual(['Use one stop']);
});

test.each([
  '<img src=x> [map](page) <b>bold</b>',
  '-5 degrees at dawn',
  '2 * 3 * 4',
  'An **open marker',
])('keeps %j as literal text', (answer) =>
  expect(listTexts(listSpans(answer)).join('')).toBe(answer),
);
