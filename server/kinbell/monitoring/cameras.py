"""Signed-in devices as cameras: their availability, and the switches that decide it."""

from dataclasses import dataclass
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select

from kinbell.auth.models import DeviceSession
from kinbell.errors import ApiError, NotFoundError
from kinbell.extensions import db
from kinbell.groups.access import Actor
from kinbell.groups.models import Member
from kinbell.groups.queries import lock_group
from kinbell.monitoring.access_log import log_access
from kinbell.monitoring.models import AccessAction, EnabledCamera, EndReason, Stream, StreamKind
from kinbell.monitoring.streams import emit_camera_change, end_streams, list_active_streams
from kinbell.presence.queries import IS_SESSION_ONLINE
from kinbell.realtime.emitter import emit_on_commit
from kinbell.realtime.rooms import get_session_room

MAX_LISTED_CAMERA_COUNT = 1000


class Availability(StrEnum):
    AVAILABLE = "available"
    DISABLED = "disabled"
    OFFLINE = "offline"
    NOT_IN_CAMERA_MODE = "notInCameraMode"


class CameraDisabledError(ApiError):
    def __init__(self) -> None:
        super().__init__("camera_disabled", "Monitoring is not enabled for this device.", 403)


@dataclass(frozen=True)
class Camera:
    session: DeviceSession
    member: Member
    is_enabled: bool
    is_online: bool
    is_in_camera_mode: bool
    streams: list[Stream]

    @property
    def availability(self) -> Availability:
        if not self.is_enabled:
            return Availability.DISABLED
        if not self.is_online:
            return Availability.OFFLINE
        if self.member.is_staff and not self.is_in_camera_mode:
            return Availability.NOT_IN_CAMERA_MODE
        return Availability.AVAILABLE

    @property
    def live_views(self) -> list[Stream]:
        return [stream for stream in self.streams if stream.kind == StreamKind.LIVE]

    @property
    def recording(self) -> Stream | None:
        return next(
            (stream for stream in self.streams if stream.kind == StreamKind.RECORDING), None
        )


def list_cameras(group_id: UUID, *conditions: ColumnElement[bool]) -> list[Camera]:
    """Return the group's signed-in devices: enabled ones first, then patients', then by name."""
    is_enabled = EnabledCamera.session_id.is_not(None)
    is_in_camera_mode = EnabledCamera.is_in_camera_mode.is_(True)
    rows = db.session.execute(
        select(DeviceSession, Member, is_enabled, IS_SESSION_ONLINE, is_in_camera_mode)
        .join(Member, Member.id == DeviceSession.member_id)
        .outerjoin(EnabledCamera, EnabledCamera.session_id == DeviceSession.id)
        .where(Member.group_id == group_id, DeviceSession.revoked_at.is_(None), *conditions)
        .order_by(is_enabled.desc(), Member.role, Member.display_name, DeviceSession.created_at)
        .limit(MAX_LISTED_CAMERA_COUNT)
    ).all()
    streams = list_active_streams(group_id)
    return [
        Camera(*row, [stream for stream in streams if stream.camera_id == row.DeviceSession.id])
        for row in rows
    ]


def get_camera(group_id: UUID, camera_id: UUID) -> Camera:
    cameras = list_cameras(group_id, DeviceSession.id == camera_id)
    if not cameras:
        raise NotFoundError("Camera")
    return cameras[0]


def set_camera_enabled(actor: Actor, camera_id: UUID, is_enabled: bool) -> Camera:
    lock_group(actor.group_id)
    camera = get_camera(actor.group_id, camera_id)
    if is_enabled and not camera.is_enabled:
        db.session.add(EnabledCamera(session_id=camera_id))
        log_access(actor.member, AccessAction.ENABLED, camera.session)
        emit_camera_change(actor.group_id)
    elif camera.is_enabled and not is_enabled:
        disable_camera(actor.group_id, camera_id, EndReason.DISABLED)
        log_access(actor.member, AccessAction.DISABLED, camera.session)
    camera = get_camera(actor.group_id, camera_id)
    db.session.commit()
    return camera


def disable_camera(group_id: UUID, camera_id: UUID, reason: EndReason) -> None:
    """End the camera's streams and refuse new ones. Does not commit."""
    end_streams(group_id, lambda stream: stream.camera_id == camera_id, reason)
    db.session.execute(delete(EnabledCamera).where(EnabledCamera.session_id == camera_id))
    emit_on_commit("monitor:disabled", {}, [get_session_room(camera_id)])
    emit_camera_change(group_id)


def set_camera_mode(actor: Actor, is_on: bool) -> None:
    lock_group(actor.group_id)
    if camera := db.session.get(EnabledCamera, actor.session_id):
        camera.is_in_camera_mode = is_on
        emit_camera_change(actor.group_id)
    elif is_on:
        raise CameraDisabledError
    if not is_on:
        end_streams(
            actor.group_id, lambda stream: stream.camera_id == actor.session_id, EndReason.TOUCHED
        )
    db.session.commit()
