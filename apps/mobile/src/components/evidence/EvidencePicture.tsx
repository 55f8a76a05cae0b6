import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Snapshot } from '@/history/snapshot';
import { CloudTopCard } from './cloudTop/CloudTopCard';
import { RayPathCard } from './rayPath/RayPathCard';
import { AuroraCard } from './timeCharts/AuroraCard';
import { CurvesCard } from './timeCharts/CurvesCard';
import { NightSkyCard } from './timeCharts/NightSkyCard';

export const EvidencePicture = memo(function EvidencePicture({ snapshot }: { snapshot: Snapshot }) {
  const { t } = useTranslation('detail');
  const { evidence, prediction } = snapshot;
  const { zone } = snapshot.place;
  switch (evidence?.kind) {
    case 'rayPath':
      return (
        <RayPathCard title={t('rayPath.title')} path={evidence.models[0]} spotM={evidence.spotM} />
      );
    case 'cloudTop':
      return <CloudTopCard evidence={evidence} />;
    case 'nightSky':
      return <NightSkyCard evidence={evidence} prediction={prediction} zone={zone} />;
    case 'aurora':
      return <AuroraCard evidence={evidence} prediction={prediction} zone={zone} />;
    case 'curves':
      return <CurvesCard evidence={evidence} prediction={prediction} zone={zone} />;
    case undefined:
      return null;
  }
});
