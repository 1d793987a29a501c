"""Recordings and access log of Edith's tablet, from a session that the preview replaces."""

from datetime import datetime, timedelta
from pathlib import Path
from tempfile import TemporaryDirectory

import av

from kinbell.auth.models import DeviceKind, DeviceSession, Platform
from kinbell.auth.sessions import create_session
from kinbell.clock import get_current_time
from kinbell.extensions import db
from kinbell.groups.models import Member
from kinbell.groups.sign_in import bind_session
from kinbell.monitoring.access_log import log_access
from kinbell.monitoring.models import AccessAction, EndReason, Stream, StreamKind
from kinbell.monitoring.recorder.spool import add_recording
from sample_media.room import draw_living_room
from seeds.demo_group import DemoGroup

FRAME_RATE = 3
# Starter, age in hours, length in seconds, end reason, and the colors of the sky and the shade.
RECORDINGS = [
    ("dana", 3, 6, EndReason.STOPPED, ("#BFE3F2", "#00000000")),
    ("maria", 22, 4, EndReason.TOUCHED, ("#F4B183", "#5A2A1030")),
]


def seed(demo: DemoGroup) -> None:
    camera = create_session(
        {"name": "Living room tablet", "kind": DeviceKind.PHONE, "platform": Platform.ANDROID}, None
    )
    bind_session(camera, demo.members["edith"])
    now = camera.revoked_at = get_current_time()
    log_access(demo.admin, AccessAction.ENABLED, camera).created_at = now - timedelta(days=3)

    for starter, age_hours, duration_seconds, end_reason, colors in RECORDINGS:
        started_at = now - timedelta(hours=age_hours)
        stream = _add_stream(demo.members[starter], camera, started_at)
        stream.ended_at = started_at + timedelta(seconds=duration_seconds)
        stream.end_reason = end_reason
        with TemporaryDirectory() as directory:
            path = Path(directory) / "recording.mp4"
            _write_video(path, duration_seconds, colors)
            add_recording(stream, started_at, path)


def _add_stream(starter: Member, camera: DeviceSession, started_at: datetime) -> Stream:
    stream = Stream(
        group_id=starter.group_id,
        kind=StreamKind.RECORDING,
        camera=camera,
        device_member_id=camera.member_id,
        started_by=starter,
        segment_minutes=10,
        created_at=started_at,
    )
    log_access(starter, AccessAction.RECORDED, camera, stream=stream).created_at = started_at
    db.session.flush()
    return stream


def _write_video(path: Path, duration_seconds: int, colors: tuple[str, str]) -> None:
    with av.open(str(path), "w") as container:
        video = container.add_stream("libx264", FRAME_RATE)
        video.cctx.width, video.cctx.height = 640, 480
        for index in range(duration_seconds * FRAME_RATE):
            image = draw_living_room(*colors, cat_x=80 + index * 5).render_image()
            container.mux(video.encode(av.VideoFrame.from_image(image)))
        container.mux(video.encode())
