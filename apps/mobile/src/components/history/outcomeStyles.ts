import type { Outcome } from '@fellglow/core/conditions/ids';
import Check from 'lucide-react-native/icons/check';
import Contrast from 'lucide-react-native/icons/contrast';
import X from 'lucide-react-native/icons/x';
import type { Glyph } from '@/components/ui/Icon';
import type { AccentName } from '@/theme/tokens';

export const OUTCOME_STYLES: Record<Outcome, { glyph: Glyph; accent: AccentName }> = {
  yes: { glyph: Check, accent: 'green' },
  partly: { glyph: Contrast, accent: 'amber' },
  no: { glyph: X, accent: 'red' },
};
