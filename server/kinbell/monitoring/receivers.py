from collections.abc import Collection
from uuid import UUID

from sqlalchemy import bindparam, exists, func, select

from kinbell.auth.models import DeviceSession
from kinbell.extensions import db
from kinbell.groups.models import Member
from kinbell.groups.signals import member_removed, session_joined, session_revoked
from kinbell.monitoring.camera_settings import disable_camera
from kinbell.monitoring.models import EnabledCamera, EndReason, Stream
from kinbell.monitoring.recordings import emit_recording_change
from kinbell.monitoring.streams import emit_camera_change, end_streams
from kinbell.presence.signals import call_ringing, session_offline, socket_connected
from kinbell.realtime.emitter import emit_on_commit

# One statement, because it runs for every socket of a mass reconnection.
_SELECT_DEVICE_STATE = select(
    func.array_agg(Stream.id), exists().where(EnabledCamera.session_id == bindparam("session_id"))
).where(
    Stream.group_id == bindparam("group_id"),
    Stream.ended_at.is_(None),
    (Stream.camera_id == bindparam("session_id"))
    | (Stream.viewer_session_id == bindparam("session_id")),
)


@call_ringing.connect
def end_streams_for_call(group_id: UUID, caller_id: UUID, callee_ids: Collection[UUID]) -> None:
    member_ids = {caller_id, *callee_ids}
    end_streams(group_id, lambda stream: stream.device_member_id in member_ids, EndReason.CALL)


@socket_connected.connect
def send_monitor_state(session: DeviceSession, member: Member, room: str) -> None:
    stream_ids, is_enabled = db.session.execute(
        _SELECT_DEVICE_STATE, {"group_id": member.group_id, "session_id": session.id}
    ).one()
    emit_on_commit("monitor:state", {"streamIds": list(map(str, stream_ids or []))}, [room])
    if is_enabled:
        emit_camera_change(member.group_id)


@session_offline.connect
def end_offline_streams(session: DeviceSession, member: Member, is_server_failure: bool) -> None:
    # Revocation also closes the sockets, and the order of its receivers is undefined.
    reason = EndReason.REVOKED if session.revoked_at else EndReason.DISCONNECTED
    end_streams(member.group_id, lambda stream: session.id in stream.session_ids, reason)
    if camera := db.session.get(EnabledCamera, session.id):
        camera.is_in_camera_mode = False
        emit_camera_change(member.group_id)


@session_joined.connect
def announce_new_device(_session: DeviceSession, member: Member) -> None:
    emit_camera_change(member.group_id)


@session_revoked.connect
def disable_revoked_camera(session: DeviceSession, member: Member) -> None:
    disable_camera(member.group_id, session.id, EndReason.REVOKED)


@member_removed.connect
def end_member_recordings(member: Member) -> None:
    end_streams(
        member.group_id, lambda stream: stream.started_by_id == member.id, EndReason.REVOKED
    )
    # The media package deletes the recordings that show the member.
    emit_recording_change(member.group_id)
