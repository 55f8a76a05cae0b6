import { MODEL_IDS, type ModelId } from '@fellglow/core/api/forecast';
import { DAY_PARTS, type DayPart } from '@fellglow/core/conditions/codes';
import { explainTwilight } from '@fellglow/core/conditions/explain';
import { predictEvent } from '@fellglow/core/conditions/predict';
import { isExclusion, type PredictInputs } from '@fellglow/core/conditions/prediction';
import { HOUR_MS } from '@fellglow/core/time/durations';
import type { LocalDate } from '@fellglow/core/time/zoned';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RayPathCard } from '@/components/evidence/rayPath/RayPathCard';
import { Card, SectionHeader } from '@/components/ui/Card';
import { Segmented } from '@/components/ui/Choices';
import { MODEL_NAMES } from '@/forecast/modelNames';
import { useFormat } from '@/hooks/useFormat';
import { joinFacts } from '@/i18n/formatter';
import type { ForecastDay } from './forecastDays';

/** Tells polar day and night from missing data, since `explainTwilight` is null for both. */
function isTwilightImpossible(inputs: PredictInputs, date: LocalDate, part: DayPart): boolean {
  const condition = part === 'morning' ? 'colourfulDawn' : 'afterglow';
  const result = predictEvent(inputs, { condition, date, part: null });
  return isExclusion(result) && result.reason === 'impossible';
}

/** A twilight that passed before the forecast's first hour is left out. */
function listTwilights(inputs: PredictInputs, { date, timesMs }: ForecastDay) {
  return DAY_PARTS.flatMap((part) => {
    const evidence = explainTwilight(inputs, date, part);
    if (evidence && evidence.timeMs < timesMs[0] - HOUR_MS) return [];
    return { part, evidence, isImpossible: !evidence && isTwilightImpossible(inputs, date, part) };
  });
}

/** The ray paths of one day's dawn and dusk, in the model that the user picks. */
export function TwilightPaths({ inputs, day }: { inputs: PredictInputs; day: ForecastDay }) {
  const { t } = useTranslation(['weather', 'common']);
  const format = useFormat(inputs.place.zone);
  const [pickedModel, setPickedModel] = useState<ModelId | null>(null);
  const twilights = useMemo(() => listTwilights(inputs, day), [inputs, day]);
  if (twilights.length === 0) return null;

  const paths = twilights.flatMap(({ evidence }) => evidence?.models ?? []);
  const models = MODEL_IDS.filter((id) => paths.some(({ model }) => model === id));
  const shownModel = models.find((id) => id === pickedModel) ?? models[0];

  return (
    <View className="gap-2.5">
      <SectionHeader title={t('twilight.title')} />
      {models.length > 0 && (
        <Segmented
          label={t('twilight.model')}
          choices={models.map((value) => ({ value, label: MODEL_NAMES[value] }))}
          value={shownModel}
          onChange={setPickedModel}
        />
      )}
      {twilights.map(({ part, evidence, isImpossible }) => {
        const name = t(`twilight.${part}`);
        const path = evidence?.models.find(({ model }) => model === shownModel);
        if (!evidence || !path) {
          const reason = isImpossible ? t('twilight.none') : t('common:unavailable');
          return (
            <Card key={part}>
              <SectionHeader title={name} aside={reason} />
            </Card>
          );
        }
        const title = joinFacts(
          name,
          format.time(evidence.timeMs),
          format.azimuth(evidence.azimuthDeg),
        );
        return <RayPathCard key={part} title={title} path={path} spotM={evidence.spotM} />;
      })}
    </View>
  );
}
