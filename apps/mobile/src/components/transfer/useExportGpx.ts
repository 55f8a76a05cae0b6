import { writeGpx } from '@fellglow/core/waypoints/writeGpx';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { Spot } from '@/db/schema/spots';
import { showToast } from '@/store/toast';
import { runInSlices } from '@/utils/runInSlices';
import { shareFile } from '@/utils/shareFile';

interface GpxExport {
  /** The file name without its extension. */
  baseName: string;
  spots: Spot[];
}

async function shareGpx({ baseName, spots }: GpxExport): Promise<void> {
  const text = await runInSlices(writeGpx(spots));
  await shareFile({ name: `${baseName}.gpx`, mimeType: 'application/gpx+xml', text });
}

export function useExportGpx() {
  const { t } = useTranslation('transfer');
  return useMutation({
    mutationFn: shareGpx,
    onError: () => showToast({ kind: 'error', message: t('export.failed') }),
  });
}
