"""File locations: MEDIA_DIRECTORY/<group id>/<media id>/<file name>."""

import shutil
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from dataclasses import dataclass
from pathlib import Path
from uuid import UUID

from flask import current_app
from sqlalchemy import delete, select

from kinbell.extensions import db
from kinbell.media.models import DeletedDirectory, Media
from kinbell.threads import run_in_thread
from kinbell.transactions import commit_separately, run_after_commit

# The bytes as uploaded. They can contain a location, so they are never served.
SOURCE_FILE = "source"
ORIGINAL_FILE = "original"
THUMBNAIL_FILE = "thumbnail"

# Left for conversions in progress, and for PostgreSQL if it is on the same disk.
RESERVED_BYTES = 1024**3


@dataclass(frozen=True)
class FileProperties:
    content_type: str
    byte_count: int
    width: int | None = None
    height: int | None = None
    duration_seconds: float | None = None

    def copy_to(self, media: Media) -> None:
        for name, value in vars(self).items():
            setattr(media, name, value)


def has_free_space() -> bool:
    directory = current_app.config["MEDIA_DIRECTORY"]
    directory.mkdir(parents=True, exist_ok=True)
    return shutil.disk_usage(directory).free >= RESERVED_BYTES


def get_group_directory(group_id: UUID) -> Path:
    return current_app.config["MEDIA_DIRECTORY"] / str(group_id)


def get_media_directory(media: Media) -> Path:
    return get_group_directory(media.group_id) / str(media.id)


@contextmanager
def create_media_directory(media: Media) -> Iterator[Path]:
    """Create the directory of `media`, and remove it if the block raises."""
    directory = get_media_directory(media)
    directory.mkdir(parents=True)
    try:
        yield directory
    except BaseException:
        _remove_directories([directory])
        raise


def remove_directories_after_commit(directories: list[Path]) -> None:
    for directory in directories:
        relative_path = directory.relative_to(current_app.config["MEDIA_DIRECTORY"])
        db.session.add(DeletedDirectory(path=str(relative_path)))
    run_after_commit(lambda: run_in_thread(_remove_directories, directories))


def complete_removals() -> None:
    """Remove the directories that a failure left behind after their rows were deleted."""
    for row_id, path in db.session.execute(
        select(DeletedDirectory.id, DeletedDirectory.path)
    ).all():
        with commit_separately(f"remove media directory {path}"):
            _remove_directories([current_app.config["MEDIA_DIRECTORY"] / path])
            db.session.execute(delete(DeletedDirectory).filter_by(id=row_id))


def _remove_directories(directories: list[Path]) -> None:
    for directory in directories:
        with suppress(FileNotFoundError):
            shutil.rmtree(directory)
