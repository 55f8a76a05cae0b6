import Navigation2 from 'lucide-react-native/icons/navigation-2';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { useSize } from '@/hooks/useSize';
import { PlaceButton } from '../PlaceButton';
import { HorizonRing } from './HorizonRing';
import type { Heading } from './useHeading';
import type { HorizonScene } from './useHorizonScene';

interface RingCardProps {
  scene: HorizonScene;
  heading: Heading;
  fieldDeg: number;
}

export function RingCard({ scene, heading, fieldDeg }: RingCardProps) {
  const { t } = useTranslation('terrain');
  const [size, onLayout] = useSize();
  const { azimuthDeg, turnTo } = heading;
  return (
    <Card className="items-center p-1">
      <View className="aspect-square w-full max-w-[420px]" onLayout={onLayout}>
        {size && (
          <HorizonRing scene={scene} heading={heading} fieldDeg={fieldDeg} diameter={size.width} />
        )}
      </View>
      <PlaceButton place={scene.place} kind="plain" className="absolute left-1 top-1" />
      <IconButton
        kind="plain"
        glyph={Navigation2}
        label={t('ring.northUp')}
        className="absolute right-1 top-1"
        onPress={() => turnTo(0)}
      />
      <IconButton
        kind="plain"
        glyph={RotateCcw}
        label={t('ring.turnLeft')}
        className="absolute bottom-1 left-1"
        onPress={() => turnTo(azimuthDeg - fieldDeg / 2)}
      />
      <IconButton
        kind="plain"
        glyph={RotateCw}
        label={t('ring.turnRight')}
        className="absolute bottom-1 right-1"
        onPress={() => turnTo(azimuthDeg + fieldDeg / 2)}
      />
    </Card>
  );
}
