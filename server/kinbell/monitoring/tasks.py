from datetime import timedelta

from kinbell.background import periodic_task
from kinbell.deadlines import deadline_handler
from kinbell.extensions import db
from kinbell.monitoring.models import EndReason
from kinbell.monitoring.recorder_status import find_running_recorder
from kinbell.monitoring.recordings import apply_retention_policies
from kinbell.monitoring.streams import end_stream, list_recording_streams


@periodic_task(timedelta(hours=1).total_seconds())
def delete_expired_recordings() -> None:
    apply_retention_policies()


@deadline_handler
def end_orphaned_recordings() -> None:
    """Switch off the cameras that stream to a recorder which has stopped."""
    streams = list_recording_streams()
    if streams and find_running_recorder() is None:
        for stream in streams:
            end_stream(stream.group_id, stream.id, EndReason.RECORDER_FAILED)
            db.session.commit()
