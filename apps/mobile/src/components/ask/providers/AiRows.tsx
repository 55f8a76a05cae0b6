import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { withdrawConsent } from '@/ai/consent';
import { Row, RowDivider, RowGroup } from '@/components/ui/Rows';
import { AI_PROVIDER_IDS, type AiProviderId } from '@/db/schema/settings';
import { useSetting } from '@/hooks/useSettings';
import { useWrite } from '@/hooks/useWrite';
import { showToast } from '@/store/toast';
import { ProviderRow } from './ProviderRow';
import { useProviderName } from './useAiProvider';

function WithdrawConsentRow({ recipient }: { recipient: AiProviderId }) {
  const { t } = useTranslation('ask');
  const provider = useProviderName(recipient);
  const withdrawal = useWrite(async (runtime) => {
    await withdrawConsent(runtime);
    showToast({ kind: 'success', message: t('consent.withdrawn') });
  });
  return (
    <Row
      glyph={ShieldOff}
      tone="red"
      label={t('consent.withdraw')}
      detail={t('consent.given', { provider })}
      onPress={() => withdrawal.mutate()}
    />
  );
}

/** Provider, key and consent. Both Settings and the Ask tab's provider badge show it. */
export function AiRows({ hideTitle }: { hideTitle?: boolean }) {
  const { t } = useTranslation('ask');
  const isConsentGiven = useSetting('aiConsent');
  const recipient = useSetting('aiConsentRecipient');
  const [editedId, setEditedId] = useState<AiProviderId | null>(null);
  return (
    <RowGroup
      title={hideTitle ? undefined : t('provider.section')}
      glyph={Sparkles}
      help={t('provider.help')}
    >
      <View role="radiogroup" aria-label={t('provider.title')}>
        {AI_PROVIDER_IDS.map((providerId, index) => (
          <Fragment key={providerId}>
            {index > 0 && <RowDivider />}
            <ProviderRow
              providerId={providerId}
              isEditingKey={editedId === providerId}
              onEditKey={setEditedId}
            />
          </Fragment>
        ))}
      </View>
      {isConsentGiven && recipient ? (
        <WithdrawConsentRow recipient={recipient} />
      ) : (
        <Row glyph={ShieldCheck} label={t('consent.off')} detail={t('consent.offDetail')} />
      )}
    </RowGroup>
  );
}
