import { lazy, Suspense } from 'react';
import { hideShareCard, useShareCardStore } from '@/store/shareCard';

// Lazy, because the browser build of react-native-view-shot includes an HTML renderer.
const ShareCardSheet = lazy(() => import('./ShareCardSheet'));

/** Mounted once, so that any screen can call `showShareCard`. */
export function ShareCardHost() {
  const content = useShareCardStore((state) => state.content);
  return (
    <Suspense>{content && <ShareCardSheet content={content} onClose={hideShareCard} />}</Suspense>
  );
}
