const extendStroke = (strokes, extension) => {
  const { strokeId: id, authorId, color, offset, points } = extension;
  const stroke = strokes.find(candidate => candidate.id === id);
  if (!stroke) {
    // A later part of an unknown stroke belongs to one that was just undone.
    return offset === 0
      ? [...strokes, { id, authorId, color, points }]
      : strokes;
  }
  const newPoints = points.slice(Math.max(0, stroke.points.length - offset));
  return strokes.map(candidate =>
    candidate === stroke && newPoints.length > 0
      ? { ...stroke, points: [...stroke.points, ...newPoints] }
      : candidate,
  );
};

/** Returns `snapshot` after a local or remote change. Applying one twice is harmless. */
export const applyChange = (snapshot, { event, payload }) => {
  if (snapshot?.id !== payload.snapshotId) {
    return snapshot;
  }
  switch (event) {
    case 'stroke':
      return { ...snapshot, strokes: extendStroke(snapshot.strokes, payload) };
    case 'stroke:undo':
      return {
        ...snapshot,
        strokes: snapshot.strokes.filter(({ id }) => id !== payload.strokeId),
      };
    case 'snapshot:close':
      return null;
    default:
      throw new Error(`Unknown snapshot event "${event}".`);
  }
};
