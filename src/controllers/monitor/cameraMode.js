import { isConnectionError } from '@api/client';
import { sendCommand } from '@api/socket';
import { useMonitorStore } from '@store/monitorStore';
import { showErrorToast } from '@store/toastStore';

const requestCameraMode = () =>
  sendCommand('monitor:cameraMode', { isOn: true });

/** The consent that a staff member gives on their own device. It is never persisted. */
export function createCameraMode(crashReporter) {
  // True while the server may have the mode on although this device has it off.
  let needsOffReport = false;

  const isOn = () => useMonitorStore.getState().isCameraMode;

  async function reportOff() {
    needsOffReport = true;
    try {
      await sendCommand('monitor:cameraMode', { isOn: false });
      needsOffReport = false;
    } catch (error) {
      if (!isConnectionError(error)) {
        crashReporter.recordError(error);
      }
    }
  }

  function exit() {
    if (isOn()) {
      useMonitorStore.setState({ isCameraMode: false });
      reportOff();
    }
  }

  async function restoreCameraMode() {
    try {
      await requestCameraMode();
    } catch (error) {
      // After a connection error, the next connection restores it.
      if (!isConnectionError(error)) {
        exit();
        showErrorToast(error);
      }
    }
  }

  return {
    isOn,
    exit,

    /** Rejects if the server refuses. */
    async enter() {
      needsOffReport = false;
      try {
        await requestCameraMode();
      } catch (error) {
        needsOffReport = isConnectionError(error);
        throw error;
      }
      useMonitorStore.setState({ isCameraMode: true });
    },

    /** The server clears the mode when the device goes offline, but not when a new socket replaces a lost one first. */
    async synchronize() {
      if (isOn()) {
        await restoreCameraMode();
      } else if (needsOffReport) {
        await reportOff();
      }
    },
  };
}
