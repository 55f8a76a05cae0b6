import { hasBestLight } from '@fellglow/core/alignment/order';
import type { SkyState } from '@fellglow/core/alignment/passes';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Star from 'lucide-react-native/icons/star';
import Sun from 'lucide-react-native/icons/sun';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import Sunset from 'lucide-react-native/icons/sunset';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, type Glyph } from '@/components/ui/Icon';
import { Pill } from '@/components/ui/Pill';
import { Text, type Tone } from '@/components/ui/Text';

const LIGHT_GLYPHS = { day: Sun, lowSun: Sunset, twilight: SunMoon, night: MoonStar };

export function GlyphLabel({
  glyph,
  label,
  tone = 'quiet',
}: {
  glyph: Glyph;
  label: string;
  tone?: Tone;
}) {
  return (
    <View className="flex-row items-center gap-1">
      <Icon glyph={glyph} size={14} tone={tone} />
      <Text variant="meta" tone={tone} className="shrink">
        {label}
      </Text>
    </View>
  );
}

export function LightLabel({ state }: { state: SkyState }) {
  const { t } = useTranslation('alignment');
  const label = t(`light.${state.light}`);
  return hasBestLight(state) ? (
    <Pill accent="gold" glyph={Star} label={label} />
  ) : (
    <GlyphLabel glyph={LIGHT_GLYPHS[state.light]} label={label} />
  );
}
