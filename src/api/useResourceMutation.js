import { useMutation } from '@tanstack/react-query';
import { queryClient } from './queryClient';

export const invalidateResource = resource =>
  queryClient.invalidateQueries({ queryKey: [resource] });

/** A mutation that resolves to the body of `sendRequest`, once `resource` has been refetched. */
export const useResourceMutation = (resource, sendRequest) =>
  useMutation({
    mutationFn: async variables => (await sendRequest(variables)).data,
    onSuccess: () => invalidateResource(resource),
  });
