"""Storage of sockets, and the presence that derives from them. Nothing here commits."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, delete, select
from sqlalchemy.dialects.postgresql import insert

from kinbell.auth.models import DeviceSession
from kinbell.clock import get_current_time
from kinbell.errors import UnauthorizedError
from kinbell.extensions import db
from kinbell.groups.models import Member, Presence
from kinbell.groups.queries import lock_group
from kinbell.groups.schemas import MemberSchema
from kinbell.presence.models import SocketConnection
from kinbell.presence.queries import IS_SESSION_ONLINE, list_online_session_ids
from kinbell.presence.signals import session_offline, session_online, socket_connected
from kinbell.realtime.emitter import emit_on_commit
from kinbell.realtime.rooms import get_staff_room

_SELECT_SESSION = (
    select(DeviceSession, Member, IS_SESSION_ONLINE)
    .join(Member, Member.id == DeviceSession.member_id)
    .where(DeviceSession.id == bindparam("session_id"))
)
_INSERT_SOCKET = insert(SocketConnection).on_conflict_do_nothing()
_presence_schema = MemberSchema(only=["id", "presence", "last_seen_at"])


def store_socket(socket_id: str, group_id: UUID, session_id: UUID, process_id: UUID) -> None:
    """Record an open socket, unless it is already recorded, and send it the current state."""
    lock_group(group_id)
    row = db.session.execute(_SELECT_SESSION, {"session_id": session_id}).first()
    if row is None or row.DeviceSession.revoked_at:
        raise UnauthorizedError
    session, member, was_online = row
    db.session.connection().execute(
        _INSERT_SOCKET,
        {"id": socket_id, "group_id": group_id, "session_id": session_id, "process_id": process_id},
    )
    if not was_online:
        session.last_active_at = get_current_time()
        _set_presence(member, Presence.ONLINE)
        session_online.send(session, member=member)
    socket_connected.send(session, member=member, room=socket_id)


def delete_sockets(
    group_id: UUID, condition: ColumnElement[bool], *, is_server_failure: bool = False
) -> None:
    """Delete the group's socket rows that match `condition`."""
    lock_group(group_id)
    session_ids = db.session.scalars(
        delete(SocketConnection)
        .where(SocketConnection.group_id == group_id, condition)
        .returning(SocketConnection.session_id)
    ).all()
    for session_id in set(session_ids):
        row = db.session.execute(_SELECT_SESSION, {"session_id": session_id}).one()
        session, member, is_online = row
        if is_online:
            continue
        session_offline.send(session, member=member, is_server_failure=is_server_failure)
        if not list_online_session_ids(member.id):
            _set_presence(member, Presence.OFFLINE)


def emit_presence(group_id: UUID, member_changes: list[dict[str, Any]]) -> None:
    """Send staff the `id` and the changed JSON fields of each member."""
    if member_changes:
        emit_on_commit("presence", {"members": member_changes}, [get_staff_room(group_id)])


def _set_presence(member: Member, presence: Presence) -> None:
    if member.presence != presence:
        member.presence = presence
        member.last_seen_at = get_current_time()
        emit_presence(member.group_id, [_presence_schema.dump(member)])
