import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '@/components/ui/FormSheet';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { joinFacts } from '@/i18n/formatter';
import { AiRows } from './AiRows';
import { useActiveProviderId, useProviderName } from './useAiProvider';

export function ProviderBadge() {
  const { t } = useTranslation('ask');
  const name = useProviderName(useActiveProviderId());
  const [isSheetOpen, setSheetOpen] = useState(false);
  return (
    <>
      <Touchable
        label={joinFacts(t('provider.title'), name)}
        onPress={() => setSheetOpen(true)}
        frameClassName="max-w-[55%]"
        className="flex-row items-center gap-1.5 rounded-full border border-blue-line bg-blue-tint px-3"
      >
        <Icon glyph={Sparkles} tone="blue" />
        <Text variant="label" tone="blue" numberOfLines={1} className="shrink">
          {name}
        </Text>
        <Icon glyph={ChevronDown} size={14} tone="blue" />
      </Touchable>
      {isSheetOpen && (
        <FormSheet title={t('provider.title')} onClose={() => setSheetOpen(false)}>
          <AiRows hideTitle />
        </FormSheet>
      )}
    </>
  );
}
