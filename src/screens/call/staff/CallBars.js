import { useTranslation } from 'react-i18next';
import { Avatar, Icon } from '@components/ui';
import { useControllers } from '@hooks/useControllers';
import { selectBackgroundCall, useCallStore } from '@store/callStore';
import { formatShortNames } from '@utils/callText';
import { useCaptureFailure } from '../useCaptureFailure';
import CallBar from './CallBar';
import EmergencyBar from './EmergencyBar';

const HeldCallBar = ({ call }) => {
  const { t } = useTranslation();
  const { resumeCall } = useControllers().call;
  const members = [...call.joinedOthers, ...call.ringingOthers];
  return (
    <CallBar
      leading={<Avatar member={members[0]} size={36} />}
      text={t('calls.hold.holdingTitle', {
        name: formatShortNames(members),
        count: members.length,
      })}
      actionLabel={t('calls.hold.swap')}
      onAction={() => resumeCall(call.id)}
    />
  );
};

export function useHasCallBars(call) {
  const hasBackgroundCall = useCallStore(state =>
    Boolean(selectBackgroundCall(state)),
  );
  const captureFailure = useCaptureFailure();
  return call.isEmergency || hasBackgroundCall || captureFailure !== null;
}

/** An emergency, the call that waits on hold, and a failed camera or microphone. */
const CallBars = ({ call }) => {
  const { t } = useTranslation();
  const backgroundCall = useCallStore(selectBackgroundCall);
  const captureFailure = useCaptureFailure();

  return (
    <>
      {call.isEmergency && <EmergencyBar call={call} />}
      {backgroundCall && <HeldCallBar call={backgroundCall} />}
      {captureFailure && (
        <CallBar
          leading={<Icon name={captureFailure.icon} color="warningBright" />}
          text={captureFailure.message}
          actionLabel={t('common.openSettings')}
          onAction={captureFailure.openSettings}
        />
      )}
    </>
  );
};

export default CallBars;
