from kinbell.deadlines import commit_unless_locked, deadline_handler
from kinbell.monitoring.models import EndReason
from kinbell.monitoring.recorder_status import find_running_recorder
from kinbell.monitoring.recordings import apply_retention_policies
from kinbell.monitoring.streams import end_stream, list_recording_streams
from kinbell.retention import cleanup_task


@cleanup_task
def delete_expired_recordings() -> None:
    apply_retention_policies()


@deadline_handler
def end_orphaned_recordings() -> None:
    """Switch off the cameras that stream to a recorder which has stopped."""
    streams = list_recording_streams()
    if streams and find_running_recorder() is None:
        # A rollback expires the loaded rows, so their ids are read first.
        for group_id, stream_id in [(stream.group_id, stream.id) for stream in streams]:
            with commit_unless_locked(f"end stream {stream_id}"):
                end_stream(group_id, stream_id, EndReason.RECORDER_FAILED)
