import { useUpdateAutoAnswerRule } from '@api/services/autoAnswerRules';
import { SwitchRow } from '@components/ui';
import { showErrorToast } from '@store/toastStore';

/** The switch moves at once, and moves back if the save fails. */
const AutoAnswerRuleRow = ({ rule, ...rowProps }) => {
  const update = useUpdateAutoAnswerRule();
  const saveRule = enabled => {
    if (!update.isPending) {
      update.mutateAsync({ ...rule, enabled }).catch(showErrorToast);
    }
  };
  return (
    <SwitchRow
      isOn={update.isPending ? update.variables.enabled : rule.enabled}
      onChange={saveRule}
      {...rowProps}
    />
  );
};

export default AutoAnswerRuleRow;
