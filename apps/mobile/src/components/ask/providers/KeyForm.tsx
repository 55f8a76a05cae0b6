import { zodResolver } from '@hookform/resolvers/zod';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { z } from 'zod';
import { checkAndSaveKey } from '@/ai/ownKeys';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/Field';
import { useWrite } from '@/hooks/useWrite';
import type { OwnProviderId } from '@/services/ai';
import { showToast } from '@/store/toast';
import { useConsentSheet } from '../consent/useConsentSheet';
import { useProviderName } from './useAiProvider';

/** What an HTTP header can carry. Whether a key is valid is for its provider to say. */
const HEADER_VALUE_PATTERN = /^[ -~]{1,1024}$/;

interface KeyFormProps {
  providerId: OwnProviderId;
  onClose(): void;
}

export function KeyForm({ providerId, onClose }: KeyFormProps) {
  const { t } = useTranslation(['ask', 'common']);
  const provider = useProviderName(providerId);
  const { requestConsent, consentSheet } = useConsentSheet();
  const saveKey = useWrite((runtime, key: string) => checkAndSaveKey(runtime, providerId, key));
  const keySchema = z
    .string()
    .trim()
    .min(1, t('key.error.empty'))
    .regex(HEADER_VALUE_PATTERN, t('key.error.malformed'));
  const form = useForm({
    defaultValues: { key: '' },
    resolver: zodResolver(z.object({ key: keySchema })),
  });

  const submitKey = form.handleSubmit(async ({ key }) => {
    if (saveKey.isPending || !(await requestConsent({ recipient: providerId }))) return;
    saveKey.mutate(key, {
      onSuccess(keyCheck) {
        if (keyCheck !== 'accepted') {
          form.setError('key', { message: t(`key.error.${keyCheck}`) });
          return;
        }
        showToast({ kind: 'success', message: t('key.accepted', { provider }) });
        onClose();
      },
    });
  });

  return (
    <View className="gap-3 px-4 pb-4">
      <FormTextField
        control={form.control}
        name="key"
        label={t('key.label', { provider })}
        hint={t(Platform.OS === 'web' ? 'key.hint.browser' : 'key.hint.device')}
        glyph={KeyRound}
        mono
        autoFocus
        secureTextEntry
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={() => void submitKey()}
      />
      <View className="flex-row gap-2">
        <Button
          label={t('key.submit')}
          busy={saveKey.isPending}
          onPress={() => void submitKey()}
          className="flex-1"
        />
        <Button
          kind="link"
          label={t('common:cancel')}
          disabled={saveKey.isPending}
          onPress={onClose}
        />
      </View>
      {consentSheet}
    </View>
  );
}
