import type { AxisOrder } from '@fellglow/core/waypoints/csvLayout';
import { assertFileSize } from '@fellglow/core/waypoints/importError';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { listSpots } from '@/db/spots';
import { useRuntime } from '@/runtime/context';
import type { PickedFile } from '@/utils/pickFile';
import { runInSlices } from '@/utils/runInSlices';

/** Parses `file` between frames. Unmounting aborts the work. */
export function useImportPreview(file: PickedFile, axisOrder: AxisOrder) {
  const { db } = useRuntime();
  const [progress, setProgress] = useState(0);
  const { data: preview, error } = useQuery({
    queryKey: ['importPreview', file.uri, axisOrder],
    async queryFn({ signal }) {
      setProgress(0);
      assertFileSize(file.sizeBytes);
      const { previewImport } = await import('@fellglow/core/waypoints/previewImport');
      const steps = previewImport(await file.readBytes(), await listSpots(db), axisOrder);
      return runInSlices(steps, { signal, onProgress: setProgress });
    },
    gcTime: 0,
    structuralSharing: false,
  });
  return { preview, error, progress };
}
