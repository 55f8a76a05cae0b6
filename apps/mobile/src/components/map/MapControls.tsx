import { azimuthGapDeg } from '@fellglow/core/math/angles';
import Minus from 'lucide-react-native/icons/minus';
import Navigation2 from 'lucide-react-native/icons/navigation-2';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';

const MIN_ROTATION_DEG = 0.5;

interface MapControlsProps {
  bearingDeg: number;
  onZoom(zoomChange: number): void;
  onResetBearing(): void;
  children?: ReactNode;
}

/** The column of round buttons. The north button shows only while the map is rotated. */
export function MapControls({ bearingDeg, onZoom, onResetBearing, children }: MapControlsProps) {
  const { t } = useTranslation('map');
  return (
    <View className="absolute right-4 top-3 gap-2">
      {children}
      <IconButton kind="floating" glyph={Plus} label={t('zoomIn')} onPress={() => onZoom(1)} />
      <IconButton kind="floating" glyph={Minus} label={t('zoomOut')} onPress={() => onZoom(-1)} />
      {azimuthGapDeg(bearingDeg, 0) > MIN_ROTATION_DEG && (
        <View style={{ transform: [{ rotate: `${-bearingDeg}deg` }] }}>
          <IconButton
            kind="floating"
            glyph={Navigation2}
            label={t('northUp')}
            onPress={onResetBearing}
          />
        </View>
      )}
    </View>
  );
}
