/** @import { NurseRoute, NurseRouteSummary, NurseRouteUpdate } from '../schema' */
import { useMutation, useQuery } from '@tanstack/react-query';
import { apiClient } from '../client';
import { queryClient } from '../queryClient';
import { useRoster } from '../rosters';

// Under `devices`, so that adding, renaming or removing a device refetches the routes.
const ROUTE_LIST_KEY = ['devices', 'nurseRoutes'];

/** @returns {{data: NurseRoute[] | undefined, loadMore: () => void}} */
export const useNurseRouteList = ({ search }) =>
  useRoster({
    queryKey: ROUTE_LIST_KEY,
    path: '/nurse-routes',
    params: { search },
  });

export const useNurseRouteSummary = () =>
  useQuery({
    queryKey: [...ROUTE_LIST_KEY, 'summary'],
    /** @returns {Promise<NurseRouteSummary>} */
    queryFn: async () => (await apiClient.get('/nurse-routes/summary')).data,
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
