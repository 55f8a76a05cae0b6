import type { Place } from '@fellglow/core/geo/place';
import { placeAt } from '@fellglow/core/geo/zone';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/runtime/context';
import { showToast } from '@/store/toast';
import { useUpdateSettings } from './useSettings';

/** Finds the phone's position, asking for permission if need be. Tells the user when it cannot. */
export function useLocate(): { locate(): Promise<Place | null>; isLocating: boolean } {
  const { position, clock } = useServices();
  const updateSettings = useUpdateSettings();
  const { t } = useTranslation();

  async function find(): Promise<Place | null> {
    try {
      if ((await position.requestPermission()) === 'granted') {
        const here = await position.current();
        updateSettings({ lastPosition: { ...here, seenAtMs: clock.nowMs() } });
        return placeAt(here);
      }
      showToast({ kind: 'notice', message: t('position.denied') });
    } catch {
      showToast({ kind: 'error', message: t('position.noFix') });
    }
    return null;
  }

  const { mutateAsync, isPending } = useMutation({ mutationFn: find });
  return { locate: mutateAsync, isLocating: isPending };
}
