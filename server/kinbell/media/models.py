from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from kinbell.groups.models import GroupRecord
from kinbell.models import Record


class MediaKind(StrEnum):
    AVATAR = "avatar"
    PHOTO = "photo"
    SNAPSHOT = "snapshot"
    VIDEO = "video"
    RINGTONE = "ringtone"
    RECORDING = "recording"


class MediaState(StrEnum):
    PROCESSING = "processing"
    READY = "ready"
    FAILED = "failed"


class Media(GroupRecord):
    """A stored file. Rows that refer to it are deleted with it."""

    __tablename__ = "media"
    __table_args__ = (UniqueConstraint("uploader_id", "client_id"),)

    kind: Mapped[MediaKind]
    state: Mapped[MediaState] = mapped_column(default=MediaState.READY)
    content_type: Mapped[str]
    byte_count: Mapped[int] = mapped_column(BigInteger)
    width: Mapped[int | None]
    height: Mapped[int | None]
    duration_seconds: Mapped[float | None]

    # Both are null for a recording, which the server writes itself.
    uploader_id: Mapped[UUID | None] = mapped_column(ForeignKey("members.id", ondelete="CASCADE"))
    client_id: Mapped[UUID | None]
    # The member whom the file concerns; null until the upload is attached to a row.
    subject_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("members.id", ondelete="CASCADE"), index=True
    )
    expires_at: Mapped[datetime | None] = mapped_column(index=True)

    attempt_count: Mapped[int] = mapped_column(default=0)
    # Null unless the state is PROCESSING.
    next_attempt_at: Mapped[datetime | None] = mapped_column(index=True)


class DeletedDirectory(Record):
    """A directory whose rows are deleted. The record lets a task repeat an interrupted removal."""

    __tablename__ = "deleted_directories"

    # Relative to MEDIA_DIRECTORY.
    path: Mapped[str]
