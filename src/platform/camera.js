import { useImperativeHandle } from 'react';
import {
  Camera,
  useCameraDevice,
  useCameraDevices,
  usePhotoOutput,
} from 'react-native-vision-camera';

/**
 * Holds the camera while mounted, and WebRTC cannot share it: unmount this during a call.
 * `ref.takePhoto()` resolves to the URI of a temporary file.
 */
const CameraPreview = ({ ref, facing = 'front', onError, style }) => {
  // A TV's webcam faces neither front nor back.
  const [firstDevice] = useCameraDevices();
  const device = useCameraDevice(facing) ?? firstDevice;
  const photoOutput = usePhotoOutput({ containerFormat: 'jpeg' });

  useImperativeHandle(ref, () => ({
    takePhoto: async () => {
      const { filePath } = await photoOutput.capturePhotoToFile({}, {});
      return `file://${filePath}`;
    },
  }));

  return device ? (
    <Camera
      isActive
      device={device}
      outputs={[photoOutput]}
      implementationMode="compatible"
      onError={onError}
      style={style}
    />
  ) : null;
};

const useCameraCount = () => useCameraDevices().length;

export const camera = { CameraPreview, useCameraCount };
