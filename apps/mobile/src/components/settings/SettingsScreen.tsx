import { useTranslation } from 'react-i18next';
import { AiRows } from '@/components/ask/providers/AiRows';
import { BackupRows } from '@/components/backup/BackupRows';
import { DeleteEverythingButton } from '@/components/backup/DeleteEverythingButton';
import { TransferRows } from '@/components/transfer/TransferRows';
import { Screen, ScreenHeader } from '@/components/ui/Screen';
import { AboutRows } from './AboutRows';
import { AppVersion } from './AppVersion';
import { DisplayRows } from './DisplayRows';
import { StorageRows } from './StorageRows';
import { SubscriptionRows } from './SubscriptionRows';

export function SettingsScreen() {
  const { t } = useTranslation('settings');
  return (
    <Screen testID="settings" header={<ScreenHeader title={t('title')} />}>
      <SubscriptionRows />
      <DisplayRows />
      <AiRows />
      <TransferRows />
      <BackupRows />
      <StorageRows />
      <AboutRows />
      <DeleteEverythingButton />
      <AppVersion />
    </Screen>
  );
}
