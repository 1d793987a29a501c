from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ARRAY, Computed, ForeignKey, Index, Text, Uuid, column
from sqlalchemy.orm import Mapped, mapped_column, relationship

from kinbell.auth.models import Account
from kinbell.groups.names import NAME_COLLATION, build_search_key
from kinbell.models import Record


class Role(StrEnum):
    PATIENT = "patient"
    STAFF = "staff"


class Presence(StrEnum):
    ONLINE = "online"
    OFFLINE = "offline"


class MemberStatus(StrEnum):
    IDLE = "idle"
    RINGING = "ringing"
    MISSED = "missed"
    HELD = "held"
    IN_CALL = "inCall"


class ClockStyle(StrEnum):
    DIGITAL = "digital"
    DIGITAL_DATE = "digitalDate"
    ANALOG = "analog"


class Group(Record):
    __tablename__ = "groups"

    name: Mapped[str]
    time_zone: Mapped[str] = mapped_column(default="UTC")
    phone_number: Mapped[str] = mapped_column(default="")
    conference_url: Mapped[str] = mapped_column(default="")
    # Derived from the albums by the albums package, under the group lock.
    photo_count: Mapped[int] = mapped_column(server_default="0")


class GroupRecord(Record):
    """A row that belongs to one group, and is deleted with it."""

    __abstract__ = True

    group_id: Mapped[UUID] = mapped_column(
        ForeignKey("groups.id", ondelete="CASCADE"), index=True, sort_order=-1
    )


class Member(GroupRecord):
    """A person in a group. A removed member's row is kept, so that history can name them."""

    __tablename__ = "members"
    __table_args__ = (Index(None, "group_id", "role", "sort_name", "id"),)

    account_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("accounts.id", ondelete="SET NULL"), index=True
    )
    role: Mapped[Role]
    is_admin: Mapped[bool] = mapped_column(default=False)
    display_name: Mapped[str]
    sort_name: Mapped[str] = mapped_column(
        Text(collation=NAME_COLLATION), Computed("display_name", persisted=True), deferred=True
    )
    search_key: Mapped[str] = mapped_column(
        Computed(build_search_key(column("display_name")), persisted=True), deferred=True
    )
    clock_style: Mapped[ClockStyle] = mapped_column(default=ClockStyle.DIGITAL_DATE)
    address: Mapped[str] = mapped_column(default="")
    phone_number: Mapped[str] = mapped_column(default="")
    entry_notes: Mapped[str] = mapped_column(default="")
    removed_at: Mapped[datetime | None]

    # Written by the media and ringtones packages. A foreign key would make the tables cyclic.
    avatar_id: Mapped[UUID | None]
    ringtone_id: Mapped[UUID | None]

    # Derived from sockets and calls by the presence and calls packages, under the group lock.
    presence: Mapped[Presence] = mapped_column(default=Presence.OFFLINE)
    last_seen_at: Mapped[datetime | None]
    status: Mapped[MemberStatus] = mapped_column(default=MemberStatus.IDLE)
    missed_at: Mapped[datetime | None]
    last_spoke_at: Mapped[datetime | None]
    call_partner_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)

    account: Mapped[Account | None] = relationship()
    group: Mapped[Group] = relationship()

    @property
    def is_staff(self) -> bool:
        return self.role == Role.STAFF


class Invite(GroupRecord):
    """An unused invite code. Redeeming or revoking it deletes the row."""

    __tablename__ = "invites"

    code_digest: Mapped[str] = mapped_column(unique=True)
    role: Mapped[Role]
    # The patient whose device the code signs in; null for a staff invite.
    patient_id: Mapped[UUID | None] = mapped_column(ForeignKey("members.id", ondelete="CASCADE"))
    created_by_id: Mapped[UUID] = mapped_column(ForeignKey("members.id", ondelete="CASCADE"))
    email: Mapped[str | None]
    expires_at: Mapped[datetime]

    group: Mapped[Group] = relationship()
    patient: Mapped[Member | None] = relationship(foreign_keys=patient_id)
