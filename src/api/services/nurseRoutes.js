/** @import { NurseRoute, NurseRouteUpdate } from '../schema' */
import { useMutation, useQuery } from '@tanstack/react-query';
import { apiClient } from '../client';
import { queryClient } from '../queryClient';

// Under `devices`, so that adding, renaming or removing a device refetches the routes.
const ROUTE_LIST_KEY = ['devices', 'nurseRoutes'];

export const useNurseRouteList = () =>
  useQuery({
    queryKey: ROUTE_LIST_KEY,
    /** @returns {Promise<NurseRoute[]>} */
    queryFn: async () => (await apiClient.get('/nurse-routes')).data,
  });

export const useSetNurseRoute = deviceId =>
  useMutation({
    /** @param {NurseRouteUpdate & {appliesToAll: boolean}} values */
    mutationFn: ({ appliesToAll, ...route }) =>
      apiClient.put(
        appliesToAll ? '/nurse-routes' : `/nurse-routes/${deviceId}`,
        route,
      ),
    onSuccess: () =>
      queryClient.invalidateQueries({ queryKey: ROUTE_LIST_KEY }),
  });
