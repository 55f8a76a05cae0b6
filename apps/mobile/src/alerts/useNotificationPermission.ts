import { useMutation, useQuery } from '@tanstack/react-query';
import { useRuntime } from '@/runtime/context';

const PERMISSION_KEY = ['notificationPermission'];

/** Read again on each return to the foreground, since it is changed in the system settings. */
export function useNotificationPermission() {
  const { services, queryClient } = useRuntime();
  const { data: permission } = useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: () => services.notifier.getPermission(),
    staleTime: 0,
  });
  const { mutate: requestPermission } = useMutation({
    mutationFn: () => services.notifier.requestPermission(),
    onSuccess: (result) => queryClient.setQueryData(PERMISSION_KEY, result),
  });
  return { permission, requestPermission };
}
