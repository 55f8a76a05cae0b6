import type { PeriodKind } from '@fellglow/core/outlook/periods';
import type { Verdict } from '@fellglow/core/outlook/rating';
import Bed from 'lucide-react-native/icons/bed';
import Check from 'lucide-react-native/icons/check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Contrast from 'lucide-react-native/icons/contrast';
import House from 'lucide-react-native/icons/house';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import type { Glyph } from '@/components/ui/Icon';
import type { outlook } from '@/i18n/en/outlook';
import type { AccentName } from '@/theme/tokens';

export const PERIOD_GLYPHS: Record<PeriodKind, Glyph> = {
  dawn: Sunrise,
  day: Sun,
  dusk: Sunset,
  night: MoonStar,
};

export interface VerdictStyle {
  labelKey: `verdict.${keyof typeof outlook.verdict}`;
  glyph: Glyph;
  accent?: AccentName;
}

export const VERDICT_STYLES: Record<Verdict, VerdictStyle> = {
  go: { labelKey: 'verdict.go', glyph: Check, accent: 'green' },
  maybe: { labelKey: 'verdict.maybe', glyph: Contrast, accent: 'amber' },
  skip: { labelKey: 'verdict.sleepIn', glyph: Bed },
  unknown: { labelKey: 'verdict.unknown', glyph: CloudOff },
};

const DAYTIME_SKIP_STYLE: VerdictStyle = { labelKey: 'verdict.stayIn', glyph: House };

export function getVerdictStyle(verdict: Verdict, kind: PeriodKind): VerdictStyle {
  const isDaytime = kind === 'day' || kind === 'dusk';
  return verdict === 'skip' && isDaytime ? DAYTIME_SKIP_STYLE : VERDICT_STYLES[verdict];
}
