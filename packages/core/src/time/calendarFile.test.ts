import ICAL from 'ical.js';
import { expect, test } from 'vitest';
import { createCalendarFile } from './calendarFile';

const EVENT = {
  uid: 'moon-1@fellglow',
  startMs: Date.parse('2028-08-05T02:14:30Z'),
  endMs: Date.parse('2028-08-05T02:23:10Z'),
  summary: 'Moon over Blanca Peak',
  description: '600 mm',
  location: 'San Luis Lakes',
  position: { lat: 37.6729, lon: -105.7275 },
};

const getLines = (event) => createCalendarFile([event], 0).split('\r\n');

test('writes start and end in UTC', () => {
  expect(getLines(EVENT)).toEqual(
    expect.arrayContaining(['DTSTART:20280805T021430Z', 'DTEND:20280805T022310Z']),
  );
});

test('writes the position as GEO', () => {
  expect(getLines(EVENT)).toContain('GEO:37.6729;-105.7275');
});

test('extends a sub-second event to one minute', () => {
  expect(getLines({ ...EVENT, endMs: EVENT.startMs + 400 })).toContain('DTEND:20280805T021530Z');
});

test('round-trips a long summary with delimiters and line breaks', () => {
  const summary = `Großglockner; Nord, Süd \\ ${'🌕'.repeat(40)}\nEND:VEVENT`;
  const calendar = ICAL.Component.fromString(createCalendarFile([{ ...EVENT, summary }], 0));
  const events = calendar.getAllSubcomponents('vevent');
  expect(events.map((event) => event.getFirstPropertyValue('summary'))).toEqual([summary]);
});
