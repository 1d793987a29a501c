import { useRecentNurseCallList } from '@api/services/nurseCalls';
import {
  compareUrgency,
  pickNewerAlert,
  useAlertStore,
} from '@store/alertStore';

const groupAlerts = (fetchedAlerts, liveAlertsById) => {
  const alertsById = { ...liveAlertsById };
  fetchedAlerts.forEach(alert => {
    alertsById[alert.id] = pickNewerAlert(alertsById[alert.id], alert);
  });
  const alerts = Object.values(alertsById).sort(
    (first, second) =>
      Date.parse(second.pressedAt) - Date.parse(first.pressedAt),
  );
  const filterByState = state => alerts.filter(alert => alert.state === state);
  return {
    open: filterByState('open').sort(compareUrgency),
    acknowledged: filterByState('acknowledged'),
    closed: filterByState('closed'),
  };
};

/** The recent alerts by state, with live changes applied. A live alert shows even if the request fails. */
export const useAlertList = () => {
  const query = useRecentNurseCallList();
  const liveAlertsById = useAlertStore(state => state.alertsById);
  const hasData = query.data || Object.keys(liveAlertsById).length > 0;
  return {
    ...query,
    data: hasData ? groupAlerts(query.data ?? [], liveAlertsById) : undefined,
  };
};
