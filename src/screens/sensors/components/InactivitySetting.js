import { useTranslation } from 'react-i18next';

import {
  useInactivityRule,
  useSetInactivityHours,
} from '@api/services/sensors';
import OptionRow from '@components/settings/OptionRow';
import { ListGroup, QueryState, SkeletonList } from '@components/ui';
import { showErrorToast } from '@store/toastStore';
import { buildHourOptions } from '@utils/devices';

const PRESET_HOURS = [4, 8, 10, 12, 16, 24];

const InactivitySetting = ({ patientId }) => {
  const { t } = useTranslation();
  const ruleQuery = useInactivityRule(patientId);
  const update = useSetInactivityHours(patientId);

  return (
    <QueryState
      query={ruleQuery}
      skeleton={<SkeletonList rowCount={1} />}
      isCompact
    >
      {rule => (
        <ListGroup>
          <OptionRow
            icon="motion-sensor-off"
            title={t('sensors.inactivity.title')}
            description={t('sensors.inactivity.hint')}
            options={buildHourOptions(PRESET_HOURS, rule.hours)}
            value={rule.hours}
            onChange={hours => update.mutateAsync(hours).catch(showErrorToast)}
          />
        </ListGroup>
      )}
    </QueryState>
  );
};

export default InactivitySetting;
