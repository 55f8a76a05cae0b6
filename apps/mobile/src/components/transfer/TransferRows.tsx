import { localDateOf } from '@fellglow/core/time/zoned';
import FileDown from 'lucide-react-native/icons/file-down';
import FileUp from 'lucide-react-native/icons/file-up';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { Row, RowGroup } from '@/components/ui/Rows';
import { useFormat } from '@/hooks/useFormat';
import { useSpots } from '@/hooks/useSpots';
import { useServices } from '@/runtime/context';
import { useExportGpx } from './useExportGpx';
import { useImportSheet } from './useImportSheet';

/** The settings group for import and GPX export. It needs no entitlement and no network. */
export function TransferRows() {
  const { t } = useTranslation('transfer');
  const format = useFormat();
  const { clock } = useServices();
  const { data: spots = [] } = useSpots();
  const { startImport, importSheet } = useImportSheet();
  const exportGpx = useExportGpx();
  const count = spots.length;

  function exportAllSpots() {
    const today = localDateOf(clock.nowMs(), format.zone);
    exportGpx.mutate({ baseName: `fellglow-spots-${today}`, spots });
  }

  return (
    <>
      <RowGroup title={t('title')} glyph={MapPin}>
        <Row
          glyph={FileDown}
          label={t('import.title')}
          detail={t('import.formats')}
          onPress={startImport}
        />
        <Row
          glyph={FileUp}
          label={t('export.title')}
          detail={
            count > 0
              ? t('export.detail', { count, total: format.number(count) })
              : t('export.empty')
          }
          disabled={count === 0 || exportGpx.isPending}
          onPress={exportAllSpots}
        />
      </RowGroup>
      {importSheet}
    </>
  );
}
