import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { useNotificationPermission } from '@/alerts/useNotificationPermission';
import { Notice } from '@/components/ui/Notice';
import { openSystemSettings } from '@/utils/openSystemSettings';

export function PermissionBanner({ hasAlerts }: { hasAlerts: boolean }) {
  const { t } = useTranslation(['alerts', 'common']);
  const { permission, requestPermission } = useNotificationPermission();
  if (permission === undefined || permission === 'granted') return null;
  // Saving the first alert shows the system's prompt.
  if (permission === 'undetermined' && !hasAlerts) return null;

  const actions = {
    denied: { label: t('common:systemSettings.open'), onPress: openSystemSettings },
    undetermined: { label: t('permission.allow'), onPress: () => requestPermission() },
  };
  return (
    <Notice
      glyph={BellOff}
      title={t(`permission.${permission}.title`)}
      text={t(`permission.${permission}.text`)}
      action={actions[permission]}
    />
  );
}
