import { router } from 'expo-router';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row, RowGroup } from '@/components/ui/Rows';
import { links } from '@/utils/links';
import { SetbackNotice } from './SetbackNotice';
import { useCheckout } from './useAppStore';
import { useStanding } from './useStanding';

/** The subscription's group in Settings. */
export function SubscriptionRows() {
  const { t } = useTranslation('paywall');
  const standing = useStanding();
  const { start, running, setback } = useCheckout();
  const isSubscribed = standing?.status === 'active';
  return (
    <View className="gap-2">
      <RowGroup
        title={t('subscription')}
        glyph={BadgeCheck}
        help={t(isSubscribed ? 'manageHelp' : 'dataHelp')}
      >
        {standing && (
          <Row
            label={t(`status.${standing.status}`)}
            detail={standing.summary}
            onPress={() => router.push(links.paywall)}
          />
        )}
        {!isSubscribed && (
          <Row label={t('restore')} disabled={running !== null} onPress={() => start('restore')} />
        )}
      </RowGroup>
      {setback && <SetbackNotice setback={setback} />}
    </View>
  );
}
