/** @import { GatewayKey, GatewayKeyCreation } from '../schema' */
import { useQuery } from '@tanstack/react-query';

import { apiClient } from '../client';
import { useResourceMutation } from '../useResourceMutation';

export const useGatewayKeyList = () =>
  useQuery({
    queryKey: ['gatewayKeys'],
    /** @returns {Promise<GatewayKey[]>} */
    queryFn: async () => (await apiClient.get('/gateway-keys')).data,
  });

export const useCreateGatewayKey = () =>
  useResourceMutation(
    'gatewayKeys',
    /** @param {GatewayKeyCreation} key */
    key => apiClient.post('/gateway-keys', key),
  );

export const useRevokeGatewayKey = () =>
  useResourceMutation('gatewayKeys', keyId =>
    apiClient.delete(`/gateway-keys/${keyId}`),
  );
