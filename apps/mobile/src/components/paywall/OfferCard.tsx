import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Bone, Skeleton } from '@/components/ui/Loading';
import { Text } from '@/components/ui/Text';
import type { Offer } from '@/services/entitlements';
import { CheckoutNotice } from './CheckoutNotice';
import type { CheckoutFailure } from './useCheckout';

interface OfferCardProps {
  /** Undefined while it loads; null when the store is unreachable. */
  offer: Offer | null | undefined;
  failure: CheckoutFailure | null;
  action: ButtonProps;
}

export function OfferCard({ offer, failure, action }: OfferCardProps) {
  const { t } = useTranslation('paywall');
  return (
    <Card rank="prompt" className="gap-2.5 p-3.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <View>
          <Text variant="rowTitle">{t('plan')}</Text>
          <Text variant="meta" tone="quiet">
            {t('noAccount')}
          </Text>
        </View>
        {offer === undefined && (
          <Skeleton>
            <Bone className="h-8 w-32" />
          </Skeleton>
        )}
        {offer && (
          <Text variant="display">
            {offer.price}
            <Text variant="meta" tone="quiet" style={{ letterSpacing: 0 }}>
              {` ${t('perYear')}`}
            </Text>
          </Text>
        )}
      </View>
      {failure && <CheckoutNotice failure={failure} />}
      <Button {...action} />
      {offer === undefined && <Bone className="mx-6 h-[17px]" />}
      {offer && (
        <Text variant="meta" tone="quiet" className="text-center">
          {offer.termsSummary}
        </Text>
      )}
    </Card>
  );
}
