import { useTranslation } from 'react-i18next';
import {
  useHasDisabledRule,
  useUpdateAllAutoAnswerRules,
} from '@api/services/autoAnswerRules';
import { ListGroup, SwitchRow } from '@components/ui';
import { showErrorToast } from '@store/toastStore';

/** Sets all of one patient's rules at once. Staff who join later still start switched off. */
const AllCallersSwitch = ({ patientId }) => {
  const { t } = useTranslation();
  const update = useUpdateAllAutoAnswerRules(patientId);
  const { data: hasDisabledRule = true } = useHasDisabledRule(patientId);

  return (
    <ListGroup>
      <SwitchRow
        icon="account-group"
        title={t('calls.autoAnswer.allCallers')}
        isOn={update.isPending ? update.variables : !hasDisabledRule}
        disabled={update.isPending}
        onChange={enabled => update.mutateAsync(enabled).catch(showErrorToast)}
      />
    </ListGroup>
  );
};

export default AllCallersSwitch;
