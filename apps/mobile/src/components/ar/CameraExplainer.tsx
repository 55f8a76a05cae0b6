import CameraOff from 'lucide-react-native/icons/camera-off';
import Mountain from 'lucide-react-native/icons/mountain';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PaintedSky } from '@/components/art/PaintedSky';
import { EmptyCard } from '@/components/ui/EmptyCard';
import { Screen, ScreenHeader } from '@/components/ui/Screen';
import { openSystemSettings } from '@/utils/openSystemSettings';

export function CameraExplainer({ onContinue }: { onContinue(): void }) {
  const { t } = useTranslation(['ar', 'common']);
  return (
    <Screen header={<ScreenHeader title={t('title')} subtitle={t('subtitle')} />}>
      <View className="overflow-hidden rounded-xl">
        <PaintedSky scene="milkyWay" height={180} captionHeight={0} />
      </View>
      <EmptyCard
        glyph={CameraOff}
        accent="amber"
        title={t('camera.deniedTitle')}
        text={t('camera.deniedText')}
        actions={[
          { label: t('common:systemSettings.open'), glyph: Settings, onPress: openSystemSettings },
          { label: t('camera.continue'), glyph: Mountain, onPress: onContinue },
        ]}
      />
    </Screen>
  );
}
