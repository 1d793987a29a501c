import { i18n } from '@i18n';
import { getShortName } from './names';

export const ALERT_ICONS = { emergency: 'alarm-light', nurseCall: 'bell-ring' };
export const ALERT_TONES = { emergency: 'danger', nurseCall: 'warning' };

/** "Haru needs help". */
export const formatAlertHeadline = alert =>
  i18n.t(`alerts.headline.${alert.kind}`, {
    name: getShortName(alert.patientName),
  });

/** "Bedroom button", or "Bedroom button · 3 presses". */
export const formatAlertSource = ({ sourceLabel, pressCount }) =>
  pressCount > 1
    ? i18n.t('alerts.sourceWithPresses', { sourceLabel, pressCount })
    : sourceLabel;

/** Says whether the call of an open alert is ringing, or why there is no call. */
export const formatCallStatus = alert =>
  alert.kind === 'emergency'
    ? i18n.t(`alerts.callStatus.${alert.noCallReason ?? 'ringing'}`)
    : i18n.t('alerts.callStatus.nurseCall');
