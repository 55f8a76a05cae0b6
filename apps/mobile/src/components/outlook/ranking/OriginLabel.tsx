import type { LatLon } from '@fellglow/core/geo/place';
import House from 'lucide-react-native/icons/house';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useOrigin } from '@/hooks/useOrigin';
import { usePlaceName } from '@/hooks/usePlaceName';
import { useSetting } from '@/hooks/useSettings';

function OriginName({ origin }: { origin: LatLon }) {
  const { t } = useTranslation('outlook');
  const home = useSetting('home');
  const name = usePlaceName(home ?? { ...origin, name: null });
  return (
    <View
      accessible
      role="group"
      aria-label={`${t('origin.label')}: ${name}`}
      className="max-w-[40%] flex-row items-center gap-1"
    >
      <Icon glyph={home ? House : LocateFixed} size={12} />
      <Text variant="meta" tone="quiet" numberOfLines={1} className="shrink">
        {name}
      </Text>
    </View>
  );
}

export function OriginLabel() {
  const origin = useOrigin();
  return origin && <OriginName origin={origin} />;
}
