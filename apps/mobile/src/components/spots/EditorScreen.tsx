import Check from 'lucide-react-native/icons/check';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { IconButton } from '@/components/ui/IconButton';
import { Screen, ScreenHeader } from '@/components/ui/Screen';
import { goBack } from '@/utils/navigation';

interface EditorScreenProps {
  title: string;
  subtitle: string;
  isDirty: boolean;
  /** The save and the delete. The screen closes when either has succeeded. */
  mutations: { isPending: boolean; isSuccess: boolean }[];
  deleteAction: { label: string; onPress(): void } | null;
  onSave(): void;
  children: ReactNode;
}

/** The frame of the spot and plan forms. */
export function EditorScreen({
  title,
  subtitle,
  isDirty,
  mutations,
  deleteAction,
  onSave,
  children,
}: EditorScreenProps) {
  const { t } = useTranslation();
  const isFinished = mutations.some(({ isSuccess }) => isSuccess);
  const isBusy = isFinished || mutations.some(({ isPending }) => isPending);

  // Navigating in an effect lets `DiscardGuard` see first that nothing is unsaved.
  useEffect(() => {
    if (isFinished) goBack();
  }, [isFinished]);

  return (
    <Screen
      header={
        <ScreenHeader title={title} subtitle={subtitle}>
          {deleteAction && <IconButton glyph={Trash} disabled={isBusy} {...deleteAction} />}
        </ScreenHeader>
      }
      footer={<Button label={t('save')} glyph={Check} busy={isBusy} onPress={onSave} />}
    >
      {children}
      <DiscardGuard hasChanges={isDirty && !isFinished} />
    </Screen>
  );
}
