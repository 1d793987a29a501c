"""Lookups of devices that are online or can be woken by push."""

from collections.abc import Sequence
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, exists, select

from kinbell.auth.models import DeviceKind, DeviceSession
from kinbell.extensions import db
from kinbell.groups.models import Member
from kinbell.presence.models import SocketConnection

IS_SESSION_ONLINE = exists().where(SocketConnection.session_id == DeviceSession.id)

_PREFERENCE_ORDER = (
    DeviceSession.device_kind != DeviceKind.TV,
    DeviceSession.last_active_at.desc(),
)
_SELECT_REACHABLE_DEVICES = (
    select(DeviceSession.id, Member.id, IS_SESSION_ONLINE)
    .join(Member, Member.id == DeviceSession.member_id)
    .where(
        DeviceSession.revoked_at.is_(None),
        IS_SESSION_ONLINE | DeviceSession.push_token.is_not(None),
    )
    .order_by(*_PREFERENCE_ORDER)
)


class ReachableDevice(NamedTuple):
    session_id: UUID
    member_id: UUID
    is_online: bool


def list_online_sessions(member_id: UUID) -> Sequence[DeviceSession]:
    """Return the member's online sessions: TVs first, then the most recently active."""
    return db.session.scalars(
        select(DeviceSession)
        .where(DeviceSession.member_id == member_id, IS_SESSION_ONLINE)
        .order_by(*_PREFERENCE_ORDER)
    ).all()


def list_reachable_devices(*conditions: ColumnElement[bool]) -> list[ReachableDevice]:
    """Return the devices that are online or have a push token, ordered as online sessions are.

    `conditions` may refer to `Member` and `DeviceSession`.
    """
    rows = db.session.execute(_SELECT_REACHABLE_DEVICES.where(*conditions))
    return [ReachableDevice(*row) for row in rows]
