import { Image } from 'expo-image';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, PixelRatio, StyleSheet, View } from 'react-native';
import { BRAND_NAME } from '@/components/brand/emblemShapes';
import { Button } from '@/components/ui/Button';
import { FormSheet } from '@/components/ui/FormSheet';
import { useDescriptiveName } from '@/hooks/usePlaceName';
import { usePredictionTexts } from '@/hooks/usePredictionTexts';
import { useSurroundings } from '@/hooks/useSurroundings';
import type { ShareCardContent } from '@/store/shareCard';
import { ThemeProvider, useTheme } from '@/theme/ThemeProvider';
import { CARD_FRAME, ShareCard } from './ShareCard';
import { useShareCapture } from './useShareCapture';

const IMAGE_WIDTH_PX = 1080;

interface ShareCardSheetProps {
  content: ShareCardContent;
  onClose(): void;
}

/** Previews the card, and opens the system's share sheet with it. */
export default function ShareCardSheet({ content, onClose }: ShareCardSheetProps) {
  const { place, prediction } = content;
  const { t } = useTranslation('detail');
  const { colours } = useTheme();
  const name = usePredictionTexts(place.zone).getName(prediction.condition);
  const placeName = useDescriptiveName(place);
  const { relief } = useSurroundings(place).surroundings;
  const { viewRef, imageUri, share, isSharing } = useShareCapture(
    `${BRAND_NAME} ${name} ${prediction.date}`,
  );

  return (
    <FormSheet
      title={t('share.title')}
      subtitle={t('share.privacy')}
      // iOS cannot present the share sheet while this modal is still being presented.
      onShow={share}
      onClose={onClose}
      footer={<Button glyph={Share} label={t('share.action')} busy={isSharing} onPress={share} />}
    >
      <View
        className="w-full max-w-[320px] justify-center self-center overflow-hidden rounded-xl"
        style={{ aspectRatio: CARD_FRAME.width / CARD_FRAME.height }}
      >
        {/* iOS only captures views that are on screen, so the preview covers the card. */}
        <View ref={viewRef} collapsable={false} aria-hidden className="absolute left-4 top-4">
          <ThemeProvider choice="dark" className="">
            <ShareCard
              content={content}
              placeName={placeName}
              relief={relief}
              width={IMAGE_WIDTH_PX / PixelRatio.get()}
            />
          </ThemeProvider>
        </View>
        <View className="absolute inset-0 bg-well" />
        {isSharing && <ActivityIndicator aria-hidden color={colours.quiet} />}
        {imageUri !== null && (
          <Image
            source={imageUri}
            accessible
            accessibilityLabel={t('share.image', { name })}
            cachePolicy="none"
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
    </FormSheet>
  );
}
