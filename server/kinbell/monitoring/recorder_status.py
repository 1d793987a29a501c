"""Whether the recorder is running and can take another stream."""

from datetime import timedelta

from flask import current_app
from sqlalchemy import func, select

from kinbell.clock import get_current_time
from kinbell.errors import ApiError
from kinbell.extensions import db
from kinbell.monitoring.models import RecorderStatus
from kinbell.monitoring.streams import list_recording_streams

STATUS_ROW_ID = 1
# A recorder that restarts within this time resumes its streams.
HEARTBEAT_TIMEOUT = timedelta(seconds=30)
CAPACITY_LOCK_NAME = "kinbell.monitoring.recorder_capacity"


def record_heartbeat(has_free_space: bool) -> None:
    now = get_current_time()
    db.session.merge(
        RecorderStatus(id=STATUS_ROW_ID, heartbeat_at=now, has_free_space=has_free_space)
    )
    db.session.commit()


def find_running_recorder() -> RecorderStatus | None:
    status = db.session.get(RecorderStatus, STATUS_ROW_ID)
    is_running = status and get_current_time() - status.heartbeat_at < HEARTBEAT_TIMEOUT
    return status if is_running else None


def lock_recorder_capacity() -> None:
    """Serialize recording starts across groups. Call it before taking the group lock."""
    db.session.execute(select(func.pg_advisory_xact_lock(func.hashtext(CAPACITY_LOCK_NAME))))


def require_recorder_capacity() -> None:
    status = find_running_recorder()
    if status is None:
        raise ApiError("recorder_unavailable", "The recorder process is not running.", 503)
    if not status.has_free_space:
        raise ApiError("recording_storage_full", "MEDIA_DIRECTORY has too little free space.", 507)
    max_streams = current_app.config["RECORDER_MAX_STREAMS"]
    if len(list_recording_streams()) >= max_streams:
        raise ApiError("recorder_busy", f"RECORDER_MAX_STREAMS ({max_streams}) is reached.")
