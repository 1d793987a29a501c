"""One job for each active recording stream. A job's failure affects only its own stream."""

import asyncio
import errno
import logging
from collections.abc import Callable
from uuid import UUID

from flask import Flask

from kinbell.extensions import db
from kinbell.logs import log_failure
from kinbell.media import storage
from kinbell.monitoring.models import EndReason, Stream
from kinbell.monitoring.recorder import spool
from kinbell.monitoring.recorder.job import RecordingJob, Signal
from kinbell.monitoring.recorder.receiver import VideoReceiver
from kinbell.monitoring.recorder.segments import SegmentWriter
from kinbell.monitoring.recorder_status import record_heartbeat
from kinbell.monitoring.streams import end_stream, list_recording_streams
from kinbell.realtime.emitter import emit_on_commit
from kinbell.realtime.ice import build_ice_servers
from kinbell.realtime.rooms import get_session_room
from kinbell.threads import run_in_app_thread

logger = logging.getLogger(__name__)

DISK_FULL_ERRNOS = {errno.ENOSPC, errno.EDQUOT}


class JobSupervisor:
    def __init__(self, app: Flask, on_job_finished: Callable[[], None]) -> None:
        self.app = app
        self.on_job_finished = on_job_finished
        self.jobs: dict[UUID, RecordingJob] = {}
        # The event loop holds only weak references to its tasks.
        self.tasks: dict[UUID, asyncio.Task[None]] = {}

    def forward_signal(self, stream_id: UUID, signal: Signal) -> None:
        if job := self.jobs.get(stream_id):
            job.receive_signal(signal)

    async def synchronize_jobs(self) -> None:
        """Stop the job of each ended stream, and start one for each new stream."""
        # Copied before the query, so that a job which finishes meanwhile is not started again.
        known_jobs = dict(self.jobs)
        streams = await run_in_app_thread(self.app, list_recording_streams)
        for stream_id in known_jobs.keys() - {stream.id for stream in streams}:
            known_jobs[stream_id].stop()

        has_free_space = await run_in_app_thread(self.app, storage.has_free_space)
        await run_in_app_thread(self.app, record_heartbeat, has_free_space)
        for stream in streams:
            if not has_free_space:
                await self._end_stream(stream, EndReason.STORAGE_FULL)
            elif stream.id not in known_jobs:
                self._start_job(stream)

    def _start_job(self, stream: Stream) -> None:
        self.jobs[stream.id] = RecordingJob(
            create_receiver=lambda: VideoReceiver(build_ice_servers(stream.id)),
            create_writer=lambda: _create_writer(stream),
            send_signal=lambda signal: run_in_app_thread(self.app, _send_signal, stream, signal),
        )
        self.tasks[stream.id] = asyncio.create_task(self._supervise_job(stream))

    async def _supervise_job(self, stream: Stream) -> None:
        reason = await _run_job(self.jobs[stream.id], stream.id)
        self.on_job_finished()
        await self._end_stream(stream, reason)
        del self.jobs[stream.id], self.tasks[stream.id]

    async def _end_stream(self, stream: Stream, reason: EndReason) -> None:
        """On failure the stream stays active, so the next `synchronize_jobs` handles it again."""
        with log_failure(f"end stream {stream.id}"):
            await run_in_app_thread(self.app, _commit_stream_end, stream, reason)


async def _run_job(job: RecordingJob, stream_id: UUID) -> EndReason:
    """Return the end reason that applies if the job's stream is still active afterwards."""
    try:
        await job.run()
    except Exception as error:
        logger.exception("Could not record stream %s.", stream_id)
        is_disk_full = isinstance(error, OSError) and error.errno in DISK_FULL_ERRNOS
        return EndReason.STORAGE_FULL if is_disk_full else EndReason.RECORDER_FAILED
    return EndReason.MEDIA_FAILED


def _create_writer(stream: Stream) -> SegmentWriter:
    segment_seconds = 60 * (stream.segment_minutes or 0)
    return SegmentWriter(spool.get_spool_directory(), str(stream.id), segment_seconds)


def _commit_stream_end(stream: Stream, reason: EndReason) -> None:
    end_stream(stream.group_id, stream.id, reason)
    db.session.commit()


def _send_signal(stream: Stream, signal: Signal) -> None:
    payload = {"streamId": str(stream.id), "data": signal}
    emit_on_commit("monitor:signal", payload, [get_session_room(stream.camera_id)])
    db.session.commit()
