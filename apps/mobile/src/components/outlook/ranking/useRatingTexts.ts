import type { Prediction } from '@fellglow/core/conditions/prediction';
import { getDepartureTimeMs, isReachable } from '@fellglow/core/outlook/departure';
import { isRecommended, type Verdict } from '@fellglow/core/outlook/rating';
import type { ViewFit } from '@fellglow/core/outlook/viewFit';
import Cloud from 'lucide-react-native/icons/cloud';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';
import { CONDITION_GLYPHS } from '@/components/art/conditionGlyphs';
import type { Glyph } from '@/components/ui/Icon';
import type { Tone } from '@/components/ui/Text';
import type { Spot } from '@/db/schema/spots';
import { useFormat } from '@/hooks/useFormat';
import { useNowMs } from '@/hooks/useNow';

const CLEARANCE_STEP_M = 10;

export interface RatingNote {
  glyph: Glyph;
  text: string;
  tone: Tone;
}

export interface Departure {
  label: string;
  /** Null once the departure time has passed. */
  time: string | null;
}

export function useRatingTexts({ zone, travelMinutes }: Spot) {
  const { t } = useTranslation('outlook');
  const format = useFormat(zone);
  const nowMs = useNowMs();

  /** Null for a spot without a travel time, and for an event that is not worth the trip. */
  function getDeparture(prediction: Prediction, verdict: Verdict): Departure | null {
    if (travelMinutes === null) return null;
    if (!isReachable(prediction, travelMinutes, nowMs))
      return { label: t('unreachable'), time: null };
    if (!isRecommended(verdict)) return null;
    const departureMs = getDepartureTimeMs(prediction, travelMinutes);
    if (departureMs <= nowMs) return { label: t('leaveNow'), time: null };
    return { label: t('leaveBy'), time: format.time(departureMs) };
  }

  function getCloudNote(clearanceM: number): RatingNote {
    const roundedM = Math.round(clearanceM / CLEARANCE_STEP_M) * CLEARANCE_STEP_M;
    if (roundedM <= 0) return { glyph: Cloud, text: t('underCloud'), tone: 'quiet' };
    const text = t('aboveCloud', { height: format.height(roundedM) });
    return { glyph: CONDITION_GLYPHS.cloudInversion, text, tone: 'blue' };
  }

  function listNotes(viewFit: ViewFit, cloudClearanceM: number | null): RatingNote[] {
    const notes = cloudClearanceM === null ? [] : [getCloudNote(cloudClearanceM)];
    if (viewFit === 'inView') notes.push({ glyph: Eye, text: t('inView'), tone: 'blue' });
    if (viewFit === 'behind') notes.push({ glyph: EyeOff, text: t('behind'), tone: 'quiet' });
    return notes;
  }

  return { getDeparture, listNotes };
}
