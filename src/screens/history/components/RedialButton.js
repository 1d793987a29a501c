import { useTranslation } from 'react-i18next';
import { useMemberList } from '@api/services/members';
import { Button } from '@components/ui';
import { useControllers } from '@hooks/useControllers';
import { useIsConnected } from '@store/connectionStore';
import { formatShortNames } from '@utils/callText';

const MAX_CALLEE_COUNT = 2;

/** Calls those of `memberIds` who are still in the group. */
const RedialButton = ({ memberIds }) => {
  const { t } = useTranslation();
  const { call } = useControllers();
  const isConnected = useIsConnected();
  const { data: members = [] } = useMemberList();
  const callees = members
    .filter(({ id }) => memberIds.includes(id))
    .slice(0, MAX_CALLEE_COUNT);

  return (
    callees.length > 0 && (
      <Button
        icon="video"
        label={t('history.detail.redial', { names: formatShortNames(callees) })}
        disabled={!isConnected}
        onPress={() => call.startCall(callees.map(({ id }) => id))}
      />
    )
  );
};

export default RedialButton;
