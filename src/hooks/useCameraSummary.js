import { useCameras } from './useCameras';

/** Returns the service hub's camera counts, or undefined until the list has loaded. */
export const useCameraSummary = () => {
  const { data: cameras } = useCameras();
  const countCameras = predicate => cameras.filter(predicate).length;
  return (
    cameras && {
      enabledCount: countCameras(camera => camera.isEnabled),
      availableCount: countCameras(
        camera => camera.availability === 'available',
      ),
      recordingCount: countCameras(camera => camera.recording),
    }
  );
};
