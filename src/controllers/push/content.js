/** Builds the notification for each kind of push, in the form that `notifications.display` takes. */
import { i18n } from '@i18n';
import { formatNotice } from '@utils/noticeText';

const buildAction = (id, { opensApp }) => ({
  id,
  label: i18n.t(`push.action.${id}`),
  opensApp,
});

const buildNotification = ({ collapseKey, sentAt, payload }, content) => ({
  id: collapseKey,
  timestamp: Date.parse(sentAt),
  payload,
  ...content,
});

/** A ringing notification removes itself, so it has another id than the lasting one. */
export const getRingId = ({ collapseKey }) => `${collapseKey}:ring`;

export const buildCallRing = message => {
  const { callerName, isEmergency } = message.payload;
  return buildNotification(message, {
    id: getRingId(message),
    channel: isEmergency ? 'alerts' : 'calls',
    title: callerName,
    body: isEmergency
      ? i18n.t('push.notification.emergencyCall')
      : i18n.t('push.notification.incomingCall'),
    actions: [
      buildAction('decline', { opensApp: false }),
      buildAction('answer', { opensApp: true }),
    ],
  });
};

export const buildMissedCall = message =>
  buildNotification(message, {
    channel: 'updates',
    title: message.payload.callerName,
    body: i18n.t('push.notification.missedCall'),
  });

export const buildOpenAlert = message => {
  const { patientName: name, isEmergency } = message.payload;
  return buildNotification(message, {
    channel: 'updates',
    title: isEmergency
      ? i18n.t('alerts.headline.emergency', { name })
      : i18n.t('alerts.headline.nurseCall', { name }),
    body: i18n.t('alerts.callStatus.nurseCall'),
    actions: [
      buildAction('acknowledge', { opensApp: true }),
      buildAction('callBack', { opensApp: true }),
    ],
  });
};

export const buildAlertRing = message => ({
  ...buildOpenAlert(message),
  id: getRingId(message),
  channel: 'alerts',
  body:
    message.payload.sourceLabel || i18n.t('push.notification.buttonPressed'),
});

export const buildAcknowledgedAlert = message =>
  buildNotification(message, {
    channel: 'updates',
    title: message.payload.patientName,
    body: i18n.t('push.notification.acknowledgedBy', {
      name: message.payload.responderName,
    }),
  });

export const buildNotice = (message, { isAudible }) =>
  buildNotification(message, {
    channel: isAudible ? 'notices' : 'updates',
    ...formatNotice(message.payload.notice, i18n.t),
  });

export const buildTestRing = message =>
  buildNotification(message, {
    id: getRingId(message),
    channel: 'alerts',
    title: i18n.t('push.notification.testTitle'),
    body: i18n.t('push.notification.testBody'),
    actions: [buildAction('stop', { opensApp: false })],
  });
