"""The directory of segments that are not listed yet, and their transfer to the media library.

A file stays in the spool until its row is committed, so any step can fail and be repeated.
"""

import logging
from datetime import datetime, timedelta
from pathlib import Path
from uuid import UUID

import av
from flask import current_app
from sqlalchemy import exists, select

from kinbell.extensions import db
from kinbell.groups.models import Member
from kinbell.groups.queries import lock_group
from kinbell.media.library import delete_media, store_recording
from kinbell.media.models import Media
from kinbell.monitoring.models import Recording, Stream
from kinbell.monitoring.recorder.segments import (
    CLOSED_SUFFIX,
    OPEN_SUFFIX,
    mark_segment_closed,
    parse_segment_name,
    remux_segment,
)
from kinbell.monitoring.recordings import emit_recording_change

logger = logging.getLogger(__name__)

REMUX_FILE = "remuxed.mp4"


def get_spool_directory() -> Path:
    return current_app.config["MEDIA_DIRECTORY"] / "recorder"


def close_interrupted_segments() -> None:
    """Mark the files of a killed recorder as closed. Call it before any segment is opened."""
    for path in get_spool_directory().glob(f"*{OPEN_SUFFIX}"):
        mark_segment_closed(path)


def publish_closed_segments() -> None:
    for path in sorted(get_spool_directory().glob(f"*{CLOSED_SUFFIX}")):
        try:
            _publish_segment(path)
            path.unlink()
        except Exception:
            db.session.rollback()
            logger.exception("Could not publish segment %s; it stays in the spool.", path.name)


def add_recording(stream: Stream, started_at: datetime, path: Path) -> None:
    """List the MP4 file at `path` as a segment of `stream`. Does not commit."""
    media = store_recording(stream.group_id, stream.device_member_id, path)
    # Taken after the file operations, because a press waits for this lock.
    lock_group(stream.group_id)
    if db.session.get_one(Member, stream.device_member_id).removed_at:
        delete_media(Media.id == media.id)
        return
    recording = Recording(
        group_id=stream.group_id,
        stream_id=stream.id,
        device_member_id=stream.device_member_id,
        media_id=media.id,
        started_at=started_at,
        ended_at=started_at + timedelta(seconds=media.duration_seconds or 0),
    )
    db.session.add(recording)
    emit_recording_change(stream.group_id)


def _publish_segment(path: Path) -> None:
    stream_id, started_at = parse_segment_name(path)
    # The stream is missing if its group was deleted.
    stream = db.session.get(Stream, UUID(stream_id))
    if stream is None or _is_published(stream, started_at):
        return
    output_path = path.with_name(REMUX_FILE)
    try:
        if _remux_readable_frames(path, output_path) > 0:
            add_recording(stream, started_at, output_path)
            db.session.commit()
    finally:
        output_path.unlink(missing_ok=True)


def _is_published(stream: Stream, started_at: datetime) -> bool:
    row_exists = exists().where(
        Recording.stream_id == stream.id, Recording.started_at == started_at
    )
    return db.session.execute(select(row_exists)).scalar_one()


def _remux_readable_frames(path: Path, output_path: Path) -> int:
    try:
        return remux_segment(path, output_path)
    except (av.InvalidDataError, av.EOFError):
        logger.warning("Segment %s was interrupted before its first fragment.", path.name)
        return 0
