import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FileX from 'lucide-react-native/icons/file-x';
import { useTranslation } from 'react-i18next';
import { Dialog } from '@/components/ui/Dialog';
import { ProgressBar } from '@/components/ui/Loading';
import { useFormat } from '@/hooks/useFormat';
import { MAX_BACKUP_MEGABYTES, type Backup, type BackupFailure } from '@/userData/backupFormat';
import { getRowCounts, type RowCounts } from '@/userData/userData';
import { RowCountTable } from './RowCountTable';
import { useRestoreBackup } from './useRestoreBackup';

export type BackupSelection =
  { backup: Backup; storedRowCounts: RowCounts } | { failure: BackupFailure };

interface RestoreDialogProps {
  selection: BackupSelection;
  isReading: boolean;
  onChooseAnother(): void;
  onClose(): void;
}

export function RestoreDialog({
  selection,
  isReading,
  onChooseAnother,
  onClose,
}: RestoreDialogProps) {
  const { t } = useTranslation(['settings', 'common']);
  const format = useFormat();
  const { restore, progress } = useRestoreBackup();

  if ('failure' in selection) {
    const cause = t(`restore.failure.${selection.failure}.text`, {
      megabytes: MAX_BACKUP_MEGABYTES,
    });
    return (
      <Dialog
        glyph={FileX}
        accent="amber"
        title={t(`restore.failure.${selection.failure}.title`)}
        text={`${cause} ${t('restore.unchanged')}`}
        confirm={{ label: t('restore.chooseAnother'), busy: isReading, onPress: onChooseAnother }}
        declineLabel={t('common:close')}
        onDecline={onClose}
      />
    );
  }

  const { backup, storedRowCounts } = selection;
  return (
    <Dialog
      glyph={ArchiveRestore}
      accent="blue"
      title={t('restore.title')}
      text={t('restore.text', {
        date: format.date(backup.createdAt, 'dayMonthYear'),
        time: format.time(backup.createdAt),
      })}
      confirm={{
        label: t('restore.confirm'),
        busy: restore.isPending,
        onPress: () => restore.mutate(backup, { onSuccess: onClose }),
      }}
      canDecline={!restore.isPending}
      onDecline={onClose}
    >
      <RowCountTable
        columns={[
          { title: t('restore.onDevice'), rowCounts: storedRowCounts },
          { title: t('restore.inBackup'), rowCounts: getRowCounts(backup) },
        ]}
      />
      {restore.isPending && <ProgressBar label={t('restore.confirm')} share={progress} />}
    </Dialog>
  );
}
