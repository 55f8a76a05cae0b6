import { router } from 'expo-router';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { links } from '@/utils/links';
import { OfferCard } from './OfferCard';
import { useCheckout, useOffer } from './useAppStore';

export function Checkout() {
  const { t } = useTranslation(['paywall', 'common']);
  const [showsTerms, setShowsTerms] = useState(false);
  const { start, running, setback } = useCheckout();
  const { data, isError, isFetching, refetch } = useOffer();
  const offer = isError ? null : data;

  const subscribe: ButtonProps = {
    label: t('subscribe'),
    busy: running === 'purchase',
    disabled: !offer || running === 'restore',
    onPress() {
      setShowsTerms(false);
      start('purchase');
    },
  };
  const retry = { label: t('common:retry'), busy: isFetching, onPress: () => void refetch() };

  return (
    <View className="gap-1">
      {offer === null ? (
        <OfferCard offer={null} setback="unreachable" action={retry} />
      ) : (
        <OfferCard offer={offer} setback={setback} action={subscribe} />
      )}
      <View className="-mx-4 flex-row flex-wrap justify-center">
        <Button
          kind="link"
          label={t('restore')}
          busy={running === 'restore'}
          disabled={running === 'purchase'}
          onPress={() => start('restore')}
        />
        {offer !== null && (
          <Button
            kind="link"
            label={t('terms')}
            disabled={!offer}
            onPress={() => setShowsTerms(true)}
          />
        )}
        <Button kind="link" label={t('privacy')} onPress={() => router.push(links.settings)} />
      </View>
      {showsTerms && offer && (
        <Dialog
          glyph={ScrollText}
          title={`${offer.price} ${t('perYear')}`}
          text={offer.terms}
          confirm={subscribe}
          declineLabel={t('common:close')}
          onDecline={() => setShowsTerms(false)}
        />
      )}
    </View>
  );
}
