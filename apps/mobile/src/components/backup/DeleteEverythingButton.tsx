import { useMutation, useQuery } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';
import type { NavigationProp } from 'expo-router/react-navigation';
import Archive from 'lucide-react-native/icons/archive';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { i18n } from '@/i18n/i18n';
import { useRuntime } from '@/runtime/context';
import { showToast } from '@/store/toast';
import { deleteEverything } from '@/userData/deleteEverything';
import { countStoredRows } from '@/userData/userData';
import { RowCountTable } from './RowCountTable';
import { useSaveBackup } from './useSaveBackup';

function DeletionDialog({ onClose }: { onClose(): void }) {
  const { t } = useTranslation('settings');
  const runtime = useRuntime();
  const navigation = useNavigation<NavigationProp<{ index: undefined }>>();
  const saveBackup = useSaveBackup();
  const { data: rowCounts } = useQuery({
    queryKey: ['storedRowCounts'],
    queryFn: () => countStoredRows(runtime.db),
    gcTime: 0,
  });
  const deletion = useMutation({
    mutationFn: () => deleteEverything(runtime),
    onSuccess() {
      onClose();
      // The routes in the back stack have positions in their parameters.
      navigation.reset({ routes: [{ name: 'index' }] });
      // `i18n.t` follows the language, which was just reset to the device's.
      showToast({ kind: 'success', message: i18n.t('settings:deletion.done') });
    },
    onError: () => showToast({ kind: 'error', message: t('deletion.failed') }),
  });

  return (
    <Dialog
      glyph={Trash}
      accent="red"
      title={t('deletion.title')}
      text={t('deletion.text')}
      confirm={{
        label: t('deletion.confirm'),
        busy: deletion.isPending,
        disabled: saveBackup.isPending,
        onPress: () => deletion.mutate(),
      }}
      canDecline={!deletion.isPending}
      onDecline={onClose}
    >
      {rowCounts && <RowCountTable columns={[{ title: t('deletion.affected'), rowCounts }]} />}
      <Button
        kind="outlined"
        glyph={Archive}
        label={t('deletion.backupFirst')}
        busy={saveBackup.isPending}
        disabled={deletion.isPending}
        onPress={() => saveBackup.mutate()}
        className="-mb-2.5 mt-1"
      />
    </Dialog>
  );
}

export function DeleteEverythingButton() {
  const { t } = useTranslation('settings');
  const [isDialogOpen, setDialogOpen] = useState(false);
  return (
    <>
      <Button
        kind="outlined"
        accent="red"
        glyph={Trash}
        label={t('deletion.open')}
        onPress={() => setDialogOpen(true)}
        className="mt-2"
      />
      {isDialogOpen && <DeletionDialog onClose={() => setDialogOpen(false)} />}
    </>
  );
}
