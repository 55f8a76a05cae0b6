import Info from 'lucide-react-native/icons/info';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Text, type Tone } from '@/components/ui/Text';
import type { LiveBuildings } from '@/hooks/useFeatures';
import type { DetailedTerrain } from '@/hooks/useTerrain';
import { getBuildingsNoticeId, getTerrainNoticeId } from '../notices';
import { CachingProgress, TerrainNotice } from '../TerrainNotices';

interface ShadowDataNoteProps {
  terrain: DetailedTerrain;
  hasGround: boolean;
  isViewTooWide: boolean;
  /** Null if the view is too wide for building shadows. */
  buildings: LiveBuildings | null;
}

function NoteLine({ text, tone = 'quiet' }: { text: string; tone?: Tone }) {
  return (
    <View className="flex-row items-center gap-2">
      <Icon glyph={Info} size={14} tone={tone} />
      <Text variant="meta" tone={tone} className="flex-1">
        {text}
      </Text>
    </View>
  );
}

function BuildingsNote({ buildings }: { buildings: LiveBuildings }) {
  const { t } = useTranslation(['shadows', 'terrain']);
  const noticeId = getBuildingsNoticeId(buildings);
  if (noticeId) return <NoteLine text={t(`terrain:notice.${noticeId}`)} tone="amber" />;
  if (buildings.isLoading) return <NoteLine text={t('note.loadingBuildings')} />;
  const hasGuesses = buildings.buildings.some(({ heightIsGuess }) => heightIsGuess);
  return <NoteLine text={t(hasGuesses ? 'note.guessedHeights' : 'note.mappedHeights')} />;
}

/** The most important fact about the data behind the shadows. */
export function ShadowDataNote({
  terrain,
  hasGround,
  isViewTooWide,
  buildings,
}: ShadowDataNoteProps) {
  const { t } = useTranslation('shadows');
  if (terrain.isLoading) return <CachingProgress share={terrain.progress} />;
  if (isViewTooWide) return <Notice glyph={ZoomIn} text={t('note.zoomForShadows')} />;
  if (getTerrainNoticeId(terrain, hasGround))
    return <TerrainNotice terrain={terrain} hasGround={hasGround} />;
  if (terrain.detail.isPartial) return <NoteLine text={t('note.coarseTerrain')} tone="amber" />;
  if (!buildings) return <NoteLine text={t('note.zoomForBuildings')} />;
  return <BuildingsNote buildings={buildings} />;
}
