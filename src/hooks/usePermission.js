import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { showErrorToast } from '@store/toastStore';
import { useAdapters } from './useAdapters';

/**
 * Returns a permission's `status`, checked again on each return to the app, and
 * `requestPermission`, which opens the system settings if the prompt is blocked.
 */
export const usePermission = name => {
  const { permissions } = useAdapters();
  const queryClient = useQueryClient();
  const queryKey = ['permissions', name];

  const { data: status } = useQuery({
    queryKey,
    queryFn: () => permissions.checkPermission(name),
  });
  const { mutate } = useMutation({
    mutationFn: async () => {
      const newStatus = await permissions.requestPermission(name);
      queryClient.setQueryData(queryKey, newStatus);
      if (newStatus === 'blocked') {
        await permissions.openSettings();
      }
    },
    onError: showErrorToast,
  });

  return {
    status,
    isRefused: status === 'denied' || status === 'blocked',
    requestPermission: () => mutate(),
  };
};
