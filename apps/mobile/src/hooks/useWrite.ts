import { useMutation, type QueryKey } from '@tanstack/react-query';
import { i18n } from '@/i18n/i18n';
import { useRuntime } from '@/runtime/context';
import type { Runtime } from '@/runtime/runtime';
import { showToast } from '@/store/toast';

/** Every write of the user's data goes through this: a failure is shown, a success refreshes lists. */
export function useWrite<Input = void, Result = unknown>(
  write: (runtime: Runtime, input: Input) => PromiseLike<Result>,
  outdates: QueryKey[] = [],
) {
  const runtime = useRuntime();
  return useMutation({
    mutationFn: async (input: Input) => write(runtime, input),
    onSuccess: () =>
      Promise.all(outdates.map((queryKey) => runtime.queryClient.invalidateQueries({ queryKey }))),
    onError: () => showToast({ kind: 'error', message: i18n.t('saveFailed') }),
  });
}
