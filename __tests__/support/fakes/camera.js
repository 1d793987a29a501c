import { useImperativeHandle } from 'react';
import { View } from 'react-native';

const CameraPreview = ({ ref, ...props }) => {
  useImperativeHandle(ref, () => ({
    takePhoto: async () => 'file:///tmp/camera.jpg',
  }));
  return <View testID="camera-preview" {...props} />;
};

export const createFakeCamera = () => ({
  CameraPreview,
  useCameraCount: jest.fn(() => 2),
});
