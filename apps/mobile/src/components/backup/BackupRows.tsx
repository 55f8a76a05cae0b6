import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import { useTranslation } from 'react-i18next';
import { Row, RowGroup } from '@/components/ui/Rows';
import { useRestoreDialog } from './useRestoreDialog';
import { useSaveBackup } from './useSaveBackup';

export function BackupRows() {
  const { t } = useTranslation('settings');
  const saveBackup = useSaveBackup();
  const { startRestore, isReading, restoreDialog } = useRestoreDialog();
  return (
    <>
      <RowGroup title={t('backup.title')} glyph={DatabaseBackup} help={t('backup.help')}>
        <Row
          glyph={Archive}
          label={t('backup.create')}
          detail={t(saveBackup.isPending ? 'backup.creating' : 'backup.createDetail')}
          disabled={saveBackup.isPending}
          onPress={() => saveBackup.mutate()}
        />
        <Row
          glyph={ArchiveRestore}
          label={t('restore.open')}
          detail={t(isReading ? 'restore.reading' : 'restore.openDetail')}
          disabled={isReading}
          onPress={startRestore}
        />
      </RowGroup>
      {restoreDialog}
    </>
  );
}
