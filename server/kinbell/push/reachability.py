"""Whether each staff member can be woken while their app is closed."""

from collections import defaultdict
from dataclasses import dataclass
from datetime import timedelta
from enum import StrEnum
from uuid import UUID

from sqlalchemy import select

from kinbell.auth.models import DeviceSession, Platform
from kinbell.clock import get_current_time
from kinbell.extensions import db
from kinbell.groups.models import Member, Role
from kinbell.groups.queries import list_members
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


@dataclass(frozen=True)
class StaffReachability:
    member: Member
    status: ReachabilityStatus


def list_staff_reachability(group_id: UUID) -> list[StaffReachability]:
    devices = db.session.execute(
        select(DeviceSession, PushRegistration)
        .join(Member, Member.id == DeviceSession.member_id)
        .outerjoin(PushRegistration)
        .where(
            Member.group_id == group_id,
            Member.role == Role.STAFF,
            DeviceSession.revoked_at.is_(None),
        )
    )
    device_statuses = defaultdict(set)
    for session, registration in devices:
        device_statuses[session.member_id].add(_get_device_status(session, registration))
    return [
        StaffReachability(member, _get_best_status(device_statuses[member.id]))
        for member in list_members(group_id, Role.STAFF)
    ]


def is_listening(registration: PushRegistration) -> bool:
    """Return whether the device's next stream is not yet overdue."""
    opened_at = registration.stream_opened_at
    next_stream_due_at = opened_at + STREAM_LIFETIME if opened_at else registration.created_at
    return get_current_time() < next_stream_due_at + RECONNECT_GRACE_PERIOD


def emit_reachability_change(group_id: UUID) -> None:
    emit_resource_change("reachability", [get_staff_room(group_id)])


def _get_device_status(
    session: DeviceSession, registration: PushRegistration | None
) -> ReachabilityStatus:
    if session.platform == Platform.IOS:
        return ReachabilityStatus.EMAIL_ONLY
    if registration is None or not is_listening(registration):
        return ReachabilityStatus.DISCONNECTED
    if not registration.can_notify:
        return ReachabilityStatus.NOTIFICATIONS_OFF
    if not (registration.can_use_full_screen and registration.is_battery_exempt):
        return ReachabilityStatus.RESTRICTED
    return ReachabilityStatus.REACHABLE


def _get_best_status(statuses: set[ReachabilityStatus]) -> ReachabilityStatus:
    return min(statuses, key=list(ReachabilityStatus).index, default=ReachabilityStatus.SIGNED_OUT)
