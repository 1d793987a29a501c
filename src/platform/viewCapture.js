import { captureRef } from 'react-native-view-shot';

/** Resolves to the URI of a temporary JPEG of `view`, which must set `collapsable={false}`. */
const captureView = async view => {
  const location = await captureRef(view, {
    format: 'jpg',
    quality: 0.92,
    // WebRTC draws on a SurfaceView, which is otherwise captured as black.
    handleGLSurfaceViewOnAndroid: true,
  });
  // Android returns a URI, and iOS a path.
  return location.startsWith('/') ? `file://${location}` : location;
};

export const viewCapture = { captureView };
