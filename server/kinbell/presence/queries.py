"""Lookups of devices that are online or can be woken by push."""

from collections.abc import Collection, Sequence
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import bindparam, exists, select

from kinbell.auth.models import DeviceKind, DeviceSession
from kinbell.extensions import db
from kinbell.groups.models import Member, Role
from kinbell.presence.models import SocketConnection

IS_SESSION_ONLINE = exists().where(SocketConnection.session_id == DeviceSession.id)

_PREFERENCE_ORDER = (
    DeviceSession.device_kind != DeviceKind.TV,
    DeviceSession.last_active_at.desc(),
)
_SELECT_ONLINE_SESSION_IDS = (
    select(DeviceSession.id)
    .where(DeviceSession.member_id == bindparam("member_id"), IS_SESSION_ONLINE)
    .order_by(*_PREFERENCE_ORDER)
)
_SELECT_REACHABLE_DEVICES = (
    select(DeviceSession.id, Member.id, IS_SESSION_ONLINE)
    .join(Member, Member.id == DeviceSession.member_id)
    .where(
        DeviceSession.revoked_at.is_(None),
        DeviceSession.push_token.is_not(None) | IS_SESSION_ONLINE,
    )
    .order_by(*_PREFERENCE_ORDER)
)
_SELECT_MEMBER_DEVICES = _SELECT_REACHABLE_DEVICES.where(Member.id.in_(bindparam("member_ids")))
_SELECT_STAFF_DEVICES = _SELECT_REACHABLE_DEVICES.where(
    Member.group_id == bindparam("group_id"), Member.role == Role.STAFF
)


class ReachableDevice(NamedTuple):
    """A device that is online or has a push token."""

    session_id: UUID
    member_id: UUID
    is_online: bool


def list_online_session_ids(member_id: UUID) -> Sequence[UUID]:
    """Return the member's online sessions: TVs first, then the most recently active."""
    return db.session.scalars(_SELECT_ONLINE_SESSION_IDS, {"member_id": member_id}).all()


def list_member_devices(member_ids: Collection[UUID]) -> list[ReachableDevice]:
    """Return the members' reachable devices, ordered as online sessions are."""
    rows = db.session.execute(_SELECT_MEMBER_DEVICES, {"member_ids": list(member_ids)})
    return [ReachableDevice(*row) for row in rows]


def list_staff_devices(group_id: UUID) -> list[ReachableDevice]:
    """Return the reachable devices of the group's staff, ordered as online sessions are."""
    rows = db.session.execute(_SELECT_STAFF_DEVICES, {"group_id": group_id})
    return [ReachableDevice(*row) for row in rows]
