import type { ModelAnswer, Prediction } from '@fellglow/core/conditions/prediction';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Circle, G, Path } from 'react-native-svg';
import { createScale } from '@/components/evidence/scale';
import { bandAccent } from '@/components/shared/BandBar';
import { Card, SectionHeader } from '@/components/ui/Card';
import { Chart, ChartText } from '@/components/ui/Chart';
import { Text } from '@/components/ui/Text';
import { MODEL_NAMES } from '@/forecast/modelNames';
import { useFormat } from '@/hooks/useFormat';
import { joinFacts } from '@/i18n/formatter';
import { useTheme } from '@/theme/ThemeProvider';
import { placeModelLabels } from './modelLabels';

const TRACK_Y = 29;
const TRACK_INSETS = { left: 20, right: 46 };
const TICKS_PCT = [20, 40, 60, 80];

function listChances(models: ModelAnswer[]) {
  return models.flatMap(({ model, chance }) =>
    chance === null ? [] : { name: MODEL_NAMES[model], chance },
  );
}

function ModelTrack({ prediction, width }: { prediction: Prediction; width: number }) {
  const { colours } = useTheme();
  const format = useFormat();
  const accent = colours[bandAccent(prediction)];
  const getX = createScale([0, 100], [TRACK_INSETS.left, width - TRACK_INSETS.right]);
  const getSpanPath = (fromPct: number, toPct: number) =>
    `M${getX(fromPct)} ${TRACK_Y}H${getX(toPct)}`;
  const markers = listChances(prediction.models).map((item) => ({ ...item, x: getX(item.chance) }));
  return (
    <>
      <ChartText mono y={TRACK_Y + 4}>
        {format.number(0)}
      </ChartText>
      <ChartText mono x={width} y={TRACK_Y + 4} textAnchor="end">
        {format.percent(100)}
      </ChartText>
      <Path d={getSpanPath(0, 100)} stroke={colours.track} strokeWidth={8} strokeLinecap="round" />
      <Path
        d={TICKS_PCT.map((tickPct) => `M${getX(tickPct)} ${TRACK_Y - 4}v8`).join('')}
        stroke={colours.card}
      />
      <Path
        d={getSpanPath(prediction.confLow, prediction.confHigh)}
        stroke={accent.line}
        strokeWidth={17}
        strokeLinecap="round"
      />
      {placeModelLabels(markers, width).map(({ name, chance, x, labelX, isAbove }) => (
        <G key={name}>
          <Circle
            cx={x}
            cy={TRACK_Y}
            r={5.5}
            fill={accent.text}
            stroke={colours.card}
            strokeWidth={1.5}
          />
          <ChartText
            mono
            tone="ink"
            weight="semibold"
            x={labelX}
            y={isAbove ? TRACK_Y - 14 : TRACK_Y + 22}
            textAnchor="middle"
          >
            {`${name} ${format.number(chance)}`}
          </ChartText>
        </G>
      ))}
    </>
  );
}

/** Each model's own chance on the band, and the reason of any that differs or gave no answer. */
export function ModelsCard({ prediction }: { prediction: Prediction }) {
  const { t } = useTranslation(['detail', 'forecast', 'common']);
  const format = useFormat();
  const { models, agreement } = prediction;

  function getRemark({ chance, limitingFactor }: ModelAnswer): string | null {
    if (chance === null) return t('models.noAnswer');
    const hasOwnLimit = limitingFactor !== null && limitingFactor !== prediction.limitingFactor;
    return hasOwnLimit && chance < prediction.central
      ? t(`forecast:limit.${limitingFactor}`)
      : null;
  }

  const remarks = models.flatMap((answer) => {
    const remark = getRemark(answer);
    return remark === null ? [] : { name: MODEL_NAMES[answer.model], remark };
  });
  const summary = joinFacts(
    ...listChances(models).map(({ name, chance }) => `${name} ${format.percent(chance)}`),
  );
  return (
    <Card className="px-3.5 py-2.5">
      <SectionHeader
        title={t('models.title')}
        aside={t('models.agreement', {
          value: agreement === null ? t('common:unavailable') : format.percent(agreement),
        })}
      />
      <Chart height={56} summary={summary}>
        {({ width }) => <ModelTrack prediction={prediction} width={width} />}
      </Chart>
      {remarks.map(({ name, remark }) => (
        <View key={name} accessible className="mt-0.5 flex-row gap-2">
          <Text variant="meta" weight="semibold" mono className="min-w-10">
            {name}
          </Text>
          <Text variant="meta" tone="quiet" className="flex-1">
            {remark}
          </Text>
        </View>
      ))}
    </Card>
  );
}
