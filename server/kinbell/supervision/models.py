from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from kinbell.groups.models import GroupRecord


class InactivityRule(GroupRecord):
    """Staff are notified when none of the patient's sensors detects motion for `hours`."""

    __tablename__ = "inactivity_rules"

    patient_id: Mapped[UUID] = mapped_column(
        ForeignKey("members.id", ondelete="CASCADE"), unique=True
    )
    hours: Mapped[int]
