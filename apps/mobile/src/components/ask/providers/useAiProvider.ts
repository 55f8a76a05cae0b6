import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { getProvidersWithKeyQuery } from '@/ai/ownKeys';
import type { AiProviderId } from '@/db/schema/settings';
import { useSetting } from '@/hooks/useSettings';
import { useRuntime } from '@/runtime/context';
import type { OwnProviderId } from '@/services/ai';

const OWN_PROVIDER_NAMES: Record<OwnProviderId, string> = {
  'own-1': 'Anthropic',
  'own-2': 'OpenAI',
  'own-3': 'Google Gemini',
};

export function useProviderName(providerId: AiProviderId): string {
  const { t } = useTranslation('ask');
  return providerId === 'builtin' ? t('provider.builtin') : OWN_PROVIDER_NAMES[providerId];
}

/** Undefined while the key store is being read. */
export function useHasKey(providerId: AiProviderId): boolean | undefined {
  const { data: providerIds = [], isPending } = useQuery(getProvidersWithKeyQuery(useRuntime()));
  return isPending ? undefined : providerIds.some((id) => id === providerId);
}

/** The selected provider, or the built-in one if its key is gone, as after a browser reload. */
export function useActiveProviderId(): AiProviderId {
  const selectedId = useSetting('aiProvider');
  return useHasKey(selectedId) === false ? 'builtin' : selectedId;
}
