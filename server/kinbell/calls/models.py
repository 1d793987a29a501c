from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from kinbell.groups.models import GroupRecord, Member
from kinbell.models import Base, UuidArray
from kinbell.nurse_calls.models import NurseCall

RING_TIMEOUT = timedelta(seconds=30)
RECONNECT_TIMEOUT = timedelta(seconds=20)
MAX_PARTY_COUNT = 3


class CallKind(StrEnum):
    DIRECT = "direct"
    BROADCAST = "broadcast"


class CallState(StrEnum):
    RINGING = "ringing"
    ACTIVE = "active"
    HELD = "held"
    ENDED = "ended"
    MISSED = "missed"
    REJECTED = "rejected"


class ParticipantState(StrEnum):
    RINGING = "ringing"
    JOINED = "joined"
    LEFT = "left"


class EndReason(StrEnum):
    HUNG_UP = "hungUp"
    CANCELLED = "cancelled"
    DECLINED = "declined"
    AWAY = "away"
    DISCONNECTED = "disconnected"
    MEDIA_FAILED = "mediaFailed"


class TrackState(StrEnum):
    ON = "on"
    OFF = "off"
    DENIED = "denied"
    UNAVAILABLE = "unavailable"
    BACKGROUND = "background"


class CallParticipant(Base):
    """One member's leg of a call. A member who is invited again reuses the row."""

    __tablename__ = "call_participants"
    __table_args__ = (Index(None, "member_id", "call_created_at", "call_id"),)

    call_id: Mapped[UUID] = mapped_column(
        ForeignKey("calls.id", ondelete="CASCADE"), primary_key=True
    )
    member_id: Mapped[UUID] = mapped_column(
        ForeignKey("members.id", ondelete="CASCADE"), primary_key=True
    )
    # A copy of `Call.created_at`, so that one index pages a member's history.
    call_created_at: Mapped[datetime]
    position: Mapped[int]
    state: Mapped[ParticipantState]
    end_reason: Mapped[EndReason | None]
    # Null for the caller and for a recipient of a broadcast.
    invited_by_id: Mapped[UUID | None]
    invited_at: Mapped[datetime]
    joined_at: Mapped[datetime | None]
    left_at: Mapped[datetime | None]
    # The ring deadline of a ringing leg, or the reconnect deadline of a joined one.
    expires_at: Mapped[datetime | None]

    # The device that joined, and the device that should answer by itself while the leg rings.
    session_id: Mapped[UUID | None]
    auto_answer_session_id: Mapped[UUID | None]
    rejoin_count: Mapped[int]
    is_holding: Mapped[bool]
    is_online: Mapped[bool]
    is_media_connected: Mapped[bool]
    has_media_connected: Mapped[bool]
    audio: Mapped[TrackState]
    video: Mapped[TrackState]

    call: Mapped["Call"] = relationship(back_populates="participants")
    member: Mapped[Member] = relationship(lazy="joined", innerjoin=True)

    @property
    def is_reconnecting(self) -> bool:
        has_lost_media = self.has_media_connected and not self.is_media_connected
        return self.state == ParticipantState.JOINED and (has_lost_media or not self.is_online)


