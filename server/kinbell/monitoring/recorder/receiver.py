"""A receive-only WebRTC peer, and the loop that writes its frames."""

import asyncio
import re
from concurrent.futures import ThreadPoolExecutor
from typing import Any

import av
from aiortc import (
    MediaStreamError,
    MediaStreamTrack,
    RTCConfiguration,
    RTCIceServer,
    RTCIceTransportPolicy,
    RTCPeerConnection,
    RTCRtpReceiver,
    RTCSessionDescription,
)
from aiortc.sdp import candidate_from_sdp

from kinbell.monitoring.recorder.segments import SegmentWriter

FRAME_TIMEOUT_SECONDS = 15
# aiortc handles each packet in Python, so the bit rate largely decides its CPU cost.
MAX_KILOBITS_PER_SECOND = 600


class VideoReceiver:
    """Offers to receive one video track.

    It never sends to an address that a device names. With `ice_servers` every packet goes through
    the TURN server; without, it only answers the connectivity checks that reach it.
    """

    def __init__(self, ice_servers: list[dict[str, Any]]) -> None:
        self.is_relayed = bool(ice_servers)
        policy = RTCIceTransportPolicy.RELAY if self.is_relayed else RTCIceTransportPolicy.ALL
        # The list is passed even when empty: aiortc's default is a public STUN server.
        servers = [RTCIceServer(**server) for server in ice_servers]
        self.connection = RTCPeerConnection(RTCConfiguration(servers, policy))
        self.transceiver = self.connection.addTransceiver("video", "recvonly")
        # Phones encode H.264 in hardware.
        codecs = RTCRtpReceiver.getCapabilities("video").codecs  # type: ignore[union-attr]
        self.transceiver.setCodecPreferences(
            sorted(codecs, key=lambda codec: codec.mimeType != "video/H264")
        )

    @property
    def track(self) -> MediaStreamTrack:
        """Available once the answer has been received."""
        return self.transceiver.receiver.track

    async def create_offer(self) -> str:
        """Return the SDP, which contains every local candidate."""
        await self.connection.setLocalDescription(await self.connection.createOffer())
        sdp = self.connection.localDescription.sdp
        return re.sub(r"(?m)^c=.*\n", rf"\g<0>b=AS:{MAX_KILOBITS_PER_SECOND}\r\n", sdp)

    async def receive_signal(self, signal: dict[str, Any]) -> None:
        if signal["type"] == "answer":
            sdp = signal["sdp"] if self.is_relayed else _remove_candidates(signal["sdp"])
            await self.connection.setRemoteDescription(RTCSessionDescription(sdp, "answer"))
        elif signal["type"] == "candidate" and self.is_relayed:
            await self._add_candidate(signal["candidate"]["candidate"])

    async def close(self) -> None:
        """Close the connection. The track ends after the frames that it has already decoded."""
        await self.connection.close()

    async def _add_candidate(self, line: str) -> None:
        # An empty line marks the end of the candidates.
        if line:
            candidate = candidate_from_sdp(line.removeprefix("candidate:"))
            candidate.sdpMLineIndex = 0
            await self.connection.addIceCandidate(candidate)


async def record_track(track: MediaStreamTrack, writer: SegmentWriter) -> None:
    """Write frames until `track` ends or stalls, then close `writer`."""
    loop = asyncio.get_running_loop()
    # One thread for each track: calls stay in order, and a slow disk does not stall the network.
    with ThreadPoolExecutor(max_workers=1) as executor:
        try:
            while frame := await _receive_frame(track):
                await loop.run_in_executor(executor, writer.write_frame, frame)
        finally:
            await loop.run_in_executor(executor, writer.close)


async def _receive_frame(track: MediaStreamTrack) -> av.VideoFrame | None:
    """Return None if the track has ended, or has had no frame for FRAME_TIMEOUT_SECONDS."""
    try:
        async with asyncio.timeout(FRAME_TIMEOUT_SECONDS):
            frame = await track.recv()
    except (MediaStreamError, TimeoutError):
        return None
    return frame if isinstance(frame, av.VideoFrame) else None


def _remove_candidates(sdp: str) -> str:
    prefixes = ("a=candidate", "a=end-of-candidates")
    return "".join(f"{line}\r\n" for line in sdp.splitlines() if not line.startswith(prefixes))
