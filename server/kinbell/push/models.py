from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from kinbell.clock import get_current_time
from kinbell.models import Base, UuidArray


class OutboxMessage(Base):
    """One push to any number of members. Within a group, ids ascend in commit order."""

    __tablename__ = "push_outbox"
    __table_args__ = (Index(None, "group_id", "id"),)

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    group_id: Mapped[UUID] = mapped_column(ForeignKey("groups.id", ondelete="CASCADE"))
    member_ids: Mapped[list[UUID]] = mapped_column(UuidArray)
    collapse_key: Mapped[str]
    payload: Mapped[dict[str, Any]] = mapped_column(JSONB)
    expires_at: Mapped[datetime]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time, index=True)


class PushRegistration(Base):
    """What one signed-in device last reported about being woken."""

    __tablename__ = "push_registrations"

    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("device_sessions.id", ondelete="CASCADE"), primary_key=True
    )
    can_notify: Mapped[bool]
    can_use_full_screen: Mapped[bool]
    is_battery_exempt: Mapped[bool]
    stream_opened_at: Mapped[datetime | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
