import { View } from 'react-native';
import { PaintedSky } from '@/components/art/PaintedSky';
import { Text } from '@/components/ui/Text';
import { useSize } from '@/hooks/useSize';
import type { Scene } from '@/theme/scenePalettes';

interface SkyBannerProps {
  scene: Scene;
  title?: string;
  text?: string;
}

/** A painted sky with a caption, for the top of a card. */
export function SkyBanner({ scene, title, text }: SkyBannerProps) {
  const [captionSize, onCaptionLayout] = useSize();
  return (
    <View className="pt-[88px]">
      <PaintedSky scene={scene} captionHeight={captionSize?.height} />
      <View onLayout={onCaptionLayout} className="min-h-[72px] px-4 pb-3.5 pt-3">
        <Text variant="title" tone="art">
          {title}
        </Text>
        <Text tone="art">{text}</Text>
      </View>
    </View>
  );
}
