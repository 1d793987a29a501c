import { useControllers } from '@hooks/useControllers';
import { useCurrentMember } from '@store/sessionStore';

/** Returns the props of a button that removes the member's own latest stroke. */
export const useUndoStroke = snapshot => {
  const controller = useControllers().snapshot;
  const member = useCurrentMember();
  const stroke = snapshot.strokes.findLast(
    ({ authorId }) => authorId === member.id,
  );
  return { disabled: !stroke, onPress: () => controller.undoStroke(stroke.id) };
};
