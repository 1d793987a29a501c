"""The commands that start, stop and negotiate streams."""

from typing import Any
from uuid import UUID

from kinbell.errors import ApiError, NotFoundError
from kinbell.extensions import db
from kinbell.groups.access import Access, Actor, lock_group_as
from kinbell.groups.queries import get_group_record
from kinbell.monitoring.access_log import log_access
from kinbell.monitoring.camera_settings import CameraDisabledError
from kinbell.monitoring.cameras import CALL_STATUSES, Availability, Camera, get_camera
from kinbell.monitoring.models import AccessAction, EndReason, Stream, StreamKind
from kinbell.monitoring.recorder_status import lock_recorder_capacity, require_recorder_capacity
from kinbell.monitoring.streams import (
    RECORDER_SIGNAL_TOPIC,
    emit_stream_event,
    end_stream,
    end_streams,
)
from kinbell.realtime.bus import publish_on_commit
from kinbell.realtime.emitter import emit_on_commit
from kinbell.realtime.ice import build_ice_servers
from kinbell.realtime.rooms import get_session_room

# The camera encodes and uploads the video once for each viewer.
MAX_VIEWER_COUNT = 3


def start_live_view(actor: Actor, stream_id: UUID, camera_id: UUID) -> None:
    lock_group_as(actor, Access.STAFF)
    if _is_already_started(actor, stream_id):
        return
    end_streams(
        actor.group_id,
        lambda stream: stream.viewer_session_id == actor.session_id,
        EndReason.STOPPED,
    )
    camera = _get_available_camera(actor, camera_id)
    if len(camera.live_views) >= MAX_VIEWER_COUNT:
        raise ApiError("camera_full", f"A camera has at most {MAX_VIEWER_COUNT} viewers.")
    stream = Stream(id=stream_id, kind=StreamKind.LIVE, viewer_session_id=actor.session_id)
    _start_stream(actor, camera, stream, AccessAction.WATCHED)
    db.session.commit()


def start_recording(actor: Actor, stream_id: UUID, camera_id: UUID, segment_minutes: int) -> None:
    lock_recorder_capacity()
    lock_group_as(actor, Access.STAFF)
    if _is_already_started(actor, stream_id):
        return
    camera = _get_available_camera(actor, camera_id)
    if camera.recording:
        raise ApiError("already_recording", "The camera is already being recorded.")
    require_recorder_capacity()
    stream = Stream(id=stream_id, kind=StreamKind.RECORDING, segment_minutes=segment_minutes)
    _start_stream(actor, camera, stream, AccessAction.RECORDED)
    db.session.commit()


def stop_recording(actor: Actor, stream_id: UUID) -> None:
    if get_group_record(Stream, actor.group_id, stream_id).kind != StreamKind.RECORDING:
        raise NotFoundError("Stream")
    end_stream(actor.group_id, stream_id, EndReason.STOPPED)
    db.session.commit()


def stop_own_stream(actor: Actor, stream_id: UUID, reason: EndReason) -> None:
    end_stream(actor.group_id, _get_own_stream(actor, stream_id).id, reason)
    db.session.commit()


def relay_signal(actor: Actor, stream_id: UUID, data: dict[str, Any]) -> None:
    """Pass `data` to the other end of the stream. A signal of an ended stream is dropped."""
    stream = _get_own_stream(actor, stream_id)
    if stream.ended_at:
        return
    payload = {"streamId": str(stream_id), "data": data}
    if stream.kind == StreamKind.RECORDING:
        publish_on_commit(RECORDER_SIGNAL_TOPIC, payload)
    else:
        peer_ids = set(stream.session_ids) - {actor.session_id}
        emit_on_commit("monitor:signal", payload, map(get_session_room, peer_ids))
    db.session.commit()


def _is_already_started(actor: Actor, stream_id: UUID) -> bool:
    stream = db.session.get(Stream, stream_id)
    if stream and stream.started_by_id != actor.member_id:
        raise NotFoundError("Stream")
    return stream is not None


def _get_own_stream(actor: Actor, stream_id: UUID) -> Stream:
    stream = get_group_record(Stream, actor.group_id, stream_id)
    if actor.session_id not in stream.session_ids:
        raise NotFoundError("Stream")
    return stream


def _get_available_camera(actor: Actor, camera_id: UUID) -> Camera:
    camera = get_camera(actor.group_id, camera_id)
    if camera.availability == Availability.DISABLED:
        raise CameraDisabledError
    if camera.availability == Availability.OFFLINE:
        raise ApiError("camera_offline", "The camera's device has no open socket.")
    if camera.availability == Availability.NOT_IN_CAMERA_MODE or camera_id == actor.session_id:
        raise ApiError("camera_mode_off", "A staff device streams only in camera mode, to others.")
    if camera.member.status in CALL_STATUSES:
        raise ApiError("camera_in_call", "The camera's member is in a call.")
    return camera


def _start_stream(actor: Actor, camera: Camera, stream: Stream, action: AccessAction) -> None:
    stream.group_id = actor.group_id
    stream.camera_id = camera.session.id
    stream.device_member_id = camera.member.id
    stream.started_by_id = actor.member_id
    db.session.add(stream)
    log_access(actor.member, action, camera.session, stream=stream)
    rooms = list(map(get_session_room, stream.session_ids))
    emit_stream_event("monitor:start", stream, rooms, iceServers=build_ice_servers(stream.id))
