import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Vibration } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { useAdapters } from '@hooks/useAdapters';
import { useIsAppActive } from '@hooks/useIsAppActive';
import {
  selectSoundingAlerts,
  silenceAlerts,
  useAlertStore,
} from '@store/alertStore';
import {
  selectIncomingCallId,
  selectIsCallShowing,
  useCallStore,
} from '@store/callStore';
import FullScreenAlert from './FullScreenAlert';
import InCallAlert from './InCallAlert';

const VIBRATION_PATTERN_MS = [0, 600, 400];

/** During a call the alarm plays once, so that the user can still hear the other person. */
const Alarm = ({ isDuringCall }) => {
  const { soundPlayer, crashReporter } = useAdapters();

  useEffect(() => {
    Vibration.vibrate(VIBRATION_PATTERN_MS, !isDuringCall);
    return () => Vibration.cancel();
  }, [isDuringCall]);

  return (
    <soundPlayer.SoundPlayer
      source="alarm"
      isLooping={!isDuringCall}
      overlapsCall={isDuringCall}
      onError={crashReporter.recordError}
    />
  );
};

const StaffAlerts = ({ memberId }) => {
  const { t } = useTranslation();
  const isAppActive = useIsAppActive();
  const isCallShowing = useCallStore(selectIsCallShowing);
  const incomingCallId = useCallStore(selectIncomingCallId);
  const alerts = useAlertStore(
    useShallow(state => selectSoundingAlerts(state, memberId)),
  );
  if (alerts.length === 0) {
    return null;
  }

  // A new key restarts the alarm: for each round of alerts, and when the call ends.
  const alarmKey = `${isCallShowing}:${alerts.map(alert => [alert.id, alert.alertCount])}`;

  return (
    <>
      {isAppActive && <Alarm key={alarmKey} isDuringCall={isCallShowing} />}
      {isCallShowing ? (
        // A new key collapses the alert, so that it never hides a call that starts to ring.
        <InCallAlert key={incomingCallId} alerts={alerts} />
      ) : (
        <FullScreenAlert
          alerts={alerts}
          dismissLabel={t('alerts.overlay.silence')}
          onDismiss={() => silenceAlerts(alerts)}
        />
      )}
    </>
  );
};

export default StaffAlerts;
