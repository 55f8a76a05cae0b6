import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import KeyRound from 'lucide-react-native/icons/key-round';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { deleteKey } from '@/ai/ownKeys';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { AiProviderId } from '@/db/schema/settings';
import { useUpdateSettings } from '@/hooks/useSettings';
import { useWrite } from '@/hooks/useWrite';
import { KeyForm } from './KeyForm';
import { useActiveProviderId, useHasKey, useProviderName } from './useAiProvider';

interface ProviderRowProps {
  providerId: AiProviderId;
  isEditingKey: boolean;
  /** Null closes the open key form. */
  onEditKey(providerId: AiProviderId | null): void;
}

/** A provider without a key opens its key form, and is selected only once the key is accepted. */
export function ProviderRow({ providerId, isEditingKey, onEditKey }: ProviderRowProps) {
  const { t } = useTranslation('ask');
  const name = useProviderName(providerId);
  const hasKey = useHasKey(providerId);
  const isActive = useActiveProviderId() === providerId;
  const updateSettings = useUpdateSettings();
  const removeKey = useWrite(deleteKey);

  const isBuiltin = providerId === 'builtin';
  const keyState = hasKey ? 'saved' : 'missing';
  const detail = t(`provider.state.${isBuiltin ? 'builtin' : keyState}`);

  function selectProvider(): void {
    const isUsable = isBuiltin || hasKey;
    onEditKey(isUsable ? null : providerId);
    if (isUsable) updateSettings({ aiProvider: providerId });
  }

  return (
    <>
      <Touchable
        role="radio"
        aria-checked={isActive}
        label={name}
        accessibilityHint={detail}
        onPress={selectProvider}
        className="flex-row items-center gap-3 px-4 py-2.5"
      >
        <Icon glyph={isBuiltin ? Sparkles : KeyRound} size={18} />
        <View className="flex-1">
          <Text variant="rowTitle" weight="medium">
            {name}
          </Text>
          <Text variant="meta" tone={hasKey ? 'green' : 'quiet'}>
            {detail}
          </Text>
        </View>
        <Icon
          glyph={isActive ? CircleCheck : Circle}
          size={20}
          tone={isActive ? 'green' : 'quiet'}
          strokeWidth={isActive ? 2.25 : 1.25}
        />
      </Touchable>
      {!isBuiltin && isEditingKey && (
        <KeyForm providerId={providerId} onClose={() => onEditKey(null)} />
      )}
      {!isBuiltin && !isEditingKey && isActive && (
        <View className="flex-row gap-2 px-4 pb-3">
          <Button
            kind="outlined"
            label={t('key.replace')}
            onPress={() => onEditKey(providerId)}
            className="flex-1"
          />
          <Button
            kind="outlined"
            accent="red"
            label={t('key.remove')}
            onPress={() => removeKey.mutate(providerId)}
            className="flex-1"
          />
        </View>
      )}
    </>
  );
}
