import logging
from datetime import timedelta

from sqlalchemy import func, select

from kinbell.background import periodic_task
from kinbell.clock import get_current_time
from kinbell.extensions import db
from kinbell.groups.queries import lock_group
from kinbell.media.library import delete_media
from kinbell.media.models import Media, MediaState
from kinbell.media.signals import video_processed
from kinbell.media.storage import (
    SOURCE_FILE,
    FileProperties,
    complete_removals,
    get_media_directory,
)
from kinbell.media.video import transcode_video
from kinbell.retention import cleanup_task

logger = logging.getLogger(__name__)

RETRY_INTERVAL = timedelta(minutes=1)
MAX_ATTEMPT_COUNT = 5
TRANSCODING_LOCK_NAME = "kinbell.media.transcoding"


@cleanup_task
def delete_expired_media() -> None:
    delete_media(Media.expires_at <= get_current_time())
    db.session.commit()
    complete_removals()


@periodic_task(RETRY_INTERVAL.total_seconds())
def transcode_pending_videos() -> None:
    """Transcode due videos in one worker at a time, which leaves the others free for alerts."""
    try_lock = select(func.pg_try_advisory_xact_lock(func.hashtext(TRANSCODING_LOCK_NAME)))
    with db.engine.begin() as lock_connection:
        if lock_connection.scalar(try_lock):
            while media := _claim_next_video():
                _attempt_transcoding(media)


def _claim_next_video() -> Media | None:
    """Count the attempt before it starts, so that one that kills the worker is counted too."""
    now = get_current_time()
    media = db.session.scalar(
        select(Media).where(Media.next_attempt_at <= now).order_by(Media.next_attempt_at).limit(1)
    )
    if media:
        media.attempt_count += 1
        media.next_attempt_at = now + RETRY_INTERVAL * media.attempt_count
    db.session.commit()
    return media


def _attempt_transcoding(media: Media) -> None:
    if media.attempt_count > MAX_ATTEMPT_COUNT:
        _finish_processing(media, None)
        return
    try:
        properties = transcode_video(get_media_directory(media))
    except Exception:
        logger.exception("Attempt %d to transcode media %s failed.", media.attempt_count, media.id)
    else:
        _finish_processing(media, properties)


def _finish_processing(media: Media, properties: FileProperties | None) -> None:
    """Mark `media` ready, or failed if `properties` is None, unless it was deleted meanwhile."""
    media_id, source_path = media.id, get_media_directory(media) / SOURCE_FILE
    lock_group(media.group_id)
    if db.session.get(Media, media_id):
        if properties:
            properties.copy_to(media)
        media.state = MediaState.READY if properties else MediaState.FAILED
        media.next_attempt_at = None
        video_processed.send(media)
    db.session.commit()
    source_path.unlink(missing_ok=True)
