"""Revocation of device sessions."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement

from kinbell.auth.models import DeviceSession
from kinbell.auth.sessions import list_sessions
from kinbell.clock import get_current_time
from kinbell.errors import ForbiddenError, NotFoundError
from kinbell.extensions import db
from kinbell.groups.access import Actor, get_editable_member
from kinbell.groups.models import Member
from kinbell.groups.queries import lock_group
from kinbell.groups.signals import session_revoked
from kinbell.realtime.emitter import emit_resource_change
from kinbell.realtime.rooms import get_staff_room


def list_member_sessions(actor: Actor, member_id: UUID) -> Sequence[DeviceSession]:
    _authorize_session_management(actor, member_id)
    return list_sessions(DeviceSession.member_id == member_id)


def revoke_member_session(actor: Actor, session_id: UUID) -> None:
    session = db.session.get(DeviceSession, session_id)
    if session is None or session.member_id is None:
        raise NotFoundError("Member")
    _authorize_session_management(actor, session.member_id)
    sign_out(session)


def sign_out(session: DeviceSession) -> None:
    revoke_sessions(DeviceSession.id == session.id)
    db.session.commit()


def revoke_sessions(*conditions: ColumnElement[bool]) -> None:
    """End the sockets, streams and pushes of the matching sessions. Does not commit."""
    for session in list_sessions(*conditions):
        member = db.session.get(Member, session.member_id) if session.member_id else None
        if member:
            lock_group(member.group_id)
        session.revoked_at = get_current_time()
        session.push_token = None
        if member:
            session_revoked.send(session, member=member)
            emit_resource_change("sessions", [get_staff_room(member.group_id)])


def _authorize_session_management(actor: Actor, member_id: UUID) -> None:
    member = get_editable_member(actor, member_id)
    if member is not actor.member and not actor.member.is_admin:
        raise ForbiddenError("Managing another member's sessions requires admin access.")
