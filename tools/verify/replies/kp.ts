import assert from 'node:assert/strict';
import type { RecordingChecker } from './recording';
import { expectSourceError, getExpectedErrorCode, runWithReplay } from './replay';

/** A date, an hour and the Kp that follows them, in both the row and the object format. */
const SLOT_PATTERN = /"(\d{4}-\d\d-\d\d)[T ](\d\d):00:00",\s*(?:"kp":\s*)?"?([\d.]+)/g;

export const kpChecker: RecordingChecker = {
  acceptsRecording: ({ source }) => source === 'swpc',
  checkRecording({ status, body }) {
    const expectedSlots = [...body.toString().matchAll(SLOT_PATTERN)].map(([, date, hour, kp]) => ({
      startMs: Date.parse(`${date}T${hour}:00Z`),
      kp: Number(kp),
    }));
    const options = { status, getBody: () => body, getEnv: (url: string) => ({ KP_URL: url }) };
    return runWithReplay(options, async ({ sources }) => {
      const request = sources.kp.fetchValue(null);
      // Another SWPC product at KP_URL, such as the OVATION grid, must not be read as Kp.
      if (expectedSlots.length === 0)
        return expectSourceError(request, getExpectedErrorCode(status) ?? 'malformed');
      assert.deepEqual(await request, expectedSlots);
      return `${expectedSlots.length} slots match, highest Kp ${Math.max(...expectedSlots.map(({ kp }) => kp))}`;
    });
  },
};
