import type { Curve, CurvesEvidence } from '@fellglow/core/conditions/evidence/evidence';
import { getHourValue, interpolateSeries } from '@fellglow/core/weather/series';
import { useTranslation } from 'react-i18next';
import { G } from 'react-native-svg';
import { vertical } from '@/components/art/paint/marks';
import { box } from '@/components/art/paint/shapes';
import { Painting } from '@/components/art/Painting';
import { useFormat } from '@/hooks/useFormat';
import { joinFacts } from '@/i18n/formatter';
import { convertQuantity, formatQuantity } from '@/i18n/quantityFormats';
import { mixColours } from '@/theme/colour';
import { TIME_CHART_COLOURS } from '@/theme/evidenceColours';
import { SCENE_PALETTES } from '@/theme/scenePalettes';
import { EvidenceCard } from '../EvidenceCard';
import { CurvePanel, PANEL_HEIGHT, type LabelledCurve } from './CurvePanel';
import { Legend } from './Legend';
import { TimeChart, type TimeCardProps } from './TimeChart';

/** These describe the hour before each point, so they are not interpolated. */
const HOURLY_SUM_CURVES: Curve['code'][] = ['precipitation', 'directSun', 'gusts'];

/** The hourly curves that decide an event, each with the side of its threshold that favours it. */
export function CurvesCard({ evidence, prediction, zone }: TimeCardProps<CurvesEvidence>) {
  const { t } = useTranslation(['detail', 'common']);
  const format = useFormat(zone);
  const { timesMs } = evidence;
  const { suggestedTime, condition } = prediction;
  if (evidence.curves.length === 0) return null;

  const formatTick = (tick: number) => format.number(tick, tick > 0 && tick < 1 ? 2 : 0);

  function addLabels(curve: Curve): LabelledCurve {
    const { code, quantity, good, points } = curve;
    const series = { startMs: timesMs[0], values: points.map((point) => point?.mean ?? null) };
    const readValue = HOURLY_SUM_CURVES.includes(code) ? getHourValue : interpolateSeries;
    const value = readValue(series, suggestedTime);
    const threshold =
      good && t(`curves.${good.side}`, { value: formatQuantity(format, quantity, good.value) });
    return {
      ...curve,
      title: joinFacts(t(`curve.${code}`), threshold),
      value,
      valueLabel:
        value === null ? t('common:unavailable') : formatQuantity(format, quantity, value),
      formatTick: (tick) => formatTick(convertQuantity(format, quantity, tick)),
    };
  }

  const curves = evidence.curves.map(addLabels);
  const plotHeight = curves.length * PANEL_HEIGHT + 8;
  const { shade, line, favourable } = TIME_CHART_COLOURS;
  const [top, bottom] = SCENE_PALETTES[condition].tile;
  const background = vertical(
    0,
    plotHeight,
    [0, mixColours(top, shade, 0.6)],
    [1, mixColours(bottom, shade, 0.55)],
  );

  return (
    <EvidenceCard
      title={t('curves.title')}
      finding={t('curves.valuesAt', { time: format.time(suggestedTime) })}
    >
      <TimeChart
        summary={curves.map(({ title, valueLabel }) => `${title}: ${valueLabel}`).join('. ')}
        leftX={42}
        {...{ prediction, zone, timesMs, plotHeight }}
      >
        {(plot) => (
          <>
            <Painting marks={[{ path: box(0, 0, plot.width, plotHeight), ink: background }]} />
            {curves.map((curve, index) => (
              <G key={curve.code} transform={`translate(0 ${index * PANEL_HEIGHT})`}>
                <CurvePanel {...{ curve, timesMs, suggestedTime, plot }} />
              </G>
            ))}
          </>
        )}
      </TimeChart>
      <Legend
        items={[
          { label: t('curves.range'), colour: line, stroke: 'area' },
          { label: t('curves.favourable'), colour: favourable, stroke: 'area' },
        ]}
      />
    </EvidenceCard>
  );
}
