import { MINUTE_MS } from '@fellglow/core/time/durations';
import { sanitizeFileName, type SharedFile } from './sharedFile';

function download(file: File): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), MINUTE_MS);
}

/** Opens the browser's share sheet, or downloads the file where the browser will not share it. */
export async function shareFile(shared: SharedFile): Promise<void> {
  const content = 'text' in shared ? shared.text : await (await fetch(shared.uri)).blob();
  const file = new File([content], sanitizeFileName(shared.name), { type: shared.mimeType });
  if (!navigator.canShare?.({ files: [file] })) return download(file);
  await navigator.share({ files: [file] }).catch((error: DOMException) => {
    if (error.name !== 'AbortError') download(file);
  });
}