class Call(GroupRecord):
    __tablename__ = "calls"
    __table_args__ = (
        Index(None, "group_id", "created_at", "id"),
        Index("ix_calls_live", "group_id", postgresql_where=text("ended_at IS NULL")),
        Index(None, "expires_at", postgresql_where=text("expires_at IS NOT NULL")),
    )

    caller_id: Mapped[UUID] = mapped_column(ForeignKey("members.id", ondelete="CASCADE"))
    nurse_call_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("nurse_calls.id", ondelete="SET NULL"), index=True
    )
    # The acknowledged emergency that counted a press while this call-back rang or connected.
    pending_emergency_id: Mapped[UUID | None]
    kind: Mapped[CallKind]
    state: Mapped[CallState]
    version: Mapped[int]
    # The staff whom a broadcast rang. One gets a participant row only on answering, declining or
    # going offline, so ringing 200 staff writes no more rows than ringing one.
    recipient_ids: Mapped[list[UUID]] = mapped_column(UuidArray)
    # Session id to member id, for the ringing devices that negotiate media before the answer.
    early_sessions: Mapped[dict[str, str]] = mapped_column(JSONB)
    # The earliest ring or reconnect deadline in the call.
    expires_at: Mapped[datetime | None]

    answered_at: Mapped[datetime | None]
    answered_by_id: Mapped[UUID | None]
    connected_at: Mapped[datetime | None]
    ended_at: Mapped[datetime | None]
    # The member whose leg ended the call; null if a broadcast timed out.
    ended_by_id: Mapped[UUID | None]
    end_reason: Mapped[EndReason | None]
    duration_seconds: Mapped[int]

    caller: Mapped[Member] = relationship(viewonly=True)
    nurse_call: Mapped[NurseCall | None] = relationship()
    participants: Mapped[list[CallParticipant]] = relationship(
        back_populates="call",
        cascade="all, delete-orphan",
        lazy="selectin",
        order_by=CallParticipant.position,
    )

    def find_participant(self, member_id: UUID) -> CallParticipant | None:
        return next((leg for leg in self.participants if leg.member_id == member_id), None)

    def find_joined_participant(self, member_id: UUID) -> CallParticipant | None:
        return next((leg for leg in self.joined_participants if leg.member_id == member_id), None)

    @property
    def is_live(self) -> bool:
        return self.ended_at is None

    @property
    def is_established(self) -> bool:
        return len(self.joined_participants) >= 2

    @property
    def is_broadcasting(self) -> bool:
        return self.kind == CallKind.BROADCAST and self.is_live and self.answered_at is None

    @property
    def joined_participants(self) -> list[CallParticipant]:
        return [leg for leg in self.participants if leg.state == ParticipantState.JOINED]

    @property
    def ringing_participants(self) -> list[CallParticipant]:
        return [leg for leg in self.participants if leg.state == ParticipantState.RINGING]

    @property
    def connected_participants(self) -> list[CallParticipant]:
        return [leg for leg in self.joined_participants if leg.is_media_connected]

    @property
    def joined_member_ids(self) -> set[UUID]:
        return {leg.member_id for leg in self.joined_participants}

    @property
    def ringing_member_ids(self) -> set[UUID]:
        if self.is_broadcasting:
            return set(self.recipient_ids) - {leg.member_id for leg in self.participants}
        return {leg.member_id for leg in self.ringing_participants}

    @property
    def live_member_ids(self) -> set[UUID]:
        return self.joined_member_ids | self.ringing_member_ids

    @property
    def ring_expires_at(self) -> datetime | None:
        if self.is_broadcasting:
            return self.created_at + RING_TIMEOUT
        invitation_times = [leg.invited_at for leg in self.ringing_participants]
        return max(invitation_times) + RING_TIMEOUT if invitation_times else None

    @property
    def callees(self) -> list[Member]:
        """The members who were called directly or who joined."""
        return [
            leg.member
            for leg in self.participants
            if leg.member_id != self.caller_id and (leg.invited_by_id or leg.joined_at)
        ]

    @property
    def callee_ids(self) -> list[UUID]:
        return [callee.id for callee in self.callees]


class AutoAnswerRule(Base):
    """Whether a patient's device answers a staff member's calls by itself. No row means no."""

    __tablename__ = "auto_answer_rules"

    patient_id: Mapped[UUID] = mapped_column(
        ForeignKey("members.id", ondelete="CASCADE"), primary_key=True
    )
    staff_id: Mapped[UUID] = mapped_column(
        ForeignKey("members.id", ondelete="CASCADE"), primary_key=True
    )
    enabled: Mapped[bool]
