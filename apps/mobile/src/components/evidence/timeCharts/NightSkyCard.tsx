import type { NightSkyEvidence } from '@fellglow/core/conditions/evidence/evidence';
import { findMinBy } from '@fellglow/core/math/arrays';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';
import { joinFacts } from '@/i18n/formatter';
import { NIGHT_COLOURS } from '@/theme/evidenceColours';
import { EvidenceCard } from '../EvidenceCard';
import { ConditionStrips, getStripsHeight } from './ConditionStrips';
import { Legend } from './Legend';
import { NightSkyPlot, SKY_HEIGHT } from './NightSkyPlot';
import { TimeChart, type TimeCardProps } from './TimeChart';

export function NightSkyCard({ evidence, prediction, zone }: TimeCardProps<NightSkyEvidence>) {
  const { t } = useTranslation(['detail', 'conditions']);
  const format = useFormat(zone);
  const { samples, moonLitPct } = evidence;
  const timesMs = samples.map(({ timeMs }) => timeMs);
  const suggestedSample = findMinBy(samples, ({ timeMs }) =>
    Math.abs(timeMs - prediction.suggestedTime),
  );
  const strips = [
    { label: t('night.dark'), shares: samples.map(({ darkness }) => darkness) },
    {
      label: t('night.moonless'),
      shares: samples.map(({ moonElevationDeg }) => (moonElevationDeg > 0 ? 0 : 1)),
    },
    {
      label: t('night.clear'),
      shares: samples.map(({ cloudPct }) => (cloudPct === null ? null : 1 - cloudPct / 100)),
    },
  ];
  const finding = t('night.coreAt', {
    elevation: format.degrees(suggestedSample.coreElevationDeg),
    time: format.time(prediction.suggestedTime),
  });
  const moonLabel = t('conditions:day.moon', { phase: format.percent(moonLitPct) });
  const summary = joinFacts(
    finding,
    suggestedSample.moonElevationDeg > 0 ? moonLabel : t('night.moonless'),
  );

  return (
    <EvidenceCard title={t('night.title')} finding={finding}>
      <TimeChart
        plotHeight={SKY_HEIGHT + getStripsHeight(strips)}
        leftX={76}
        {...{ summary, prediction, zone, timesMs }}
      >
        {(plot) => (
          <>
            <NightSkyPlot evidence={evidence} suggestedSample={suggestedSample} plot={plot} />
            <ConditionStrips plot={plot} topY={SKY_HEIGHT} timesMs={timesMs} strips={strips} />
          </>
        )}
      </TimeChart>
      <Legend
        items={[
          { label: t('night.core'), colour: NIGHT_COLOURS.core, stroke: 'solid' },
          { label: moonLabel, colour: NIGHT_COLOURS.moon, stroke: 'dashed' },
        ]}
      />
    </EvidenceCard>
  );
}
