from typing import Any
from uuid import UUID

from flask import g, redirect
from flask_smorest import Blueprint
from werkzeug import Response

from kinbell.groups.access import Access, Actor, require_access
from kinbell.monitoring import access_log, camera_settings, cameras, recordings
from kinbell.monitoring.cameras import Camera
from kinbell.monitoring.models import AccessLogEntry, Recording
from kinbell.monitoring.schemas import (
    AccessLogPageSchema,
    CameraQuerySchema,
    CameraSchema,
    CameraSummarySchema,
    CameraUpdateSchema,
    RecordingFileQuerySchema,
    RecordingPageSchema,
    RecordingQuerySchema,
    RetentionPolicySchema,
)
from kinbell.paging import ROSTER_HEADERS, Headers, Page, PageQuerySchema

blueprint = Blueprint("monitoring", __name__)


@blueprint.get("/cameras")
@require_access(Access.STAFF)
@blueprint.arguments(CameraQuerySchema, location="query")
@blueprint.response(200, CameraSchema(many=True), headers=ROSTER_HEADERS)
def list_cameras(query: dict[str, Any], actor: Actor) -> tuple[list[Camera], Headers]:
    """List the group's signed-in devices with their monitoring state."""
    page = cameras.list_cameras(actor.group_id, **query)
    return page.items, page.headers


@blueprint.get("/cameras/summary")
@require_access(Access.STAFF)
@blueprint.response(200, CameraSummarySchema)
def get_camera_summary(actor: Actor) -> cameras.CameraSummary:
    """Count the cameras that can be watched, and those that are recording."""
    return cameras.summarize_cameras(actor.group_id)


@blueprint.get("/cameras/<uuid:camera_id>")
@require_access(Access.STAFF)
@blueprint.response(200, CameraSchema)
def get_camera(actor: Actor, camera_id: UUID) -> Camera:
    """Return the monitoring state of one device session."""
    return cameras.get_camera(actor.group_id, camera_id)


@blueprint.put("/cameras/<uuid:camera_id>")
@require_access(Access.ADMIN)
@blueprint.arguments(CameraUpdateSchema, as_kwargs=True)
@blueprint.response(200, CameraSchema)
def set_camera_enabled(actor: Actor, camera_id: UUID, is_enabled: bool) -> Camera:
    """Enable or disable monitoring of a device session. Disabling ends its streams."""
    return camera_settings.set_camera_enabled(actor, camera_id, is_enabled)


@blueprint.get("/camera-access-log")
@require_access(Access.ADMIN)
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, AccessLogPageSchema)
def list_access_log(query: dict[str, Any], actor: Actor) -> Page[AccessLogEntry]:
    """List who enabled, watched or recorded a camera, or opened or deleted a recording."""
    return access_log.list_entries(actor.group_id, **query)


@blueprint.get("/recordings")
@require_access(Access.STAFF)
@blueprint.arguments(RecordingQuerySchema, location="query")
@blueprint.response(200, RecordingPageSchema)
def list_recordings(query: dict[str, Any], actor: Actor) -> Page[Recording]:
    """List finished segments, newest first."""
    g.viewer_session_id = actor.session_id
    return recordings.list_recordings(actor.group_id, **query)


@blueprint.get("/recordings/<uuid:recording_id>/file")
@blueprint.doc(security=[])
@blueprint.arguments(RecordingFileQuerySchema, location="query", as_kwargs=True)
@blueprint.response(302)
def open_recording(recording_id: UUID, token: str) -> Response:
    """Log the access and redirect to the video. `token` comes from a listed `fileUrl`."""
    return redirect(recordings.open_recording(recording_id, token))


@blueprint.delete("/recordings/<uuid:recording_id>")
@require_access(Access.STAFF)
@blueprint.response(204)
def delete_recording(actor: Actor, recording_id: UUID) -> None:
    """Delete a recording and its file. Only an admin or the member who started it may."""
    recordings.delete_recording(actor, recording_id)


@blueprint.get("/recording-retention")
@require_access(Access.STAFF)
@blueprint.response(200, RetentionPolicySchema)
def get_retention_policy(actor: Actor) -> dict[str, int | None]:
    """Return how long recordings are kept; null means until someone deletes them."""
    return {"retention_days": recordings.get_retention_days(actor.group_id)}


@blueprint.put("/recording-retention")
@require_access(Access.ADMIN)
@blueprint.arguments(RetentionPolicySchema, as_kwargs=True)
@blueprint.response(200, RetentionPolicySchema)
def set_retention_policy(actor: Actor, retention_days: int | None) -> dict[str, int | None]:
    """Set the retention period. Older recordings are deleted within an hour."""
    recordings.set_retention_days(actor.group_id, retention_days)
    return {"retention_days": retention_days}
