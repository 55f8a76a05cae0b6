import type { ModelRayPath } from '@fellglow/core/conditions/evidence/evidence';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Painting } from '@/components/art/Painting';
import { Chart } from '@/components/ui/Chart';
import { useFormat } from '@/hooks/useFormat';
import { joinFacts } from '@/i18n/formatter';
import { EvidenceCard } from '../EvidenceCard';
import { AXIS_HEIGHT, DistanceAxis } from './DistanceAxis';
import { findMainObstacle, hasPathData, isArriving } from './findings';
import { paintRayPath } from './paintRayPath';
import { createProjection, SCENE_HEIGHT } from './projection';
import { RayPathLabels, type PathCaption } from './RayPathLabels';

function usePathCaption(path: ModelRayPath): PathCaption {
  const { t } = useTranslation(['detail', 'common']);
  const format = useFormat();
  if (!hasPathData(path)) return { title: t('rayPath.pathCloud'), text: t('common:unavailable') };
  const obstacle = findMainObstacle(path);
  if (!obstacle) return { title: t('rayPath.clear'), text: t('rayPath.clearText') };

  const { kind, stoppedRayCount: count } = obstacle;
  const distanceKm = kind === 'low' || kind === 'terrain' ? obstacle.distanceKm : undefined;
  const title =
    obstacle.kind === 'terrain'
      ? t('rayPath.terrain')
      : `${t(`cloudLayer.${obstacle.kind}`)} ${format.percent(obstacle.coverPct)}`;
  return { title, text: count > 0 ? t('rayPath.stops', { count }) : t('rayPath.dims'), distanceKm };
}

interface RayPathCardProps {
  title: string;
  path: ModelRayPath;
  spotM: number;
}

/** A cross-section toward the sun, with the cloud that the light has to pass. */
export const RayPathCard = memo(function RayPathCard({ title, path, spotM }: RayPathCardProps) {
  const { t } = useTranslation('detail');
  const caption = usePathCaption(path);
  const spotKm = spotM / 1000;
  const finding = hasPathData(path)
    ? t('rayPath.arriving', { count: path.rays.filter(isArriving).length, total: path.rays.length })
    : t('rayPath.localOnly');

  return (
    <EvidenceCard title={title} finding={finding}>
      <Chart
        height={SCENE_HEIGHT + AXIS_HEIGHT}
        summary={joinFacts(t('rayPath.summary'), finding, `${caption.title}: ${caption.text}`)}
      >
        {({ width }) => {
          const projection = createProjection(path, width);
          return (
            <>
              <Painting marks={paintRayPath(path, spotKm, projection)} />
              <RayPathLabels {...{ path, spotKm, projection, caption }} />
              <DistanceAxis path={path} projection={projection} />
            </>
          );
        }}
      </Chart>
    </EvidenceCard>
  );
});
