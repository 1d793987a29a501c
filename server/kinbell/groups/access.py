"""Authentication and role checks, shared by routes and socket commands."""

from collections.abc import Callable
from dataclasses import dataclass
from enum import StrEnum
from functools import wraps
from typing import Any
from uuid import UUID

from flask import request
from sqlalchemy import bindparam, select

from kinbell.auth.models import Account, DeviceSession
from kinbell.auth.sessions import parse_session_token, renew_session
from kinbell.errors import ForbiddenError, NotFoundError, UnauthorizedError
from kinbell.extensions import db
from kinbell.groups.models import Member, Role
from kinbell.groups.queries import get_member, lock_group

View = Callable[..., Any]

_SELECT_SESSION = (
    select(DeviceSession, Member)
    .outerjoin(Member, Member.id == DeviceSession.member_id)
    .where(DeviceSession.id == bindparam("session_id"))
)


class Access(StrEnum):
    MEMBER = "member"
    PATIENT = "patient"
    STAFF = "staff"
    ADMIN = "admin"


@dataclass(frozen=True)
class Actor:
    """The member and device that made a request. The ids stay readable without a query."""

    session: DeviceSession
    member: Member
    session_id: UUID
    member_id: UUID
    group_id: UUID


def authorize_session(session_id: UUID, access: Access) -> Actor:
    session, member = _load_session(session_id)
    if member is None:
        raise ForbiddenError("The account has not joined a group.")
    is_allowed = {
        Access.MEMBER: True,
        Access.PATIENT: not member.is_staff,
        Access.STAFF: member.is_staff,
        Access.ADMIN: member.is_admin,
    }[access]
    if not is_allowed:
        raise ForbiddenError(f"This operation requires {access} access.")
    return Actor(session, member, session.id, member.id, member.group_id)


def lock_group_as(actor: Actor, access: Access) -> None:
    """Take the group lock, then authorize `actor` again.

    Use it before granting anything that outlasts the request: a revocation that committed during
    the wait for the lock could not withdraw it.
    """
    lock_group(actor.group_id)
    authorize_session(actor.session_id, access)


def require_access(access: Access) -> Callable[[View], View]:
    """Pass the view an `actor` keyword argument. Place it above `blueprint.arguments`."""

    def decorate_view(view: View) -> View:
        @wraps(view)
        def call_view(*args: Any, **kwargs: Any) -> Any:
            return view(*args, actor=authorize_session(_parse_bearer_token(), access), **kwargs)

        return call_view

    return decorate_view


def require_session(view: View) -> View:
    """Pass the view a `session` keyword argument, whether or not it has joined a group."""

    @wraps(view)
    def call_view(*args: Any, **kwargs: Any) -> Any:
        session, _member = _load_session(_parse_bearer_token())
        return view(*args, session=session, **kwargs)

    return call_view


def get_session_account(session: DeviceSession) -> Account:
    if session.account is None:
        raise ForbiddenError("This operation requires a session with an account.")
    return session.account


def get_visible_patient(actor: Actor, patient_id: UUID) -> Member:
    """Return a patient whose data `actor` may read: staff see all, a patient only themselves."""
    if not actor.member.is_staff and patient_id != actor.member_id:
        raise NotFoundError("Member")
    return get_member(actor.group_id, patient_id, Role.PATIENT)


def get_editable_member(actor: Actor, member_id: UUID) -> Member:
    """Return a member whose profile `actor` may change.

    Everyone edits their own, staff also edit patients', and admins edit anyone's.
    """
    if member_id == actor.member_id:
        return actor.member
    if not actor.member.is_staff:
        raise NotFoundError("Member")
    member = get_member(actor.group_id, member_id)
    if member.is_staff and not actor.member.is_admin:
        raise ForbiddenError("Editing another staff member requires admin access.")
    return member


def _parse_bearer_token() -> UUID:
    return parse_session_token(request.authorization and request.authorization.token)


def _load_session(session_id: UUID) -> tuple[DeviceSession, Member | None]:
    row = db.session.execute(_SELECT_SESSION, {"session_id": session_id}).first()
    if row is None:
        raise UnauthorizedError
    session, member = row
    renew_session(session)
    return session, member
