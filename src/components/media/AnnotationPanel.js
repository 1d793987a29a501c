import { useCurrentMember } from '@store/sessionStore';
import PatientAnnotation from './annotation/PatientAnnotation';
import StaffAnnotation from './annotation/StaffAnnotation';

/** The shared `snapshot` with its strokes, beside the other person's live `video`. */
const AnnotationPanel = ({ snapshot, video, onHangUp }) => {
  const Panel =
    useCurrentMember().role === 'staff' ? StaffAnnotation : PatientAnnotation;
  return (
    <Panel
      key={snapshot.id}
      snapshot={snapshot}
      video={video}
      onHangUp={onHangUp}
    />
  );
};

export default AnnotationPanel;
