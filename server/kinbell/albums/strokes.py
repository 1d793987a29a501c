"""Drawing on an open snapshot."""

from uuid import UUID

from sqlalchemy import func, select

from kinbell.albums.audience import emit_to_audience, lock_open_snapshot
from kinbell.albums.models import Stroke
from kinbell.albums.schemas import MAX_POINT_COUNT, StrokeSchema
from kinbell.errors import ApiError, ForbiddenError, InvalidInputError
from kinbell.extensions import db
from kinbell.groups.access import Actor

MAX_STROKE_COUNT = 200

stroke_author_schema = StrokeSchema(only=["author_id", "by", "color"])


def extend_stroke(
    actor: Actor, snapshot_id: UUID, stroke_id: UUID, offset: int, points: list[list[float]]
) -> None:
    """Write `points` from index `offset`, starting the stroke if needed. A repeat is harmless."""
    _snapshot, audience = lock_open_snapshot(actor, snapshot_id)
    stroke = _find_own_stroke(actor, snapshot_id, stroke_id) or _add_stroke(
        actor, snapshot_id, stroke_id
    )
    end_index = offset + len(points)
    if offset > len(stroke.points) or end_index > MAX_POINT_COUNT:
        message = f"Must leave no gap, and keep the stroke within {MAX_POINT_COUNT} points."
        raise InvalidInputError({"offset": [message]})
    stroke.points = [*stroke.points[:offset], *points, *stroke.points[end_index:]]
    extension = {**stroke_author_schema.dump(stroke), "offset": offset, "points": points}
    emit_to_audience("stroke", _build_reference(snapshot_id, stroke_id) | extension, audience)
    db.session.commit()


def undo_stroke(actor: Actor, snapshot_id: UUID, stroke_id: UUID) -> None:
    _snapshot, audience = lock_open_snapshot(actor, snapshot_id)
    if stroke := _find_own_stroke(actor, snapshot_id, stroke_id):
        db.session.delete(stroke)
        emit_to_audience("stroke:undo", _build_reference(snapshot_id, stroke_id), audience)
    db.session.commit()


def _find_own_stroke(actor: Actor, snapshot_id: UUID, stroke_id: UUID) -> Stroke | None:
    stroke = db.session.get(Stroke, (snapshot_id, stroke_id))
    if stroke and stroke.author_id != actor.member_id:
        raise ForbiddenError(f"Stroke {stroke_id} belongs to another member.")
    return stroke


def _add_stroke(actor: Actor, snapshot_id: UUID, stroke_id: UUID) -> Stroke:
    stroke_count = db.session.execute(
        select(func.count()).where(Stroke.snapshot_id == snapshot_id)
    ).scalar_one()
    if stroke_count >= MAX_STROKE_COUNT:
        raise ApiError("stroke_limit", f"A snapshot has at most {MAX_STROKE_COUNT} strokes.")
    stroke = Stroke(
        snapshot_id=snapshot_id,
        id=stroke_id,
        author_id=actor.member_id,
        role=actor.member.role,
        points=[],
    )
    db.session.add(stroke)
    return stroke


def _build_reference(snapshot_id: UUID, stroke_id: UUID) -> dict[str, str]:
    return {"snapshotId": str(snapshot_id), "strokeId": str(stroke_id)}
