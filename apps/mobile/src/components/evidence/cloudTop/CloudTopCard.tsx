import type { CloudTopEvidence } from '@fellglow/core/conditions/evidence/evidence';
import { useTranslation } from 'react-i18next';
import { Painting } from '@/components/art/Painting';
import { Chart } from '@/components/ui/Chart';
import { useFormat } from '@/hooks/useFormat';
import { joinFacts } from '@/i18n/formatter';
import { CLOUD_TOP_COLOURS } from '@/theme/evidenceColours';
import { useTheme } from '@/theme/ThemeProvider';
import { EvidenceCard } from '../EvidenceCard';
import { CloudTopLabels } from './CloudTopLabels';
import { createLayout, SCENE_HEIGHT } from './layout';
import { paintCloudTop } from './paintCloudTop';

function getSpotPosition({ range, spotM, climbAboveM }: CloudTopEvidence) {
  if (!range) return 'noCloud';
  if (climbAboveM === null) return 'above';
  return spotM < range.lowM ? 'below' : 'uncertain';
}

/** The models' range for the top of the valley cloud, against the height of the spot. */
export function CloudTopCard({ evidence }: { evidence: CloudTopEvidence }) {
  const { t } = useTranslation('detail');
  const colours = CLOUD_TOP_COLOURS[useTheme().isDark ? 'dark' : 'light'];
  const format = useFormat();
  const { range, spotM, climbAboveM } = evidence;

  const finding = t(`cloudTop.position.${getSpotPosition(evidence)}`);
  const summary = joinFacts(
    finding,
    range &&
      t('cloudTop.range', { low: format.height(range.lowM), high: format.height(range.highM) }),
    `${t('you')}, ${format.height(spotM)}`,
    climbAboveM !== null && `${t('cloudTop.climbAbove')} ${format.height(climbAboveM)}`,
  );

  return (
    <EvidenceCard title={t('cloudTop.title')} finding={finding}>
      <Chart height={SCENE_HEIGHT} summary={summary}>
        {({ width }) => {
          const layout = createLayout(evidence, width);
          return (
            <>
              <Painting marks={paintCloudTop(range, layout, colours)} />
              <CloudTopLabels evidence={evidence} layout={layout} />
            </>
          );
        }}
      </Chart>
    </EvidenceCard>
  );
}
