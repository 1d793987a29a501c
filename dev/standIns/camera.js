import { useEffect, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';
import { createIllustrationSource } from './generatedMedia/sources';
import { captureView } from './viewCapture';

const VIDEO_STYLE = {
  height: '100%',
  objectFit: 'cover',
  position: 'absolute',
  width: '100%',
};

const CameraPreview = ({ ref, facing = 'front', style }) => {
  const videoRef = useRef(null);

  useEffect(() => {
    const source = createIllustrationSource(
      facing === 'front' ? 'user' : 'environment',
    );
    videoRef.current.srcObject = new MediaStream([source.track]);
    return source.release;
  }, [facing]);

  useImperativeHandle(ref, () => ({
    takePhoto: () => captureView(videoRef.current.parentElement),
  }));

  return (
    <View style={style}>
      <video ref={videoRef} autoPlay muted playsInline style={VIDEO_STYLE} />
    </View>
  );
};

export const createCameraStandIn = ({ deviceKind }) => ({
  CameraPreview,
  useCameraCount: () => (deviceKind === 'tv' ? 1 : 2),
});
