import { router, useLocalSearchParams } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import History from 'lucide-react-native/icons/history';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OutlookSegment } from '@/components/outlook/OutlookSegment';
import { Segmented } from '@/components/ui/Choices';
import { IconButton } from '@/components/ui/IconButton';
import { Screen, ScreenHeader } from '@/components/ui/Screen';
import { useFormat } from '@/hooks/useFormat';
import { usePlans } from '@/hooks/usePlans';
import { useSpots } from '@/hooks/useSpots';
import { links } from '@/utils/links';
import { SpotList } from './list/SpotList';
import { PlanList } from './plans/PlanList';

const HEADER_LINKS = [
  { id: 'alerts', glyph: Bell },
  { id: 'history', glyph: History },
  { id: 'settings', glyph: Settings },
] as const;

/** The first segment is the default. Each `Content` fills the screen and scrolls by itself. */
function useSegments() {
  const { t } = useTranslation(['spots', 'outlook', 'common']);
  const format = useFormat();
  const spotCount = useSpots().data?.length;
  const planCount = usePlans().data?.length;
  const appendCount = (label: string, count?: number) =>
    count ? `${label} (${format.number(count)})` : label;
  return [
    { value: 'outlook', label: t('outlook:title'), Content: OutlookSegment },
    { value: 'spots', label: appendCount(t('common:tabs.spots'), spotCount), Content: SpotList },
    { value: 'plans', label: appendCount(t('tab.plans'), planCount), Content: PlanList },
  ];
}

export function SpotsScreen() {
  const { t } = useTranslation(['spots', 'common']);
  const params = useLocalSearchParams<{ segment?: string }>();
  const segments = useSegments();
  const segment = segments.find(({ value }) => value === params.segment) ?? segments[0];

  const header = (
    <ScreenHeader inTabs title={t('common:tabs.spots')}>
      {HEADER_LINKS.map(({ id, glyph }) => (
        <IconButton
          key={id}
          glyph={glyph}
          label={t(`tab.${id}`)}
          onPress={() => router.push(links[id])}
        />
      ))}
    </ScreenHeader>
  );
  return (
    <Screen inTabs scrolls={false} header={header}>
      <View className="px-4 pb-3">
        <Segmented
          label={t('tab.segments')}
          choices={segments}
          value={segment.value}
          onChange={(value) => router.setParams({ segment: value })}
        />
      </View>
      <segment.Content />
    </Screen>
  );
}
