"""Whether each staff member can be woken while their app is closed."""

from dataclasses import dataclass
from datetime import timedelta
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ColumnElement, case, func, select

from kinbell.auth.models import DeviceSession, Platform
from kinbell.clock import get_current_time
from kinbell.extensions import db
from kinbell.groups.models import Member, Role
from kinbell.groups.rosters import MEMBER_SORT_KEY, build_member_condition
from kinbell.paging import RosterPage, fetch_roster_page
from kinbell.push.models import PushRegistration
from kinbell.realtime.emitter import emit_resource_change
from kinbell.realtime.rooms import get_staff_room

# Writes to a dead connection succeed for many minutes, so only reopening a stream proves that the
# device is alive. The server therefore ends every stream after this time.
STREAM_LIFETIME = timedelta(minutes=5)
RECONNECT_GRACE_PERIOD = timedelta(minutes=1)


class ReachabilityStatus(StrEnum):
    """Ordered from best to worst. A member has the status of their best device."""

    REACHABLE = "reachable"
    RESTRICTED = "restricted"
    EMAIL_ONLY = "emailOnly"
    NOTIFICATIONS_OFF = "notificationsOff"
    DISCONNECTED = "disconnected"
    SIGNED_OUT = "signedOut"


_STATUSES_BY_RANK = list(ReachabilityStatus)
_RANKS = {status: rank for rank, status in enumerate(_STATUSES_BY_RANK)}


@dataclass(frozen=True)
class StaffReachability:
    member: Member
    status: ReachabilityStatus


def list_staff_reachability(
    group_id: UUID, is_wakeable: bool | None, cursor: str | None, limit: int | None
) -> RosterPage[StaffReachability]:
    member_rank = func.min(_build_device_rank())
    is_signed_in = (DeviceSession.member_id == Member.id) & DeviceSession.revoked_at.is_(None)
    statement = (
        select(Member, member_rank)
        .outerjoin_from(Member, DeviceSession, is_signed_in)
        .outerjoin(PushRegistration, PushRegistration.session_id == DeviceSession.id)
        .where(build_member_condition(group_id, Role.STAFF))
        .group_by(*MEMBER_SORT_KEY)
    )
    if is_wakeable is not None:
        can_be_woken = member_rank <= _RANKS[ReachabilityStatus.RESTRICTED]
        statement = statement.having(can_be_woken == is_wakeable)
    return fetch_roster_page(
        statement,
        MEMBER_SORT_KEY,
        cursor,
        limit,
        lambda member, rank: StaffReachability(member, _STATUSES_BY_RANK[rank]),
    )


def is_listening(registration: PushRegistration) -> bool:
    statement = select(_build_listening_condition()).where(
        PushRegistration.session_id == registration.session_id
    )
    return bool(db.session.scalar(statement))


def emit_reachability_change(group_id: UUID) -> None:
    emit_resource_change("reachability", [get_staff_room(group_id)])


def _build_listening_condition() -> ColumnElement[bool]:
    """Match a registration whose next stream is not yet overdue."""
    next_stream_due_at = func.coalesce(
        PushRegistration.stream_opened_at + STREAM_LIFETIME, PushRegistration.created_at
    )
    return next_stream_due_at > get_current_time() - RECONNECT_GRACE_PERIOD


def _build_device_rank() -> ColumnElement[int]:
    is_unrestricted = PushRegistration.can_use_full_screen & PushRegistration.is_battery_exempt
    return case(
        (DeviceSession.id.is_(None), _RANKS[ReachabilityStatus.SIGNED_OUT]),
        (DeviceSession.platform == Platform.IOS, _RANKS[ReachabilityStatus.EMAIL_ONLY]),
        # The condition is null for a device without a registration.
        (_build_listening_condition().is_not(True), _RANKS[ReachabilityStatus.DISCONNECTED]),
        (~PushRegistration.can_notify, _RANKS[ReachabilityStatus.NOTIFICATIONS_OFF]),
        (~is_unrestricted, _RANKS[ReachabilityStatus.RESTRICTED]),
        else_=_RANKS[ReachabilityStatus.REACHABLE],
    )
