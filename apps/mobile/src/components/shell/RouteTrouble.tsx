import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { links } from '@/utils/links';
import { goBack } from '@/utils/navigation';
import { TroubleScreen } from './TroubleScreen';

function Crashed({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  const actions = [
    { label: t('retry'), onPress: resetErrorBoundary },
    { label: t('back'), onPress: goBack },
  ];
  return <TroubleScreen trouble="crash" actions={actions} />;
}

/** One per screen, so that the rest of the app stays usable when a screen throws. */
export function ScreenBoundary({ children }: { children: ReactNode }) {
  return <ErrorBoundary FallbackComponent={Crashed}>{children}</ErrorBoundary>;
}

export function NotFoundScreen() {
  const { t } = useTranslation();
  const toMap = { label: t('trouble.toMap'), onPress: () => router.replace(links.map) };
  return <TroubleScreen trouble="notFound" actions={[toMap]} />;
}
