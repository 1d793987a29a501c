import { useCurrentMember } from '@store/sessionStore';
import PatientAnnotation from './annotation/PatientAnnotation';
import StaffAnnotation from './annotation/StaffAnnotation';

/** The shared `snapshot` with its strokes, beside the other person's live `video`. */
const AnnotationPanel = ({ snapshot, video, hangUpButton }) => {
  const Panel =
    useCurrentMember().role === 'staff' ? StaffAnnotation : PatientAnnotation;
  return (
    <Panel
      key={snapshot.id}
      snapshot={snapshot}
      video={video}
      hangUpButton={hangUpButton}
    />
  );
};

export default AnnotationPanel;
