import CloudOff from 'lucide-react-native/icons/cloud-off';
import Info from 'lucide-react-native/icons/info';
import SearchX from 'lucide-react-native/icons/search-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import type { CheckoutFailure } from './useCheckout';

const NOTICE_STYLES = {
  cancelled: { glyph: Info, accent: 'blue' },
  nothingToRestore: { glyph: SearchX, accent: 'amber' },
  unreachable: { glyph: CloudOff, accent: 'amber' },
  failed: { glyph: TriangleAlert, accent: 'red' },
} as const;

export function CheckoutNotice({ failure }: { failure: CheckoutFailure }) {
  const { t } = useTranslation('paywall');
  return (
    <Notice
      title={t(`failure.${failure}.title`)}
      text={t(`failure.${failure}.text`)}
      {...NOTICE_STYLES[failure]}
    />
  );
}
