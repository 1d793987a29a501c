import uuid from 'react-native-uuid';
import { uploadMedia } from '@api/services/media';
import { sendCommand } from '@api/socket';
import { findCall } from '@store/callStore';
import { useSnapshotStore } from '@store/snapshotStore';
import { showErrorToast } from '@store/toastStore';
import { MediaError } from '@utils/MediaError';

export const REMOTE_CAPTURE_TIMEOUT_MS = 8000;

const CAPTURE_FAILURE_CODES = ['blank_image', 'capture_failed'];

const isCameraOn = ({ callId, patientId }) =>
  findCall(callId)?.participants.find(({ memberId }) => memberId === patientId)
    ?.video === 'on';

const waitForSnapshot = () =>
  new Promise((resolve, reject) => {
    const unsubscribe = useSnapshotStore.subscribe(({ snapshot }) => {
      if (snapshot) {
        clearTimeout(timer);
        unsubscribe();
        resolve();
      }
    });
    const timer = setTimeout(() => {
      unsubscribe();
      reject(new MediaError('blank_image', 'Neither device captured a frame.'));
    }, REMOTE_CAPTURE_TIMEOUT_MS);
  });

/** Captures the view that shows a patient's video, and shares the image in the call. */
export const createFrameCapture = ({ fileSystem, viewCapture }) => {
  const sources = new Set();

  const captureFrame = async patientId => {
    const source = [...sources].find(({ memberId }) => memberId === patientId);
    if (!source) {
      throw new MediaError('capture_failed', 'No view shows the patient.');
    }
    return viewCapture.captureView(source.view).catch(({ message }) => {
      throw new MediaError('capture_failed', message);
    });
  };

  const shareFrame = async ({ callId, patientId }) => {
    const media = await uploadMedia({
      kind: 'snapshot',
      clientId: uuid.v4(),
      file: await fileSystem.createFormDataPart(await captureFrame(patientId)),
    });
    await sendCommand('snapshot:share', {
      callId,
      patientId,
      mediaId: media.id,
    });
  };

  /** Some devices capture video as black, so the patient's device is asked next. */
  const shareFrameFromEitherDevice = async subject => {
    try {
      await shareFrame(subject);
    } catch (error) {
      if (!CAPTURE_FAILURE_CODES.includes(error.code)) {
        throw error;
      }
      await sendCommand('snapshot:request', subject);
      await waitForSnapshot();
    }
  };

  return {
    shareFrame,

    /** Records the `view` that shows `memberId`. Returns the function that removes the record. */
    registerSource(source) {
      sources.add(source);
      return () => {
        sources.delete(source);
      };
    },

    async takeSnapshot(subject) {
      if (useSnapshotStore.getState().isCapturing) {
        return;
      }
      useSnapshotStore.setState({ isCapturing: true });
      try {
        if (!isCameraOn(subject)) {
          throw new MediaError('camera_off', 'The patient sends no video.');
        }
        await shareFrameFromEitherDevice(subject);
      } catch (error) {
        showErrorToast(error);
      } finally {
        useSnapshotStore.setState({ isCapturing: false });
      }
    },
  };
};
