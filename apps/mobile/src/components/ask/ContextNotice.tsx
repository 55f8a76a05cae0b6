import CloudOff from 'lucide-react-native/icons/cloud-off';
import Mountain from 'lucide-react-native/icons/mountain';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import type { LiveConditions } from '@/hooks/useConditions';
import type { Chat } from './useChat';

/** Says why a question cannot be sent yet, or what its context would lack. */
export function ContextNotice({ chat, conditions }: { chat: Chat; conditions: LiveConditions }) {
  const { t } = useTranslation(['ask', 'common']);
  const { failure, predictions, isLoading, refresh } = conditions;
  if (isLoading) return null;
  if (failure === 'offline') return <Notice glyph={WifiOff} text={t('notice.offline')} />;
  if (chat.isAwaitingTerrain) {
    const skip = { label: t('notice.skipTerrain'), onPress: chat.skipTerrain };
    return <Notice glyph={Mountain} accent="blue" text={t('notice.terrain')} action={skip} />;
  }
  if (predictions && predictions.reach.state !== 'ended') return null;
  const retry = { label: t('common:retry'), onPress: refresh };
  return <Notice glyph={CloudOff} text={t('notice.noForecast')} action={retry} />;
}
