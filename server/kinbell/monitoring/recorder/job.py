"""The recording of one stream, across any number of connections to its camera."""

import asyncio
import time
from collections.abc import Awaitable, Callable
from typing import Any

from kinbell.monitoring.recorder.receiver import VideoReceiver, record_track
from kinbell.monitoring.recorder.segments import SegmentWriter

Signal = dict[str, Any]

ANSWER_TIMEOUT_SECONDS = 15


class RecordingJob:
    def __init__(
        self,
        create_receiver: Callable[[], VideoReceiver],
        create_writer: Callable[[], SegmentWriter],
        send_signal: Callable[[Signal], Awaitable[None]],
    ) -> None:
        self.create_receiver = create_receiver
        self.create_writer = create_writer
        self.send_signal = send_signal
        self.is_stopped = False
        # None is the request to stop.
        self.signals: asyncio.Queue[Signal | None] = asyncio.Queue()

    def receive_signal(self, signal: Signal) -> None:
        self.signals.put_nowait(signal)

    def stop(self) -> None:
        """Make `run` return once it has written the frames received so far."""
        self.is_stopped = True
        self.signals.put_nowait(None)

    async def run(self) -> None:
        """Record until `stop` is called, or until a connection delivers no frame.

        aiortc cannot restart ICE, so a connection that stalls is replaced by a new one.
        """
        while not self.is_stopped:
            receiver, writer = self.create_receiver(), self.create_writer()
            try:
                if await self._negotiate_connection(receiver):
                    await self._record_connection(receiver, writer)
            finally:
                await receiver.close()
            if writer.frame_count == 0:
                return

    async def _negotiate_connection(self, receiver: VideoReceiver) -> bool:
        """Return whether the camera answered."""
        # Unique across restarts, so that a late answer to an earlier offer is recognized.
        offer_number = time.time_ns() // 1_000_000
        sdp = await receiver.create_offer()
        await self.send_signal({"type": "offer", "sdp": sdp, "offerNumber": offer_number})
        try:
            async with asyncio.timeout(ANSWER_TIMEOUT_SECONDS):
                while (signal := await self.signals.get()) is not None:
                    if signal.get("offerNumber") == offer_number:
                        await receiver.receive_signal(signal)
                        return True
        except TimeoutError:
            return False
        return False

    async def _record_connection(self, receiver: VideoReceiver, writer: SegmentWriter) -> None:
        signaling = asyncio.create_task(self._apply_signals(receiver))
        try:
            await record_track(receiver.track, writer)
        finally:
            if self.is_stopped or signaling.done():
                await signaling
            else:
                signaling.cancel()

    async def _apply_signals(self, receiver: VideoReceiver) -> None:
        while (signal := await self.signals.get()) is not None:
            await receiver.receive_signal(signal)
        await receiver.close()
