/** @import { AutoAnswerRule } from '../schema' */
import { useQuery } from '@tanstack/react-query';
import { apiClient } from '../client';
import { fetchHasMatch } from '../pages';
import { useRoster } from '../rosters';
import { useResourceMutation } from '../useResourceMutation';

const RESOURCE = 'autoAnswerRules';

const getRulesPath = patientId => `/patients/${patientId}/auto-answer-rules`;

/**
 * Lists one rule for each staff member, or only that of `params.staffId`.
 * @returns {{data: AutoAnswerRule[] | undefined, loadMore: () => void}}
 */
export const useAutoAnswerRuleList = (patientId, params) =>
  useRoster({
    queryKey: [RESOURCE, patientId],
    path: getRulesPath(patientId),
    params,
  });

export const useHasDisabledRule = patientId =>
  useQuery({
    queryKey: [RESOURCE, patientId, 'hasDisabledRule'],
    queryFn: () => fetchHasMatch(getRulesPath(patientId), { enabled: false }),
  });

export const useUpdateAutoAnswerRule = () =>
  useResourceMutation(
    RESOURCE,
    /** @param {AutoAnswerRule} rule */
    ({ patientId, staffId, enabled }) =>
      apiClient.put(`${getRulesPath(patientId)}/${staffId}`, { enabled }),
  );

export const useUpdateAllAutoAnswerRules = patientId =>
  useResourceMutation(RESOURCE, enabled =>
    apiClient.put(getRulesPath(patientId), { enabled }),
  );
