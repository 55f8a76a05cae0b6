import ICAL from 'ical.js';
import type { LatLon } from '../geo/place';
import { roundTo } from '../math/scalar';
import { MINUTE_MS } from './durations';
import type { TimeSpan } from './zoned';

export interface CalendarEvent extends TimeSpan {
  /** Stable across exports, so that importing an event again updates it. */
  uid: string;
  summary: string;
  description: string;
  location: string;
  position: LatLon;
}

function toUtcTime(timeMs: number): ICAL.Time {
  return ICAL.Time.fromJSDate(new Date(timeMs), true);
}

function createEventComponent(event: CalendarEvent, nowMs: number): ICAL.Component {
  const { startMs, endMs, position } = event;
  const component = new ICAL.Component('vevent');
  component.addPropertyWithValue('uid', event.uid);
  component.addPropertyWithValue('dtstamp', toUtcTime(nowMs));
  component.addPropertyWithValue('dtstart', toUtcTime(startMs));
  // RFC 5545 requires DTEND to be later than DTSTART, and calendars display whole minutes.
  component.addPropertyWithValue('dtend', toUtcTime(Math.max(endMs, startMs + MINUTE_MS)));
  component.addPropertyWithValue('summary', event.summary);
  component.addPropertyWithValue('description', event.description);
  component.addPropertyWithValue('location', event.location);
  component.addPropertyWithValue('geo', [roundTo(position.lat, 6), roundTo(position.lon, 6)]);
  return component;
}

/** An iCalendar (RFC 5545) file. Times are in UTC. */
export function createCalendarFile(events: CalendarEvent[], nowMs: number): string {
  const calendar = new ICAL.Component('vcalendar');
  calendar.addPropertyWithValue('version', '2.0');
  calendar.addPropertyWithValue('prodid', '-//Fellglow//Fellglow//EN');
  for (const event of events) calendar.addSubcomponent(createEventComponent(event, nowMs));
  return ICAL.stringify(calendar.toJSON());
}
