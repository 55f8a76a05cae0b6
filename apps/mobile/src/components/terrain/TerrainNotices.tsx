import Download from 'lucide-react-native/icons/download';
import MountainSnow from 'lucide-react-native/icons/mountain-snow';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import type { LiveBuildings } from '@/hooks/useFeatures';
import { useFormat } from '@/hooks/useFormat';
import type { LiveTerrain } from '@/hooks/useTerrain';
import { getBuildingsNoticeId, getTerrainNoticeId } from './notices';

export function TerrainNotice({
  terrain,
  hasGround,
}: {
  terrain: LiveTerrain;
  hasGround: boolean;
}) {
  const { t } = useTranslation(['terrain', 'common']);
  const noticeId = getTerrainNoticeId(terrain, hasGround);
  if (!noticeId) return null;
  const action = { label: t('common:retry'), onPress: terrain.retry };
  return <Notice glyph={MountainSnow} text={t(`notice.${noticeId}`)} action={action} />;
}

export function BuildingsNotice({ buildings }: { buildings: LiveBuildings }) {
  const { t } = useTranslation('terrain');
  const noticeId = getBuildingsNoticeId(buildings);
  return noticeId && <Notice text={t(`notice.${noticeId}`)} />;
}

export function CachingProgress({ share }: { share: number }) {
  const { t } = useTranslation('terrain');
  const format = useFormat();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('caching')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(share * 100)}
      className="flex-row items-center gap-2"
    >
      <Icon glyph={Download} size={14} />
      <Text variant="meta" tone="quiet" className="flex-1">
        {t('caching')}
      </Text>
      <Text variant="meta" tone="quiet" mono>
        {format.percent(share * 100)}
      </Text>
    </View>
  );
}
