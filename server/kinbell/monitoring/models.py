from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from kinbell.auth.models import DeviceSession
from kinbell.groups.models import GroupRecord, Member
from kinbell.media.models import Media
from kinbell.models import Base


class StreamKind(StrEnum):
    LIVE = "live"
    RECORDING = "recording"


class EndReason(StrEnum):
    STOPPED = "stopped"
    TOUCHED = "touched"
    CALL = "call"
    DISABLED = "disabled"
    REVOKED = "revoked"
    DISCONNECTED = "disconnected"
    NOT_ON_SCREEN = "notOnScreen"
    CAMERA_DENIED = "cameraDenied"
    CAMERA_UNAVAILABLE = "cameraUnavailable"
    MEDIA_FAILED = "mediaFailed"
    STORAGE_FULL = "storageFull"
    RECORDER_FAILED = "recorderFailed"


class AccessAction(StrEnum):
    ENABLED = "enabled"
    DISABLED = "disabled"
    WATCHED = "watched"
    RECORDED = "recorded"
    OPENED_RECORDING = "openedRecording"
    DELETED_RECORDING = "deletedRecording"


class EnabledCamera(Base):
    """A signed-in device that an admin has enabled for monitoring."""

    __tablename__ = "enabled_cameras"

    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("device_sessions.id", ondelete="CASCADE"), primary_key=True
    )
    # A staff member's device streams only while its owner has set this.
    is_in_camera_mode: Mapped[bool] = mapped_column(default=False)


class Stream(GroupRecord):
    """Video from one camera to one viewer or to the recorder. A camera's id is its session's."""

    __tablename__ = "camera_streams"
    __table_args__ = (
        Index("ix_camera_streams_active", "group_id", postgresql_where=text("ended_at IS NULL")),
    )

    kind: Mapped[StreamKind]
    camera_id: Mapped[UUID] = mapped_column(ForeignKey("device_sessions.id", ondelete="CASCADE"))
    device_member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id", ondelete="CASCADE"))
    started_by_id: Mapped[UUID] = mapped_column(ForeignKey("members.id", ondelete="CASCADE"))
    # Null for a recording.
    viewer_session_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("device_sessions.id", ondelete="CASCADE")
    )
    # Null for a live view.
    segment_minutes: Mapped[int | None]
    ended_at: Mapped[datetime | None]
    end_reason: Mapped[EndReason | None]

    camera: Mapped[DeviceSession] = relationship(foreign_keys=camera_id)
    started_by: Mapped[Member] = relationship(foreign_keys=started_by_id)

    @property
    def session_ids(self) -> list[UUID]:
        """The devices that exchange this stream's video."""
        return (
            [self.camera_id, self.viewer_session_id] if self.viewer_session_id else [self.camera_id]
        )


class Recording(GroupRecord):
    """One segment of a recording stream."""

    __tablename__ = "recordings"
    __table_args__ = (
        UniqueConstraint("stream_id", "started_at"),
        Index(None, "group_id", "started_at", "id"),
        Index(None, "device_member_id", "started_at", "id"),
    )

    stream_id: Mapped[UUID] = mapped_column(ForeignKey("camera_streams.id", ondelete="CASCADE"))
    device_member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id", ondelete="CASCADE"))
    media_id: Mapped[UUID] = mapped_column(ForeignKey("media.id", ondelete="CASCADE"), unique=True)
    started_at: Mapped[datetime]
    ended_at: Mapped[datetime]

    stream: Mapped[Stream] = relationship()
    device_member: Mapped[Member] = relationship()
    media: Mapped[Media] = relationship()


class AccessLogEntry(GroupRecord):
    __tablename__ = "camera_access_log"
    __table_args__ = (Index(None, "group_id", "created_at", "id"),)

    action: Mapped[AccessAction]
    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id", ondelete="CASCADE"))
    camera_id: Mapped[UUID] = mapped_column(ForeignKey("device_sessions.id", ondelete="CASCADE"))
    device_member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id", ondelete="CASCADE"))
    # Set for WATCHED and RECORDED.
    stream_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("camera_streams.id", ondelete="CASCADE"), index=True
    )
    # No foreign key: the entry outlives the recording.
    recording_id: Mapped[UUID | None]

    member: Mapped[Member] = relationship(foreign_keys=member_id, lazy="selectin")
    camera: Mapped[DeviceSession] = relationship(lazy="selectin")
    device_member: Mapped[Member] = relationship(foreign_keys=device_member_id, lazy="selectin")
    stream: Mapped[Stream | None] = relationship(lazy="selectin")


class RetentionPolicy(Base):
    """Recordings are kept indefinitely in a group that has no row."""

    __tablename__ = "recording_retention_policies"

    group_id: Mapped[UUID] = mapped_column(
        ForeignKey("groups.id", ondelete="CASCADE"), primary_key=True
    )
    retention_days: Mapped[int]


class RecorderStatus(Base):
    """The single row through which the recorder reports to the web processes."""

    __tablename__ = "recorder_status"

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    heartbeat_at: Mapped[datetime]
    has_free_space: Mapped[bool]
