import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, type View } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';
import { showToast } from '@/store/toast';
import { shareFile } from '@/utils/shareFile';

const CAPTURE_OPTIONS = { result: Platform.OS === 'web' ? 'data-uri' : 'tmpfile' } as const;

/** `share` captures the view at `viewRef` on its first call, and shares it as `baseName`.png. */
export function useShareCapture(baseName: string) {
  const { t } = useTranslation('detail');
  const viewRef = useRef<View>(null);
  const [imageUri, setImageUri] = useState<string | null>(null);
  useEffect(() => (imageUri === null ? undefined : () => releaseCapture(imageUri)), [imageUri]);

  const { mutate, isPending } = useMutation({
    async mutationFn() {
      const uri = imageUri ?? (await captureRef(viewRef, CAPTURE_OPTIONS));
      const isUnmounted = viewRef.current === null;
      if (isUnmounted) return releaseCapture(uri);
      setImageUri(uri);
      await shareFile({ uri, name: `${baseName}.png`, mimeType: 'image/png' });
    },
  });
  const onError = () => showToast({ kind: 'error', message: t('share.failed') });
  return { viewRef, imageUri, isSharing: isPending, share: () => mutate(undefined, { onError }) };
}
