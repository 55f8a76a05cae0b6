import { router } from 'expo-router';
import BellPlus from 'lucide-react-native/icons/bell-plus';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAlerts } from '@/alerts/useAlerts';
import { ListPlaceholder } from '@/components/spots/list/ListPlaceholder';
import { SectionHeader } from '@/components/ui/Card';
import { EmptyCard } from '@/components/ui/EmptyCard';
import { IconButton } from '@/components/ui/IconButton';
import { Screen, ScreenHeader } from '@/components/ui/Screen';
import { useSpots } from '@/hooks/useSpots';
import { links } from '@/utils/links';
import { AlertCard } from './AlertCard';
import { AnnouncedEvents } from './AnnouncedEvents';
import { PermissionBanner } from './PermissionBanner';
import { QuietHoursRows } from './QuietHoursRows';
import { RefreshStatus } from './RefreshStatus';

export function AlertsScreen() {
  const { t } = useTranslation('alerts');
  const { data: alerts, error: alertsError } = useAlerts();
  const { data: spots, error: spotsError } = useSpots();
  const error = alertsError ?? spotsError;
  if (error) throw error;

  const addAction = {
    label: t('add'),
    glyph: BellPlus,
    onPress: () => router.push(links.alertEdit()),
  };
  const headerProps = { title: t('title'), subtitle: t('subtitle') };
  if (!alerts || !spots || alerts.length === 0) {
    return (
      <Screen scrolls={false} header={<ScreenHeader {...headerProps} />}>
        <ListPlaceholder isLoading={!alerts || !spots} scene="aurora">
          <PermissionBanner hasAlerts={false} />
          <EmptyCard
            glyph={BellRing}
            title={t('empty.title')}
            text={t('empty.text')}
            actions={[addAction]}
          />
        </ListPlaceholder>
      </Screen>
    );
  }

  return (
    <Screen
      header={
        <ScreenHeader {...headerProps}>
          <IconButton filled {...addAction} />
        </ScreenHeader>
      }
    >
      <PermissionBanner hasAlerts />
      <RefreshStatus alerts={alerts} />
      <View className="gap-2">
        <SectionHeader title={t('list')} />
        {alerts.map((alert) => (
          <AlertCard key={alert.id} alert={alert} allSpots={spots} />
        ))}
      </View>
      <AnnouncedEvents spots={spots} />
      <QuietHoursRows />
    </Screen>
  );
}
