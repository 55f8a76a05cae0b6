import { router } from 'expo-router';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { links } from '@/utils/links';
import { OfferCard } from './OfferCard';
import { useCheckout } from './useCheckout';
import { useOffer } from './useOffer';

export function Checkout() {
  const { t } = useTranslation(['paywall', 'common']);
  const [showsTerms, setShowsTerms] = useState(false);
  const { startAction, pendingAction, failure } = useCheckout();
  const { data, isError, isFetching, refetch } = useOffer();
  const offer = isError ? null : data;

  const subscribeButton: ButtonProps = {
    label: t('subscribe'),
    busy: pendingAction === 'purchase',
    disabled: !offer || pendingAction === 'restore',
    onPress() {
      setShowsTerms(false);
      startAction('purchase');
    },
  };
  const retryButton = { label: t('common:retry'), busy: isFetching, onPress: () => void refetch() };

  return (
    <View className="gap-1">
      {offer === null ? (
        <OfferCard offer={null} failure={failure ?? 'unreachable'} action={retryButton} />
      ) : (
        <OfferCard offer={offer} failure={failure} action={subscribeButton} />
      )}
      <View className="-mx-4 flex-row flex-wrap justify-center">
        <Button
          kind="link"
          label={t('restore')}
          busy={pendingAction === 'restore'}
          disabled={pendingAction === 'purchase'}
          onPress={() => startAction('restore')}
        />
        {offer !== null && (
          <Button
            kind="link"
            label={t('terms')}
            disabled={!offer}
            onPress={() => setShowsTerms(true)}
          />
        )}
        <Button kind="link" label={t('privacy')} onPress={() => router.push(links.privacy)} />
      </View>
      {showsTerms && offer && (
        <Dialog
          glyph={ScrollText}
          title={`${offer.price} ${t('perYear')}`}
          text={offer.terms}
          confirm={subscribeButton}
          declineLabel={t('common:close')}
          onDecline={() => setShowsTerms(false)}
        />
      )}
    </View>
  );
}
