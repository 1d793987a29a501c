import { useMutation, useQuery } from '@tanstack/react-query';
import { apiClient } from '../client';
import { queryClient } from '../queryClient';

/** @import { AutoAnswerRule } from '../schema' */

const getRuleListKey = patientId => ['autoAnswerRules', patientId];

/** Lists one rule for each staff member. */
export const useAutoAnswerRuleList = patientId =>
  useQuery({
    queryKey: getRuleListKey(patientId),
    enabled: Boolean(patientId),
    /** @returns {Promise<AutoAnswerRule[]>} */
    queryFn: async () =>
      (await apiClient.get(`/patients/${patientId}/auto-answer-rules`)).data,
  });

export const useUpdateAutoAnswerRule = () =>
  useMutation({
    /** @param {AutoAnswerRule} rule */
    mutationFn: ({ patientId, staffId, enabled }) =>
      apiClient.put(`/patients/${patientId}/auto-answer-rules/${staffId}`, {
        enabled,
      }),
    onSuccess: (_response, { patientId }) =>
      queryClient.invalidateQueries({ queryKey: getRuleListKey(patientId) }),
  });
