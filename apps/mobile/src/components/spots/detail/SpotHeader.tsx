import { positionKey, type Place } from '@fellglow/core/geo/place';
import { router } from 'expo-router';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PaintedSky } from '@/components/art/PaintedSky';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import type { Spot } from '@/db/schema/spots';
import { useFormat } from '@/hooks/useFormat';
import { usePlaceName } from '@/hooks/usePlaceName';
import { useSize } from '@/hooks/useSize';
import { useSurroundings } from '@/hooks/useSurroundings';
import { joinFacts } from '@/i18n/formatter';
import { SCENE_PALETTES, type Scene } from '@/theme/scenePalettes';
import { useTheme } from '@/theme/ThemeProvider';
import { links } from '@/utils/links';
import type { PoiParams } from '../poiParams';

function SavedBadge() {
  const { t } = useTranslation('spots');
  return (
    <View className="m-1 flex-row items-center gap-1.5 rounded-full bg-glass px-2.5 py-1">
      <Icon glyph={BookmarkCheck} size={13} tone="art" />
      <Text variant="overline" weight="bold" tone="art">
        {t('detail.saved')}
      </Text>
    </View>
  );
}

interface SpotHeaderProps {
  place: Place;
  spot: Spot | null;
  poi?: PoiParams;
  scene: Scene;
  onClose(): void;
  /** Shown under the picture. */
  children: ReactNode;
}

export function SpotHeader({ place, spot, poi, scene, onClose, children }: SpotHeaderProps) {
  const { t } = useTranslation(['spots', 'common']);
  const { paint } = useTheme();
  const format = useFormat();
  const name = usePlaceName(place);
  const { relief } = useSurroundings(place).surroundings;
  const [captionSize, onCaptionLayout] = useSize();
  const type = spot?.type ?? poi?.type ?? 'other';
  const elevationM = place.elevationM ?? relief?.groundM;
  const isSaved = place.spotId !== undefined;
  const openEditor = () => router.push(links.spotEdit(place, poi));

  return (
    <Card rank="prompt" contours="none" glow={paint(SCENE_PALETTES[scene].tile[1])} className="">
      <View className="min-h-[136px] justify-between gap-5">
        <PaintedSky
          scene={scene}
          relief={relief}
          azimuthDeg={place.viewAzimuthDeg}
          seed={positionKey(place)}
          captionHeight={captionSize?.height}
        />
        <View className="flex-row items-start gap-2 p-2">
          <View className="flex-1 items-start">
            {isSaved ? (
              <SavedBadge />
            ) : (
              <Button label={t('detail.save')} glyph={BookmarkPlus} onPress={openEditor} />
            )}
          </View>
          {isSaved && (
            <IconButton kind="art" glyph={Pencil} label={t('edit.title')} onPress={openEditor} />
          )}
          <IconButton kind="art" glyph={X} label={t('common:close')} onPress={onClose} />
        </View>
        <View
          onLayout={onCaptionLayout}
          className="flex-row flex-wrap items-baseline justify-between gap-x-3 px-3.5 pb-2.5 pt-1.5"
        >
          <Text
            role="heading"
            variant="screenTitle"
            tone="art"
            numberOfLines={2}
            className="shrink"
          >
            {name}
          </Text>
          <Text variant="meta" tone="art">
            {joinFacts(
              type !== 'other' && t(`type.${type}`),
              elevationM !== undefined && format.height(elevationM),
            )}
          </Text>
        </View>
      </View>
      {children}
    </Card>
  );
}
