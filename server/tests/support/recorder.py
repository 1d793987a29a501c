"""A real recorder process, and a camera that streams numbered frames to it over loopback."""

import asyncio
import errno
import os
import subprocess
import sys
from contextlib import asynccontextmanager
from signal import SIGHUP, SIGUSR1, SIGUSR2
from signal import signal as set_signal_handler
from unittest.mock import patch

from aiortc import MediaStreamTrack, RTCConfiguration, RTCPeerConnection, RTCSessionDescription

from kinbell.app import create_app
from kinbell.media import storage
from kinbell.monitoring import streams
from kinbell.monitoring.recorder.process import run_recorder
from tests.support.live_server import SERVER_DIRECTORY, TIMEOUT_SECONDS
from tests.support.video import FRAME_RATE, build_numbered_frame

FAULTS_BY_SIGNAL = {
    SIGUSR1: patch.object(storage, "RESERVED_BYTES", sys.maxsize),
    SIGUSR2: patch.object(storage, "has_free_space", side_effect=OSError(errno.EIO, "I/O error")),
    SIGHUP: patch.object(streams, "end_streams", side_effect=RuntimeError),
}


def confine_ice_to_loopback():
    """aioice binds to every interface except loopback, and has no option for it."""
    return patch("aioice.ice.get_host_addresses", return_value=["127.0.0.1"])


class RecorderProcess:
    def __init__(self, environment, log_path):
        self.environment = {**os.environ, **environment, "TURN_URLS": ""}
        self.log_path = log_path

    def start(self):
        with self.log_path.open("a") as log_file:
            self.process = subprocess.Popen(
                [sys.executable, "-m", __name__],
                cwd=SERVER_DIRECTORY,
                env=self.environment,
                stderr=log_file,
            )

    def read_log(self):
        return self.log_path.read_text()

    def fill_disk(self):
        """Make the process measure less free space than it reserves."""
        self.process.send_signal(SIGUSR1)

    def fail_free_space_checks(self):
        self.process.send_signal(SIGUSR2)

    def fail_stream_endings(self):
        self.process.send_signal(SIGHUP)

    def kill(self):
        self.process.kill()
        self.process.wait(TIMEOUT_SECONDS)


class NumberedTrack(MediaStreamTrack):
    kind = "video"
    frame_count = 0

    async def recv(self):
        await asyncio.sleep(1 / FRAME_RATE)
        self.frame_count += 1
        return build_numbered_frame(self.frame_count - 1)


async def poll_until(function):
    """Return the first truthy result of `function`."""
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while not (result := function()):
            await asyncio.sleep(0.05)
    return result


@asynccontextmanager
async def stream_to_recorder(camera, duration_seconds):
    """Answer the recorder's offer, and yield the track once it has sent `duration_seconds`."""
    [signal] = await poll_until(lambda: camera.socket.receive_events("monitor:signal"))
    offer = signal["data"]
    connection, track = RTCPeerConnection(RTCConfiguration(iceServers=[])), NumberedTrack()
    try:
        await connection.setRemoteDescription(RTCSessionDescription(offer["sdp"], "offer"))
        connection.addTrack(track)
        with confine_ice_to_loopback():
            await connection.setLocalDescription(await connection.createAnswer())
        answer = {**offer, "type": "answer", "sdp": connection.localDescription.sdp}
        camera.socket.run_command("monitor:signal", {**signal, "data": answer})
        await poll_until(lambda: track.frame_count >= duration_seconds * FRAME_RATE)
        yield track
    finally:
        await connection.close()


if __name__ == "__main__":
    for signal_number in FAULTS_BY_SIGNAL:
        set_signal_handler(signal_number, lambda number, _frame: FAULTS_BY_SIGNAL[number].start())
    with confine_ice_to_loopback():
        run_recorder(create_app())
