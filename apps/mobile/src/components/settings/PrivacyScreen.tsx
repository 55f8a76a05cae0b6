import Camera from 'lucide-react-native/icons/camera';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Grid2x2 from 'lucide-react-native/icons/grid-2x2';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import Share from 'lucide-react-native/icons/share';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconListItem } from '@/components/ui/IconListItem';
import { RowGroup } from '@/components/ui/Rows';
import { Screen, ScreenHeader } from '@/components/ui/Screen';
import { useFormat } from '@/hooks/useFormat';
import { SkyBanner } from './SkyBanner';

/** The length of 0.01° of latitude. */
const ROUNDING_STEP_KM = 1.1;

const GROUPS = [
  {
    name: 'device',
    accent: 'green',
    helpKey: 'privacy.help.device',
    items: [
      { name: 'work', glyph: MapPin },
      { name: 'position', glyph: LocateFixed },
      { name: 'camera', glyph: Camera },
    ],
  },
  {
    name: 'server',
    accent: 'amber',
    helpKey: 'privacy.help.server',
    items: [
      { name: 'forecast', glyph: CloudSun },
      { name: 'tiles', glyph: Grid2x2 },
    ],
  },
  {
    name: 'onRequest',
    accent: 'blue',
    helpKey: null,
    items: [
      { name: 'ai', glyph: Sparkles },
      { name: 'files', glyph: Share },
      { name: 'purchase', glyph: CreditCard },
    ],
  },
] as const;

export function PrivacyScreen() {
  const { t } = useTranslation('settings');
  const distance = useFormat().distance(ROUNDING_STEP_KM);
  return (
    <Screen header={<ScreenHeader title={t('privacy.title')} />}>
      <Card contours="none" className="">
        <SkyBanner scene="milkyWay" title={t('privacy.headline')} text={t('privacy.summary')} />
      </Card>
      {GROUPS.map(({ name, accent, helpKey, items }) => (
        <RowGroup
          key={name}
          title={t(`privacy.groups.${name}`)}
          help={helpKey ? t(helpKey) : undefined}
        >
          {items.map((item) => (
            <View key={item.name} className="px-4 py-3">
              <IconListItem
                glyph={item.glyph}
                accent={accent}
                title={t(`privacy.items.${item.name}.title`)}
                text={t(`privacy.items.${item.name}.text`, { distance })}
              />
            </View>
          ))}
        </RowGroup>
      ))}
    </Screen>
  );
}
