import AnnotationPanel from '@components/media/AnnotationPanel';
import { useControllers } from '@hooks/useControllers';
import RemoteTile from './RemoteTile';

/** Replaces the tiles and controls while a snapshot is shared. The other party stays visible in a small tile. */
const SnapshotStage = ({ call, snapshot }) => {
  const { hangUp } = useControllers().call;
  return (
    <AnnotationPanel
      snapshot={snapshot}
      video={
        <RemoteTile
          call={call}
          participant={call.joinedOthers[0]}
          hasLabels={false}
        />
      }
      onHangUp={hangUp}
    />
  );
};

export default SnapshotStage;
