import { router } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Wordmark } from '@/components/brand/Wordmark';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useEntitlementSummary } from '@/hooks/useEntitlementSummary';
import { usePlans } from '@/hooks/usePlans';
import { useSpots } from '@/hooks/useSpots';
import { joinFacts } from '@/i18n/formatter';
import { links } from '@/utils/links';
import { Benefits } from './Benefits';
import { Checkout } from './Checkout';
import { SkyGallery } from './SkyGallery';

function SavedDataSummary() {
  const { t } = useTranslation('paywall');
  const spotCount = useSpots().data?.length ?? 0;
  const planCount = usePlans().data?.length ?? 0;
  const counts = joinFacts(
    spotCount > 0 && t('savedData.spots', { count: spotCount }),
    planCount > 0 && t('savedData.plans', { count: planCount }),
  );
  if (!counts) return null;
  return (
    <Text tone="quiet" className="text-center">
      {t('savedData.line', { counts })}
    </Text>
  );
}

/** Without `onClose` it replaces a gated screen, and has a Settings button instead of Close. */
export function Paywall({ onClose }: { onClose?(): void }) {
  const { t } = useTranslation(['paywall', 'common']);
  const summary = useEntitlementSummary();
  const isSubscribed = summary?.status === 'active';
  return (
    <Screen testID="paywall" scrolls={false}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow justify-between gap-4 px-4 py-2.5"
      >
        <View className="flex-row items-center justify-between">
          <Wordmark />
          {onClose ? (
            <IconButton glyph={X} label={t('common:close')} onPress={onClose} />
          ) : (
            <IconButton
              glyph={Settings}
              label={t('settings')}
              onPress={() => router.push(links.settings)}
            />
          )}
        </View>
        <SkyGallery />
        <View>
          <Text role="heading" variant="display" className="mb-1 text-center">
            {t(isSubscribed ? 'subscribedTitle' : 'title')}
          </Text>
          <Text tone="quiet" className="text-center">
            {summary?.description}
          </Text>
          {summary?.status === 'expired' && <SavedDataSummary />}
        </View>
        <View className="px-2">
          <Benefits />
        </View>
        {isSubscribed && onClose ? (
          <Button label={t('common:done')} onPress={onClose} className="mb-2" />
        ) : (
          <Checkout />
        )}
      </ScrollView>
    </Screen>
  );
}
