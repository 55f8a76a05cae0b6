import type { LatLon } from '../../geo/place';
import type { LocalDate } from '../../time/zoned';
import { formatLine, formatRoundedPosition, formatSection } from './factLines';

interface AlignmentFactsInputs {
  position: LatLon;
  today: LocalDate;
  hasSubject: boolean;
}

/** The subject's position stays on the device, which derives the angles from it. */
export function buildAlignmentFacts({ position, today, hasSubject }: AlignmentFactsInputs): string {
  return formatSection('Overview', [
    formatLine('Place', {
      'rounded position': formatRoundedPosition(position),
      hemisphere: position.lat < 0 ? 'southern' : 'northern',
    }),
    formatLine('Now', { date: today }),
    formatLine('Subject', { state: hasSubject ? 'chosen' : 'not chosen yet' }),
  ]).join('\n');
}
