"""The recorder's start-up and main loops."""

import asyncio
import fcntl
import os
from collections.abc import Awaitable, Callable
from contextlib import suppress
from functools import partial
from threading import Thread
from typing import Any
from uuid import UUID

from flask import Flask

from kinbell.logs import log_failure
from kinbell.monitoring.recorder import spool
from kinbell.monitoring.recorder.supervisor import JobSupervisor
from kinbell.monitoring.streams import RECORDER_SIGNAL_TOPIC, RECORDINGS_CHANGED_TOPIC
from kinbell.realtime.bus import listen_forever, listener_connected, subscribe
from kinbell.threads import run_in_app_thread

POLL_INTERVAL_SECONDS = 5
# On a shared machine, the web processes get the CPU first.
NICENESS_INCREMENT = 5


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
            asyncio.run(_run_loops(app))


async def _run_loops(app: Flask) -> None:
    streams_changed, job_finished = asyncio.Event(), asyncio.Event()
    supervisor = JobSupervisor(app, on_job_finished=job_finished.set)
    publish_segments = partial(run_in_app_thread, app, spool.publish_closed_segments)

    await _start_bus_listener(app, supervisor, streams_changed)
    await asyncio.gather(
        _repeat_step("synchronize the jobs", supervisor.synchronize_jobs, streams_changed),
        _repeat_step("publish the segments", publish_segments, job_finished),
    )


async def _start_bus_listener(
    app: Flask, supervisor: JobSupervisor, streams_changed: asyncio.Event
) -> None:
    loop = asyncio.get_running_loop()

    @subscribe(RECORDINGS_CHANGED_TOPIC)
    def request_synchronization(_message: None) -> None:
        loop.call_soon_threadsafe(streams_changed.set)

    @subscribe(RECORDER_SIGNAL_TOPIC)
    def forward_signal(message: dict[str, Any]) -> None:
        stream_id = UUID(message["streamId"])
        loop.call_soon_threadsafe(supervisor.forward_signal, stream_id, message["data"])

    Thread(target=listen_forever, args=[app], daemon=True).start()
    # The timeout lets the waiting thread exit, which an interrupted process needs.
    while not listener_connected.is_set():
        await asyncio.to_thread(listener_connected.wait, timeout=1)


async def _repeat_step(
    action: str, step: Callable[[], Awaitable[None]], trigger: asyncio.Event
) -> None:
    """Run `step` whenever `trigger` is set, and at least every POLL_INTERVAL_SECONDS."""
    while True:
        trigger.clear()
        with log_failure(action):
            await step()
        with suppress(TimeoutError):
            await asyncio.wait_for(trigger.wait(), POLL_INTERVAL_SECONDS)
