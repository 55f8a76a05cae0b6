import { router } from 'expo-router';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CheckoutNotice } from '@/components/paywall/CheckoutNotice';
import { useCheckout } from '@/components/paywall/useCheckout';
import { Row, RowGroup } from '@/components/ui/Rows';
import { useEntitlementSummary } from '@/hooks/useEntitlementSummary';
import { links } from '@/utils/links';
import { SkyBanner } from './SkyBanner';

const SCENES_BY_STATUS = {
  unstarted: 'colourfulDawn',
  trial: 'colourfulDawn',
  active: 'goldenLight',
  expired: 'afterglow',
} as const;

export function SubscriptionRows() {
  const { t } = useTranslation(['settings', 'paywall']);
  const summary = useEntitlementSummary();
  const { startAction, pendingAction, failure } = useCheckout();
  const isSubscribed = summary?.status === 'active';
  return (
    <View className="gap-2">
      <RowGroup help={isSubscribed ? t('subscription.manageHelp') : undefined}>
        <SkyBanner
          scene={SCENES_BY_STATUS[summary?.status ?? 'unstarted']}
          title={summary ? t(`paywall:status.${summary.status}`) : undefined}
          text={summary?.description}
        />
        {!isSubscribed && (
          <Row
            glyph={BadgeCheck}
            tone="green"
            label={t('subscription.viewPlan')}
            onPress={() => router.push(links.paywall)}
          />
        )}
        {!isSubscribed && (
          <Row
            glyph={RefreshCw}
            label={t('paywall:restore')}
            disabled={pendingAction !== null}
            onPress={() => startAction('restore')}
          />
        )}
      </RowGroup>
      {failure && !isSubscribed && <CheckoutNotice failure={failure} />}
    </View>
  );
}
