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

/** @param {AutoAnswerRule} rule */
const saveRule = ({ patientId, staffId, enabled }) =>
  apiClient.put(`/patients/${patientId}/auto-answer-rules/${staffId}`, {
    enabled,
  });

const invalidateRuleList = ({ patientId }) =>
  queryClient.invalidateQueries({ queryKey: getRuleListKey(patientId) });

export const useUpdateAutoAnswerRule = () =>
  useMutation({
    mutationFn: saveRule,
    onSuccess: (_response, rule) => invalidateRuleList(rule),
  });

/** Sets `enabled` on each of one patient's `rules`. After a failure, some may have been saved. */
export const useUpdateAutoAnswerRules = rules =>
  useMutation({
    mutationFn: enabled =>
      Promise.all(rules.map(rule => saveRule({ ...rule, enabled }))),
    onSettled: () => invalidateRuleList(rules[0]),
  });
