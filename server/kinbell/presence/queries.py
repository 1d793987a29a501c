"""Lookups of devices that are online or can be woken by push."""

from collections.abc import Collection, Sequence
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import any_, bindparam, exists, select

from kinbell.auth.models import DeviceKind, DeviceSession
from kinbell.extensions import db
from kinbell.groups.models import Member
from kinbell.groups.staff import IS_MEMBER_SESSION
from kinbell.models import UuidArray
from kinbell.presence.models import SocketConnection

IS_SESSION_ONLINE = exists().where(SocketConnection.session_id == DeviceSession.id)
IS_SESSION_REACHABLE = DeviceSession.push_token.is_not(None) | IS_SESSION_ONLINE
# TVs first, then the most recently active.
PREFERENCE_ORDER = (DeviceSession.device_kind != DeviceKind.TV, DeviceSession.last_active_at.desc())

_SELECT_ONLINE_SESSION_IDS = (
    select(DeviceSession.id)
    .where(DeviceSession.member_id == bindparam("member_id"), IS_SESSION_ONLINE)
    .order_by(*PREFERENCE_ORDER)
)
_SELECT_MEMBER_DEVICES = (
    select(DeviceSession.id, Member.id, IS_SESSION_ONLINE)
    .join(Member, IS_MEMBER_SESSION)
    .where(Member.id == any_(bindparam("member_ids", type_=UuidArray)), IS_SESSION_REACHABLE)
    .order_by(*PREFERENCE_ORDER)
)


class ReachableDevice(NamedTuple):
    """A device that is online or has a push token."""

    session_id: UUID
    member_id: UUID
    is_online: bool


def list_online_session_ids(member_id: UUID) -> Sequence[UUID]:
    """Return the member's online sessions, in `PREFERENCE_ORDER`."""
    return db.session.scalars(_SELECT_ONLINE_SESSION_IDS, {"member_id": member_id}).all()


def list_member_devices(member_ids: Collection[UUID]) -> list[ReachableDevice]:
    """Return the members' reachable devices, in `PREFERENCE_ORDER`."""
    rows = db.session.execute(_SELECT_MEMBER_DEVICES, {"member_ids": member_ids})
    return [ReachableDevice(*row) for row in rows]
