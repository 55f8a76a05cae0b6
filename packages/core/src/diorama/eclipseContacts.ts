import type { LocalEclipse } from '../sky/eclipses';
import { SECOND_MS } from '../time/durations';
import type { TimeSpan } from '../time/zoned';

export interface EclipseContact {
  id: 'first' | 'second' | 'maximum' | 'third' | 'fourth';
  /** A whole second. */
  timeMs: number;
}

/** Rounds inward, so that each end still belongs to the phase. */
export function roundToSeconds({ startMs, endMs }: TimeSpan): TimeSpan {
  return {
    startMs: Math.ceil(startMs / SECOND_MS) * SECOND_MS,
    endMs: Math.floor(endMs / SECOND_MS) * SECOND_MS,
  };
}

/** The whole second of the greatest coverage, while the sun is up if it ever is. */
export function getMaximumMs({ visible, peak }: LocalEclipse): number {
  const { timeMs } = visible ?? peak;
  // A maximum at sunset or sunrise is rounded toward the daylight.
  if (timeMs < peak.timeMs) return Math.floor(timeMs / SECOND_MS) * SECOND_MS;
  if (timeMs > peak.timeMs) return Math.ceil(timeMs / SECOND_MS) * SECOND_MS;
  return Math.round(timeMs / SECOND_MS) * SECOND_MS;
}

/** In time order. */
export function listContacts(eclipse: LocalEclipse): EclipseContact[] {
  const partial = roundToSeconds(eclipse.partial);
  const contacts: EclipseContact[] = [
    { id: 'first', timeMs: partial.startMs },
    { id: 'maximum', timeMs: getMaximumMs(eclipse) },
    { id: 'fourth', timeMs: partial.endMs },
  ];
  if (eclipse.central) {
    const { startMs, endMs } = roundToSeconds(eclipse.central);
    contacts.push({ id: 'second', timeMs: startMs }, { id: 'third', timeMs: endMs });
  }
  return contacts.sort((a, b) => a.timeMs - b.timeMs);
}
