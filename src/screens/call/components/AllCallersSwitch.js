import { useTranslation } from 'react-i18next';
import { useUpdateAutoAnswerRules } from '@api/services/autoAnswerRules';
import { ListGroup, SwitchRow } from '@components/ui';
import { showErrorToast } from '@store/toastStore';

/** Sets all of one patient's `rules` at once. Staff who join later still start switched off. */
const AllCallersSwitch = ({ rules }) => {
  const { t } = useTranslation();
  const update = useUpdateAutoAnswerRules(rules);

  return (
    <ListGroup>
      <SwitchRow
        icon="account-group"
        title={t('calls.autoAnswer.allCallers')}
        isOn={
          update.isPending
            ? update.variables
            : rules.every(rule => rule.enabled)
        }
        disabled={update.isPending}
        onChange={enabled => update.mutateAsync(enabled).catch(showErrorToast)}
      />
    </ListGroup>
  );
};

export default AllCallersSwitch;
