import { i18n } from '@/i18n/i18n';
import { showToast } from '@/store/toast';

/** A page cannot open the browser's settings, so this tells the user where they are. */
export function openSystemSettings(): void {
  showToast({ kind: 'notice', message: i18n.t('systemSettings.inBrowser') });
}
