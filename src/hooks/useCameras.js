import { useCameraItem, useCameraList } from '@api/services/cameras';
import { useMemberList } from '@api/services/members';
import { useSessionStore } from '@store/sessionStore';

const CALL_STATUSES = ['ringing', 'held', 'inCall'];

/**
 * Returns a function that adds `isThisDevice` to a camera, and the `availability` 'inCall', which
 * derives from the member list so that a ring does not refetch the cameras.
 */
const useCameraMapper = () => {
  const { data: members = [] } = useMemberList();
  const sessionId = useSessionStore(state => state.sessionId);

  const isInCall = camera =>
    camera.availability === 'available' &&
    members.some(
      ({ id, status }) =>
        id === camera.member.id && CALL_STATUSES.includes(status),
    );

  return camera => ({
    ...camera,
    availability: isInCall(camera) ? 'inCall' : camera.availability,
    isThisDevice: camera.id === sessionId,
  });
};

export const useCameras = params => {
  const query = useCameraList(params);
  const mapCamera = useCameraMapper();
  return { ...query, data: query.data?.map(mapCamera) };
};

/** The query's data is null once the device has signed out. */
export const useCamera = cameraId => {
  const query = useCameraItem(cameraId);
  const mapCamera = useCameraMapper();
  return { ...query, data: query.data && mapCamera(query.data) };
};
