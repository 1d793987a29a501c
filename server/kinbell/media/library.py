"""The operations through which other packages attach, read and delete media."""

import shutil
from datetime import datetime
from pathlib import Path
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, delete

from kinbell.errors import ApiError, NotFoundError
from kinbell.extensions import db
from kinbell.groups.access import Actor
from kinbell.groups.queries import get_group_record, get_member
from kinbell.media import storage
from kinbell.media.models import Media, MediaKind
from kinbell.media.video import inspect_video


def get_own_upload(actor: Actor, media_id: UUID, *kinds: MediaKind) -> Media:
    """Return a file that `actor` uploaded as one of `kinds`."""
    media = get_group_record(Media, actor.group_id, media_id)
    if media.uploader_id != actor.member_id or media.kind not in kinds:
        raise NotFoundError("Media")
    return media


def attach_media(media: Media, subject_id: UUID, expires_at: datetime | None = None) -> None:
    """Keep `media` until `expires_at`, or indefinitely. Needs the group lock; does not commit."""
    if media.subject_id:
        raise ApiError("media_in_use", f"Media {media.id} is already attached to another record.")
    media.subject_id = subject_id
    media.expires_at = expires_at


def get_readable_media(actor: Actor, media_id: UUID) -> Media:
    media = get_group_record(Media, actor.group_id, media_id)
    if not _is_readable(media, actor):
        raise NotFoundError("Media")
    return media


def store_recording(group_id: UUID, subject_id: UUID, path: Path) -> Media:
    """Move the MP4 file at `path` into the library and write its thumbnail. Does not commit."""
    media = Media(id=uuid4(), group_id=group_id, kind=MediaKind.RECORDING, subject_id=subject_id)
    with storage.create_media_directory(media) as directory:
        shutil.move(path, directory / storage.ORIGINAL_FILE)
        inspect_video(directory / storage.ORIGINAL_FILE).copy_to(media)
        db.session.add(media)
        db.session.flush()
    return media


def delete_media(*conditions: ColumnElement[bool]) -> None:
    """Delete the matching rows, and their files after the commit. Does not commit."""
    deleted_media = db.session.scalars(delete(Media).where(*conditions).returning(Media))
    storage.remove_directories_after_commit(list(map(storage.get_media_directory, deleted_media)))


def _is_readable(media: Media, actor: Actor) -> bool:
    # The monitoring package decides who receives a recording's signed URL, and logs it.
    if media.kind == MediaKind.RECORDING:
        return False
    if media.subject_id is None:
        return media.uploader_id == actor.member_id
    if actor.member.is_staff or media.subject_id == actor.member_id:
        return True
    return media.kind == MediaKind.AVATAR and get_member(actor.group_id, media.subject_id).is_staff
