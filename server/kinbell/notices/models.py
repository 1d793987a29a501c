from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from kinbell.devices.models import Device
from kinbell.groups.models import GroupRecord, Member


class NoticeKind(StrEnum):
    EXCURSION = "excursion"
    FAULT = "fault"
    OFFLINE = "offline"
    LOW_BATTERY = "lowBattery"
    SILENCE = "silence"
    INACTIVITY = "inactivity"


class Notice(GroupRecord):
    """A condition that was reported to staff. It is not reported again until it is resolved."""

    __tablename__ = "notices"
    __table_args__ = (
        Index(
            None, "kind", "subject_id", unique=True, postgresql_where=text("resolved_at IS NULL")
        ),
    )

    kind: Mapped[NoticeKind]
    # The id of the sensor, device or patient that has the condition.
    subject_id: Mapped[UUID]
    patient_id: Mapped[UUID] = mapped_column(ForeignKey("members.id", ondelete="CASCADE"))
    device_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("devices.id", ondelete="CASCADE"), index=True
    )
    details: Mapped[dict[str, Any]] = mapped_column(JSONB)
    resolved_at: Mapped[datetime | None]
    is_dismissed: Mapped[bool] = mapped_column(default=False)

    patient: Mapped[Member] = relationship(lazy="joined")
    device: Mapped[Device | None] = relationship(lazy="joined")
