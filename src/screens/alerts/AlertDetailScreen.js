import { useTranslation } from 'react-i18next';
import { useNurseCall } from '@api/services/nurseCalls';
import CareDetails from '@components/alerts/CareDetails';
import {
  Card,
  QueryState,
  Screen,
  SectionLabel,
  Typography,
} from '@components/ui';
import { pickNewerAlert, useAlertStore } from '@store/alertStore';
import AlertSummary from './components/AlertSummary';
import AlertTimeline from './components/AlertTimeline';
import CloseAlertForm from './components/CloseAlertForm';

const AlertDetails = ({ alert, utcOffsetMinutes, onClosed }) => {
  const { t } = useTranslation();
  const noteDraft = useAlertStore(
    state => state.noteDraftsById[alert.id] ?? '',
  );
  // The form stays while it holds text, even if a colleague closes the alert meanwhile.
  const hasCloseForm = alert.state === 'acknowledged' || noteDraft !== '';

  return (
    <>
      {alert.state !== 'closed' && <CareDetails patientId={alert.patientId} />}
      {hasCloseForm && (
        <>
          <SectionLabel>{t('alerts.detail.closeSection')}</SectionLabel>
          <CloseAlertForm
            alertId={alert.id}
            noteDraft={noteDraft}
            onClosed={onClosed}
          />
        </>
      )}
      {alert.note ? (
        <>
          <SectionLabel>{t('alerts.detail.note')}</SectionLabel>
          <Card>
            <Typography selectable>{alert.note}</Typography>
          </Card>
        </>
      ) : null}
      <SectionLabel>{t('alerts.detail.timeline')}</SectionLabel>
      <AlertTimeline alert={alert} utcOffsetMinutes={utcOffsetMinutes} />
    </>
  );
};

const AlertDetailScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { nurseCallId, utcOffsetMinutes } = route.params;
  const query = useNurseCall(nurseCallId);
  const liveAlert = useAlertStore(state => state.alertsById[nurseCallId]);
  const alert = query.data ? pickNewerAlert(liveAlert, query.data) : liveAlert;

  return (
    <Screen
      title={alert ? t(`alerts.kind.${alert.kind}`) : t('alerts.detail.title')}
      aside={alert && <AlertSummary key={alert.id} alert={alert} />}
      onRefresh={query.refetch}
      testID="alert-detail"
    >
      <QueryState query={{ ...query, data: alert }}>
        {() => (
          <AlertDetails
            key={alert.id}
            alert={alert}
            utcOffsetMinutes={utcOffsetMinutes}
            onClosed={() => navigation.goBack()}
          />
        )}
      </QueryState>
    </Screen>
  );
};

export default AlertDetailScreen;
