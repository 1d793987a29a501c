import { useAdapters } from '@hooks/useAdapters';

/** Returns a function that asks for camera, microphone and headset access while a patient's helper is still present. */
export const useCallPermissionRequest = () => {
  const { permissions, crashReporter } = useAdapters();
  return () =>
    permissions
      .requestPermission('camera')
      .then(() => permissions.requestPermission('microphone'))
      .then(() => permissions.requestPermission('headset'))
      .catch(crashReporter.recordError);
};
