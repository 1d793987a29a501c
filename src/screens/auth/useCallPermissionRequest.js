import { useAdapters } from '@hooks/useAdapters';

/** Returns a function that asks for camera and microphone access while a patient's helper is still present. */
export const useCallPermissionRequest = () => {
  const { permissions, crashReporter } = useAdapters();
  return () =>
    permissions
      .requestPermission('camera')
      .then(() => permissions.requestPermission('microphone'))
      .catch(crashReporter.recordError);
};
