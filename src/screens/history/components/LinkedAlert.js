import { useTranslation } from 'react-i18next';
import { useNavigation } from '@react-navigation/native';
import { useNurseCall } from '@api/services/nurseCalls';
import {
  ListGroup,
  ListRow,
  QueryState,
  SectionLabel,
  SkeletonList,
} from '@components/ui';
import { ALERT_ICONS, formatAlertSource } from '@utils/alertText';

/** The emergency that started a call, with its closing note. */
const LinkedAlert = ({ call: { nurseCallId, utcOffsetMinutes } }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useNurseCall(nurseCallId);

  return (
    <>
      <SectionLabel>{t('alerts.detail.title')}</SectionLabel>
      <QueryState
        query={query}
        skeleton={<SkeletonList rowCount={1} />}
        isCompact
      >
        {alert => (
          <ListGroup>
            <ListRow
              icon={ALERT_ICONS[alert.kind]}
              tone="danger"
              title={formatAlertSource(alert)}
              subtitle={alert.note || t('history.detail.noNote')}
              onPress={() =>
                navigation.navigate('AlertDetail', {
                  nurseCallId,
                  utcOffsetMinutes,
                })
              }
            />
          </ListGroup>
        )}
      </QueryState>
    </>
  );
};

export default LinkedAlert;
