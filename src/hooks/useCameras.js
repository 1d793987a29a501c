import { useCameraList } from '@api/services/cameras';
import { useMemberList } from '@api/services/members';
import { useSessionStore } from '@store/sessionStore';

const CALL_STATUSES = ['ringing', 'held', 'inCall'];

/**
 * The camera list query. Each camera also has `isThisDevice`, and the `availability` 'inCall',
 * which derives from the member list so that a ring does not refetch the cameras.
 */
export const useCameras = () => {
  const query = useCameraList();
  const { data: members = [] } = useMemberList();
  const sessionId = useSessionStore(state => state.sessionId);

  const isInCall = camera =>
    camera.availability === 'available' &&
    members.some(
      ({ id, status }) =>
        id === camera.member.id && CALL_STATUSES.includes(status),
    );

  return {
    ...query,
    data: query.data?.map(camera => ({
      ...camera,
      availability: isInCall(camera) ? 'inCall' : camera.availability,
      isThisDevice: camera.id === sessionId,
    })),
  };
};
