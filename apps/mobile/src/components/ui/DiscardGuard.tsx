import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import PencilOff from 'lucide-react-native/icons/pencil-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from './Dialog';

export function DiscardDialog({ onDiscard, onKeep }: { onDiscard(): void; onKeep(): void }) {
  const { t } = useTranslation();
  return (
    <Dialog
      glyph={PencilOff}
      accent="red"
      title={t('discard.title')}
      text={t('discard.text')}
      confirm={{ label: t('discard.confirm'), onPress: onDiscard }}
      declineLabel={t('discard.keep')}
      onDecline={onKeep}
    />
  );
}

/** Asks before a screen with unsaved input is left, whether by button, gesture or the back key. */
export function DiscardGuard({ hasChanges }: { hasChanges: boolean }) {
  const navigation = useNavigation();
  const [held, setHeld] = useState<{ leave(): void } | null>(null);
  usePreventRemove(hasChanges, ({ data }) =>
    setHeld({ leave: () => navigation.dispatch(data.action) }),
  );
  return held && <DiscardDialog onDiscard={held.leave} onKeep={() => setHeld(null)} />;
}
