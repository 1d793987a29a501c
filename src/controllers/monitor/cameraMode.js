import { isConnectionError } from '@api/client';
import { sendCommand } from '@api/socket';
import { useMonitorStore } from '@store/monitorStore';
import { showErrorToast } from '@store/toastStore';

const requestCameraMode = () =>
  sendCommand('monitor:cameraMode', { isOn: true });

/** The consent that a staff member gives on their own device. It is never persisted. */
export function createCameraMode(signaling) {
  const isOn = () => useMonitorStore.getState().isCameraMode;

  function exit() {
    if (isOn()) {
      useMonitorStore.setState({ isCameraMode: false });
      signaling.reportCameraModeOff();
    }
  }

  return {
    isOn,
    exit,

    /** Rejects if the server refuses. */
    async enter() {
      await requestCameraMode();
      useMonitorStore.setState({ isCameraMode: true });
    },

    /** The server clears the mode when the socket is lost. */
    async restore() {
      if (!isOn()) {
        return;
      }
      try {
        await requestCameraMode();
      } catch (error) {
        // After a connection error, the next connection restores it.
        if (!isConnectionError(error)) {
          exit();
          showErrorToast(error);
        }
      }
    },
  };
}
