"""Lookup and ending of streams. Nothing here commits."""

from collections.abc import Callable, Sequence
from uuid import UUID

from sqlalchemy import bindparam, select

from kinbell.clock import get_current_time
from kinbell.extensions import db
from kinbell.groups.queries import lock_group
from kinbell.monitoring.models import EndReason, Stream, StreamKind
from kinbell.realtime.bus import publish_on_commit
from kinbell.realtime.emitter import emit_on_commit, emit_resource_change
from kinbell.realtime.rooms import get_session_room, get_staff_room

RECORDINGS_CHANGED_TOPIC = "recordings_changed"
RECORDER_SIGNAL_TOPIC = "recorder_signal"

_SELECT_ACTIVE_STREAMS = select(Stream).where(Stream.ended_at.is_(None))
_SELECT_GROUP_STREAMS = _SELECT_ACTIVE_STREAMS.where(Stream.group_id == bindparam("group_id"))


def list_active_streams(group_id: UUID) -> Sequence[Stream]:
    return db.session.scalars(_SELECT_GROUP_STREAMS, {"group_id": group_id}).all()


def list_recording_streams() -> Sequence[Stream]:
    """Return the active recording streams of all groups."""
    statement = _SELECT_ACTIVE_STREAMS.where(Stream.kind == StreamKind.RECORDING)
    return db.session.scalars(statement).all()


def end_streams(group_id: UUID, predicate: Callable[[Stream], bool], reason: EndReason) -> None:
    """End the group's active streams that satisfy `predicate`."""
    lock_group(group_id)
    for stream in filter(predicate, list_active_streams(group_id)):
        stream.ended_at = get_current_time()
        stream.end_reason = reason
        # Any staff member may be looking at a recording, so all of them are notified.
        rooms = [get_session_room(stream.camera_id), get_staff_room(group_id)]
        emit_stream_event("monitor:end", stream, rooms, reason=reason)


def end_stream(group_id: UUID, stream_id: UUID, reason: EndReason) -> None:
    """End one stream, unless it has already ended."""
    end_streams(group_id, lambda stream: stream.id == stream_id, reason)


def emit_stream_event(event: str, stream: Stream, rooms: list[str], **fields: object) -> None:
    """Announce the start or the end of `stream` to `rooms`, the camera list and the recorder."""
    payload = {
        "streamId": str(stream.id),
        "kind": stream.kind,
        "cameraId": str(stream.camera_id),
        "startedBy": str(stream.started_by_id),
    }
    emit_on_commit(event, payload | fields, rooms)
    emit_camera_change(stream.group_id)
    if stream.kind == StreamKind.RECORDING:
        publish_on_commit(RECORDINGS_CHANGED_TOPIC, None)


def emit_camera_change(group_id: UUID) -> None:
    emit_resource_change("cameras", [get_staff_room(group_id)])
