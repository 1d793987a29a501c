import { useTranslation } from 'react-i18next';
import { useGroup } from '@api/services/groups';
import PatientNotice from '@components/PatientNotice';
import { useOpenAlerts } from '@hooks/useOpenAlerts';
import { useServerNow } from '@hooks/useServerNow';
import { selectLastAcknowledgedAlert, useAlertStore } from '@store/alertStore';
import { useButtonFeedbackStore } from '@store/buttonStore';
import { preventLineBreaks } from '@utils/lineBreaks';
import { getShortName } from '@utils/names';

export const RESPONSE_NOTICE_DURATION_MS = 30 * 60 * 1000;

const AWAY_REASONS = ['noAnswer', 'declined', 'noStaffReachable'];

/** Tells the patient what became of their press: not sent yet, still alerting, or who responded. */
const EmergencyNotice = () => {
  const { t } = useTranslation();
  const now = useServerNow();
  const phoneNumber = useGroup().data?.phoneNumber;
  const hasSendFailed = useButtonFeedbackStore(state => state.hasSendFailed);
  const [openAlert] = useOpenAlerts();
  const lastAlert = useAlertStore(selectLastAcknowledgedAlert);

  if (hasSendFailed) {
    return (
      <PatientNotice
        icon="cloud-off-outline"
        tone="danger"
        title={t('alerts.patient.unsentTitle')}
        message={
          phoneNumber
            ? t('alerts.patient.unsentWithNumber', {
                phoneNumber: preventLineBreaks(phoneNumber),
              })
            : t('alerts.patient.unsent')
        }
      />
    );
  }
  if (openAlert) {
    const isAway = AWAY_REASONS.includes(openAlert.noCallReason);
    return (
      <PatientNotice
        icon={isAway ? 'account-clock' : 'bell-ring'}
        tone="warning"
        title={
          isAway
            ? t('alerts.patient.awayTitle')
            : t('alerts.patient.alertingTitle')
        }
        message={t('alerts.patient.alerting')}
      />
    );
  }
  if (
    lastAlert?.state === 'acknowledged' &&
    now - Date.parse(lastAlert.ackAt) < RESPONSE_NOTICE_DURATION_MS
  ) {
    return (
      <PatientNotice
        icon="check-bold"
        tone="success"
        title={t('alerts.patient.respondedTitle', {
          name: getShortName(lastAlert.ackByName),
        })}
        message={t('alerts.patient.responded')}
      />
    );
  }
  return null;
};

export default EmergencyNotice;
