import { compareByTime } from '@fellglow/core/conditions/predict';
import { eventRefKey, type Prediction } from '@fellglow/core/conditions/prediction';
import type { Place } from '@fellglow/core/geo/place';
import { router } from 'expo-router';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BadgeRow } from '@/components/conditions/BadgeRow';
import { ForecastStatus } from '@/components/conditions/ForecastStatus';
import { Button } from '@/components/ui/Button';
import { Card, SectionHeader } from '@/components/ui/Card';
import type { LiveConditions } from '@/hooks/useConditions';
import { useFormat } from '@/hooks/useFormat';
import { useNowMs } from '@/hooks/useNow';
import { usePredictionTexts } from '@/hooks/usePredictionTexts';
import { joinFacts } from '@/i18n/formatter';
import { links } from '@/utils/links';

const MAX_BADGE_COUNT = 3;

interface NextConditionsProps {
  place: Place;
  /** Best first. */
  rankedBadges: Prediction[];
  conditions: LiveConditions;
}

export function NextConditions({ place, rankedBadges, conditions }: NextConditionsProps) {
  const { t } = useTranslation('spots');
  const format = useFormat(place.zone);
  const texts = usePredictionTexts(place.zone);
  const nowMs = useNowMs();
  const { forecast } = conditions;
  const badges = rankedBadges.slice(0, MAX_BADGE_COUNT).sort(compareByTime);

  return (
    <>
      {forecast && <ForecastStatus conditions={conditions} zone={place.zone} />}
      {forecast && badges.length > 0 && (
        <View className="mt-1 gap-2">
          <SectionHeader
            title={t('detail.nextConditions')}
            aside={joinFacts(
              texts.getAsOfLabel(forecast.fetchedAtMs, nowMs),
              format.zoneNote(nowMs),
            )}
          />
          <Card className="py-1">
            {badges.map((badge) => (
              <BadgeRow key={eventRefKey(badge)} place={place} prediction={badge} showsDay />
            ))}
          </Card>
        </View>
      )}
      <Button
        kind="outlined"
        glyph={CloudSun}
        label={t('detail.allConditions')}
        onPress={() => router.navigate(links.conditions(place))}
      />
    </>
  );
}
