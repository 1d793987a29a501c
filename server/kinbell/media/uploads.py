"""Storage of uploaded files."""

from collections.abc import Callable
from datetime import timedelta
from pathlib import Path
from threading import BoundedSemaphore
from uuid import UUID, uuid4

from sqlalchemy import select
from werkzeug.datastructures import FileStorage

from kinbell.background import enqueue_after_commit
from kinbell.clock import get_current_time
from kinbell.extensions import db
from kinbell.groups.models import Member
from kinbell.groups.queries import lock_group
from kinbell.media import audio, images, storage, video
from kinbell.media.models import Media, MediaKind, MediaState
from kinbell.media.tasks import transcode_pending_videos
from kinbell.threads import run_in_thread

UNATTACHED_RETENTION = timedelta(days=1)

_CONVERTERS: dict[MediaKind, Callable[[Path], storage.FileProperties]] = {
    MediaKind.AVATAR: images.convert_avatar,
    MediaKind.PHOTO: images.convert_photo,
    MediaKind.SNAPSHOT: images.convert_snapshot,
    MediaKind.RINGTONE: audio.convert_ringtone,
    MediaKind.VIDEO: video.validate_uploaded_video,
}

# A decoded photo takes hundreds of megabytes, and sign-in shares the thread pool.
_conversion_semaphore = BoundedSemaphore(2)


def store_upload(uploader: Member, kind: MediaKind, client_id: UUID, file: FileStorage) -> Media:
    """Convert and store `file`. Repeating a `client_id` returns the first upload."""
    media = Media(
        id=uuid4(),
        group_id=uploader.group_id,
        kind=kind,
        uploader_id=uploader.id,
        client_id=client_id,
        expires_at=get_current_time() + UNATTACHED_RETENTION,
    )
    with storage.create_media_directory(media) as directory:
        run_in_thread(file.save, directory / storage.SOURCE_FILE)
        with _conversion_semaphore:
            run_in_thread(_CONVERTERS[kind], directory).copy_to(media)
        stored_media = _insert_media_once(media, directory)
        db.session.commit()
    return stored_media


def _insert_media_once(media: Media, directory: Path) -> Media:
    lock_group(media.group_id)
    first_upload = db.session.scalar(
        select(Media).filter_by(uploader_id=media.uploader_id, client_id=media.client_id)
    )
    if first_upload:
        storage.remove_directories_after_commit([directory])
        return first_upload
    if media.kind == MediaKind.VIDEO:
        media.state = MediaState.PROCESSING
        media.next_attempt_at = get_current_time()
        enqueue_after_commit(transcode_pending_videos)
    else:
        (directory / storage.SOURCE_FILE).unlink()
    db.session.add(media)
    return media
