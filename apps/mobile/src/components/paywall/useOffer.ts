import { useQuery } from '@tanstack/react-query';
import { BILLING_KEY } from '@/hooks/useEntitlement';
import { useSetting } from '@/hooks/useSettings';
import { useServices } from '@/runtime/context';

export function useOffer() {
  const { entitlements } = useServices();
  const language = useSetting('language');
  return useQuery({
    queryKey: [...BILLING_KEY, 'offer', language],
    queryFn: () => entitlements.getOffer(language),
    staleTime: 0,
    refetchOnReconnect: true,
  });
}
