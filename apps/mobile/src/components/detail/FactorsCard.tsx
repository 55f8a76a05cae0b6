import type { Factor, Prediction } from '@fellglow/core/conditions/prediction';
import type { Place } from '@fellglow/core/geo/place';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, SectionHeader } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/Loading';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MODEL_NAMES } from '@/forecast/modelNames';
import { useFormat } from '@/hooks/useFormat';
import { joinFacts, UNKNOWN_FIGURE } from '@/i18n/formatter';
import { formatQuantity } from '@/i18n/quantityFormats';
import { links } from '@/utils/links';
import { getFactorGlyph } from './factorGlyphs';

/** A bar below this score is amber, as the limiting factor's is. */
const MIN_GOOD_SCORE = 0.6;

function FactorRow({ factor, isLimiting }: { factor: Factor; isLimiting: boolean }) {
  const { t } = useTranslation(['detail', 'forecast']);
  const format = useFormat();
  const { code, value, quantity, score } = factor;
  const name = t(`forecast:factor.${code}`);
  const tone = isLimiting ? 'amber' : 'quiet';
  return (
    <View
      accessible
      testID="factor"
      className={`flex-row items-center gap-2 rounded-lg border px-1.5 ${
        isLimiting ? 'min-h-9 border-amber-line bg-amber-tint' : 'min-h-[31px] border-transparent'
      }`}
    >
      <Icon glyph={getFactorGlyph(factor)} tone={tone} strokeWidth={1.75} />
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2 py-1">
        <Text weight={isLimiting ? 'semibold' : 'medium'} className="shrink">
          {name}
        </Text>
        {isLimiting && (
          <Text variant="overline" weight="bold" tone="amber">
            {t('limiting')}
          </Text>
        )}
      </View>
      <Text variant="meta" weight="medium" tone={tone} mono>
        {value === null ? UNKNOWN_FIGURE : formatQuantity(format, quantity, value)}
      </Text>
      <View className="w-11">
        <ProgressBar
          role="meter"
          label={t('factorScore')}
          share={score}
          accent={isLimiting || score < MIN_GOOD_SCORE ? 'amber' : 'green'}
        />
      </View>
    </View>
  );
}

export function FactorsCard({ place, prediction }: { place: Place; prediction: Prediction }) {
  const { t } = useTranslation(['detail', 'conditions']);
  const { factors, factorsModel, limitingFactor, suggestedTime } = prediction;
  const rawWeatherLink = (
    <Touchable
      label={t('conditions:rawWeather')}
      onPress={() => router.push(links.rawWeather(place, suggestedTime))}
      frameClassName="shrink"
      className="flex-row items-center gap-1 py-2.5"
    >
      <Text variant="label" tone="green" className="shrink">
        {t('conditions:rawWeather')}
      </Text>
      <Icon glyph={ChevronRight} tone="green" />
    </Touchable>
  );
  return (
    <Card className="px-2 pb-2">
      <SectionHeader
        title={joinFacts(t('why'), MODEL_NAMES[factorsModel])}
        aside={rawWeatherLink}
        className="-mb-1 px-1.5"
      />
      {factors.map((factor) => (
        <FactorRow key={factor.code} factor={factor} isLimiting={factor.code === limitingFactor} />
      ))}
    </Card>
  );
}
