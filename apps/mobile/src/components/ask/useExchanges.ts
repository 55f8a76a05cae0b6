import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { listExchanges } from '@/db/chatMessages';
import { useRuntime } from '@/runtime/context';

export const CHAT_KEY = ['chat'];
const PAGE_SIZE = 10;

/** The end of the stored chat, which `loadEarlier` extends by a page. */
export function useExchanges() {
  const { db } = useRuntime();
  const [maxCount, setMaxCount] = useState(PAGE_SIZE);
  const { data, status, refetch } = useQuery({
    queryKey: [...CHAT_KEY, maxCount],
    queryFn: () => listExchanges(db, maxCount),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  return {
    status,
    exchanges: data?.exchanges ?? [],
    hasEarlier: data?.hasEarlier ?? false,
    loadEarlier: () => setMaxCount(maxCount + PAGE_SIZE),
    reload: () => void refetch(),
  };
}
