from functools import partial

from kinbell.deadlines import commit_in_thread, deadline_handler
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
        for stream in streams:
            commit_in_thread(
                f"end stream {stream.id}",
                partial(end_stream, stream.group_id, stream.id, EndReason.RECORDER_FAILED),
            )
