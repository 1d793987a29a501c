from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from kinbell.devices.models import DeviceType
from kinbell.groups.models import GroupRecord, Member
from kinbell.models import Base, UuidArray


class NurseCallKind(StrEnum):
    EMERGENCY = "emergency"
    NURSE_CALL = "nurseCall"


class NurseCallState(StrEnum):
    OPEN = "open"
    ACKNOWLEDGED = "acknowledged"
    CLOSED = "closed"


class NoCallReason(StrEnum):
    """Why an emergency has no call of its own ringing or connecting."""

    NO_ANSWER = "noAnswer"
    DECLINED = "declined"
    PATIENT_HUNG_UP = "patientHungUp"
    PATIENT_OFFLINE = "patientOffline"
    PATIENT_IN_CALL = "patientInCall"
    NO_STAFF_REACHABLE = "noStaffReachable"
    MEDIA_FAILED = "mediaFailed"
    CALL_FAILED = "callFailed"


class NurseCall(GroupRecord):
    """A request for help: an emergency, or a press of a routed nurse-call device."""

    __tablename__ = "nurse_calls"
    __table_args__ = (
        # An open row always has a deadline, so it escalates even if no other code runs.
        CheckConstraint("(state = 'open') = (next_alert_at IS NOT NULL)", name="open_has_deadline"),
        Index(
            "uq_nurse_calls_open_emergency",
            "patient_id",
            unique=True,
            postgresql_where=text("state = 'open' AND kind = 'emergency'"),
        ),
        Index(None, "next_alert_at", postgresql_where=text("next_alert_at IS NOT NULL")),
        Index(
            None,
            "patient_id",
            "kind",
            "acknowledged_at",
            postgresql_where=text("closed_at IS NULL"),
        ),
        Index(None, "group_id", "state", "received_at"),
        Index(None, "group_id", "received_at", "id"),
        Index(None, "patient_id", "received_at", "id"),
        Index(None, "acknowledged_by_id", "received_at", "id"),
    )

    kind: Mapped[NurseCallKind]
    state: Mapped[NurseCallState] = mapped_column(default=NurseCallState.OPEN)
    version: Mapped[int] = mapped_column(default=0)
    patient_id: Mapped[UUID] = mapped_column(ForeignKey("members.id", ondelete="CASCADE"))

    # The device of the latest press. Its type and label are copied, to outlive the device.
    device_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("devices.id", ondelete="SET NULL"), index=True
    )
    source_type: Mapped[DeviceType]
    source_label: Mapped[str]
    received_at: Mapped[datetime]
    # Earlier than `received_at` if the patient's device stored the press while it was offline.
    pressed_at: Mapped[datetime]
    press_count: Mapped[int] = mapped_column(default=1)

    recipient_ids: Mapped[list[UUID]] = mapped_column(UuidArray, default=list)
    mailed_staff_ids: Mapped[list[UUID]] = mapped_column(UuidArray, default=list)
    is_escalated: Mapped[bool] = mapped_column(default=False)
    no_call_reason: Mapped[NoCallReason | None]
    alert_count: Mapped[int] = mapped_column(default=0)
    last_alert_at: Mapped[datetime | None]
    next_alert_at: Mapped[datetime | None]

    acknowledged_by_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("members.id", ondelete="SET NULL")
    )
    acknowledged_at: Mapped[datetime | None]
    closed_by_id: Mapped[UUID | None] = mapped_column(ForeignKey("members.id", ondelete="SET NULL"))
    closed_at: Mapped[datetime | None]
    note: Mapped[str] = mapped_column(default="")

    patient: Mapped[Member] = relationship(foreign_keys=patient_id)
    acknowledged_by: Mapped[Member | None] = relationship(foreign_keys=acknowledged_by_id)
    closed_by: Mapped[Member | None] = relationship(foreign_keys=closed_by_id)

    @property
    def is_open(self) -> bool:
        return self.state == NurseCallState.OPEN


class NurseRoute(Base):
    """The staff whom a nurse-call device alerts first."""

    __tablename__ = "nurse_routes"

    device_id: Mapped[UUID] = mapped_column(
        ForeignKey("devices.id", ondelete="CASCADE"), primary_key=True
    )
    staff_ids: Mapped[list[UUID]] = mapped_column(UuidArray)
    # Set when the removal of a member left `staff_ids` empty; cleared when an admin saves it.
    needs_review: Mapped[bool]
