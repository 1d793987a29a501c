import AnnotationPanel from '@components/media/AnnotationPanel';
import RemoteTile from './RemoteTile';

/** Replaces the tiles and controls while a snapshot is shared. The other party stays visible in a small tile. */
const SnapshotStage = ({ call, snapshot, hangUpButton }) => (
  <AnnotationPanel
    snapshot={snapshot}
    video={
      <RemoteTile
        call={call}
        participant={call.joinedOthers[0]}
        hasLabels={false}
      />
    }
    hangUpButton={hangUpButton}
  />
);

export default SnapshotStage;
