"""Admin rights and removal of members."""

from uuid import UUID

from sqlalchemy import delete

from kinbell.administration.sessions import revoke_sessions
from kinbell.auth.models import DeviceSession
from kinbell.clock import get_current_time
from kinbell.errors import ApiError
from kinbell.extensions import db
from kinbell.groups.invites import emit_invite_change
from kinbell.groups.members import emit_member_change
from kinbell.groups.models import Group, Invite, Member, Role
from kinbell.groups.queries import get_member, lock_group
from kinbell.groups.rosters import list_members
from kinbell.groups.signals import group_deleted, member_removed
from kinbell.mail.service import cancel_mail


def set_admin(group_id: UUID, member_id: UUID, is_admin: bool) -> Member:
    lock_group(group_id)
    member = get_member(group_id, member_id, Role.STAFF)
    if not is_admin:
        _require_another_admin(member)
        _delete_invites(member)
    member.is_admin = is_admin
    emit_member_change(group_id)
    db.session.commit()
    return member


def remove_member(group_id: UUID, member_id: UUID) -> None:
    lock_group(group_id)
    end_membership(get_member(group_id, member_id))
    db.session.commit()


def end_membership(member: Member) -> None:
    """Remove `member`, and delete the group if nobody else is in it. Does not commit."""
    lock_group(member.group_id)
    is_last_member = list_members(member.group_id) == [member]
    if not is_last_member:
        _require_another_admin(member)
    revoke_sessions(DeviceSession.member_id == member.id)
    _delete_invites(member)
    if member.account:
        cancel_mail(member.account.email)
    # History keeps the name; the other personal data is erased.
    member.removed_at = get_current_time()
    member.is_admin = False
    member.account = None
    member.address = member.phone_number = member.entry_notes = ""
    member_removed.send(member)
    emit_member_change(member.group_id)
    if is_last_member:
        group_deleted.send(member.group)
        db.session.execute(delete(Group).where(Group.id == member.group_id))


def _require_another_admin(member: Member) -> None:
    staff = list_members(member.group_id, Role.STAFF)
    if not any(other.is_admin and other is not member for other in staff):
        raise ApiError("last_admin", "The group must keep at least one admin.")


def _delete_invites(member: Member) -> None:
    """Delete codes for `member`, and codes that they created and could use to return."""
    db.session.execute(
        delete(Invite).where((Invite.patient_id == member.id) | (Invite.created_by_id == member.id))
    )
    emit_invite_change(member.group_id)
