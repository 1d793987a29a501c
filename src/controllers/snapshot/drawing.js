import uuid from 'react-native-uuid';
import { MAX_STROKE_POINT_COUNT } from '@config/media';
import { useSessionStore } from '@store/sessionStore';
import { getSnapshot } from './replica';

/** Turns touch points into strokes. A point is `[x, y]`, as fractions of the image's size. */
export const createDrawing = replica => {
  let strokeId = null;

  const extendStroke = point => {
    const snapshot = getSnapshot();
    if (!snapshot || !strokeId) {
      return;
    }
    const points =
      snapshot.strokes.find(({ id }) => id === strokeId)?.points ?? [];
    if (points.length === MAX_STROKE_POINT_COUNT) {
      // The line continues as a new stroke from the same position.
      beginStroke(points.at(-1));
      extendStroke(point);
      return;
    }
    const { member } = useSessionStore.getState();
    replica.submitLocalChange('stroke', {
      strokeId,
      authorId: member.id,
      color: snapshot.strokeColors[member.role],
      offset: points.length,
      points: [point],
    });
  };

  const beginStroke = point => {
    strokeId = uuid.v4();
    extendStroke(point);
  };

  /** Ignores further points until the next `beginStroke`. */
  const cancelStroke = () => {
    strokeId = null;
  };

  return { beginStroke, extendStroke, cancelStroke };
};
