from collections.abc import Sequence
from typing import Any
from uuid import UUID

from flask_smorest import Blueprint

from kinbell.administration import accounts, members, sessions
from kinbell.administration.schemas import (
    AccountDeletionSchema,
    AdminFlagSchema,
    DeviceSessionSchema,
    PasswordChangeSchema,
    PasswordResetSchema,
)
from kinbell.auth.models import DeviceSession
from kinbell.auth.rate_limits import limit_guesses_by_address, limit_guesses_by_email
from kinbell.errors import ForbiddenError
from kinbell.groups.access import Access, Actor, require_access, require_session
from kinbell.groups.models import Member
from kinbell.groups.schemas import LoginSchema, MemberSchema
from kinbell.groups.sign_in import Login

blueprint = Blueprint("administration", __name__)


@blueprint.post("/auth/logout")
@require_session
@blueprint.response(204)
def log_out(session: DeviceSession) -> None:
    """Revoke the current session."""
    sessions.sign_out(session)


@blueprint.put("/auth/password")
@require_session
@limit_guesses_by_address
@blueprint.arguments(PasswordChangeSchema)
@blueprint.response(204)
def change_password(body: dict[str, Any], session: DeviceSession) -> None:
    """Change the password and sign out the account's other devices."""
    accounts.change_password(session, **body)


@blueprint.post("/auth/password-reset")
@blueprint.doc(security=[])
@limit_guesses_by_address
@limit_guesses_by_email
@blueprint.arguments(PasswordResetSchema)
@blueprint.response(200, LoginSchema)
def reset_password(body: dict[str, Any]) -> Login:
    """Set a new password with a mailed reset code, and sign in."""
    return accounts.reset_password(**body)


@blueprint.post("/auth/account-deletion")
@require_session
@limit_guesses_by_address
@blueprint.arguments(AccountDeletionSchema, as_kwargs=True)
@blueprint.response(204)
def delete_account(session: DeviceSession, password: str) -> None:
    """Delete the account, and its group if it is the only member."""
    accounts.delete_account(session, password)


@blueprint.get("/members/<uuid:member_id>/sessions")
@require_access(Access.MEMBER)
@blueprint.response(200, DeviceSessionSchema(many=True))
def list_sessions(actor: Actor, member_id: UUID) -> Sequence[DeviceSession]:
    """List signed-in devices: one's own, or any member's for an admin."""
    return sessions.list_member_sessions(actor, member_id)


@blueprint.delete("/sessions/<uuid:session_id>")
@require_access(Access.MEMBER)
@blueprint.response(204)
def revoke_session(actor: Actor, session_id: UUID) -> None:
    """Sign a device out: one's own, or any member's for an admin."""
    sessions.revoke_member_session(actor, session_id)


@blueprint.put("/members/<uuid:member_id>/admin")
@require_access(Access.ADMIN)
@blueprint.arguments(AdminFlagSchema, as_kwargs=True)
@blueprint.response(200, MemberSchema)
def set_admin(actor: Actor, member_id: UUID, is_admin: bool) -> Member:
    """Grant or withdraw a staff member's admin rights."""
    return members.set_admin(actor.group_id, member_id, is_admin)


@blueprint.delete("/members/<uuid:member_id>")
@require_access(Access.STAFF)
@blueprint.response(204)
def remove_member(actor: Actor, member_id: UUID) -> None:
    """Remove oneself, or any member for an admin, and end their calls, streams and pushes."""
    if member_id != actor.member_id and not actor.member.is_admin:
        raise ForbiddenError("Removing another member requires admin access.")
    members.remove_member(actor.group_id, member_id)
