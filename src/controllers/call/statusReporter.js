import { useCallMediaStore } from '@store/callMediaStore';
import { useCallStore } from '@store/callStore';
import { createStableMediaTimer } from './callTimers';

/** The server ends a leg that has not reported connected media for 20 s. */
export const REPORT_RETRY_DELAY_MS = 5000;

function describeOwnMedia(
  { isMuted, isVideoOff, isForeground },
  { audioFailure, videoFailure },
) {
  const cameraState = videoFailure ?? (isForeground ? 'on' : 'background');
  return {
    audio: audioFailure ?? (isMuted ? 'off' : 'on'),
    video: isVideoOff ? 'off' : cameraState,
  };
}

/** Reports this device's media state whenever the server's copy of it differs. */
export function createStatusReporter(sendReport) {
  // The reports that are unanswered. A new version of the call or `reset` permits a repeat.
  let sentReportKeys = new Set();
  let retryTimer;
  // Connected media is reported late, because the report acknowledges an emergency, and the
  // resulting events and renders would delay the first frame.
  const stableMediaTimer = createStableMediaTimer(synchronize);

  function listDueReports(call) {
    const { localMedia } = useCallMediaStore.getState();
    const reports = [
      ['call:media', describeOwnMedia(useCallStore.getState(), localMedia)],
    ];
    if (call.joinedOthers.length > 0) {
      reports.push([
        'call:connection',
        { isMediaConnected: stableMediaTimer.hasExpired(call.id) },
      ]);
    }
    return reports
      .filter(([, fields]) =>
        Object.entries(fields).some(
          ([name, value]) => call.self[name] !== value,
        ),
      )
      .map(([event, fields]) => {
        const payload = { callId: call.id, ...fields };
        return { event, payload, key: JSON.stringify([call.version, payload]) };
      });
  }

  function synchronize() {
    stableMediaTimer.synchronize();
    const dueReports = useCallStore
      .getState()
      .calls.filter(call => call.isJoined && !call.isProvisional)
      .flatMap(listDueReports);
    const newReports = dueReports.filter(({ key }) => !sentReportKeys.has(key));
    sentReportKeys = new Set(dueReports.map(({ key }) => key));
    newReports.forEach(({ event, payload }) => sendReport(event, payload));
    if (newReports.length > 0) {
      clearTimeout(retryTimer);
      retryTimer = setTimeout(repeatDueReports, REPORT_RETRY_DELAY_MS);
    }
  }

  function repeatDueReports() {
    sentReportKeys.clear();
    synchronize();
  }

  return { synchronize, reset: () => sentReportKeys.clear() };
}
