import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import type { NotificationPermission } from '@/services/notifications';
import { useServices } from '@/services/services-context';

const QUERY_KEY = ['notificationPermission'];

/** The query refetches on focus, so it follows a change in the system's settings. */
export function useNotificationPermission(): {
  permission: NotificationPermission | undefined;
  requestPermission(): void;
} {
  const { notifications, crashReporter } = useServices();
  const queryClient = useQueryClient();
  const { data: permission } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => notifications.getPermission(),
    networkMode: 'always',
  });
  const request = useMutation({
    mutationFn: () => notifications.requestPermission(),
    onSuccess: (result) => queryClient.setQueryData(QUERY_KEY, result),
    onError: (error) => crashReporter.reportError(error),
  });
  return { permission, requestPermission: () => request.mutate() };
}
