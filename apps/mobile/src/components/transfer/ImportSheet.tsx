import type { AxisOrder } from '@fellglow/core/waypoints/csvLayout';
import { ImportError } from '@fellglow/core/waypoints/importError';
import { MAX_FILE_SIZE_MB, MAX_POINT_COUNT } from '@fellglow/core/waypoints/limits';
import FileDown from 'lucide-react-native/icons/file-down';
import FileX from 'lucide-react-native/icons/file-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyCard } from '@/components/ui/EmptyCard';
import { FormSheet } from '@/components/ui/FormSheet';
import { ProgressBar, RowBones, Skeleton } from '@/components/ui/Loading';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import type { PickedFile } from '@/utils/pickFile';
import { PreviewList } from './PreviewList';
import { useImportPreview } from './useImportPreview';
import { useImportSpots } from './useImportSpots';

function ParsingProgress({ progress }: { progress: number }) {
  const { t } = useTranslation('transfer');
  return (
    <View className="gap-3">
      <Text tone="quiet">{t('import.reading')}</Text>
      <ProgressBar label={t('import.reading')} share={progress} />
      <Skeleton>
        <RowBones count={3} />
      </Skeleton>
    </View>
  );
}

function ParsingError({ error }: { error: Error }) {
  const { t } = useTranslation('transfer');
  const format = useFormat();
  const text =
    error instanceof ImportError
      ? t(`error.${error.code}`, {
          row: error.rowNumber ?? '',
          size: MAX_FILE_SIZE_MB,
          points: format.number(MAX_POINT_COUNT),
        })
      : t('error.unreadable');
  return <EmptyCard glyph={FileX} accent="red" title={t('error.title')} text={text} />;
}

interface ImportSheetProps {
  file: PickedFile;
  onPickFile(): void;
  onClose(): void;
}

export function ImportSheet({ file, onPickFile, onClose }: ImportSheetProps) {
  const { t } = useTranslation('transfer');
  const format = useFormat();
  const [axisOrder, setAxisOrder] = useState<AxisOrder>('latLon');
  const { preview, error, progress: parsingProgress } = useImportPreview(file, axisOrder);
  const { mutation, progress: savingProgress } = useImportSpots();
  const count = preview?.added.length ?? 0;

  // Staying open prevents a second import from being previewed against incomplete data.
  function closeUnlessSaving() {
    if (!mutation.isPending) onClose();
  }

  const footer =
    preview && count > 0 ? (
      <>
        {mutation.isPending && <ProgressBar label={t('import.saving')} share={savingProgress} />}
        <Button
          glyph={FileDown}
          label={t('import.confirm', { count, total: format.number(count) })}
          busy={mutation.isPending}
          onPress={() => mutation.mutate(preview, { onSuccess: onClose })}
        />
      </>
    ) : (
      <Button kind="outlined" label={t('import.otherFile')} onPress={onPickFile} />
    );

  return (
    <FormSheet
      title={t('import.title')}
      subtitle={file.name}
      scrolls={!preview}
      footer={footer}
      onClose={closeUnlessSaving}
    >
      {preview && (
        <PreviewList preview={preview} axisOrder={axisOrder} onAxisOrderChange={setAxisOrder} />
      )}
      {error && <ParsingError error={error} />}
      {!preview && !error && <ParsingProgress progress={parsingProgress} />}
    </FormSheet>
  );
}
