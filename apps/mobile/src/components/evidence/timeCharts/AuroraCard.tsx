import type { AuroraEvidence } from '@fellglow/core/conditions/evidence/evidence';
import { findMinBy } from '@fellglow/core/math/arrays';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';
import { UNKNOWN_FIGURE } from '@/i18n/formatter';
import { NIGHT_COLOURS } from '@/theme/evidenceColours';
import { AURORA } from '@/theme/motifColours';
import { EvidenceCard } from '../EvidenceCard';
import { AuroraPlot, SKY_HEIGHT } from './AuroraPlot';
import { ConditionStrips, getStripsHeight } from './ConditionStrips';
import { Legend } from './Legend';
import { TimeChart, type TimeCardProps } from './TimeChart';

/** The forecast Kp against the Kp that brings the aurora into this sky. */
export function AuroraCard({ evidence, prediction, zone }: TimeCardProps<AuroraEvidence>) {
  const { t } = useTranslation('detail');
  const format = useFormat(zone);
  const { samples } = evidence;
  const timesMs = samples.map(({ timeMs }) => timeMs);
  const suggestedSample = findMinBy(samples, ({ timeMs }) =>
    Math.abs(timeMs - prediction.suggestedTime),
  );
  const { kpForecast, kpNeeded } = suggestedSample;
  const strips = [{ label: t('night.dark'), shares: samples.map(({ darkness }) => darkness) }];
  const finding = t('aurora.finding', {
    forecast: kpForecast === null ? UNKNOWN_FIGURE : format.typed(kpForecast, 1),
    needed: kpNeeded === null ? '> 9' : format.typed(kpNeeded, 1),
  });

  return (
    <EvidenceCard title={t('aurora.title')} finding={finding}>
      <TimeChart
        summary={`${t('aurora.title')}, ${format.time(prediction.suggestedTime)}: ${finding}`}
        plotHeight={SKY_HEIGHT + getStripsHeight(strips)}
        leftX={58}
        {...{ prediction, zone, timesMs }}
      >
        {(plot) => (
          <>
            <AuroraPlot samples={samples} suggestedSample={suggestedSample} plot={plot} />
            <ConditionStrips plot={plot} topY={SKY_HEIGHT} timesMs={timesMs} strips={strips} />
          </>
        )}
      </TimeChart>
      <Legend
        items={[
          { label: t('aurora.forecast'), colour: AURORA.hem, stroke: 'solid' },
          { label: t('aurora.needed'), colour: NIGHT_COLOURS.kpNeeded, stroke: 'dashed' },
          { label: t('aurora.overhead'), colour: NIGHT_COLOURS.kpOverhead, stroke: 'dotted' },
        ]}
      />
    </EvidenceCard>
  );
}
