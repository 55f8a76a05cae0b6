import { router } from 'expo-router';
import { links } from './links';

/** A screen opened by a link or a notification has nothing behind it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace(links.conditions());
}
