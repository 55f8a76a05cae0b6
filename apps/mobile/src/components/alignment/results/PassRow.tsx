import type { Alignment } from '@fellglow/core/alignment/search';
import type { Endpoint } from '@fellglow/core/alignment/shot';
import { checkVisibility } from '@fellglow/core/alignment/visibility';
import type { Terrain } from '@fellglow/core/terrain/terrain';
import { SECOND_MS } from '@fellglow/core/time/durations';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Cloud from 'lucide-react-native/icons/cloud';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Scan from 'lucide-react-native/icons/scan';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormat } from '@/hooks/useFormat';
import { joinFacts } from '@/i18n/formatter';
import { GlyphLabel, LightLabel } from '../LightLabel';
import { PassThumbnail } from '../PassThumbnail';

interface PassRowProps {
  pass: Alignment;
  photographer: Endpoint;
  terrain: Terrain | null;
  cloudPct: number | null;
  isSelected: boolean;
  onSelect(pass: Alignment): void;
  onOpen(pass: Alignment): void;
}

/** The thumbnail shows the pass in the frame. The rest of the row opens it in the Diorama. */
export function PassRow({
  pass,
  photographer,
  terrain,
  cloudPct,
  isSelected,
  onSelect,
  onOpen,
}: PassRowProps) {
  const { t } = useTranslation('alignment');
  const format = useFormat(photographer.zone);
  // A hidden subject affects every pass equally, so it is reported once, above the list.
  const visibility = useMemo(
    () => checkVisibility(terrain, { photographer, subject: null }, pass.position),
    [terrain, photographer, pass],
  );
  const date = format.date(pass.bestMs, 'full');
  const time = format.time(pass.bestMs);
  const details = joinFacts(
    format.duration(Math.max(SECOND_MS, pass.endMs - pass.startMs)),
    pass.moon && format.percent(100 * pass.moon.litFraction),
  );
  const cloudLabel = cloudPct !== null && t('results.cloud', { percent: format.percent(cloudPct) });
  const hiddenLabel = visibility === 'bodyHidden' && t('results.bodyHidden');

  return (
    <View
      className={`mb-1.5 flex-row rounded-xl border ${isSelected ? 'border-blue-line bg-blue-tint' : 'border-outline bg-card'}`}
    >
      <Touchable
        label={t('results.showInFrame', { date, time })}
        onPress={() => onSelect(pass)}
        className="justify-center px-2.5"
      >
        <View>
          <PassThumbnail state={pass} />
          <View className="absolute -bottom-1 -right-1 rounded-md border border-outline bg-card p-0.5">
            <Icon glyph={Scan} size={10} strokeWidth={3} tone={isSelected ? 'blue' : 'quiet'} />
          </View>
        </View>
      </Touchable>
      <Touchable
        accessibilityHint={t('results.openDiorama')}
        onPress={() => onOpen(pass)}
        frameClassName="flex-1"
        className="flex-row items-center gap-1.5 py-2.5 pl-0.5 pr-2"
      >
        <View className="flex-1">
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <Text weight="semibold">{date}</Text>
            <LightLabel state={pass} />
          </View>
          <View className="flex-row flex-wrap items-center gap-x-3">
            <Text variant="meta" tone="quiet" className="grow">
              <Text variant="label" mono>
                {time}
              </Text>
              {` · ${details}`}
            </Text>
            {cloudLabel && <GlyphLabel glyph={Cloud} label={cloudLabel} tone="amber" />}
            {hiddenLabel && <GlyphLabel glyph={EyeOff} label={hiddenLabel} tone="red" />}
          </View>
        </View>
        <Icon glyph={ChevronRight} />
      </Touchable>
    </View>
  );
}
