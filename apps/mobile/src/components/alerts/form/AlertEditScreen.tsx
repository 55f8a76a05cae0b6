import { router, useLocalSearchParams } from 'expo-router';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAlerts } from '@/alerts/useAlerts';
import { EmptyCard } from '@/components/ui/EmptyCard';
import { Bone, Skeleton } from '@/components/ui/Loading';
import { Screen, ScreenHeader } from '@/components/ui/Screen';
import type { Alert } from '@/db/schema/alerts';
import type { Spot } from '@/db/schema/spots';
import { useSpots } from '@/hooks/useSpots';
import { links } from '@/utils/links';
import { AlertEditor } from './AlertEditor';
import { createNewAlertValues, getAlertValues, type AlertEditParams } from './alertForm';

function StoredAlertEditor({ initialAlert, spots }: { initialAlert?: Alert; spots: Spot[] }) {
  const { t } = useTranslation('alerts');
  // Deleting the alert must not unmount the editor before it has closed.
  const [alert] = useState(initialAlert);
  if (alert)
    return <AlertEditor alert={alert} defaultValues={getAlertValues(alert)} spots={spots} />;
  return (
    <Screen header={<ScreenHeader title={t('form.title')} />}>
      <EmptyCard
        glyph={BellOff}
        accent="amber"
        title={t('form.notFound')}
        text={t('form.notFoundText')}
        actions={[{ label: t('list'), onPress: () => router.dismissTo(links.alerts) }]}
      />
    </Screen>
  );
}

export function AlertEditScreen() {
  const { t } = useTranslation('alerts');
  const params = useLocalSearchParams<Record<keyof AlertEditParams, string>>();
  const { data: alerts, error: alertsError } = useAlerts();
  const { data: spots, error: spotsError } = useSpots();
  const error = alertsError ?? spotsError;
  if (error) throw error;

  if (!alerts || !spots) {
    return (
      <Screen header={<ScreenHeader title={t(params.id ? 'form.title' : 'form.newTitle')} />}>
        <Skeleton>
          <Bone className="h-16" />
          <Bone className="h-80" />
          <Bone className="h-32" />
        </Skeleton>
      </Screen>
    );
  }
  if (!params.id)
    return (
      <AlertEditor alert={null} defaultValues={createNewAlertValues(params, spots)} spots={spots} />
    );
  return (
    <StoredAlertEditor
      key={params.id}
      initialAlert={alerts.find(({ id }) => id === params.id)}
      spots={spots}
    />
  );
}
