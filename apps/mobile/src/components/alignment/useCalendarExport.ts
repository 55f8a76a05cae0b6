import type { Shot } from '@fellglow/core/alignment/shot';
import { positionKey } from '@fellglow/core/geo/place';
import { hashText } from '@fellglow/core/math/random';
import type { CalendarEvent } from '@fellglow/core/time/calendarFile';
import { MINUTE_MS } from '@fellglow/core/time/durations';
import type { TimeSpan } from '@fellglow/core/time/zoned';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useSetting } from '@/hooks/useSettings';
import { createFormatter } from '@/i18n/formatter';
import { useServices } from '@/runtime/context';
import { showToast } from '@/store/toast';
import { shareFile } from '@/utils/shareFile';

/** `window` is the pass. Without it, the event starts at `timeMs`. */
export type CalendarShot = Shot & { window?: TimeSpan };

interface CalendarExport {
  title: string;
  location: string;
  shots: CalendarShot[];
}

/** Shares one iCalendar file with an event for each shot. */
export function useCalendarExport() {
  const { t } = useTranslation('alignment');
  const { clock } = useServices();
  const language = useSetting('language');
  const units = useSetting('units');

  function describeShot({ photographer, timeMs, aim, camera }: Shot): string {
    const format = createFormatter({ language, units, zone: photographer.zone });
    return t('calendar.description', {
      time: format.timeWithSeconds(timeMs),
      zone: photographer.zone,
      position: format.position(photographer, 5),
      azimuth: format.azimuth(aim.azimuthDeg, 1),
      elevation: format.degrees(aim.elevationDeg, 1),
      focalLength: format.focalLength(camera.focalMm),
    });
  }

  async function shareCalendar({ title, location, shots }: CalendarExport): Promise<void> {
    const events = shots.map((shot): CalendarEvent => {
      const { photographer, timeMs, window } = shot;
      return {
        uid: `${Math.floor(timeMs / MINUTE_MS)}-${hashText(positionKey(photographer))}@fellglow`,
        startMs: window?.startMs ?? timeMs,
        endMs: window?.endMs ?? timeMs,
        summary: title,
        description: describeShot(shot),
        location,
        position: photographer,
      };
    });
    const { createCalendarFile } = await import('@fellglow/core/time/calendarFile');
    const text = createCalendarFile(events, clock.nowMs());
    await shareFile({ name: `${title}.ics`, mimeType: 'text/calendar', text });
  }

  return useMutation({
    mutationFn: shareCalendar,
    onError: () => showToast({ kind: 'error', message: t('calendar.failed') }),
  });
}
