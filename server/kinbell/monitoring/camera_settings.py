"""Enabling and disabling a camera, and setting a staff device's camera mode."""

from uuid import UUID

from sqlalchemy import delete

from kinbell.errors import ApiError
from kinbell.extensions import db
from kinbell.groups.access import Actor
from kinbell.groups.queries import lock_group
from kinbell.monitoring.access_log import log_access
from kinbell.monitoring.cameras import Camera, get_camera
from kinbell.monitoring.models import AccessAction, EnabledCamera, EndReason
from kinbell.monitoring.streams import emit_camera_change, end_streams
from kinbell.realtime.emitter import emit_on_commit
from kinbell.realtime.rooms import get_session_room


class CameraDisabledError(ApiError):
    def __init__(self) -> None:
        super().__init__("camera_disabled", "Monitoring is not enabled for this device.", 403)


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
