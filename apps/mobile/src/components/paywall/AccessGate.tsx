import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Onboarding } from '@/components/onboarding/Onboarding';
import { TroubleScreen } from '@/components/shell/TroubleScreen';
import { useEntitlement } from '@/hooks/useEntitlement';
import { useSetting } from '@/hooks/useSettings';
import { links } from '@/utils/links';
import { Paywall } from './Paywall';

/** Every other route is a feature, so a new screen is gated by default. */
const UNGATED_ROUTE_PATTERN = /^(settings|paywall)(\/|$)/;

function FeatureGate({ children }: { children: ReactNode }) {
  const { t } = useTranslation(['paywall', 'common']);
  const isOnboarded = useSetting('onboardedAt') !== null;
  const { data: entitlement, isPending, refetch } = useEntitlement();

  if (isPending) return null;
  if (entitlement === undefined) {
    const actions = [
      { label: t('common:retry'), onPress: () => void refetch() },
      { label: t('settings'), onPress: () => router.push(links.settings) },
    ];
    return <TroubleScreen trouble="startup" actions={actions} />;
  }
  if (entitlement?.status === 'expired') return <Paywall />;
  return entitlement && isOnboarded ? children : <Onboarding />;
}

/** Renders Onboarding or the Paywall instead of a screen. The route is kept, so deep links resume. */
export function AccessGate({ routeName, children }: { routeName: string; children: ReactNode }) {
  return UNGATED_ROUTE_PATTERN.test(routeName) ? children : <FeatureGate>{children}</FeatureGate>;
}
