"""The recorder's main loop: one job for each active recording stream in the database."""

import asyncio
import errno
import fcntl
import logging
import os
from collections.abc import Awaitable, Callable
from contextlib import suppress
from threading import Thread
from typing import Any, ParamSpec, TypeVar
from uuid import UUID

from flask import Flask
from sqlalchemy.exc import SQLAlchemyError

from kinbell.extensions import db
from kinbell.media import storage
from kinbell.monitoring.models import EndReason, Stream
from kinbell.monitoring.recorder import spool
from kinbell.monitoring.recorder.job import RecordingJob, Signal
from kinbell.monitoring.recorder.receiver import VideoReceiver
from kinbell.monitoring.recorder.segments import SegmentWriter
from kinbell.monitoring.recorder_status import record_heartbeat
from kinbell.monitoring.streams import (
    RECORDER_SIGNAL_TOPIC,
    RECORDINGS_CHANGED_TOPIC,
    end_stream,
    list_recording_streams,
)
from kinbell.realtime.bus import listen_forever, listener_connected, subscribe
from kinbell.realtime.emitter import emit_on_commit
from kinbell.realtime.ice import build_ice_servers
from kinbell.realtime.rooms import get_session_room

logger = logging.getLogger(__name__)

Parameters = ParamSpec("Parameters")
Result = TypeVar("Result")

POLL_INTERVAL_SECONDS = 5
# On a shared machine, the web processes get the CPU first.
NICENESS_INCREMENT = 5
DISK_FULL_ERRNOS = {errno.ENOSPC, errno.EDQUOT}


def run_recorder(app: Flask) -> None:
    """Run until killed. There is no shutdown step: the next start recovers the open segments."""
    os.nice(NICENESS_INCREMENT)
    with app.app_context():
        directory = spool.get_spool_directory()
        directory.mkdir(parents=True, exist_ok=True)
        with (directory / "lock").open("w") as lock_file:
            # A second recorder waits here until the first has exited.
            fcntl.flock(lock_file, fcntl.LOCK_EX)
            spool.close_interrupted_segments()
            asyncio.run(Recorder(app).run())


class Recorder:
    def __init__(self, app: Flask) -> None:
        self.app = app
        self.jobs: dict[UUID, RecordingJob] = {}
        self.tasks = asyncio.TaskGroup()
        self.streams_changed = asyncio.Event()
        self.job_finished = asyncio.Event()

    async def run(self) -> None:
        await self._start_bus_listener()
        async with self.tasks:
            self.tasks.create_task(_repeat_step(self._synchronize_jobs, self.streams_changed))
            self.tasks.create_task(_repeat_step(self._publish_segments, self.job_finished))

    async def _start_bus_listener(self) -> None:
        loop = asyncio.get_running_loop()

        @subscribe(RECORDINGS_CHANGED_TOPIC)
        def request_synchronization(_message: None) -> None:
            loop.call_soon_threadsafe(self.streams_changed.set)

        @subscribe(RECORDER_SIGNAL_TOPIC)
        def forward_signal(message: dict[str, Any]) -> None:
            if job := self.jobs.get(UUID(message["streamId"])):
                loop.call_soon_threadsafe(job.receive_signal, message["data"])

        Thread(target=listen_forever, args=[self.app], daemon=True).start()
        while not listener_connected.is_set():
            await asyncio.to_thread(listener_connected.wait, 1)

    async def _synchronize_jobs(self) -> None:
        has_free_space = await self._call_in_thread(storage.has_free_space)
        await self._call_in_thread(record_heartbeat, has_free_space)
        # Read before the query, so that a job which finishes during it is not started again.
        known_jobs = dict(self.jobs)
        streams = await self._call_in_thread(list_recording_streams)
        for stream_id in known_jobs.keys() - {stream.id for stream in streams}:
            known_jobs[stream_id].stop()
        for stream in streams:
            if not has_free_space:
                await self._call_in_thread(_end_recording, stream, EndReason.STORAGE_FULL)
            elif stream.id not in known_jobs:
                self._start_job(stream)

    async def _publish_segments(self) -> None:
        await self._call_in_thread(spool.publish_closed_segments)

    def _start_job(self, stream: Stream) -> None:
        directory = spool.get_spool_directory()
        segment_seconds = 60 * (stream.segment_minutes or 0)
        self.jobs[stream.id] = RecordingJob(
            create_receiver=lambda: VideoReceiver(build_ice_servers(stream.id)),
            create_writer=lambda: SegmentWriter(directory, str(stream.id), segment_seconds),
            send_signal=lambda signal: self._call_in_thread(_send_signal, stream, signal),
        )
        self.tasks.create_task(self._supervise_job(stream))

    async def _supervise_job(self, stream: Stream) -> None:
        reason = await _run_job(self.jobs[stream.id])
        self.job_finished.set()
        try:
            await self._call_in_thread(_end_recording, stream, reason)
        except SQLAlchemyError as error:
            logger.error("Could not end stream %s; its job will restart: %s", stream.id, error)
        del self.jobs[stream.id]

    async def _call_in_thread(
        self,
        function: Callable[Parameters, Result],
        *args: Parameters.args,
        **kwargs: Parameters.kwargs,
    ) -> Result:
        """Call a blocking `function` with a database session of its own."""

        def call_function() -> Result:
            with self.app.app_context():
                return function(*args, **kwargs)

        return await asyncio.to_thread(call_function)


async def _repeat_step(step: Callable[[], Awaitable[None]], trigger: asyncio.Event) -> None:
    """Run `step` whenever `trigger` is set, and at least every POLL_INTERVAL_SECONDS."""
    while True:
        trigger.clear()
        try:
            await step()
        except SQLAlchemyError as error:
            logger.error("%s failed and will be retried: %s", step.__name__, error)
        with suppress(TimeoutError):
            await asyncio.wait_for(trigger.wait(), POLL_INTERVAL_SECONDS)


async def _run_job(job: RecordingJob) -> EndReason:
    """Return the end reason that applies if the job's stream is still active afterwards."""
    try:
        await job.run()
    except Exception as error:
        logger.exception("A recording job failed.")
        is_disk_full = isinstance(error, OSError) and error.errno in DISK_FULL_ERRNOS
        return EndReason.STORAGE_FULL if is_disk_full else EndReason.RECORDER_FAILED
    return EndReason.MEDIA_FAILED


def _end_recording(stream: Stream, reason: EndReason) -> None:
    end_stream(stream.group_id, stream.id, reason)
    db.session.commit()


def _send_signal(stream: Stream, signal: Signal) -> None:
    payload = {"streamId": str(stream.id), "data": signal}
    emit_on_commit("monitor:signal", payload, [get_session_room(stream.camera_id)])
    db.session.commit()
