import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/store/toast';
import { pickFile, type PickedFile } from '@/utils/pickFile';
import { ImportSheet } from './ImportSheet';

/** `startImport` opens the system's file picker. The caller renders `importSheet`. */
export function useImportSheet(): { startImport(): void; importSheet: ReactNode } {
  const { t } = useTranslation('transfer');
  const [file, setFile] = useState<PickedFile | null>(null);

  async function startImport() {
    try {
      const pickedFile = await pickFile();
      if (pickedFile) setFile(pickedFile);
    } catch {
      showToast({ kind: 'error', message: t('error.unreadable') });
    }
  }

  const importSheet = file && (
    <ImportSheet file={file} onPickFile={startImport} onClose={() => setFile(null)} />
  );
  return { startImport, importSheet };
}
